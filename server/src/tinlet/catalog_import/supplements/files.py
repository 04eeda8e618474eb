"""Obtains the supplements. An unavailable one is replaced by the database's copy, if any."""

from collections.abc import Mapping
from pathlib import Path

from tinlet.catalog_import.manifest import Manifest, read_pinned_file
from tinlet.catalog_import.source import CatalogSourceError, SupplementFiles


def read_supplement_files(
    manifest: Manifest, source_directory: Path | None, stored_content_by_name: Mapping[str, bytes]
) -> SupplementFiles:
    content_by_name = {}
    warnings = []
    for pin in manifest.supplements:
        for path in pin.sha256_by_path:
            name = f"{pin.repository}/{path}"
            try:
                content_by_name[name] = read_pinned_file(pin, path, source_directory)
            except CatalogSourceError as error:
                outcome = "importing without it"
                if name in stored_content_by_name:
                    content_by_name[name] = stored_content_by_name[name]
                    outcome = "keeping its data from the previous import"
                warnings.append(f"supplement {name} is unavailable ({error}); {outcome}")
    return SupplementFiles(content_by_name=content_by_name, warnings=warnings)

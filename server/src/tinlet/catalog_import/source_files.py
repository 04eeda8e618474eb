"""Reads the files of a manifest as a CatalogSource."""

import itertools
import re
from collections.abc import Callable, Mapping
from pathlib import Path

from tinlet.catalog_import.documents import parse_yaml
from tinlet.catalog_import.garbage_collection import pause_garbage_collection
from tinlet.catalog_import.manifest import Manifest, read_pinned_file
from tinlet.catalog_import.rules.ordering import sort_brand_ids
from tinlet.catalog_import.source import (
    CatalogSource,
    CatalogSourceError,
    HexColor,
    SourceBrand,
    SourceModel,
)
from tinlet.catalog_import.supplements.files import read_supplement_files

BRAND_ORDER_FILE = "data/paints/brand-order.yaml"
STANDARDS_FILE = "data/paints/standards.yaml"
BRANDS_PER_PROGRESS_REPORT = 30
COPYRIGHT_NOTICE_PATTERN = re.compile(r'"([^"]*\bCopyright\b[^"]*)"')


class StandardSystem(SourceModel):
    colours: dict[str, HexColor]


@pause_garbage_collection()
def read_catalog_source(
    manifest: Manifest,
    *,
    source_directory: Path | None,
    stored_supplements: Mapping[str, bytes],
    report_progress: Callable[[str], None],
) -> CatalogSource:
    """Read and verify every file from source_directory, or download it if that is None."""

    def read_file(path: str) -> bytes:
        return read_pinned_file(manifest, path, source_directory)

    brand_ids = parse_yaml(BRAND_ORDER_FILE, read_file(BRAND_ORDER_FILE), list[str])
    standards_content = read_file(STANDARDS_FILE)
    systems = parse_yaml(STANDARDS_FILE, standards_content, dict[str, StandardSystem])

    brands = []
    for brand_index, brand_id in enumerate(sort_brand_ids(brand_ids)):
        if brand_index % BRANDS_PER_PROGRESS_REPORT == 0:
            report_progress(f"Reading the catalog: brand {brand_index + 1} of {len(brand_ids)}")
        path = f"data/paints/brands/{brand_id}.yaml"
        brands.append(parse_yaml(path, read_file(path), SourceBrand))

    return CatalogSource(
        name=manifest.source_name,
        brands=brands,
        hex_by_standard={
            f"{system_name} {number}": hex_color
            for system_name, system in systems.items()
            for number, hex_color in system.colours.items()
        },
        standards_notice=_extract_copyright_notice(standards_content.decode()),
        supplements=read_supplement_files(manifest, source_directory, stored_supplements),
    )


def _extract_copyright_notice(text: str) -> str:
    """Return the notice that the comment at the top of text quotes among its research notes."""
    comment_lines = itertools.takewhile(lambda line: line.startswith("#"), text.splitlines())
    comment = " ".join(line.removeprefix("#").strip() for line in comment_lines)
    match = COPYRIGHT_NOTICE_PATTERN.search(comment)
    if match is None:
        raise CatalogSourceError(f"{STANDARDS_FILE}: the leading comment has no copyright notice")
    return match[1]

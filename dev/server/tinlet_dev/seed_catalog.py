import hashlib
from collections.abc import Callable
from dataclasses import replace
from pathlib import Path

from tinlet.catalog_import.manifest import MANIFEST_PATH, Manifest
from tinlet.catalog_import.prepare import prepare_catalog
from tinlet.catalog_import.source import CatalogSource, CatalogSourceError
from tinlet.catalog_import.source_files import read_catalog_source
from tinlet.catalog_import.store import load_stored_supplements, store_catalog
from tinlet.database import Database
from tinlet.services.catalog import find_latest_import, get_latest_import
from tinlet_dev.sample_catalog import SAMPLE_SOURCE_NAME, build_sample_id, load_sample_source


def seed_sample_catalog(database: Database) -> None:
    """Load the sample, unless the database already holds a real catalog."""
    if _get_stored_source_name(database) in (None, SAMPLE_SOURCE_NAME):
        with database.begin() as session:
            store_catalog(session, prepare_catalog(load_sample_source()))


def seed_real_catalog(
    database: Database,
    manifest: Manifest,
    *,
    source_directory: Path | None,
    report_progress: Callable[[str], None],
) -> None:
    """Import when the source or the rules changed. While unavailable, load the sample instead."""
    source_name = f"{manifest.source_name}+{_hash_importer_files()}"
    if _get_stored_source_name(database) == source_name:
        return
    with database.begin() as session:
        stored_supplements = load_stored_supplements(session)
    try:
        source = read_catalog_source(
            manifest,
            source_directory=source_directory,
            stored_supplements=stored_supplements,
            report_progress=report_progress,
        )
    except CatalogSourceError as error:
        report_progress(f"The real catalog is unavailable ({error}).")
        report_progress("Continuing with the sample catalog; the next start tries again.")
        seed_sample_catalog(database)
        return

    for warning in source.supplements.warnings:
        report_progress(f"Warning: {warning}")
    report_progress("Preparing and storing the catalog")
    catalog = prepare_catalog(replace(source, name=source_name))
    catalog.current_id_by_former_id.update(_map_sample_ids(source))
    with database.begin() as session:
        store_catalog(session, catalog)
        # An import that changes no row is not recorded, and would be repeated at every start.
        get_latest_import(session).source_name = source_name


def _hash_importer_files() -> str:
    paths = sorted(MANIFEST_PATH.parent.rglob("*"))
    contents = (path.read_bytes() for path in paths if path.suffix in {".py", ".csv", ".json"})
    return hashlib.sha256(b"".join(contents)).hexdigest()


def _get_stored_source_name(database: Database) -> str | None:
    with database.begin() as session:
        latest_import = find_latest_import(session)
    return latest_import.source_name if latest_import else None


def _map_sample_ids(source: CatalogSource) -> dict[str, str]:
    """Keep the demo account, and any inventory built on the sample, valid in the real catalog."""
    sample_ids = {paint.id for brand in load_sample_source().brands for paint in brand.paints}
    return {
        sample_id: paint.id
        for brand in source.brands
        for paint in brand.paints
        if (sample_id := build_sample_id(brand.id, paint)) in sample_ids
    }

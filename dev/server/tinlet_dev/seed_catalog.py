from collections.abc import Callable
from dataclasses import replace
from pathlib import Path

from tinlet.catalog_import.prepare import prepare_catalog
from tinlet.catalog_import.rows import PreparedCatalog
from tinlet.catalog_import.source import CatalogSourceError
from tinlet.catalog_import.source_files import Manifest, read_catalog_source
from tinlet.catalog_import.store import store_catalog
from tinlet.database import Database
from tinlet.services.catalog import find_latest_import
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
    """Import the source of manifest once. While it is unavailable, load the sample instead."""
    if _get_stored_source_name(database) == manifest.source_name:
        return
    try:
        source = read_catalog_source(
            manifest, source_directory=source_directory, report_progress=report_progress
        )
    except CatalogSourceError as error:
        report_progress(f"The real catalog is unavailable ({error}).")
        report_progress("Continuing with the sample catalog; the next start tries again.")
        seed_sample_catalog(database)
        return

    report_progress("Preparing and storing the catalog")
    with database.begin() as session:
        store_catalog(session, _add_sample_ids_as_former_ids(prepare_catalog(source)))


def _get_stored_source_name(database: Database) -> str | None:
    with database.begin() as session:
        latest_import = find_latest_import(session)
    return latest_import.source_name if latest_import else None


def _add_sample_ids_as_former_ids(catalog: PreparedCatalog) -> PreparedCatalog:
    """Keep the demo account, and any inventory built on the sample, valid in the real catalog."""
    sample_ids = {paint.id for brand in load_sample_source().brands for paint in brand.paints}
    current_id_by_former_id = dict(catalog.current_id_by_former_id)
    for paint in catalog.paints:
        sample_id = build_sample_id(paint.type_id, paint.code or paint.name)
        if sample_id in sample_ids:
            current_id_by_former_id[sample_id] = paint.id
    return replace(catalog, current_id_by_former_id=current_id_by_former_id)

"""Prints a catalog as the API serves it: the real one, or with --sample the sample."""

import json
from typing import Any

import typer
from pydantic_core import to_jsonable_python
from sqlalchemy.orm import Session

from tinlet.api.catalog import MAX_PAGE_SIZE
from tinlet.catalog_import.prepare import prepare_catalog
from tinlet.catalog_import.source import CatalogSource
from tinlet.catalog_import.source_files import load_pinned_manifest, read_catalog_source
from tinlet.catalog_import.store import store_catalog
from tinlet.database import create_database
from tinlet.services import catalog
from tinlet.services.paints import get_paint_page
from tinlet.settings import load_settings
from tinlet_dev.sample_catalog import load_sample_source
from tinlet_dev.scratch_database import open_scratch_database
from tinlet_dev.settings import DevSettings


def read_real_source(settings: DevSettings) -> CatalogSource:
    return read_catalog_source(
        load_pinned_manifest(),
        source_directory=settings.catalog_source_directory,
        report_progress=lambda _message: None,
    )


def collect_responses(session: Session) -> dict[str, Any]:
    pages = [get_paint_page(session, limit=MAX_PAGE_SIZE)]
    while pages[-1].next_cursor is not None:
        pages.append(get_paint_page(session, limit=MAX_PAGE_SIZE, cursor=pages[-1].next_cursor))
    responses = {
        "brands": catalog.list_brands(session),
        "types": catalog.list_types(session),
        "standards": catalog.list_standards(session),
        "attributes": catalog.list_attributes(),
        "paintPages": pages,
    }
    return {name: to_jsonable_python(response) for name, response in responses.items()}


def format_sample_fixture(session: Session) -> str:
    """Return the text of catalog.generated.json: no timestamps, and one list item a line."""
    responses = collect_responses(session)
    responses["paints"] = [paint for page in responses.pop("paintPages") for paint in page["items"]]
    members = [f'"{name}": {_format_response(response)}' for name, response in responses.items()]
    return "{\n" + ",\n".join(members) + "\n}\n"


def _format_response(response: object) -> str:
    if isinstance(response, list):
        return "[\n" + ",\n".join(map(_format_response, response)) + "\n]"
    return json.dumps(response, ensure_ascii=False)


def export_catalog(sample: bool = False) -> None:
    settings = load_settings(DevSettings)
    source = load_sample_source() if sample else read_real_source(settings)
    with open_scratch_database(settings) as engine, create_database(engine).begin() as session:
        store_catalog(session, prepare_catalog(source))
        text = format_sample_fixture(session) if sample else json.dumps(collect_responses(session))
    typer.echo(text, nl=False)


if __name__ == "__main__":
    typer.run(export_catalog)

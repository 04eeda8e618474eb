from datetime import datetime
from functools import cache
from typing import Annotated

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import ColumnElement, RowMapping, func, select, tuple_
from sqlalchemy.orm import Session

from tinlet.catalog_vocabulary import LABELS_BY_ATTRIBUTE_KEY, Labels
from tinlet.models.catalog import Paint, PaintRemoval
from tinlet.schemas import catalog as schemas
from tinlet.services.catalog_pages import PageRequest, decode_cursor, encode_cursor

PAGE_ORDER = (Paint.updated_at, Paint.type_id, Paint.sort_index, Paint.id)

SortIndex = Annotated[int, Field(ge=0, lt=2**31)]
PagePosition = tuple[AwareDatetime, schemas.CatalogId, SortIndex, schemas.CatalogId]
POSITION_ADAPTER: TypeAdapter[PagePosition] = TypeAdapter(PagePosition)


def query_paint_page(
    session: Session, request: PageRequest, catalog_updated_at: datetime
) -> schemas.PaintPage:
    conditions: list[ColumnElement[bool]] = []
    if request.type_id is not None:
        conditions.append(Paint.type_id == request.type_id)
    if request.updated_since is not None:
        conditions.append(Paint.updated_at > request.updated_since)
    total_count = session.scalars(select(func.count()).select_from(Paint).where(*conditions)).one()

    if request.cursor is not None:
        conditions.append(tuple_(*PAGE_ORDER) > decode_cursor(POSITION_ADAPTER, request.cursor))
    query = select(Paint.__table__).where(*conditions).order_by(*PAGE_ORDER)
    rows = session.execute(query.limit(request.limit + 1)).mappings().all()
    page_rows = rows[: request.limit]
    is_last_page = len(rows) == len(page_rows)

    return schemas.PaintPage(
        items=[_build_paint(row) for row in page_rows],
        removals=_list_removals(session, request.updated_since) if is_last_page else [],
        next_cursor=None if is_last_page else _get_cursor_after(page_rows[-1]),
        total_count=total_count,
        catalog_updated_at=catalog_updated_at,
    )


def _list_removals(session: Session, updated_since: datetime | None) -> list[schemas.PaintRemoval]:
    query = select(PaintRemoval).order_by(PaintRemoval.id)
    if updated_since is not None:
        query = query.where(PaintRemoval.updated_at > updated_since)
    return [schemas.PaintRemoval.model_validate(removal) for removal in session.scalars(query)]


def _build_paint(row: RowMapping) -> schemas.Paint:
    attributes = _translate_attributes(tuple(row["attribute_keys"]))
    name = {"en": row["name"], **row["localized_names"]}
    return schemas.Paint.model_validate({**row, "name": name, "attributes": attributes})


@cache
def _translate_attributes(attribute_keys: tuple[str, ...]) -> dict[str, list[str]]:
    return {
        language: [getattr(LABELS_BY_ATTRIBUTE_KEY[key], language) for key in attribute_keys]
        for language in Labels._fields
    }


def _get_cursor_after(row: RowMapping) -> str:
    position = (row["updated_at"], row["type_id"], row["sort_index"], row["id"])
    return encode_cursor(POSITION_ADAPTER, position)

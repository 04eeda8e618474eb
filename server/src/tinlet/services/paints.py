"""Keyset pagination of paints.

Pages are ordered by updated_at first. An import that commits during a download therefore moves
each changed paint behind the client's cursor, and the client receives it on a later page.
"""

import base64
from datetime import datetime
from functools import cache
from typing import Annotated

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import ColumnElement, RowMapping, func, select, tuple_
from sqlalchemy.orm import Session

from tinlet.catalog_vocabulary import LABELS_BY_ATTRIBUTE_KEY, Labels
from tinlet.errors import InvalidInputError
from tinlet.models.catalog import Paint, PaintRemoval
from tinlet.schemas import catalog as schemas
from tinlet.services.catalog import get_latest_import

PAGE_ORDER = (Paint.updated_at, Paint.type_id, Paint.sort_index, Paint.id)

SortIndex = Annotated[int, Field(ge=0, lt=2**31)]
PagePosition = tuple[AwareDatetime, schemas.CatalogId, SortIndex, schemas.CatalogId]
POSITION_ADAPTER: TypeAdapter[PagePosition] = TypeAdapter(PagePosition)


def get_paint_page(
    session: Session,
    *,
    limit: int,
    type_id: str | None = None,
    updated_since: datetime | None = None,
    cursor: str | None = None,
) -> schemas.PaintPage:
    # Read before the paints: if an import commits in between, the next refresh includes it.
    catalog_updated_at = get_latest_import(session).imported_at

    conditions: list[ColumnElement[bool]] = []
    if type_id is not None:
        conditions.append(Paint.type_id == type_id)
    if updated_since is not None:
        conditions.append(Paint.updated_at > updated_since)
    total_count = session.scalars(select(func.count()).select_from(Paint).where(*conditions)).one()

    if cursor is not None:
        conditions.append(tuple_(*PAGE_ORDER) > _decode_cursor(cursor))
    query = select(Paint.__table__).where(*conditions).order_by(*PAGE_ORDER).limit(limit + 1)
    rows = session.execute(query).mappings().all()
    is_last_page = len(rows) <= limit

    return schemas.PaintPage(
        items=[_build_paint(row) for row in rows[:limit]],
        removals=_list_removals(session, updated_since) if is_last_page else [],
        next_cursor=None if is_last_page else _encode_cursor(rows[limit - 1]),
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
    return schemas.Paint.model_validate(
        {**row, "name": {"en": row["name"]}, "attributes": attributes}
    )


@cache
def _translate_attributes(attribute_keys: tuple[str, ...]) -> dict[str, list[str]]:
    return {
        language: [getattr(LABELS_BY_ATTRIBUTE_KEY[key], language) for key in attribute_keys]
        for language in Labels._fields
    }


def _encode_cursor(row: RowMapping) -> str:
    position = (row["updated_at"], row["type_id"], row["sort_index"], row["id"])
    return base64.urlsafe_b64encode(POSITION_ADAPTER.dump_json(position)).decode()


def _decode_cursor(cursor: str) -> PagePosition:
    try:
        return POSITION_ADAPTER.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("invalid_cursor", "cursor is not a nextCursor value") from error

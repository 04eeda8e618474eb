"""Keyset pagination of paints.

Pages are ordered by updated_at first. An import that commits during a download therefore moves
each changed paint behind the client's cursor, and the client receives it on a later page.
"""

import base64
import gzip
from dataclasses import dataclass
from datetime import datetime
from functools import cache, lru_cache
from typing import Annotated

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import ColumnElement, RowMapping, func, select, tuple_
from sqlalchemy.orm import Session

from tinlet.catalog_vocabulary import LABELS_BY_ATTRIBUTE_KEY, Labels
from tinlet.database import Database
from tinlet.errors import InvalidInputError
from tinlet.models.catalog import Paint, PaintRemoval
from tinlet.schemas import catalog as schemas
from tinlet.services.catalog import get_latest_import

# At the default page size, the full catalog is 28 pages of about 120 KB compressed.
MAX_CACHED_PAGE_COUNT = 100
GZIP_LEVEL = 6

PAGE_ORDER = (Paint.updated_at, Paint.type_id, Paint.sort_index, Paint.id)

SortIndex = Annotated[int, Field(ge=0, lt=2**31)]
PagePosition = tuple[AwareDatetime, schemas.CatalogId, SortIndex, schemas.CatalogId]
POSITION_ADAPTER: TypeAdapter[PagePosition] = TypeAdapter(PagePosition)


@dataclass(frozen=True, kw_only=True)
class PageRequest:
    limit: int
    type_id: str | None = None
    updated_since: datetime | None = None
    cursor: str | None = None


def get_compressed_paint_page(database: Database, request: PageRequest) -> bytes:
    """Return a PaintPage as gzip-compressed JSON."""
    # Read before the paints: if an import commits in between, the next refresh includes it.
    with database.begin() as session:
        catalog_updated_at = get_latest_import(session).imported_at
    return _serialize_page(database, request, catalog_updated_at)


# Every new device requests the same pages. An import changes catalog_updated_at, and thus the key.
@lru_cache(maxsize=MAX_CACHED_PAGE_COUNT)
def _serialize_page(
    database: Database, request: PageRequest, catalog_updated_at: datetime
) -> bytes:
    with database.begin() as session:
        page = _query_page(session, request, catalog_updated_at)
    return gzip.compress(page.model_dump_json().encode(), compresslevel=GZIP_LEVEL)


def _query_page(
    session: Session, request: PageRequest, catalog_updated_at: datetime
) -> schemas.PaintPage:
    conditions: list[ColumnElement[bool]] = []
    if request.type_id is not None:
        conditions.append(Paint.type_id == request.type_id)
    if request.updated_since is not None:
        conditions.append(Paint.updated_at > request.updated_since)
    total_count = session.scalars(select(func.count()).select_from(Paint).where(*conditions)).one()

    if request.cursor is not None:
        conditions.append(tuple_(*PAGE_ORDER) > _decode_cursor(request.cursor))
    query = select(Paint.__table__).where(*conditions).order_by(*PAGE_ORDER)
    rows = session.execute(query.limit(request.limit + 1)).mappings().all()
    page_rows = rows[: request.limit]
    is_last_page = len(rows) == len(page_rows)

    return schemas.PaintPage(
        items=[_build_paint(row) for row in page_rows],
        removals=_list_removals(session, request.updated_since) if is_last_page else [],
        next_cursor=None if is_last_page else _encode_cursor(page_rows[-1]),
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


def _encode_cursor(row: RowMapping) -> str:
    position = (row["updated_at"], row["type_id"], row["sort_index"], row["id"])
    return base64.urlsafe_b64encode(POSITION_ADAPTER.dump_json(position)).decode()


def _decode_cursor(cursor: str) -> PagePosition:
    try:
        return POSITION_ADAPTER.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("invalid_cursor", "cursor is not a nextCursor value") from error

from datetime import datetime

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import func, select, tuple_
from sqlalchemy.orm import Session

from tinlet.models.catalog import PaintSet
from tinlet.schemas import catalog as schemas
from tinlet.services.catalog_pages import PageRequest, decode_cursor, encode_cursor

PAGE_ORDER = (PaintSet.updated_at, PaintSet.id)
POSITION_ADAPTER = TypeAdapter(tuple[AwareDatetime, schemas.CatalogId])


def query_paint_set_page(
    session: Session, request: PageRequest, catalog_updated_at: datetime
) -> schemas.PaintSetPage:
    changed_sets = select(PaintSet).order_by(*PAGE_ORDER)
    if request.updated_since is not None:
        changed_sets = changed_sets.where(PaintSet.updated_at > request.updated_since)
    removed_ids = changed_sets.where(PaintSet.is_removed).with_only_columns(PaintSet.id)
    query = changed_sets.where(~PaintSet.is_removed)
    total_count = session.scalars(select(func.count()).select_from(query.subquery())).one()

    if request.cursor is not None:
        query = query.where(tuple_(*PAGE_ORDER) > decode_cursor(POSITION_ADAPTER, request.cursor))
    rows = session.scalars(query.limit(request.limit + 1)).all()
    page_rows = rows[: request.limit]
    is_last_page = len(rows) == len(page_rows)

    return schemas.PaintSetPage(
        items=[schemas.PaintSet.model_validate(row) for row in page_rows],
        removed_ids=list(session.scalars(removed_ids)) if is_last_page else [],
        next_cursor=None if is_last_page else _get_cursor_after(page_rows[-1]),
        total_count=total_count,
        catalog_updated_at=catalog_updated_at,
    )


def _get_cursor_after(row: PaintSet) -> str:
    return encode_cursor(POSITION_ADAPTER, (row.updated_at, row.id))

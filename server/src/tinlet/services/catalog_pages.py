"""Keyset pagination of paints and paint sets.

Pages are ordered by updated_at first. An import that commits during a download therefore moves
each changed row behind the client's cursor, and the client receives it on a later page.
"""

import base64
import gzip
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from typing import TypeVar

from pydantic import TypeAdapter
from sqlalchemy.orm import Session

from tinlet.database import Database
from tinlet.errors import InvalidInputError
from tinlet.schemas.catalog import CatalogPage
from tinlet.services.catalog import get_latest_import

# At the default page size, the full catalog is 30 pages of about 120 KB compressed.
MAX_CACHED_PAGE_COUNT = 100
GZIP_LEVEL = 6

Position = TypeVar("Position")


@dataclass(frozen=True, kw_only=True)
class PageRequest:
    limit: int
    type_id: str | None = None
    updated_since: datetime | None = None
    cursor: str | None = None


PageQuery = Callable[[Session, PageRequest, datetime], CatalogPage]


def get_compressed_page(database: Database, query_page: PageQuery, request: PageRequest) -> bytes:
    """Return the result of query_page as gzip-compressed JSON."""
    # Read before the rows: if an import commits in between, the next refresh includes it.
    with database.begin() as session:
        catalog_updated_at = get_latest_import(session).imported_at
    return _serialize_page(database, query_page, request, catalog_updated_at)


# Every new device requests the same pages. An import changes catalog_updated_at, and thus the key.
@lru_cache(maxsize=MAX_CACHED_PAGE_COUNT)
def _serialize_page(
    database: Database, query_page: PageQuery, request: PageRequest, catalog_updated_at: datetime
) -> bytes:
    with database.begin() as session:
        page = query_page(session, request, catalog_updated_at)
    return gzip.compress(page.model_dump_json().encode(), compresslevel=GZIP_LEVEL)


def encode_cursor(adapter: TypeAdapter[Position], position: Position) -> str:
    return base64.urlsafe_b64encode(adapter.dump_json(position)).decode()


def decode_cursor(adapter: TypeAdapter[Position], cursor: str) -> Position:
    try:
        return adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("invalid_cursor", "cursor is not a nextCursor value") from error

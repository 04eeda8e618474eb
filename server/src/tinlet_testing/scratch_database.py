import os
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Engine

from tinlet.database import create_database_engine, migrate_database
from tinlet.settings import DatabaseSettings
from tinlet_testing.databases import create_database_if_missing, derive_database_url, drop_database


@contextmanager
def open_scratch_database(settings: DatabaseSettings) -> Iterator[Engine]:
    """Create a migrated database beside the one at DATABASE_URL, and drop it afterwards."""
    database_url = derive_database_url(settings.database_url, f"scratch_{os.getpid()}")
    create_database_if_missing(database_url)
    engine = create_database_engine(DatabaseSettings(database_url=database_url))
    try:
        migrate_database(engine)
        yield engine
    finally:
        engine.dispose()
        drop_database(database_url)

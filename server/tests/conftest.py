import os

import pytest
from fastapi.testclient import TestClient

from tinlet.app import create_app
from tinlet.context import AppContext, Integrations
from tinlet.database import create_database, create_database_engine, migrate_database
from tinlet.models.base import Base
from tinlet.settings import DatabaseSettings
from tinlet_dev.databases import create_database_if_missing, derive_database_url, drop_database
from tinlet_dev.settings import DevSettings


@pytest.fixture(scope="session")
def database_url():
    url = derive_database_url(DevSettings().database_url, f"test_{os.getpid()}")
    create_database_if_missing(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(DatabaseSettings(database_url=database_url))
    migrate_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def database(engine):
    """Tests commit real transactions, so every table is emptied afterwards."""
    yield create_database(engine)
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def settings(database_url, tmp_path):
    return DevSettings(
        _env_file=None, database_url=database_url, storage_directory=tmp_path / "storage"
    )


@pytest.fixture
def integrations():
    return Integrations()


@pytest.fixture
def context(settings, integrations, engine, database):
    return AppContext(
        settings=settings, integrations=integrations, engine=engine, database=database
    )


@pytest.fixture
def app(context):
    return create_app(context)


@pytest.fixture
def anonymous_client(app):
    return TestClient(app)

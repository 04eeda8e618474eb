from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Engine, create_engine, make_url
from sqlalchemy.orm import Session, sessionmaker

from tinlet.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5

Database = sessionmaker[Session]
"""`with database.begin() as session:` runs one transaction and commits it on success.

Building a statement costs about as much CPU time as executing it, so the statements of frequent
requests are module constants with bind parameters.
"""


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        build_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # Replaces the connections that a PostgreSQL restart closed.
        pool_pre_ping=True,
        # Keeps tokens and user data out of logged exceptions.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
    )


def create_database(engine: Engine) -> Database:
    return sessionmaker(engine, expire_on_commit=False)


def open_database(settings: DatabaseSettings) -> Database:
    return create_database(create_database_engine(settings))


def migrate_database(engine: Engine) -> None:
    """Apply all pending Alembic revisions in one transaction."""
    config = Config()
    config.set_main_option("script_location", "tinlet:migrations")
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")

from dataclasses import dataclass

from sqlalchemy import Engine

from tinlet.database import Database, create_database, create_database_engine
from tinlet.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Integrations:
    """The external services. Each entry point chooses the implementations."""


@dataclass(frozen=True, kw_only=True)
class AppContext:
    """What the request handlers and the background jobs of one process share."""

    settings: Settings
    integrations: Integrations
    engine: Engine
    database: Database


def create_context(settings: Settings, integrations: Integrations) -> AppContext:
    engine = create_database_engine(settings)
    return AppContext(
        settings=settings,
        integrations=integrations,
        engine=engine,
        database=create_database(engine),
    )

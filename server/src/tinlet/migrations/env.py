from alembic import context
from sqlalchemy import Connection

from tinlet.database import create_database_engine
from tinlet.models.base import Base, is_application_object
from tinlet.settings import DatabaseSettings, load_settings


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_application_object
    )
    with context.begin_transaction():
        context.run_migrations()


# migrate_database passes a connection; the alembic command does not.
if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(load_settings(DatabaseSettings)).begin() as new_connection:
        run_migrations(new_connection)

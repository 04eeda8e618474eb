import psycopg
from sqlalchemy import make_url

from tinlet.database import create_database_engine, migrate_database
from tinlet_dev.settings import DevSettings
from tinlet_testing.databases import create_database_if_missing, drop_database

# libpq reports no SQLSTATE for a failed connection, so only its message identifies the cause.
LOGIN_ERROR_FRAGMENTS = [
    "authentication",
    "password",
    'role "',
    "pg_hba.conf",
    "permission denied for",
]


def prepare_database(settings: DevSettings, *, should_reset: bool) -> None:
    try:
        if should_reset:
            drop_database(settings.database_url)
        create_database_if_missing(settings.database_url)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        raise SystemExit(format_connection_error(error, settings.database_url)) from None
    engine = create_database_engine(settings)
    migrate_database(engine)
    engine.dispose()


def format_connection_error(error: psycopg.Error, database_url: str) -> str:
    address = make_url(database_url).render_as_string(hide_password=True)
    if isinstance(error, psycopg.errors.InsufficientPrivilege):
        return (
            f"The PostgreSQL role of {address} may not create databases: "
            "run ALTER ROLE <name> CREATEDB as a superuser, or set DATABASE_URL in .env."
        )
    if any(fragment in str(error) for fragment in LOGIN_ERROR_FRAGMENTS):
        return (
            f"PostgreSQL refused the login for {address}: "
            "set DATABASE_URL=postgresql://<role>:<password>@localhost/tinlet in .env."
        )
    return f"PostgreSQL is unreachable at {address}: start it, or set DATABASE_URL in .env."

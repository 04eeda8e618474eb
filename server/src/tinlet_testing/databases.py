"""Creates and drops the databases of development, tests and benchmarks."""

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from tinlet.database import CONNECT_TIMEOUT_SECONDS


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise SystemExit("DATABASE_URL names no database. Append one, such as /tinlet.")
    return database_name


def derive_database_url(database_url: str, suffix: str) -> str:
    database_name = f"{get_database_name(database_url)}_{suffix}"
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def create_database_if_missing(database_url: str) -> None:
    database_name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        cursor = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name])
        if cursor.fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(database_name)))


def drop_database(database_url: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(statement.format(sql.Identifier(get_database_name(database_url))))

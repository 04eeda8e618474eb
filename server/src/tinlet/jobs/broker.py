"""Adapts Celery to PostgreSQL as its broker."""

from typing import Self

from celery.beat import PersistentScheduler, ScheduleEntry
from kombu import Producer
from kombu.transport.sqlalchemy import Transport
from sqlalchemy import NullPool, create_engine, inspect, make_url, text

from tinlet.context import AppContext
from tinlet.database import CONNECT_TIMEOUT_SECONDS
from tinlet.settings import Settings


class PostgresTransport(Transport):
    """Kombu's transport connects lazily, so Celery would retry without backoff in an outage."""

    def establish_connection(self) -> Self:
        assert self.client is not None
        engine = create_engine(
            str(self.client.hostname),
            poolclass=NullPool,
            connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        )
        with engine.connect():
            return super().establish_connection()


class ReconnectingScheduler(PersistentScheduler):
    """Publishes on a new connection, because beat's own producer stays closed after an outage."""

    def apply_entry(self, entry: ScheduleEntry, producer: Producer | None = None) -> None:
        with self.app.connection_for_write() as connection:
            super().apply_entry(entry, Producer(connection, auto_declare=False))


def get_broker_configuration(settings: Settings) -> dict[str, object]:
    if settings.celery_broker_url:
        return {"broker_url": settings.celery_broker_url.get_secret_value()}
    # Kombu reads the part of a scheme before "+" as a transport, so the URL names no driver.
    database_url = make_url(settings.database_url).set(drivername="postgresql")
    return {
        "broker_url": database_url.render_as_string(hide_password=False),
        "broker_transport": "tinlet.jobs.broker:PostgresTransport",
        "broker_transport_options": {"pool_pre_ping": True},
    }


def purge_consumed_messages(context: AppContext) -> None:
    """The PostgreSQL broker hides a consumed message but never deletes it."""
    with context.engine.begin() as connection:
        if inspect(connection).has_table("kombu_message"):
            connection.execute(text("DELETE FROM kombu_message WHERE NOT visible"))

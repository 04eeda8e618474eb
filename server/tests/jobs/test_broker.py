from contextlib import contextmanager

import pytest
from sqlalchemy import table
from sqlalchemy.exc import OperationalError

from tests.stored_state import count_rows
from tinlet.jobs.broker import ReconnectingScheduler, purge_consumed_messages
from tinlet_testing.databases import connect_to_maintenance_database, get_database_name

MESSAGE_TABLE = table("kombu_message")


@contextmanager
def simulate_outage(database_url):
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(f'ALTER DATABASE "{name}" ALLOW_CONNECTIONS false')
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = %s AND usename = current_user",
                [name],
            )
            yield
        finally:
            connection.execute(f'ALTER DATABASE "{name}" ALLOW_CONNECTIONS true')


def test_transport_does_not_connect_during_outage(celery_app, database_url):
    transport = celery_app.connection().transport

    with simulate_outage(database_url), pytest.raises(OperationalError):
        transport.establish_connection()


def test_scheduler_publishes_after_outage(celery_app, database_url, database, tmp_path):
    scheduler = ReconnectingScheduler(celery_app, schedule_filename=str(tmp_path / "schedule"))
    entry = scheduler.schedule["purge_deleted_files"]
    producer = scheduler.producer
    with simulate_outage(database_url):
        scheduler.apply_entry(entry, producer)

    scheduler.apply_entry(entry, producer)

    assert count_rows(database, MESSAGE_TABLE) == 1


def test_purge_keeps_unconsumed_message(celery_app, context):
    with celery_app.connection() as connection, connection.SimpleQueue("celery") as queue:
        queue.put("consumed")
        queue.put("unconsumed")
        queue.get().ack()

    purge_consumed_messages(context)

    assert count_rows(context.database, MESSAGE_TABLE) == 1

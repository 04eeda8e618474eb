import pytest
from celery.contrib.testing.worker import start_worker
from sqlalchemy import table

from tests.stored_state import count_rows, set_days_ago
from tinlet.jobs.broker import purge_consumed_messages
from tinlet.jobs.schedule import SCHEDULE
from tinlet.jobs.worker import create_celery_app
from tinlet.models.account import SessionToken
from tinlet_dev.processes import wait_until


@pytest.fixture
def celery_app(context):
    with create_celery_app(context) as celery_app:
        yield celery_app
        celery_app.control.purge()


def test_every_job_is_scheduled(celery_app):
    scheduled_names = [entry["task"] for entry in celery_app.conf.beat_schedule.values()]

    assert scheduled_names == [job.__name__ for job, _ in SCHEDULE]


@pytest.mark.parametrize("job_name", [job.__name__ for job, _ in SCHEDULE])
def test_job_succeeds_without_pending_work(celery_app, job_name):
    assert celery_app.tasks[job_name].apply().state == "SUCCESS"


@pytest.mark.usefixtures("client")
def test_worker_runs_job_sent_through_postgresql(celery_app, database):
    set_days_ago(database, SessionToken.expires_at, 1)

    celery_app.send_task("purge_expired_sessions")
    with start_worker(celery_app, perform_ping_check=False):
        wait_until(lambda: count_rows(database, SessionToken) == 0)

    assert celery_app.control.purge() == 0


def test_purge_keeps_unconsumed_message(celery_app, context):
    with celery_app.connection() as connection, connection.SimpleQueue("celery") as queue:
        queue.put("consumed")
        queue.put("unconsumed")
        queue.get().ack()

    purge_consumed_messages(context)

    assert count_rows(context.database, table("kombu_message")) == 1

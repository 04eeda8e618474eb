import pytest

from tinlet.jobs.worker import create_celery_app


@pytest.fixture
def celery_app(context):
    with create_celery_app(context) as celery_app:
        yield celery_app
        celery_app.control.purge()

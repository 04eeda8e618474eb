from sqlalchemy import inspect, text

from tinlet.context import AppContext
from tinlet.database import build_driver_url
from tinlet.settings import Settings


def get_broker_configuration(settings: Settings) -> dict[str, object]:
    if settings.celery_broker_url:
        return {"broker_url": settings.celery_broker_url.get_secret_value()}
    database_url = build_driver_url(settings.database_url).render_as_string(hide_password=False)
    return {
        "broker_url": f"sqla+{database_url}",
        "broker_transport_options": {"pool_pre_ping": True},
    }


def purge_consumed_messages(context: AppContext) -> None:
    """The PostgreSQL broker hides a consumed message but never deletes it."""
    with context.engine.begin() as connection:
        if inspect(connection).has_table("kombu_message"):
            connection.execute(text("DELETE FROM kombu_message WHERE NOT visible"))

from fastapi.testclient import TestClient

from tinlet.app import create_app
from tinlet.context import create_context
from tinlet_testing.databases import derive_database_url


def test_health_returns_ok_without_authentication(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_health_returns_503_when_database_is_unavailable(settings, integrations):
    database_url = derive_database_url(settings.database_url, "missing")
    context = create_context(
        settings.model_copy(update={"database_url": database_url}), integrations
    )

    response = TestClient(create_app(context)).get("/health")

    assert response.status_code == 503
    assert response.json()["error"]["code"] == "database_unavailable"

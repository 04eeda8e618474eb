import pytest

from tests.api_requests import get_error


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"account_requests_per_minute": 2})


def set_clock(monkeypatch, seconds):
    monkeypatch.setattr("tinlet.api.request_limit.monotonic", lambda: seconds)


@pytest.fixture(autouse=True)
def exhaust_limit(client, monkeypatch):
    set_clock(monkeypatch, 0)
    for _ in range(2):
        client.get("/usage").raise_for_status()


def test_request_over_limit_returns_429(client):
    assert get_error(client.get("/files")) == (429, "too_many_requests")


def test_retry_after_is_rest_of_window(client, monkeypatch):
    set_clock(monkeypatch, 45)

    assert client.get("/files").headers["Retry-After"] == "15"


def test_limit_ends_with_window(client, monkeypatch):
    set_clock(monkeypatch, 60)

    assert client.get("/files").status_code == 200


def test_limit_does_not_affect_other_account(other_client):
    assert other_client.get("/files").status_code == 200

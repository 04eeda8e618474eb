import pytest
from fastapi.testclient import TestClient

from tinlet.app import create_app
from tinlet.context import create_context

PUBLIC_PATHS = ["/", "/privacy", "/terms", "/account-deletion", "/shops/suggest"]


@pytest.mark.parametrize("path", PUBLIC_PATHS)
def test_page_is_public(anonymous_client, path):
    assert anonymous_client.get(path).status_code == 200


@pytest.mark.parametrize("path", PUBLIC_PATHS)
def test_page_sets_no_cookie(anonymous_client, path):
    assert dict(anonymous_client.get(path).cookies) == {}


def test_unknown_path_shows_a_page_to_a_browser(anonymous_client):
    response = anonymous_client.get("/unknown", headers={"Accept": "text/html"})

    assert response.status_code == 404
    assert "This page doesn’t exist" in response.text


def test_font_is_served_as_truetype(anonymous_client):
    assert anonymous_client.get("/fonts/inter.ttf").content.startswith(b"\x00\x01\x00\x00")


def test_pages_forbid_scripts(anonymous_client):
    assert "default-src 'none'" in anonymous_client.get("/").headers["Content-Security-Policy"]


def test_pages_are_not_part_of_the_api_description(app):
    assert set(PUBLIC_PATHS).isdisjoint(app.openapi()["paths"])


def test_landing_page_links_a_configured_store(settings, integrations):
    store_settings = settings.model_copy(update={"play_store_url": "https://store.example/tinlet"})
    client = TestClient(create_app(create_context(store_settings, integrations)))

    assert 'href="https://store.example/tinlet"' in client.get("/").text

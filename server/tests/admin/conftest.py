import pytest
from fastapi.testclient import TestClient

from tests.shop_directory import STAFF_LOGIN, add_staff_user


@pytest.fixture
def browser(app, database):
    """A signed-out client that sends its Origin, as a browser does. One staff user exists."""
    add_staff_user(database)
    return TestClient(app, headers={"Origin": "http://testserver"})


@pytest.fixture
def staff_browser(browser):
    browser.post("/admin/login", data=STAFF_LOGIN).raise_for_status()
    return browser

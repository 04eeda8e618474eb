from tests.api_requests import get_error, get_file_url, put_file
from tests.stored_state import set_days_ago
from tinlet.models.account import Account

PHOTO = bytes(range(256)) * 10_000


def test_get_file_returns_uploaded_bytes(client):
    put_file(client, PHOTO)

    assert client.get(get_file_url(PHOTO)).content == PHOTO


def test_get_file_is_not_compressed(client):
    put_file(client, PHOTO)

    assert client.get(get_file_url(PHOTO)).headers["Content-Length"] == "2560000"


def test_get_file_returns_404_for_unknown_hash(client):
    assert get_error(client.get(get_file_url(PHOTO))) == (404, "file_not_found")


def test_head_file_returns_200_without_body_for_stored_file(client):
    put_file(client, PHOTO)

    response = client.head(get_file_url(PHOTO))

    assert (response.status_code, response.content) == (200, b"")


def test_head_file_returns_404_for_unknown_hash(client):
    assert client.head(get_file_url(PHOTO)).status_code == 404


def test_file_stays_readable_long_after_expiry(client, database):
    put_file(client, PHOTO)
    set_days_ago(database, Account.trial_ends_at, 400)

    assert client.get(get_file_url(PHOTO)).status_code == 200


def test_usage_sums_stored_files(client):
    put_file(client, b"abc")
    put_file(client, b"defg")

    assert client.get("/usage").json() == {"usedBytes": 7, "quotaBytes": 5 * 10**9, "fileCount": 2}

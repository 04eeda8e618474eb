import hashlib

from tests.api_requests import get_file_url, put_file

PHOTO = b"photo"
PHOTO_HASH = hashlib.sha256(PHOTO).hexdigest()


def test_list_returns_stored_hashes(client):
    put_file(client, PHOTO)

    assert client.get("/files").json() == [PHOTO_HASH]


def test_list_excludes_deleted_file(client):
    put_file(client, PHOTO)

    client.delete(get_file_url(PHOTO))

    assert client.get("/files").json() == []


def test_list_returns_304_while_unchanged(client):
    etag = client.get("/files").headers["ETag"]

    assert client.get("/files", headers={"If-None-Match": etag}).status_code == 304


def test_list_ignores_etag_from_before_upload(client):
    etag = client.get("/files").headers["ETag"]

    put_file(client, PHOTO)

    assert client.get("/files", headers={"If-None-Match": etag}).json() == [PHOTO_HASH]

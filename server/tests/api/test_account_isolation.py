import pytest

from tests.api_requests import (
    get_error,
    get_file_url,
    post_patch,
    put_file,
    put_snapshot,
    verify_entitlement,
)
from tests.stored_state import set_days_ago
from tinlet.models.stored_file import StoredFile
from tinlet.services.files import purge_deleted_files

PHOTO = b"photo"
PHOTO_URL = get_file_url(PHOTO)


def test_head_does_not_detect_file_of_other_account(client, other_client):
    put_file(client, PHOTO)

    assert other_client.head(PHOTO_URL).status_code == 404


def test_list_excludes_file_of_other_account(client, other_client):
    put_file(client, PHOTO)

    assert other_client.get("/files").json() == []


def test_file_of_other_account_is_indistinguishable_from_missing_file(client, other_client):
    expected_body = other_client.get(PHOTO_URL).json()

    put_file(client, PHOTO)

    assert other_client.get(PHOTO_URL).json() == expected_body


def test_upload_does_not_reveal_file_of_other_account(client, other_client):
    put_file(client, PHOTO)

    assert put_file(other_client, PHOTO).status_code == 200


def test_delete_keeps_file_of_other_account(client, other_client):
    put_file(client, PHOTO)

    other_client.delete(PHOTO_URL)

    assert client.get(PHOTO_URL).content == PHOTO


def test_purge_keeps_identical_file_of_other_account(client, other_client, context):
    put_file(other_client, PHOTO)
    other_client.delete(PHOTO_URL)
    set_days_ago(context.database, StoredFile.deleted_at, 31)
    put_file(client, PHOTO)

    purge_deleted_files(context)

    assert client.get(PHOTO_URL).content == PHOTO


def test_snapshot_does_not_undelete_file_of_other_account(client, other_client):
    put_file(client, PHOTO)
    client.delete(PHOTO_URL)

    put_snapshot(other_client, "model", referenced_files=[PHOTO])

    assert client.get(PHOTO_URL).status_code == 404


def test_usage_excludes_other_account(client, other_client):
    put_file(client, PHOTO)

    assert other_client.get("/usage").json()["usedBytes"] == 0


def test_snapshot_of_other_account_is_not_found_by_its_etag(client, other_client):
    etag = put_snapshot(client, "stash").headers["ETag"]

    assert other_client.get("/snapshot", headers={"If-None-Match": etag}).status_code == 404


def test_snapshot_of_other_account_cannot_be_replaced(client, other_client):
    etag = put_snapshot(client, "stash").headers["ETag"]

    assert put_snapshot(other_client, "other", etag=etag).status_code == 412


def test_snapshot_of_other_account_cannot_be_saved_as_version(client, other_client):
    put_snapshot(client, "stash")

    assert other_client.post("/snapshot/versions").status_code == 404


def test_patches_of_other_account_are_not_found(client, other_client):
    etag = put_snapshot(client, "stash").headers["ETag"]
    post_patch(client, "toggle", etag=etag)

    response = other_client.get("/snapshot/patches", headers={"If-None-Match": etag})

    assert get_error(response) == (404, "snapshot_not_found")


def test_snapshot_of_other_account_cannot_be_patched(client, other_client):
    etag = put_snapshot(client, "stash").headers["ETag"]

    assert post_patch(other_client, "toggle", etag=etag).status_code == 412


def test_version_list_excludes_other_account(client, other_client):
    put_snapshot(client, "stash")
    client.post("/snapshot/versions")

    assert other_client.get("/snapshot/versions").json() == []


@pytest.mark.parametrize("suffix", ["", "/patches"])
def test_version_of_other_account_returns_404(client, other_client, suffix):
    put_snapshot(client, "stash")
    version_id = client.post("/snapshot/versions").json()["id"]

    response = other_client.get(f"/snapshot/versions/{version_id}{suffix}")

    assert get_error(response) == (404, "version_not_found")


def test_subscription_does_not_entitle_other_account(client, other_client):
    verify_entitlement(client, "dev:active:monthly")

    assert verify_entitlement(other_client).json()["status"] == "trial"


@pytest.mark.parametrize("url", ["/account", "/sessions/current"])
def test_deletion_keeps_other_account_usable(client, other_client, url):
    put_file(client, PHOTO)
    put_file(other_client, PHOTO)

    other_client.delete(url).raise_for_status()

    assert client.get(PHOTO_URL).content == PHOTO

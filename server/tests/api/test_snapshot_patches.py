import pytest

from tests.api_requests import (
    append_patch,
    get_error,
    get_file_url,
    get_sorted_statuses,
    hash_content,
    map_concurrently,
    overwrite_snapshot,
    post_patch,
    put_file,
    put_snapshot,
)
from tests.stored_state import count_rows
from tinlet.models.snapshot import SnapshotPatch

PHOTO = b"photo"
FULL_HASH = hash_content(b"stash")
FULL_ETAG = f'"{FULL_HASH}"'


@pytest.fixture(autouse=True)
def store_full_snapshot(client):
    put_file(client, PHOTO)
    put_snapshot(client, "stash", referenced_files=[PHOTO])


def get_patches(client, etag):
    return client.get("/snapshot/patches", headers={"If-None-Match": etag})


def test_etag_hashes_previous_etag_and_content(client):
    expected_hash = hash_content(f"{FULL_HASH}first".encode())

    assert append_patch(client, "first") == f'"{expected_hash}"'


def test_etag_of_patch_gets_later_patches(client):
    etag = append_patch(client, "first")
    append_patch(client, "second")
    append_patch(client, "暗黄色 \x00")

    response = get_patches(client, etag)

    assert response.json() == {"fullSnapshotEtag": None, "patches": ["second", "暗黄色 \x00"]}


def test_etag_of_full_snapshot_gets_all_patches(client):
    append_patch(client, "first")

    assert get_patches(client, FULL_ETAG).json() == {"fullSnapshotEtag": None, "patches": ["first"]}


def test_unknown_etag_gets_full_snapshot_etag_and_all_patches(client):
    append_patch(client, "first")

    response = get_patches(client, '"unknown"')

    assert response.json() == {"fullSnapshotEtag": FULL_ETAG, "patches": ["first"]}


def test_current_etag_gets_304(client):
    assert get_patches(client, append_patch(client, "first")).status_code == 304


def test_one_of_concurrent_patches_succeeds(client):
    responses = map_concurrently(lambda text: post_patch(client, text, etag=FULL_ETAG), "abcdef")

    assert get_sorted_statuses(responses) == [204] + [412] * 5


def test_patch_requires_precondition(client):
    assert get_error(post_patch(client, "first", etag="")) == (428, "precondition_required")


def test_patch_over_length_limit_is_refused(client):
    response = post_patch(client, "x" * 100_001, etag=FULL_ETAG)

    assert get_error(response) == (422, "invalid_request")


def test_patch_over_count_limit_is_refused(client, monkeypatch):
    monkeypatch.setattr("tinlet.services.snapshot_patches.MAX_PATCH_COUNT", 1)
    etag = append_patch(client, "first")

    assert get_error(post_patch(client, "second", etag=etag)) == (409, "too_many_patches")


def test_client_that_reads_no_patches_cannot_overwrite_them(client):
    append_patch(client, "first")
    etag = client.get("/snapshot").headers["ETag"]

    assert put_snapshot(client, "stale", etag=etag).status_code == 412


def test_patched_snapshot_is_not_reported_as_unchanged(client):
    append_patch(client, "first")

    assert client.get("/snapshot", headers={"If-None-Match": FULL_ETAG}).status_code == 200


def test_full_upload_deletes_patches_that_no_version_needs(client, database):
    append_patch(client, "first")

    overwrite_snapshot(client, "compacted")

    assert count_rows(database, SnapshotPatch) == 0


def test_file_stays_referenced_when_patch_adds_another(client):
    append_patch(client, "first", added_files=[b"plan"])

    client.delete(get_file_url(PHOTO))

    assert client.head(get_file_url(PHOTO)).status_code == 200


def test_file_of_removed_hash_can_be_deleted(client):
    append_patch(client, "first", removed_files=[PHOTO])

    client.delete(get_file_url(PHOTO))

    assert client.head(get_file_url(PHOTO)).status_code == 404


def test_added_hash_undeletes_file(client):
    append_patch(client, "first", removed_files=[PHOTO])
    client.delete(get_file_url(PHOTO))

    append_patch(client, "second", added_files=[PHOTO])

    assert client.get(get_file_url(PHOTO)).content == PHOTO

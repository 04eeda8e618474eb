import os
from unittest.mock import Mock

import pytest

from tests.api_requests import get_error, get_file_url, put_file, put_snapshot
from tests.stored_state import count_rows, list_disk_files, set_days_ago
from tinlet.models.stored_file import StoredFile
from tinlet.services.files import purge_deleted_files, purge_staged_files

PHOTO = b"photo"
PHOTO_URL = get_file_url(PHOTO)


def upload_and_delete_photo(client):
    put_file(client, PHOTO).raise_for_status()
    client.delete(PHOTO_URL).raise_for_status()


def test_deleted_file_returns_404(client):
    upload_and_delete_photo(client)

    assert get_error(client.get(PHOTO_URL)) == (404, "file_not_found")


def test_deleted_file_is_excluded_from_usage(client):
    upload_and_delete_photo(client)

    assert client.get("/usage").json()["usedBytes"] == 0


def test_delete_returns_204_for_unknown_hash(client):
    assert client.delete(PHOTO_URL).status_code == 204


def test_delete_keeps_file_that_snapshot_references(client):
    put_snapshot(client, "model", referenced_files=[b"other", PHOTO])

    upload_and_delete_photo(client)

    assert client.get(PHOTO_URL).content == PHOTO


def test_upload_undeletes_file(client):
    upload_and_delete_photo(client)

    put_file(client, PHOTO)

    assert client.get(PHOTO_URL).content == PHOTO


@pytest.mark.parametrize(("day_count", "expected_file_count"), [(29, 1), (31, 0)])
def test_purge_removes_file_after_30_days(client, context, day_count, expected_file_count):
    upload_and_delete_photo(client)
    set_days_ago(context.database, StoredFile.deleted_at, day_count)

    purge_deleted_files(context)

    assert len(list_disk_files(context.settings)) == expected_file_count
    assert count_rows(context.database, StoredFile) == expected_file_count


def test_purge_keeps_file_that_later_snapshot_references(client, context):
    upload_and_delete_photo(client)
    set_days_ago(context.database, StoredFile.deleted_at, 31)
    put_snapshot(client, "model", referenced_files=[PHOTO])

    purge_deleted_files(context)

    assert client.get(PHOTO_URL).content == PHOTO


def test_failed_purge_keeps_no_row_of_removed_file(client, context, monkeypatch):
    put_file(client, PHOTO)
    put_file(client, b"plan")
    set_days_ago(context.database, StoredFile.deleted_at, 31)
    remove_file = Mock(side_effect=[None, PermissionError])
    monkeypatch.setattr(context.file_storage, "remove_file", remove_file)

    with pytest.raises(PermissionError):
        purge_deleted_files(context)

    assert count_rows(context.database, StoredFile) == 1


def test_purge_removes_only_abandoned_staged_files(context, settings):
    staging_directory = settings.storage_directory / "staging"
    staging_directory.mkdir(parents=True)
    (staging_directory / "active").touch()
    (staging_directory / "abandoned").touch()
    os.utime(staging_directory / "abandoned", (0, 0))

    purge_staged_files(context)

    assert list_disk_files(settings) == [staging_directory / "active"]

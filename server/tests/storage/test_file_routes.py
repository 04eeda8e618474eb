import pytest

from tests.api_requests import get_error, get_file_url, hash_content, put_file
from tests.stored_state import set_days_ago
from tinlet.models.account import Account
from tinlet.models.stored_file import StoredFile
from tinlet.services.files import purge_deleted_files
from tinlet.storage.file_storage import get_file_key

PHOTO = b"photo"
PHOTO_URL = get_file_url(PHOTO)


@pytest.fixture
def photo_key(client):
    put_file(client, PHOTO).raise_for_status()
    return get_file_key(client.account_id, hash_content(PHOTO))


def test_truncated_file_is_not_served(client, photo_key, save_content):
    save_content(photo_key, b"pho")

    assert get_error(client.get(PHOTO_URL)) == (404, "file_not_found")


def test_upload_repairs_truncated_file(client, photo_key, save_content):
    save_content(photo_key, b"pho")

    put_file(client, PHOTO).raise_for_status()

    assert client.get(PHOTO_URL).content == PHOTO


def test_expired_account_can_repair_file(client, photo_key, storage, database):
    storage.remove_file(photo_key)
    set_days_ago(database, Account.trial_ends_at, 400)

    assert put_file(client, PHOTO).status_code == 200


def test_hash_mismatch_does_not_reach_store(client, storage):
    client.put(PHOTO_URL, content=b"pho")

    assert storage.list_file_sizes(f"files/{client.account_id}") == {}


def test_purge_removes_file_from_store(context, photo_key, storage):
    set_days_ago(context.database, StoredFile.deleted_at, 31)

    purge_deleted_files(context)

    assert storage.get_file_size(photo_key) is None


def test_account_deletion_removes_file_from_store(client, photo_key, storage):
    client.delete("/account")

    assert storage.get_file_size(photo_key) is None


def test_account_deletion_is_logged_in_store(client, storage):
    client.delete("/account")

    assert storage.list_file_sizes("deletions") == {str(client.account_id): 0}

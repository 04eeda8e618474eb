import errno
from unittest.mock import Mock

import pytest
from typer.testing import CliRunner

from tests.api_requests import get_file_url, hash_content, put_file
from tinlet.cli import cli
from tinlet.errors import ServiceUnavailableError
from tinlet.services.readiness import check_startup
from tinlet.storage.file_storage import StorageUnavailableError, get_file_key

PHOTO = b"photo"
PHOTO_HASH = hash_content(PHOTO)


@pytest.fixture(autouse=True)
def set_environment(monkeypatch, settings):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("STORAGE_DIRECTORY", str(settings.storage_directory))
    monkeypatch.setenv("S3_URL", settings.s3_url or "")
    monkeypatch.setenv("S3_ACCESS_KEY_ID", settings.s3_access_key_id.get_secret_value())
    monkeypatch.setenv("S3_SECRET_ACCESS_KEY", settings.s3_secret_access_key.get_secret_value())


@pytest.fixture(autouse=True)
def photo_key(client):
    put_file(client, PHOTO).raise_for_status()
    return get_file_key(client.account_id, PHOTO_HASH)


@pytest.fixture
def target_directory(tmp_path):
    return tmp_path / "target"


def run_command(*arguments):
    return CliRunner().invoke(cli, ["files", *map(str, arguments)], catch_exceptions=False)


def test_verify_succeeds_for_intact_files():
    result = run_command("verify")

    assert (result.exit_code, result.stdout) == (0, "Files: 1 intact.\n")


def test_verify_shows_progress():
    assert "1/1" in run_command("verify").stderr


@pytest.mark.parametrize("options", [[], ["--sizes-only"]])
def test_verify_reports_missing_file(storage, photo_key, options):
    storage.remove_file(photo_key)

    result = run_command("verify", *options)

    assert (result.exit_code, result.stdout) == (1, f"missing: {photo_key}\nFiles: 1 missing.\n")


@pytest.mark.parametrize(("content", "options"), [(b"PHOTO", []), (b"pho", ["--sizes-only"])])
def test_verify_removes_damaged_file_from_listing(
    client, photo_key, save_content, content, options
):
    save_content(photo_key, content)

    run_command("verify", *options)

    assert client.get("/files").json() == []


def test_upload_repairs_marked_file(client, photo_key, save_content):
    save_content(photo_key, b"PHOTO")
    run_command("verify")

    put_file(client, PHOTO).raise_for_status()

    assert client.get(get_file_url(PHOTO)).content == PHOTO


def test_verify_unmarks_file_restored_from_backup(client, storage, photo_key, save_content):
    storage.remove_file(photo_key)
    run_command("verify")
    save_content(photo_key, PHOTO)

    run_command("verify")

    assert client.get("/files").json() == [PHOTO_HASH]


def test_size_check_keeps_mark_of_hash_mismatch(client, photo_key, save_content):
    save_content(photo_key, b"PHOTO")
    run_command("verify")

    run_command("verify", "--sizes-only")

    assert client.get("/files").json() == []


def test_copy_writes_file_to_directory(photo_key, target_directory):
    run_command("copy", target_directory)

    assert (target_directory / photo_key).read_bytes() == PHOTO


def test_copy_includes_deletion_log(client, target_directory):
    client.delete("/account")

    run_command("copy", target_directory)

    assert (target_directory / "deletions" / str(client.account_id)).exists()


def test_copy_to_bucket_resumes(client, s3_settings, monkeypatch):
    for name in ["s3_access_key_id", "s3_secret_access_key"]:
        monkeypatch.setenv(f"TARGET_{name.upper()}", s3_settings[name].get_secret_value())
    run_command("copy", s3_settings["s3_url"])

    assert run_command("copy", s3_settings["s3_url"]).stdout == "Files: 1 already copied.\n"


def test_second_copy_transfers_only_new_files(client, target_directory):
    run_command("copy", target_directory)
    put_file(client, b"plan")

    assert run_command("copy", target_directory).stdout == "Files: 1 already copied, 1 copied.\n"


def test_copy_skips_damaged_file(photo_key, save_content, target_directory):
    save_content(photo_key, b"PHOTO")

    result = run_command("copy", target_directory)

    assert (result.exit_code, (target_directory / photo_key).exists()) == (1, False)


def test_copy_names_missing_target_credential(s3_endpoint_url):
    assert "TARGET_S3_ACCESS_KEY_ID" in run_command("copy", f"{s3_endpoint_url}/bucket").output


@pytest.fixture
def remove_ten_files(client, storage):
    for index in range(9):
        put_file(client, b"photo %d" % index).raise_for_status()
    storage.remove_directory(f"files/{client.account_id}")


@pytest.mark.usefixtures("remove_ten_files")
def test_verify_refuses_store_without_any_known_file():
    with pytest.raises(ServiceUnavailableError, match="none of 10 sampled files"):
        run_command("verify")


@pytest.mark.usefixtures("remove_ten_files")
def test_startup_refuses_store_without_any_known_file(context):
    with pytest.raises(ServiceUnavailableError, match="check STORAGE_DIRECTORY and S3_URL"):
        check_startup(context)


@pytest.mark.usefixtures("remove_ten_files")
def test_forced_verify_accepts_loss_of_all_files():
    run_command("verify", "--sizes-only", "--force")

    assert run_command("verify").stdout.endswith("Files: 10 missing.\n")


def test_verify_marks_nothing_while_store_is_unreachable(client, storage, monkeypatch):
    monkeypatch.setattr(type(storage), "read_file", Mock(side_effect=StorageUnavailableError))

    with pytest.raises(StorageUnavailableError):
        run_command("verify")

    assert client.get("/files").json() == [PHOTO_HASH]


def test_verify_reports_file_with_read_error_as_damaged(storage, photo_key, monkeypatch):
    read_error = OSError(errno.EIO, "Input/output error")
    monkeypatch.setattr(type(storage), "read_file", Mock(side_effect=read_error))

    assert run_command("verify").stdout == f"damaged: {photo_key}\nFiles: 1 damaged.\n"


def test_account_deletion_during_copy_is_no_fault(client, storage, target_directory, monkeypatch):
    read_file = storage.read_file

    def delete_account_and_read_file(_, key):
        client.delete("/account")
        return read_file(key)

    monkeypatch.setattr(type(storage), "read_file", delete_account_and_read_file)

    result = run_command("copy", target_directory)

    assert (result.exit_code, result.stdout) == (0, "Files: 1 deleted during the run.\n")


def test_marked_file_is_excluded_from_usage(client, storage, photo_key):
    storage.remove_file(photo_key)

    run_command("verify")

    assert client.get("/usage").json()["usedBytes"] == 0

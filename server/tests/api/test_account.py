from unittest.mock import Mock

import pytest

from tests.accounts import sign_in
from tests.api_requests import put_file, put_snapshot, verify_entitlement
from tests.stored_state import count_rows, list_disk_files
from tinlet.models.base import Base
from tinlet.services.account_deletion import remove_pending_directories


def test_deletion_leaves_only_used_trial_row(client, database):
    put_file(client, b"photo")
    put_snapshot(client, "stash")
    client.post("/snapshot/versions")
    verify_entitlement(client, "dev:active:monthly")

    client.delete("/account")

    tables = Base.metadata.sorted_tables
    assert [table.name for table in tables if count_rows(database, table)] == ["used_trials"]


def test_deletion_removes_files_from_disk(client, settings):
    put_file(client, b"photo")

    client.delete("/account")

    assert list_disk_files(settings) == []


def test_worker_repeats_failed_file_removal(client, context, monkeypatch):
    put_file(client, b"photo")
    with monkeypatch.context() as patch:
        patch.setattr("shutil.rmtree", Mock(side_effect=PermissionError))
        client.delete("/account").raise_for_status()

    remove_pending_directories(context)

    assert list_disk_files(context.settings) == []


@pytest.mark.parametrize("deletion_count", [1, 2])
def test_recreated_account_keeps_first_trial_end(client, issuer, deletion_count):
    expected_trial_end = verify_entitlement(client).json()["trialEndsAt"]

    for _ in range(deletion_count):
        client.delete("/account").raise_for_status()
        sign_in(client, issuer.issue_token("alice"))

    assert verify_entitlement(client).json()["trialEndsAt"] == expected_trial_end

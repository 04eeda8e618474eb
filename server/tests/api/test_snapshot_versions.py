import pytest

from tests.api_requests import get_error, overwrite_snapshot
from tests.stored_state import set_days_ago
from tinlet.models.snapshot import Snapshot, SnapshotVersion
from tinlet.services.snapshot_versions import purge_expired_versions

VERSIONS_URL = "/snapshot/versions"


def list_versions(client):
    return [
        (version["kind"], client.get(f"{VERSIONS_URL}/{version['id']}").json()["content"])
        for version in client.get(VERSIONS_URL).json()
    ]


def test_writes_on_one_day_create_no_version(client):
    overwrite_snapshot(client, "morning")
    overwrite_snapshot(client, "evening")

    assert list_versions(client) == []


def test_last_snapshot_of_each_day_is_listed_newest_first(client, database):
    overwrite_snapshot(client, "monday morning")
    overwrite_snapshot(client, "monday evening")
    set_days_ago(database, Snapshot.saved_at, 2)
    overwrite_snapshot(client, "tuesday")
    set_days_ago(database, Snapshot.saved_at, 1)

    overwrite_snapshot(client, "wednesday")

    assert list_versions(client) == [("daily", "tuesday"), ("daily", "monday evening")]


def test_saved_version_survives_restore(client):
    overwrite_snapshot(client, "current")

    client.post(VERSIONS_URL)
    overwrite_snapshot(client, "restored")

    assert list_versions(client) == [("beforeRestore", "current")]


def test_saving_version_is_idempotent(client):
    overwrite_snapshot(client, "current")

    assert client.post(VERSIONS_URL).json()["id"] == client.post(VERSIONS_URL).json()["id"]


def test_saving_version_returns_404_without_snapshot(client):
    assert get_error(client.post(VERSIONS_URL)) == (404, "snapshot_not_found")


def test_version_over_limit_replaces_oldest(client, monkeypatch):
    monkeypatch.setattr("tinlet.services.snapshot_versions.MAX_VERSION_COUNT_PER_KIND", 2)

    for content in ["first", "second", "third"]:
        overwrite_snapshot(client, content)
        client.post(VERSIONS_URL)

    assert list_versions(client) == [("beforeRestore", "third"), ("beforeRestore", "second")]


@pytest.mark.parametrize(("day_count", "expected_version_count"), [(29, 1), (31, 0)])
def test_purge_removes_version_after_30_days(client, context, day_count, expected_version_count):
    overwrite_snapshot(client, "current")
    client.post(VERSIONS_URL)
    set_days_ago(context.database, SnapshotVersion.created_at, day_count)

    purge_expired_versions(context)

    assert len(list_versions(client)) == expected_version_count


def test_retention_counts_from_replacement(client, context):
    overwrite_snapshot(client, "last year")
    set_days_ago(context.database, Snapshot.saved_at, 365)
    overwrite_snapshot(client, "today")

    purge_expired_versions(context)

    assert list_versions(client) == [("daily", "last year")]

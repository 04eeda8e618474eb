from datetime import UTC, datetime

import pytest

from tests.api_requests import append_patch, get_error, overwrite_snapshot
from tests.stored_state import count_rows, set_days_ago
from tinlet.models.snapshot import FullSnapshot, Snapshot, SnapshotVersion
from tinlet.services.snapshot_versions import purge_expired_versions

VERSIONS_URL = "/snapshot/versions"
ALL_VERSIONS_URL = f"{VERSIONS_URL}?allKinds=true"


def read_version(client, version_id):
    content = client.get(f"{VERSIONS_URL}/{version_id}").json()["content"]
    patches = client.get(f"{VERSIONS_URL}/{version_id}/patches").json()["patches"]
    return " + ".join([content, *patches])


def list_versions(client):
    versions = client.get(ALL_VERSIONS_URL).json()
    return [(version["kind"], read_version(client, version["id"])) for version in versions]


def set_time_of_day(monkeypatch, hour, minute):
    time = datetime(2027, 1, 4, hour, minute, tzinfo=UTC)
    for module_name in ["snapshots", "snapshot_versions"]:
        monkeypatch.setattr(f"tinlet.services.{module_name}.get_current_time", lambda: time)


def test_last_state_of_each_hour_is_kept(client, monkeypatch):
    set_time_of_day(monkeypatch, 9, 0)
    overwrite_snapshot(client, "9:00")
    set_time_of_day(monkeypatch, 9, 59)
    append_patch(client, "9:59")
    set_time_of_day(monkeypatch, 10, 0)

    append_patch(client, "10:00")

    assert list_versions(client) == [("hourly", "9:00 + 9:59")]


@pytest.mark.parametrize("kind", ["beforeImport", "beforeRemoval", "beforeRestore"])
def test_write_keeps_replaced_state_once_as_requested_kind(client, database, kind):
    overwrite_snapshot(client, "yesterday")
    set_days_ago(database, Snapshot.saved_at, 1)

    append_patch(client, "today", versionKind=kind)

    assert list_versions(client) == [(kind, "yesterday")]


def test_version_has_edit_id_of_write(client):
    overwrite_snapshot(client, "stash")

    append_patch(client, "import", versionKind="beforeImport", editId="stream-1")

    assert client.get(ALL_VERSIONS_URL).json()[0]["editId"] == "stream-1"


def test_default_list_omits_kinds_that_release_1_cannot_render(client):
    overwrite_snapshot(client, "stash")

    append_patch(client, "import", versionKind="beforeImport")

    assert client.get(VERSIONS_URL).json() == []


def test_version_keeps_its_patches_after_full_upload(client):
    overwrite_snapshot(client, "stash")
    append_patch(client, "toggle")
    append_patch(client, "import", versionKind="beforeImport")

    overwrite_snapshot(client, "compacted")

    assert ("beforeImport", "stash + toggle") in list_versions(client)


def test_purge_removes_hourly_version_after_one_day(client, context, monkeypatch):
    with monkeypatch.context() as clock_patch:
        set_time_of_day(clock_patch, 9, 0)
        overwrite_snapshot(client, "9:00")
        set_time_of_day(clock_patch, 10, 0)
        append_patch(client, "10:00")
    set_days_ago(context.database, SnapshotVersion.created_at, 1.1)

    purge_expired_versions(context)

    assert list_versions(client) == []


def test_purge_removes_full_snapshot_of_expired_version(client, context):
    overwrite_snapshot(client, "old")
    client.post(VERSIONS_URL)
    overwrite_snapshot(client, "current")
    set_days_ago(context.database, SnapshotVersion.created_at, 31)

    purge_expired_versions(context)

    assert count_rows(context.database, FullSnapshot) == 1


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

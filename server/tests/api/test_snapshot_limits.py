import gzip
import json
import tracemalloc
from random import Random

import pytest

from tests.api_requests import append_patch, get_error, overwrite_snapshot, post_patch, put_snapshot
from tests.stored_state import count_rows, set_days_ago
from tinlet.models.account import Account
from tinlet.models.snapshot import FullSnapshot
from tinlet.settings import MEGABYTE

# Parsing this array of 3 MB into values takes about 100 MB.
LARGE_ARRAY = b"[" + b"[]," * MEGABYTE + b"[]]"
SNAPSHOT_WRITES = [
    pytest.param("PUT", "/snapshot", "application/json", id="snapshot"),
    pytest.param("PUT", "/snapshot", "application/gzip", id="gzip snapshot"),
    pytest.param("POST", "/snapshot/patches", "application/json", id="patch"),
]


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"account_version_bytes": 15_000})


def save_versions(client, version_count):
    """Each occupies about 1,200 bytes and starts with its index."""
    for index in range(version_count):
        overwrite_snapshot(client, f"{index} {Random(index).randbytes(1000).hex()}")
        client.post("/snapshot/versions").raise_for_status()
    overwrite_snapshot(client, "current")


def list_version_indexes(client):
    version_ids = [version["id"] for version in client.get("/snapshot/versions").json()]
    responses = [client.get(f"/snapshot/versions/{version_id}") for version_id in version_ids]
    return [int(response.json()["content"].split()[0]) for response in responses]


def measure_peak_bytes(client, method, path, **options):
    tracemalloc.start()
    client.request(method, path, **options)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    return peak_bytes


def test_oldest_versions_over_size_limit_are_deleted(client):
    save_versions(client, 14)

    assert list_version_indexes(client) == [13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2]


def test_long_expired_account_stores_tenth_of_size_limit(client, database):
    set_days_ago(database, Account.trial_ends_at, 400)

    save_versions(client, 3)

    assert (list_version_indexes(client), count_rows(database, FullSnapshot)) == ([2], 2)


def test_patches_count_toward_size_of_version(client):
    put_snapshot(client, "0")
    append_patch(client, "x" * 15_000)
    client.post("/snapshot/versions")

    overwrite_snapshot(client, "current")

    assert list_version_indexes(client) == []


def test_patches_over_2_mb_require_full_snapshot(client):
    put_snapshot(client, "stash")
    for _ in range(5):
        etag = append_patch(client, "\N{ARTIST PALETTE}" * 100_000)

    assert get_error(post_patch(client, "x", etag=etag)) == (409, "too_many_patches")


def test_patches_cannot_exceed_referenced_file_limit(client, monkeypatch):
    monkeypatch.setattr("tinlet.services.snapshots.MAX_REFERENCED_HASH_COUNT", 1)
    etag = put_snapshot(client, "stash", referenced_files=[b"photo"]).headers["ETag"]

    response = post_patch(client, "x", etag=etag, added_files=[b"plan"])

    assert get_error(response) == (413, "snapshot_too_large")


@pytest.mark.parametrize(("method", "path", "media_type"), SNAPSHOT_WRITES)
@pytest.mark.parametrize("field_name", [b"unknown", b"content", b"addedHashes"])
def test_large_json_array_is_not_parsed(client, method, path, media_type, field_name):
    body = b'{"%b": %b}' % (field_name, LARGE_ARRAY)
    content = gzip.compress(body) if media_type == "application/gzip" else body
    headers = {"If-Match": '"etag"', "Content-Type": media_type}

    peak_bytes = measure_peak_bytes(client, method, path, content=content, headers=headers)

    assert peak_bytes < 20 * MEGABYTE


def test_emoji_does_not_multiply_memory_of_large_snapshot(client):
    content = "\N{ARTIST PALETTE}" + "a" * 10 * MEGABYTE
    body = gzip.compress(json.dumps({"content": content, "referencedHashes": []}).encode())
    headers = {"If-None-Match": "*", "Content-Type": "application/gzip"}

    peak_bytes = measure_peak_bytes(client, "PUT", "/snapshot", content=body, headers=headers)

    assert peak_bytes < 30 * MEGABYTE


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b'{"unknown": ' + b"[" * 100_000, id="deep nesting"),
        pytest.param(b'{"content": "\xff", "referencedHashes": []}', id="invalid UTF-8"),
        pytest.param(rb'{"content": "\udc00", "referencedHashes": []}', id="lone surrogate"),
        pytest.param(b"[]", id="array"),
        pytest.param(b'{"content": 123, "referencedHashes": []}', id="numeric content"),
        pytest.param(b'{"referencedHashes": []}', id="missing content"),
    ],
)
def test_malformed_body_returns_422(client, body):
    response = client.put("/snapshot", content=body, headers={"If-None-Match": "*"})

    assert get_error(response) == (422, "invalid_request")

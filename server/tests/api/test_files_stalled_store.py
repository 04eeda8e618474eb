from concurrent.futures import ThreadPoolExecutor
from threading import Barrier, Event

import pytest

from tests.api_requests import get_file_url, put_file, put_snapshot
from tinlet.storage.file_storage import STORAGE_THREAD_COUNT, StorageUnavailableError

TIMEOUT_SECONDS = 20


@pytest.mark.parametrize("method", ["GET", "HEAD", "PUT"])
def test_snapshot_is_saved_while_file_requests_wait_for_store(client, context, monkeypatch, method):
    put_file(client, b"photo")
    all_requests_stalled = Barrier(STORAGE_THREAD_COUNT + 1, timeout=TIMEOUT_SECONDS)
    stall_ended = Event()

    def stall_request(_):
        all_requests_stalled.wait()
        stall_ended.wait(2 * TIMEOUT_SECONDS)
        raise StorageUnavailableError

    monkeypatch.setattr(context.file_storage, "get_file_size", stall_request)
    # As a context manager, client runs all requests on one event loop, as a server process does.
    with client, ThreadPoolExecutor(STORAGE_THREAD_COUNT + 1) as executor:
        for _ in range(STORAGE_THREAD_COUNT):
            executor.submit(client.request, method, get_file_url(b"photo"))
        all_requests_stalled.wait()

        response = executor.submit(put_snapshot, client, "stash").result(TIMEOUT_SECONDS)
        stall_ended.set()

    assert response.status_code == 204

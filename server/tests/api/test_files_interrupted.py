import asyncio
import sys
from contextlib import closing
from http.client import HTTPConnection

import pytest

from tests.accounts import build_bearer_header
from tests.api_requests import get_file_url, put_file
from tests.stored_state import list_disk_files
from tinlet.settings import MEGABYTE
from tinlet_dev.processes import HOST, run_api_process

# Half of it exceeds the socket buffers, so sending returns only after the server starts reading.
CONTENT = bytes(40 * MEGABYTE)


def send_half_of_upload(api, token):
    connection = HTTPConnection(HOST, api.port)
    headers = build_bearer_header(token) | {"Content-Length": str(len(CONTENT))}
    connection.request("PUT", get_file_url(CONTENT), CONTENT[: len(CONTENT) // 2], headers)
    return connection


def test_truncated_upload_leaves_no_file_and_can_be_retried(client, settings):
    with run_api_process(settings) as api:
        send_half_of_upload(api, client.token).close()

    assert list_disk_files(settings) == []
    assert put_file(client, CONTENT).status_code == 200


def test_upload_to_killed_server_leaves_no_file_and_can_be_retried(client, settings):
    with run_api_process(settings) as api, closing(send_half_of_upload(api, client.token)):
        api.process.kill()

    assert list_disk_files(settings) == []
    assert put_file(client, CONTENT).status_code == 200


@pytest.mark.skipif(sys.platform != "linux", reason="requires O_TMPFILE")
def test_partly_staged_file_has_no_path_that_a_kill_would_leave(context, settings):
    paths_during_write = []

    async def generate_chunks():
        yield CONTENT
        paths_during_write.extend(list_disk_files(settings))

    async def stage_chunks():
        async with context.file_storage.stage_file(generate_chunks()) as staged_file:
            return staged_file.byte_count

    assert (asyncio.run(stage_chunks()), paths_during_write) == (len(CONTENT), [])

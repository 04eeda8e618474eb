"""Each test of this directory runs on the local directory and on an S3 store.

The store is moto on loopback, or the one at TEST_S3_ENDPOINT_URL if that is set.
"""

import os
from uuid import uuid4

import boto3
import pytest
from moto.server import ThreadedMotoServer
from pydantic import SecretStr

from tinlet_testing.processes import HOST

ACCESS_KEY_ID = "tinlet-test"
SECRET_ACCESS_KEY = "tinlet-test-secret"


@pytest.fixture(autouse=True)
def disable_instance_metadata(monkeypatch):
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")


@pytest.fixture(scope="session")
def s3_endpoint_url():
    if endpoint_url := os.environ.get("TEST_S3_ENDPOINT_URL"):
        yield endpoint_url
        return
    server = ThreadedMotoServer(HOST, port=0, verbose=False)
    server.start()
    yield f"http://{HOST}:{server.get_host_and_port()[1]}"
    server.stop()


@pytest.fixture
def s3_settings(s3_endpoint_url):
    """The settings of a new bucket, which is removed afterwards."""
    bucket = boto3.resource(
        "s3",
        endpoint_url=s3_endpoint_url,
        region_name="us-east-1",
        aws_access_key_id=ACCESS_KEY_ID,
        aws_secret_access_key=SECRET_ACCESS_KEY,
    ).create_bucket(Bucket=f"test-{uuid4()}")
    yield {
        "s3_url": f"{s3_endpoint_url}/{bucket.name}",
        "s3_access_key_id": SecretStr(ACCESS_KEY_ID),
        "s3_secret_access_key": SecretStr(SECRET_ACCESS_KEY),
    }
    bucket.objects.delete()
    bucket.delete()


@pytest.fixture(params=["local", "s3"])
def settings(request, settings):
    if request.param == "local":
        return settings
    return settings.model_copy(update=request.getfixturevalue("s3_settings"))


@pytest.fixture
def storage(context):
    return context.file_storage


@pytest.fixture
def save_content(storage, tmp_path):
    def save_under_key(key, content):
        source_path = tmp_path / "source"
        source_path.write_bytes(content)
        storage.save_file(key, source_path)

    return save_under_key

from collections.abc import AsyncIterator, Iterator
from contextlib import closing, contextmanager
from pathlib import Path
from typing import TYPE_CHECKING

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from tinlet.settings import S3Settings
from tinlet.storage.file_storage import (
    CHUNK_BYTES,
    STORAGE_THREAD_COUNT,
    StorageUnavailableError,
    run_in_storage_thread,
)

if TYPE_CHECKING:
    from types_boto3_s3 import S3Client

# The response to HEAD has no body, so its error code is the HTTP status.
MISSING_KEY_CODES = {"NoSuchKey", "404"}
CLIENT_CONFIGURATION = Config(
    connect_timeout=3,
    read_timeout=30,
    retries={"mode": "standard", "total_max_attempts": 2},
    max_pool_connections=STORAGE_THREAD_COUNT,
    # S3-compatible stores differ in their support of bucket subdomains and checksum trailers.
    s3={"addressing_style": "path"},
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


class S3Storage:
    """A FileStorage in a bucket of an S3-compatible store."""

    def __init__(self, settings: S3Settings) -> None:
        endpoint_url, self._bucket = str(settings.s3_url).removesuffix("/").rsplit("/", 1)
        # Explicit credentials keep boto3 from querying an instance metadata service.
        self._client: S3Client = boto3.client(
            "s3",
            endpoint_url=endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id.get_secret_value(),
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=CLIENT_CONFIGURATION,
        )

    def save_file(self, key: str, source_path: Path) -> None:
        with source_path.open("rb") as file, translate_errors():
            self._client.put_object(Bucket=self._bucket, Key=key, Body=file)

    def create_empty_file(self, key: str) -> None:
        with translate_errors():
            self._client.put_object(Bucket=self._bucket, Key=key)

    async def read_file(self, key: str) -> AsyncIterator[bytes]:
        with translate_errors():
            response = await run_in_storage_thread(
                self._client.get_object, Bucket=self._bucket, Key=key
            )
            with closing(response["Body"]) as body:
                while chunk := await run_in_storage_thread(body.read, CHUNK_BYTES):
                    yield chunk

    def get_file_size(self, key: str) -> int | None:
        try:
            with translate_errors():
                return self._client.head_object(Bucket=self._bucket, Key=key)["ContentLength"]
        except FileNotFoundError:
            return None

    def list_file_sizes(self, directory: str) -> dict[str, int]:
        prefix = f"{directory}/"
        paginator = self._client.get_paginator("list_objects_v2")
        with translate_errors():
            return {
                item["Key"].removeprefix(prefix): item["Size"]
                for page in paginator.paginate(Bucket=self._bucket, Prefix=prefix)
                for item in page.get("Contents", [])
                # Some stores and copy tools list the directory itself.
                if item["Key"] != prefix
            }

    def remove_file(self, key: str) -> None:
        with translate_errors():
            self._client.delete_object(Bucket=self._bucket, Key=key)

    def remove_directory(self, directory: str) -> None:
        for name in self.list_file_sizes(directory):
            self.remove_file(f"{directory}/{name}")


@contextmanager
def translate_errors() -> Iterator[None]:
    try:
        yield
    except ClientError as error:
        if error.response.get("Error", {}).get("Code") in MISSING_KEY_CODES:
            raise FileNotFoundError(str(error)) from error
        raise StorageUnavailableError from error
    except BotoCoreError as error:
        raise StorageUnavailableError from error

"""The interface of the file stores, and the keys of the files in them."""

from collections.abc import AsyncIterator, Callable
from functools import partial
from pathlib import Path
from typing import ParamSpec, Protocol, TypeVar
from uuid import UUID

from anyio import CapacityLimiter, to_thread

from tinlet.errors import ServiceUnavailableError

CHUNK_BYTES = 256 * 1024
# Holds one empty file for each deleted account, named by its id.
DELETION_LOG_DIRECTORY = "deletions"
STORAGE_THREAD_COUNT = 40

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

storage_thread_limiter = CapacityLimiter(STORAGE_THREAD_COUNT)


class StorageUnavailableError(ServiceUnavailableError):
    """The message omits the cause, which can name a private address or path."""

    def __init__(self) -> None:
        super().__init__("storage_unavailable", "the file storage is unavailable")

    def describe_for_operator(self) -> str:
        return f"{self.message} (STORAGE_DIRECTORY or S3_URL): {self.__cause__}"


class FileStorage(Protocol):
    """A key is a relative path. Each method can raise OSError or StorageUnavailableError."""

    def save_file(self, key: str, source_path: Path) -> None:
        """Create or replace key atomically and durably. source_path may be moved."""

    def create_empty_file(self, key: str) -> None: ...

    def read_file(self, key: str) -> AsyncIterator[bytes]:
        """Yield the content in chunks. Raises FileNotFoundError if key does not exist."""

    def get_file_size(self, key: str) -> int | None:
        """Return None if key does not exist."""

    def list_file_sizes(self, directory: str) -> dict[str, int]:
        """Return the size of each file in directory by its name."""

    def remove_file(self, key: str) -> None:
        """Do nothing if key does not exist."""

    def remove_directory(self, directory: str) -> None:
        """Do nothing if directory does not exist."""


async def run_in_storage_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Uses a separate thread limit, so that a stalled store blocks only the file requests."""
    call = partial(function, *args, **kwargs)
    return await to_thread.run_sync(call, limiter=storage_thread_limiter)


def get_account_directory(account_id: UUID) -> str:
    return f"files/{account_id}"


def get_file_key(account_id: UUID, content_hash: str) -> str:
    return f"{get_account_directory(account_id)}/{content_hash}"

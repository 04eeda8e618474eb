import os
import shutil
from collections.abc import AsyncIterator
from contextlib import suppress
from pathlib import Path

import aiofiles

from tinlet.storage.file_storage import CHUNK_BYTES


class LocalStorage:
    """A FileStorage in a directory. A source_path must be on the same file system."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def save_file(self, key: str, source_path: Path) -> None:
        path = self._root_directory / key
        flush_path(source_path)
        create_directory(path.parent)
        source_path.replace(path)
        flush_path(path.parent)

    def create_empty_file(self, key: str) -> None:
        path = self._root_directory / key
        create_directory(path.parent)
        path.write_bytes(b"")
        flush_path(path.parent)

    async def read_file(self, key: str) -> AsyncIterator[bytes]:
        async with aiofiles.open(self._root_directory / key, "rb") as file:
            while chunk := await file.read(CHUNK_BYTES):
                yield chunk

    def get_file_size(self, key: str) -> int | None:
        try:
            return (self._root_directory / key).stat().st_size
        except FileNotFoundError:
            return None

    def list_file_sizes(self, directory: str) -> dict[str, int]:
        size_by_name = {}
        with suppress(FileNotFoundError):
            for path in (self._root_directory / directory).iterdir():
                # The worker can purge a file during the iteration.
                with suppress(FileNotFoundError):
                    size_by_name[path.name] = path.stat().st_size
        return size_by_name

    def remove_file(self, key: str) -> None:
        (self._root_directory / key).unlink(missing_ok=True)

    def remove_directory(self, directory: str) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self._root_directory / directory)


def create_directory(directory: Path) -> None:
    if not directory.exists():
        directory.mkdir(parents=True, exist_ok=True)
        flush_path(directory.parent)


def flush_path(path: Path) -> None:
    """Make the content of a file, or the entries of a directory, survive a power failure."""
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)

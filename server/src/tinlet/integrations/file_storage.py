"""Keeps uploaded files on disk as `files/<account_id>/<content_hash>`."""

import hashlib
import os
import shutil
import sys
from collections.abc import AsyncIterable, AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from anyio import to_thread

FILE_MODE = 0o644


@dataclass(frozen=True, kw_only=True)
class StagedFile:
    path: Path
    content_hash: str
    byte_count: int


class FileStorage:
    def __init__(self, storage_directory: Path) -> None:
        self._files_directory = storage_directory / "files"
        self._staging_directory = storage_directory / "staging"

    def get_file_path(self, account_id: UUID, content_hash: str) -> Path:
        return self._files_directory / str(account_id) / content_hash

    def list_content_hashes(self, account_id: UUID) -> set[str]:
        return {path.name for path in (self._files_directory / str(account_id)).glob("*")}

    @asynccontextmanager
    async def stage_file(self, chunks: AsyncIterable[bytes]) -> AsyncIterator[StagedFile]:
        """Write and flush chunks to a temporary file, which is removed unless it is published."""
        await aiofiles.os.makedirs(self._staging_directory, exist_ok=True)
        path = self._staging_directory / uuid4().hex
        digest = hashlib.sha256()
        byte_count = 0
        try:
            async with aiofiles.open(path, "xb", opener=open_unnamed_file) as file:
                async for chunk in chunks:
                    digest.update(chunk)
                    byte_count += await file.write(chunk)
                await file.flush()
                await to_thread.run_sync(os.fsync, file.fileno())
                await to_thread.run_sync(link_unnamed_file, file.fileno(), path)
            yield StagedFile(path=path, content_hash=digest.hexdigest(), byte_count=byte_count)
        finally:
            with suppress(FileNotFoundError):
                await aiofiles.os.remove(path)

    def publish_file(self, account_id: UUID, staged_file: StagedFile) -> None:
        path = self.get_file_path(account_id, staged_file.content_hash)
        if not path.parent.exists():
            path.parent.mkdir(parents=True, exist_ok=True)
            flush_directory(self._files_directory)
        staged_file.path.replace(path)
        flush_directory(path.parent)

    def remove_file(self, account_id: UUID, content_hash: str) -> None:
        self.get_file_path(account_id, content_hash).unlink(missing_ok=True)

    def remove_account_directory(self, account_id: UUID) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self._files_directory / str(account_id))

    def remove_staged_files(self, *, modified_before: datetime) -> None:
        for path in self._staging_directory.glob("*"):
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < modified_before.timestamp():
                    path.unlink()


def open_unnamed_file(path: str, flags: int) -> int:
    """Open a file that the kernel removes if the process is killed before link_unnamed_file.

    macOS and NFS lack O_TMPFILE, so there the file is created at path from the start.
    """
    if sys.platform == "linux":
        with suppress(OSError):
            return os.open(Path(path).parent, os.O_TMPFILE | os.O_WRONLY, FILE_MODE)
    return os.open(path, flags, FILE_MODE)


def link_unnamed_file(descriptor: int, path: Path) -> None:
    if not path.exists():
        # os.link follows a symbolic link only if src_dir_fd is set, to any descriptor.
        os.link(f"/proc/self/fd/{descriptor}", path, src_dir_fd=descriptor)


def flush_directory(directory: Path) -> None:
    """Make the new entries of directory survive a power failure."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)

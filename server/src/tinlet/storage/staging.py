"""Holds a file on the local disk until its hash is checked, so a store gets only whole files."""

import hashlib
import os
import sys
from collections.abc import AsyncIterable, AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os
from anyio import to_thread

FILE_MODE = 0o644
STAGING_DIRECTORY = "staging"


@dataclass(frozen=True, kw_only=True)
class StagedFile:
    path: Path
    content_hash: str
    byte_count: int


@asynccontextmanager
async def stage_file(
    storage_directory: Path, chunks: AsyncIterable[bytes]
) -> AsyncIterator[StagedFile]:
    """Write chunks to a temporary file, which is removed on exit unless it was moved."""
    path = storage_directory / STAGING_DIRECTORY / uuid4().hex
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    digest = hashlib.sha256()
    byte_count = 0
    try:
        async with aiofiles.open(path, "xb", opener=open_unnamed_file) as file:
            async for chunk in chunks:
                digest.update(chunk)
                byte_count += await file.write(chunk)
            await to_thread.run_sync(link_unnamed_file, file.fileno(), path)
        yield StagedFile(path=path, content_hash=digest.hexdigest(), byte_count=byte_count)
    finally:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(path)


def remove_staged_files(storage_directory: Path, *, modified_before: datetime) -> None:
    for path in (storage_directory / STAGING_DIRECTORY).glob("*"):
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

"""Verifies and copies the stored files. Both can run while the server does."""

import asyncio
import errno
import hashlib
from collections.abc import AsyncIterator, Awaitable, Callable, Iterator, Sequence
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path

from sqlalchemy import func, select

from tinlet.database import Database
from tinlet.models.account import Account
from tinlet.models.stored_file import StoredFile
from tinlet.services.files import set_damage_flag
from tinlet.storage.file_storage import (
    DELETION_LOG_DIRECTORY,
    FileStorage,
    get_account_directory,
    get_file_key,
    run_in_storage_thread,
)
from tinlet.storage.staging import stage_file

CONCURRENT_FILE_COUNT = 16


class FileStatus(StrEnum):
    INTACT = "intact"
    COPIED = "copied"
    SKIPPED = "already copied"
    DELETED = "deleted during the run"
    MISSING = "missing"
    DAMAGED = "damaged"


FAULT_STATUSES = {FileStatus.MISSING, FileStatus.DAMAGED}


@dataclass(frozen=True)
class ListedFile:
    row: StoredFile
    # None if the listed store lacks the file.
    listed_bytes: int | None

    @property
    def key(self) -> str:
        return get_file_key(self.row.account_id, self.row.content_hash)


FileResults = AsyncIterator[tuple[ListedFile, FileStatus]]


class UnreadableFileError(Exception):
    def __init__(self, status: FileStatus) -> None:
        super().__init__(f"the file is {status}")
        self.status = status


def count_files(database: Database) -> int:
    with database.begin() as session:
        return session.scalars(select(func.count()).select_from(StoredFile)).one()


def list_batches(database: Database, storage: FileStorage) -> Iterator[Sequence[ListedFile]]:
    """Yield all rows with their size in storage, holding one account's rows at a time."""
    with database.begin() as session:
        account_ids = session.scalars(select(Account.id).order_by(Account.id)).all()
    for account_id in account_ids:
        with database.begin() as session:
            rows = session.scalars(select(StoredFile).filter_by(account_id=account_id)).all()
        # A file is saved before its row, so this later listing lacks no concurrent upload.
        size_by_hash = storage.list_file_sizes(get_account_directory(account_id))
        files = [ListedFile(row, size_by_hash.get(row.content_hash)) for row in rows]
        for start_index in range(0, len(files), CONCURRENT_FILE_COUNT):
            yield files[start_index : start_index + CONCURRENT_FILE_COUNT]


def is_row_deleted(database: Database, row: StoredFile) -> bool:
    with database.begin() as session:
        return session.get(StoredFile, (row.account_id, row.content_hash)) is None


async def process_files(
    database: Database,
    listed_storage: FileStorage,
    process_file: Callable[[ListedFile], Awaitable[FileStatus]],
) -> FileResults:
    for files in list_batches(database, listed_storage):
        statuses = await asyncio.gather(*map(process_file, files))
        for file, status in zip(files, statuses, strict=True):
            is_deleted = status == FileStatus.MISSING and is_row_deleted(database, file.row)
            yield file, FileStatus.DELETED if is_deleted else status


async def read_listed_file(storage: FileStorage, file: ListedFile) -> AsyncIterator[bytes]:
    """Raises UnreadableFileError for a fault of this file. A fault of storage ends the run."""
    try:
        async for chunk in storage.read_file(file.key):
            yield chunk
    except FileNotFoundError as error:
        raise UnreadableFileError(FileStatus.MISSING) from error
    except OSError as error:
        if error.errno != errno.EIO:
            raise
        raise UnreadableFileError(FileStatus.DAMAGED) from error


def check_size(file: ListedFile) -> FileStatus:
    if file.listed_bytes is None:
        return FileStatus.MISSING
    # The right size does not disprove an earlier hash mismatch.
    is_intact = file.listed_bytes == file.row.byte_count and not file.row.is_damaged
    return FileStatus.INTACT if is_intact else FileStatus.DAMAGED


async def check_hash(storage: FileStorage, file: ListedFile) -> FileStatus:
    digest = hashlib.sha256()
    try:
        async for chunk in read_listed_file(storage, file):
            digest.update(chunk)
    except UnreadableFileError as error:
        return error.status
    return FileStatus.INTACT if digest.hexdigest() == file.row.content_hash else FileStatus.DAMAGED


def verify_files(database: Database, storage: FileStorage, *, sizes_only: bool) -> FileResults:
    """Set is_damaged of each missing or damaged file, and clear it for an intact one."""

    async def verify_file(file: ListedFile) -> FileStatus:
        status = check_size(file) if sizes_only else await check_hash(storage, file)
        is_damaged = status in FAULT_STATUSES
        if is_damaged != file.row.is_damaged:
            set_damage_flag(database, file.row, is_damaged=is_damaged)
        return status

    return process_files(database, storage, verify_file)


def copy_files(
    database: Database, source: FileStorage, target: FileStorage, *, storage_directory: Path
) -> FileResults:
    """Copy each intact file that target lacks, staging it in storage_directory."""

    async def copy_file(file: ListedFile) -> FileStatus:
        if file.listed_bytes == file.row.byte_count:
            return FileStatus.SKIPPED
        try:
            async with stage_file(storage_directory, read_listed_file(source, file)) as staged_file:
                if staged_file.content_hash != file.row.content_hash:
                    return FileStatus.DAMAGED
                await run_in_storage_thread(target.save_file, file.key, staged_file.path)
        except UnreadableFileError as error:
            return error.status
        return FileStatus.COPIED

    return process_files(database, target, copy_file)


def copy_deletion_log(source: FileStorage, target: FileStorage) -> None:
    copied_names = target.list_file_sizes(DELETION_LOG_DIRECTORY)
    for name in source.list_file_sizes(DELETION_LOG_DIRECTORY).keys() - copied_names.keys():
        target.create_empty_file(f"{DELETION_LOG_DIRECTORY}/{name}")

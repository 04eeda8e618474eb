"""Verifies and copies the stored files. Both can run while the server does."""

import asyncio
import hashlib
from collections.abc import AsyncIterator, Awaitable, Callable, Iterator, Sequence
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path

from anyio import to_thread
from sqlalchemy import func, select, update

from tinlet.database import Database
from tinlet.models.account import Account
from tinlet.models.stored_file import StoredFile
from tinlet.storage.file_storage import (
    DELETION_LOG_DIRECTORY,
    FileStorage,
    get_account_directory,
    get_file_key,
)
from tinlet.storage.staging import stage_file

CONCURRENT_FILE_COUNT = 16


class FileStatus(StrEnum):
    INTACT = "intact"
    COPIED = "copied"
    SKIPPED = "already copied"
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


async def process_batches(
    batches: Iterator[Sequence[ListedFile]],
    process_file: Callable[[ListedFile], Awaitable[FileStatus]],
) -> FileResults:
    for files in batches:
        statuses = await asyncio.gather(*map(process_file, files))
        for result in zip(files, statuses, strict=True):
            yield result


def check_size(file: ListedFile) -> FileStatus:
    if file.listed_bytes is None:
        return FileStatus.MISSING
    # The right size does not disprove an earlier hash mismatch.
    is_intact = file.listed_bytes == file.row.byte_count and not file.row.is_damaged
    return FileStatus.INTACT if is_intact else FileStatus.DAMAGED


async def check_hash(storage: FileStorage, file: ListedFile) -> FileStatus:
    digest = hashlib.sha256()
    try:
        async for chunk in storage.read_file(file.key):
            digest.update(chunk)
    except FileNotFoundError:
        return FileStatus.MISSING
    return FileStatus.INTACT if digest.hexdigest() == file.row.content_hash else FileStatus.DAMAGED


def set_damage_flag(database: Database, row: StoredFile, *, is_damaged: bool) -> None:
    with database.begin() as session:
        session.execute(
            update(StoredFile)
            .filter_by(account_id=row.account_id, content_hash=row.content_hash)
            .values(is_damaged=is_damaged)
        )


def verify_files(database: Database, storage: FileStorage, *, sizes_only: bool) -> FileResults:
    """Set is_damaged of each missing or damaged file, and clear it for an intact one."""

    async def verify_file(file: ListedFile) -> FileStatus:
        status = check_size(file) if sizes_only else await check_hash(storage, file)
        is_damaged = status in FAULT_STATUSES
        if is_damaged != file.row.is_damaged:
            set_damage_flag(database, file.row, is_damaged=is_damaged)
        return status

    return process_batches(list_batches(database, storage), verify_file)


def copy_files(
    database: Database, source: FileStorage, target: FileStorage, *, storage_directory: Path
) -> FileResults:
    """Copy each intact file that target lacks, staging it in storage_directory."""

    async def copy_file(file: ListedFile) -> FileStatus:
        if file.listed_bytes == file.row.byte_count:
            return FileStatus.SKIPPED
        if await to_thread.run_sync(source.get_file_size, file.key) is None:
            return FileStatus.MISSING
        async with stage_file(storage_directory, source.read_file(file.key)) as staged_file:
            if staged_file.content_hash != file.row.content_hash:
                return FileStatus.DAMAGED
            await to_thread.run_sync(target.save_file, file.key, staged_file.path)
        return FileStatus.COPIED

    return process_batches(list_batches(database, target), copy_file)


def copy_deletion_log(source: FileStorage, target: FileStorage) -> None:
    copied_names = target.list_file_sizes(DELETION_LOG_DIRECTORY)
    for name in source.list_file_sizes(DELETION_LOG_DIRECTORY).keys() - copied_names.keys():
        target.create_empty_file(f"{DELETION_LOG_DIRECTORY}/{name}")

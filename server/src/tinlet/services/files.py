"""File copies. A deleted file keeps its bytes for RETENTION_PERIOD and can be undeleted."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select, update
from sqlalchemy.orm import Session

from tinlet.clock import get_current_time
from tinlet.context import AppContext
from tinlet.errors import ConflictError, ContentTooLargeError, NotFoundError
from tinlet.integrations.file_storage import StagedFile
from tinlet.models.snapshot import Snapshot
from tinlet.models.stored_file import StoredFile
from tinlet.schemas.files import Usage
from tinlet.services.accounts import lock_account
from tinlet.services.entitlements import check_upload_entitlement

RETENTION_PERIOD = timedelta(days=30)
STAGED_FILE_LIFETIME = timedelta(hours=1)
# Bounds the disk space that one account can occupy by uploading and deleting repeatedly.
MAX_DELETED_QUOTA_MULTIPLE = 2

USAGE_QUERY = select(func.coalesce(func.sum(StoredFile.byte_count), 0), func.count()).where(
    StoredFile.account_id == bindparam("account_id"), StoredFile.deleted_at.is_(None)
)
DELETED_FILES_QUERY = select(StoredFile).where(
    StoredFile.account_id == bindparam("account_id"), StoredFile.deleted_at.is_not(None)
)


def get_usage(session: Session, account_id: UUID, *, quota_bytes: int) -> Usage:
    used_bytes, file_count = session.execute(USAGE_QUERY, {"account_id": account_id}).one()
    return Usage(used_bytes=used_bytes, quota_bytes=quota_bytes, file_count=file_count)


def check_quota(session: Session, account_id: UUID, *, byte_count: int, quota_bytes: int) -> None:
    used_bytes = get_usage(session, account_id, quota_bytes=quota_bytes).used_bytes
    if used_bytes + byte_count > quota_bytes:
        raise ContentTooLargeError(
            "quota_exceeded",
            f"{used_bytes} used and {byte_count} new bytes exceed the quota of {quota_bytes} bytes",
        )
    deleted_bytes = session.scalar(
        select(func.sum(StoredFile.byte_count)).where(
            StoredFile.account_id == account_id, StoredFile.deleted_at.is_not(None)
        )
    )
    max_deleted_bytes = quota_bytes * MAX_DELETED_QUOTA_MULTIPLE
    if deleted_bytes and deleted_bytes > max_deleted_bytes:
        raise ContentTooLargeError(
            "quota_exceeded", f"deleted files that await purging exceed {max_deleted_bytes} bytes"
        )


def store_file(context: AppContext, account_id: UUID, staged_file: StagedFile) -> None:
    content_hash, byte_count = staged_file.content_hash, staged_file.byte_count
    with context.database.begin() as session:
        account = lock_account(session, account_id)
        row = session.get(StoredFile, (account_id, content_hash))
        if row is None or row.deleted_at:
            check_upload_entitlement(session, account)
            quota_bytes = context.settings.account_quota_bytes
            check_quota(session, account_id, byte_count=byte_count, quota_bytes=quota_bytes)
        # A row can lack its file after an incomplete restore, and the upload then repairs it.
        elif context.file_storage.get_file_path(account_id, content_hash).exists():
            raise ConflictError("file_already_stored", f"file {content_hash} is already stored")

        # The file is on disk before its row is committed.
        context.file_storage.publish_file(account_id, staged_file)
        if row:
            row.deleted_at = None
        else:
            session.add(
                StoredFile(account_id=account_id, content_hash=content_hash, byte_count=byte_count)
            )


def get_file_path(context: AppContext, account_id: UUID, content_hash: str) -> Path:
    with context.database.begin() as session:
        row = session.get(StoredFile, (account_id, content_hash))
    path = context.file_storage.get_file_path(account_id, content_hash)
    if row is None or row.deleted_at or not path.exists():
        raise NotFoundError("file_not_found", f"file {content_hash} is not stored")
    return path


def list_content_hashes(context: AppContext, account_id: UUID) -> list[str]:
    """Return, in ascending order, each content_hash for which get_file_path succeeds."""
    query = select(StoredFile.content_hash).filter_by(account_id=account_id, deleted_at=None)
    with context.database.begin() as session:
        content_hashes = set(session.scalars(query))
    return sorted(content_hashes & context.file_storage.list_content_hashes(account_id))


def delete_file(session: Session, account_id: UUID, content_hash: str) -> None:
    """Mark the file as deleted, unless the current snapshot references it."""
    lock_account(session, account_id)
    referenced_digests = session.scalar(
        select(Snapshot.referenced_digests).filter_by(account_id=account_id)
    )
    if referenced_digests and bytes.fromhex(content_hash) in referenced_digests:
        return
    session.execute(
        update(StoredFile)
        .filter_by(account_id=account_id, content_hash=content_hash, deleted_at=None)
        .values(deleted_at=get_current_time())
    )


def undelete_files(session: Session, account_id: UUID, content_hashes: set[str]) -> None:
    for row in session.scalars(DELETED_FILES_QUERY, {"account_id": account_id}):
        if row.content_hash in content_hashes:
            row.deleted_at = None


def purge_deleted_files(context: AppContext) -> None:
    is_due = StoredFile.deleted_at < get_current_time() - RETENTION_PERIOD
    with context.database.begin() as session:
        account_ids = session.scalars(select(StoredFile.account_id).where(is_due).distinct()).all()
    for account_id in account_ids:
        with context.database.begin() as session:
            lock_account(session, account_id)
            statement = delete(StoredFile).where(StoredFile.account_id == account_id, is_due)
            for content_hash in session.scalars(statement.returning(StoredFile.content_hash)):
                context.file_storage.remove_file(account_id, content_hash)


def purge_staged_files(context: AppContext) -> None:
    """Remove the temporary files of processes that were killed before they could."""
    modified_before = get_current_time() - STAGED_FILE_LIFETIME
    context.file_storage.remove_staged_files(modified_before=modified_before)

"""The current snapshot, and the steps that a full upload and a patch share."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from tinlet.clock import get_current_time
from tinlet.context import AppContext
from tinlet.errors import ContentTooLargeError, NotFoundError, PreconditionFailedError
from tinlet.models.snapshot import FullSnapshot, Snapshot
from tinlet.schemas.changes import Topic
from tinlet.schemas.snapshots import MAX_REFERENCED_HASH_COUNT, SnapshotMetadata
from tinlet.services.accounts import lock_account
from tinlet.services.changes import announce_change
from tinlet.services.files import undelete_files
from tinlet.services.snapshot_content import CompressedContent
from tinlet.services.snapshot_versions import (
    delete_excess_versions,
    delete_unused_full_snapshots,
    save_replaced_state,
)
from tinlet.settings import Settings

SNAPSHOT_QUERY = select(Snapshot).filter_by(account_id=bindparam("account_id"))
FULL_SNAPSHOT_QUERY = (
    select(FullSnapshot).join(Snapshot).where(Snapshot.account_id == bindparam("account_id"))
)


class SnapshotNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("snapshot_not_found", "the account has no snapshot")


class SnapshotTooLargeError(ContentTooLargeError):
    def __init__(self, settings: Settings) -> None:
        super().__init__(
            "snapshot_too_large",
            f"the snapshot exceeds the limit of {settings.max_snapshot_bytes} bytes compressed"
            f" or {settings.max_expanded_snapshot_bytes} bytes expanded",
        )


def format_etag(state_hash: str) -> str:
    return f'"{state_hash}"'


def find_snapshot(session: Session, account_id: UUID) -> Snapshot | None:
    return session.scalar(SNAPSHOT_QUERY, {"account_id": account_id})


def get_snapshot(session: Session, account_id: UUID) -> Snapshot:
    snapshot = find_snapshot(session, account_id)
    if snapshot is None:
        raise SnapshotNotFoundError
    return snapshot


def get_full_snapshot(session: Session, account_id: UUID) -> FullSnapshot:
    full_snapshot = session.scalar(FULL_SNAPSHOT_QUERY, {"account_id": account_id})
    if full_snapshot is None:
        raise SnapshotNotFoundError
    return full_snapshot


def lock_snapshot(session: Session, account_id: UUID, *, expected_hash: str | None) -> Snapshot:
    """Return the snapshot if its state_hash is expected_hash, or a new one if both are absent."""
    lock_account(session, account_id)
    snapshot = find_snapshot(session, account_id)
    current_hash = snapshot.state_hash if snapshot else None
    if current_hash != expected_hash:
        raise PreconditionFailedError(
            "precondition_failed",
            f"ETag mismatch: expected {expected_hash}, current {current_hash}",
        )
    return snapshot or Snapshot(account_id=account_id)


def publish_snapshot(session: Session, snapshot: Snapshot) -> str:
    """Save the changed snapshot, announce it to the account's devices and return its ETag."""
    snapshot.saved_at = get_current_time()
    session.add(snapshot)
    etag = format_etag(snapshot.state_hash)
    announce_change(session, Topic.SNAPSHOT, account_id=snapshot.account_id, etag=etag)
    return etag


def set_referenced_files(session: Session, snapshot: Snapshot, content_hashes: set[str]) -> None:
    if len(content_hashes) > MAX_REFERENCED_HASH_COUNT:
        raise ContentTooLargeError(
            "snapshot_too_large",
            f"the snapshot references more than {MAX_REFERENCED_HASH_COUNT} files",
        )
    undelete_files(session, snapshot.account_id, content_hashes)
    snapshot.referenced_digests = bytes.fromhex("".join(content_hashes))


def replace_snapshot(
    context: AppContext,
    account_id: UUID,
    content: CompressedContent,
    metadata: SnapshotMetadata,
    *,
    expected_hash: str | None,
) -> str:
    """Store content as the full snapshot, without patches, and return the new ETag."""
    if (
        content.byte_count > context.settings.max_expanded_snapshot_bytes
        or len(content.compressed_json) > context.settings.max_snapshot_bytes
    ):
        raise SnapshotTooLargeError(context.settings)
    full_snapshot = FullSnapshot(
        account_id=account_id,
        content_hash=content.content_hash,
        compressed_content=content.compressed_json,
    )

    with context.database.begin() as session:
        snapshot = lock_snapshot(session, account_id, expected_hash=expected_hash)
        if expected_hash is not None:
            save_replaced_state(session, snapshot, metadata)
        session.add(full_snapshot)
        session.flush()
        set_referenced_files(session, snapshot, set(metadata.referenced_hashes))
        snapshot.full_snapshot_id = full_snapshot.id
        snapshot.patch_count = 0
        snapshot.patch_bytes = 0
        snapshot.state_hash = full_snapshot.content_hash
        snapshot.byte_count = content.byte_count
        etag = publish_snapshot(session, snapshot)
        max_version_bytes = context.settings.account_version_bytes
        delete_excess_versions(session, account_id, max_bytes=max_version_bytes)
        delete_unused_full_snapshots(session, account_id)
    return etag

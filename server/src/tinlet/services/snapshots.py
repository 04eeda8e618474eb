import gzip
import hashlib
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, undefer

from tinlet.clock import get_current_time
from tinlet.context import AppContext
from tinlet.errors import ContentTooLargeError, NotFoundError, PreconditionFailedError
from tinlet.models.snapshot import Snapshot, SnapshotVersionKind
from tinlet.schemas.changes import Topic
from tinlet.schemas.snapshots import SnapshotContent, SnapshotUpload
from tinlet.services.accounts import lock_account
from tinlet.services.changes import announce_change
from tinlet.services.files import undelete_files
from tinlet.services.snapshot_versions import save_version

HASH_QUERY = select(Snapshot.content_hash).filter_by(account_id=bindparam("account_id"))
METADATA_QUERY = select(Snapshot).filter_by(account_id=bindparam("account_id"))
CONTENT_QUERY = METADATA_QUERY.options(undefer(Snapshot.compressed_content))


class SnapshotTooLargeError(ContentTooLargeError):
    def __init__(self, max_bytes: int) -> None:
        super().__init__("snapshot_too_large", f"content exceeds the limit of {max_bytes} bytes")


def format_etag(content_hash: str) -> str:
    return f'"{content_hash}"'


def find_etag(session: Session, account_id: UUID) -> str | None:
    content_hash = session.scalar(HASH_QUERY, {"account_id": account_id})
    return format_etag(content_hash) if content_hash else None


def get_snapshot(session: Session, account_id: UUID) -> Snapshot:
    # One statement reads hash and content, so that they belong to the same write.
    snapshot = session.scalar(CONTENT_QUERY, {"account_id": account_id})
    if snapshot is None:
        raise NotFoundError("snapshot_not_found", "the account has no snapshot")
    return snapshot


def replace_snapshot(
    context: AppContext, account_id: UUID, upload: SnapshotUpload, *, expected_etag: str | None
) -> str:
    """Store upload if the current ETag is expected_etag (None: no snapshot); return the new one."""
    content = upload.content.encode()
    if len(content) > context.settings.max_snapshot_bytes:
        raise SnapshotTooLargeError(context.settings.max_snapshot_bytes)
    content_hash = hashlib.sha256(content).hexdigest()
    content_json = to_json(SnapshotContent(content=upload.content))
    compressed_content = gzip.compress(content_json, compresslevel=1)

    with context.database.begin() as session:
        lock_account(session, account_id)
        snapshot = session.scalar(METADATA_QUERY, {"account_id": account_id})
        current_etag = format_etag(snapshot.content_hash) if snapshot else None
        if current_etag != expected_etag:
            raise PreconditionFailedError(
                "precondition_failed",
                f"ETag mismatch: expected {expected_etag}, current {current_etag}",
            )

        now = get_current_time()
        if snapshot is None:
            snapshot = Snapshot(account_id=account_id)
        elif snapshot.saved_at.date() < now.date():
            save_version(session, snapshot, SnapshotVersionKind.DAILY)
        snapshot.content_hash = content_hash
        snapshot.compressed_content = compressed_content
        snapshot.byte_count = len(content)
        snapshot.referenced_digests = bytes.fromhex("".join(upload.referenced_hashes))
        snapshot.saved_at = now
        session.add(snapshot)

        undelete_files(session, account_id, set(upload.referenced_hashes))
        etag = format_etag(content_hash)
        announce_change(session, Topic.SNAPSHOT, account_id=account_id, etag=etag)
    return etag

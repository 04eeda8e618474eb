import hashlib
from uuid import UUID

from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.orm import Session, aliased

from tinlet.context import AppContext
from tinlet.errors import ConflictError
from tinlet.models.snapshot import FullSnapshot, Snapshot, SnapshotPatch
from tinlet.schemas.snapshots import PatchUpload, SnapshotChanges
from tinlet.services.snapshot_versions import save_replaced_state
from tinlet.services.snapshots import (
    SnapshotNotFoundError,
    format_etag,
    lock_snapshot,
    publish_snapshot,
    set_referenced_files,
)
from tinlet.settings import MEGABYTE

# The app sends a full snapshot after 200 patches or 500,000 characters.
MAX_PATCH_COUNT = 250
MAX_TOTAL_PATCH_BYTES = 2 * MEGABYTE
DIGEST_BYTES = hashlib.sha256().digest_size

KnownPatch = aliased(SnapshotPatch)
# One statement, because a concurrent full upload can delete the patches between two.
CHANGES_QUERY = (
    select(
        Snapshot.state_hash,
        FullSnapshot.content_hash.label("full_snapshot_hash"),
        KnownPatch.sequence.label("known_sequence"),
        SnapshotPatch.content,
    )
    .join_from(Snapshot, FullSnapshot)
    .outerjoin(
        KnownPatch,
        and_(
            KnownPatch.full_snapshot_id == FullSnapshot.id,
            KnownPatch.state_hash == bindparam("known_hash"),
        ),
    )
    .outerjoin(
        SnapshotPatch,
        and_(
            SnapshotPatch.full_snapshot_id == FullSnapshot.id,
            SnapshotPatch.sequence > func.coalesce(KnownPatch.sequence, 0),
        ),
    )
    .where(Snapshot.account_id == bindparam("account_id"))
    .order_by(SnapshotPatch.sequence)
)


def get_changes(
    session: Session, account_id: UUID, *, known_hash: str | None
) -> tuple[str, SnapshotChanges]:
    """Return the current state_hash and the patches after known_hash, or all if it is unknown."""
    parameters = {"account_id": account_id, "known_hash": known_hash}
    rows = session.execute(CHANGES_QUERY, parameters).all()
    if not rows:
        raise SnapshotNotFoundError
    state_hash, full_snapshot_hash, known_sequence, _ = rows[0]
    is_known = bool(known_sequence) or known_hash == full_snapshot_hash
    return state_hash, SnapshotChanges(
        full_snapshot_etag=None if is_known else format_etag(full_snapshot_hash),
        patches=[row.content.decode() for row in rows if row.content],
    )


def get_referenced_hashes(snapshot: Snapshot) -> set[str]:
    return set(snapshot.referenced_digests.hex(" ", DIGEST_BYTES).split())


def append_patch(
    context: AppContext, account_id: UUID, upload: PatchUpload, *, expected_hash: str
) -> str:
    """Store upload as the next patch and return the new ETag."""
    content = upload.content.encode()
    with context.database.begin() as session:
        snapshot = lock_snapshot(session, account_id, expected_hash=expected_hash)
        patch_bytes = snapshot.patch_bytes + len(content)
        if snapshot.patch_count >= MAX_PATCH_COUNT or patch_bytes > MAX_TOTAL_PATCH_BYTES:
            raise ConflictError(
                "too_many_patches",
                f"send a full snapshot after {MAX_PATCH_COUNT} patches"
                f" or {MAX_TOTAL_PATCH_BYTES} bytes of patches",
            )
        save_replaced_state(session, snapshot, upload)
        if upload.added_hashes or upload.removed_hashes:
            kept_hashes = get_referenced_hashes(snapshot).difference(upload.removed_hashes)
            set_referenced_files(session, snapshot, kept_hashes.union(upload.added_hashes))
        snapshot.patch_count += 1
        snapshot.patch_bytes = patch_bytes
        snapshot.state_hash = hashlib.sha256(expected_hash.encode() + content).hexdigest()
        snapshot.byte_count += len(content)
        session.add(
            SnapshotPatch(
                full_snapshot_id=snapshot.full_snapshot_id,
                sequence=snapshot.patch_count,
                state_hash=snapshot.state_hash,
                content=content,
            )
        )
        return publish_snapshot(session, snapshot)

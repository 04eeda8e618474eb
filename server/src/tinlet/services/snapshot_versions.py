"""Earlier snapshots: the last one of each UTC day, and the one before each restore."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session, undefer

from tinlet.clock import get_current_time
from tinlet.context import AppContext
from tinlet.errors import NotFoundError
from tinlet.models.snapshot import Snapshot, SnapshotVersion, SnapshotVersionKind
from tinlet.services.files import RETENTION_PERIOD

MAX_VERSION_COUNT_PER_KIND = 50

VERSIONS_QUERY = (
    select(SnapshotVersion)
    .filter_by(account_id=bindparam("account_id"))
    .order_by(SnapshotVersion.saved_at.desc())
)


def save_version(
    session: Session, snapshot: Snapshot, kind: SnapshotVersionKind
) -> SnapshotVersion:
    """Copy snapshot to a version, once for each kind. The caller holds the account lock."""
    query = select(SnapshotVersion).filter_by(account_id=snapshot.account_id, kind=kind)
    versions = session.scalars(query.order_by(SnapshotVersion.saved_at.desc())).all()
    if versions and versions[0].saved_at == snapshot.saved_at:
        versions[0].created_at = get_current_time()
        return versions[0]
    for excess_version in versions[MAX_VERSION_COUNT_PER_KIND - 1 :]:
        session.delete(excess_version)
    version = SnapshotVersion(
        account_id=snapshot.account_id,
        kind=kind,
        compressed_content=snapshot.compressed_content,
        byte_count=snapshot.byte_count,
        saved_at=snapshot.saved_at,
        created_at=get_current_time(),
    )
    session.add(version)
    session.flush()
    return version


def list_versions(session: Session, account_id: UUID) -> Sequence[SnapshotVersion]:
    return session.scalars(VERSIONS_QUERY, {"account_id": account_id}).all()


def get_version(session: Session, account_id: UUID, version_id: UUID) -> SnapshotVersion:
    query = select(SnapshotVersion).filter_by(account_id=account_id, id=version_id)
    version = session.scalar(query.options(undefer(SnapshotVersion.compressed_content)))
    if version is None:
        raise NotFoundError("version_not_found", f"version {version_id} does not exist")
    return version


def purge_expired_versions(context: AppContext) -> None:
    """Versions share RETENTION_PERIOD with deleted files, so no version outlives its files."""
    is_expired = SnapshotVersion.created_at < get_current_time() - RETENTION_PERIOD
    with context.database.begin() as session:
        session.execute(delete(SnapshotVersion).where(is_expired))

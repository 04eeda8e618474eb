"""An account's inventory is a full snapshot and the patches since. The server parses neither."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tinlet.models.account import AccountId
from tinlet.models.base import Base


class SnapshotVersionKind(StrEnum):
    HOURLY = "hourly"
    DAILY = "daily"
    BEFORE_IMPORT = "beforeImport"
    BEFORE_REMOVAL = "beforeRemoval"
    BEFORE_RESTORE = "beforeRestore"


class FullSnapshot(Base):
    """It is kept while the current snapshot or a version points to it."""

    __tablename__ = "full_snapshots"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[AccountId] = mapped_column(index=True)
    content_hash: Mapped[str]
    # The gzip-compressed JSON `{"content": ...}`, which is served without recompression.
    compressed_content: Mapped[bytes]


class SnapshotPatch(Base):
    __tablename__ = "snapshot_patches"

    full_snapshot_id: Mapped[UUID] = mapped_column(
        ForeignKey("full_snapshots.id", ondelete="CASCADE"), primary_key=True
    )
    # 1 for the first patch of a full snapshot.
    sequence: Mapped[int] = mapped_column(primary_key=True)
    # The state_hash of the snapshot with this patch applied.
    state_hash: Mapped[str]
    # UTF-8 bytes, because a text column refuses U+0000.
    content: Mapped[bytes]


class Snapshot(Base):
    """The current state of an account's inventory."""

    __tablename__ = "snapshots"

    account_id: Mapped[AccountId] = mapped_column(primary_key=True)
    full_snapshot_id: Mapped[UUID] = mapped_column(ForeignKey("full_snapshots.id"), index=True)
    patch_count: Mapped[int]
    patch_bytes: Mapped[int]
    # The ETag without its quotes.
    state_hash: Mapped[str]
    # The uncompressed size of the full snapshot and its patches.
    byte_count: Mapped[int]
    # The concatenated SHA-256 digests of the files that the inventory references.
    referenced_digests: Mapped[bytes] = mapped_column(deferred=True)
    saved_at: Mapped[datetime]


class SnapshotVersion(Base):
    """An earlier state: a full snapshot with its first patch_count patches."""

    __tablename__ = "snapshot_versions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[AccountId] = mapped_column(index=True)
    kind: Mapped[SnapshotVersionKind]
    # The device's identifier of the edit that replaced this state.
    edit_id: Mapped[str | None]
    full_snapshot_id: Mapped[UUID] = mapped_column(ForeignKey("full_snapshots.id"), index=True)
    patch_count: Mapped[int]
    byte_count: Mapped[int]
    # When a device saved the content.
    saved_at: Mapped[datetime]
    # When the content became a version. Retention counts from this time.
    created_at: Mapped[datetime] = mapped_column(index=True)

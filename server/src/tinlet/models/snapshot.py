from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from tinlet.models.account import AccountId
from tinlet.models.base import Base


class SnapshotVersionKind(StrEnum):
    DAILY = "daily"
    BEFORE_RESTORE = "beforeRestore"


class Snapshot(Base):
    """The current copy of an account's inventory. The server never parses its content."""

    __tablename__ = "snapshots"

    account_id: Mapped[AccountId] = mapped_column(primary_key=True)
    content_hash: Mapped[str]
    # The gzip-compressed JSON `{"content": ...}`, which is served without recompression.
    compressed_content: Mapped[bytes] = mapped_column(deferred=True)
    byte_count: Mapped[int]
    # The concatenated SHA-256 digests of the files that the content references.
    referenced_digests: Mapped[bytes] = mapped_column(deferred=True)
    saved_at: Mapped[datetime]


class SnapshotVersion(Base):
    __tablename__ = "snapshot_versions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[AccountId] = mapped_column(index=True)
    kind: Mapped[SnapshotVersionKind]
    compressed_content: Mapped[bytes] = mapped_column(deferred=True)
    byte_count: Mapped[int]
    # When a device saved the content.
    saved_at: Mapped[datetime]
    # When the content became a version. Retention counts from this time.
    created_at: Mapped[datetime] = mapped_column(index=True)

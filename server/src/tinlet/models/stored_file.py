from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from tinlet.models.account import AccountId
from tinlet.models.base import Base


class StoredFile(Base):
    __tablename__ = "stored_files"

    account_id: Mapped[AccountId] = mapped_column(primary_key=True)
    content_hash: Mapped[str] = mapped_column(primary_key=True)
    byte_count: Mapped[int] = mapped_column(BigInteger)
    deleted_at: Mapped[datetime | None] = mapped_column(index=True)


class PendingDirectoryRemoval(Base):
    """A deleted account whose files are still on disk."""

    __tablename__ = "pending_directory_removals"

    account_id: Mapped[UUID] = mapped_column(primary_key=True)

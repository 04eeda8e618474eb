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
    # The store lacks the file or holds other bytes. An upload repairs it.
    is_damaged: Mapped[bool] = mapped_column(default=False)


class PendingDirectoryRemoval(Base):
    """A deleted account that is not yet in the deletion log, or whose files are still stored."""

    __tablename__ = "pending_directory_removals"

    account_id: Mapped[UUID] = mapped_column(primary_key=True)

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tinlet.clock import get_current_time
from tinlet.models.base import Base

AccountId = Annotated[UUID, mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))]


class IdentityProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class Account(Base):
    __tablename__ = "accounts"
    __table_args__ = (UniqueConstraint("provider", "subject"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    provider: Mapped[IdentityProvider]
    subject: Mapped[str]
    email: Mapped[str | None]
    trial_ends_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The size of its files, including deleted ones until their purge. The metrics sum this column.
    stored_bytes: Mapped[int] = mapped_column(BigInteger, default=0)


class SessionToken(Base):
    __tablename__ = "session_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[AccountId] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class DeletedAccount(Base):
    """Distinguishes a deleted account from one that was lost when the database was restored."""

    __tablename__ = "deleted_accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True)


class DeletedAccountToken(Base):
    """A session token of a deleted account. Its device is told to erase its copy of the data."""

    __tablename__ = "deleted_account_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class UsedTrial(Base):
    """Prevents a second trial for the identity of a deleted account."""

    __tablename__ = "used_trials"

    identity_hash: Mapped[str] = mapped_column(primary_key=True)
    trial_ends_at: Mapped[datetime]


class PendingRevocation(Base):
    """A deleted account's Sign in with Apple authorization, until Apple has revoked it."""

    __tablename__ = "pending_revocations"

    account_id: Mapped[UUID] = mapped_column(primary_key=True)
    subject: Mapped[str]
    authorization_code: Mapped[str]
    # None until authorization_code is redeemed.
    refresh_token: Mapped[str | None]
    expires_at: Mapped[datetime]

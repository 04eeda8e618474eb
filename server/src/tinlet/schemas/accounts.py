from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tinlet.models.account import IdentityProvider
from tinlet.schemas.base import Schema
from tinlet.schemas.entitlements import Entitlement


class AccountStatus(StrEnum):
    EXISTING = "existing"
    DELETED = "deleted"
    # The database was restored from a backup that is older than the account.
    UNKNOWN = "unknown"


class AccountSummary(Schema):
    id: UUID
    provider: IdentityProvider
    email: str | None


class SessionRequest(Schema):
    nonce: str | None = Field(
        default=None,
        max_length=200,
        description="Required if the token has a nonce claim, which is this value's SHA-256 hash.",
    )
    previous_account_id: UUID | None = Field(
        default=None, description="The account that this identity last had on the device."
    )


class CreatedSession(Schema):
    token: str
    account: AccountSummary
    is_new_account: bool
    previous_account_status: AccountStatus | None = Field(
        description="The status of previousAccountId, or null if none was sent."
    )
    entitlement: Entitlement


class AccountDeletionRequest(Schema):
    authorization_code: Annotated[str, Field(max_length=1000, pattern=r"^[ -~]*$")] | None = Field(
        default=None, description="From a new Sign in with Apple, for revocation."
    )

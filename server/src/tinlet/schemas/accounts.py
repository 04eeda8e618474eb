from uuid import UUID

from pydantic import Field

from tinlet.models.account import IdentityProvider
from tinlet.schemas.base import Schema
from tinlet.schemas.entitlements import Entitlement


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


class CreatedSession(Schema):
    token: str
    account: AccountSummary
    is_new_account: bool
    entitlement: Entitlement


class AccountDeletionRequest(Schema):
    authorization_code: str | None = Field(
        default=None, max_length=1000, description="From a new Sign in with Apple, for revocation."
    )

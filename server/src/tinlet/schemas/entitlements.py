from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from tinlet.models.subscription import Store
from tinlet.schemas.base import Schema


class EntitlementStatus(StrEnum):
    TRIAL = "trial"
    ACTIVE = "active"
    EXPIRED = "expired"


class Entitlement(Schema):
    status: EntitlementStatus
    trial_ends_at: datetime
    product_id: str | None = Field(description="Null unless status is active.")
    expires_at: datetime | None = Field(description="Null unless status is active.")


class Receipt(Schema):
    store: Store
    token: Annotated[str, Field(max_length=20_000, pattern=r"^[!-~]+$")] = Field(
        description="StoreKit's signed transaction or Play Billing's purchase token."
    )


class EntitlementRequest(Schema):
    receipt: Receipt | None = None

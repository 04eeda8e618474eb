"""The interface of the app stores' receipt verification."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from tinlet.errors import InvalidInputError, ServiceUnavailableError


class InvalidReceiptError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__("invalid_receipt", message)


class StoreUnavailableError(ServiceUnavailableError):
    def __init__(self, message: str) -> None:
        super().__init__("store_unavailable", message)


@dataclass(frozen=True, kw_only=True)
class Purchase:
    """The current state of a subscription according to its store."""

    purchase_id: str
    buyer_account_id: UUID
    product_id: str
    is_entitled: bool
    expires_at: datetime | None
    # The transaction names no account, so buyer_account_id is that of the caller.
    is_buyer_assumed: bool = False
    replaced_purchase_id: str | None = None
    # The payment or its acknowledgement is outstanding.
    is_incomplete: bool = False


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt_token: str, *, account_id: UUID) -> Purchase:
        """Verify receipt_token with the store. account_id is the default buyer_account_id.

        Raises InvalidReceiptError or StoreUnavailableError.
        """

from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from tinlet.models.account import AccountId
from tinlet.models.base import Base


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class Subscription(Base):
    """The last state that a store reported for one purchase."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    # Apple's originalTransactionId or Google's purchaseToken.
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[AccountId] = mapped_column(index=True)
    receipt_token: Mapped[str]
    product_id: Mapped[str]
    is_entitled: Mapped[bool]
    # None until the first payment completes.
    expires_at: Mapped[datetime | None]
    # None once the state of the subscription is final.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)

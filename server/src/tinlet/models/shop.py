from datetime import datetime
from enum import StrEnum

from sqlalchemy import ARRAY, Double, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tinlet.clock import get_current_time
from tinlet.models.base import Base


class ShopColumns:
    name: Mapped[str]
    country: Mapped[str]
    address: Mapped[str]
    websites: Mapped[list[str]] = mapped_column(ARRAY(Text))
    phone: Mapped[str | None]
    has_webshop: Mapped[bool]


class Shop(ShopColumns, Base):
    __tablename__ = "shops"

    id: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float] = mapped_column(Double)
    lon: Mapped[float] = mapped_column(Double)
    # A removed shop keeps its row, so that an updatedSince query returns the removal.
    is_removed: Mapped[bool]
    updated_at: Mapped[datetime] = mapped_column(index=True)


class SuggestionStatus(StrEnum):
    PENDING = "pending"
    PUBLISHED = "published"
    REJECTED = "rejected"


class ShopSuggestion(ShopColumns, Base):
    __tablename__ = "shop_suggestions"

    id: Mapped[int] = mapped_column(primary_key=True)
    corrected_shop_id: Mapped[str | None] = mapped_column(ForeignKey("shops.id"))
    lat: Mapped[float | None] = mapped_column(Double)
    lon: Mapped[float | None] = mapped_column(Double)
    # The columns that publishing a correction copies to its shop.
    changed_fields: Mapped[list[str]] = mapped_column(ARRAY(Text))
    comment: Mapped[str | None]
    sender_email: Mapped[str | None]
    status: Mapped[SuggestionStatus] = mapped_column(default=SuggestionStatus.PENDING)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    corrected_shop: Mapped[Shop | None] = relationship(lazy="selectin")

from datetime import datetime

from pydantic import Field

from tinlet.schemas.base import Schema


class Shop(Schema):
    id: str
    name: str
    country: str = Field(description="ISO 3166-1 alpha-2.")
    address: str
    websites: list[str]
    phone: str | None
    has_webshop: bool
    lat: float
    lon: float


class ShopChanges(Schema):
    items: list[Shop]
    removed_ids: list[str]
    shops_updated_at: datetime | None = Field(
        description="The updatedSince of the next refresh; null before the first shop is published."
    )

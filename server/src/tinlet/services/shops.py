from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from tinlet.models.shop import Shop
from tinlet.schemas import shops as schemas


def list_shop_changes(session: Session, *, updated_since: datetime | None) -> schemas.ShopChanges:
    query = select(Shop).order_by(Shop.country, Shop.name)
    if updated_since is not None:
        query = query.where(Shop.updated_at > updated_since)
    shops = session.scalars(query).all()
    return schemas.ShopChanges(
        items=[schemas.Shop.model_validate(shop) for shop in shops if not shop.is_removed],
        removed_ids=[shop.id for shop in shops if shop.is_removed],
        shops_updated_at=max((shop.updated_at for shop in shops), default=updated_since),
    )

from sqlalchemy import select
from sqlalchemy.orm import Session

from tinlet.catalog_vocabulary import LABELS_BY_ATTRIBUTE_KEY
from tinlet.errors import NotFoundError, ServiceUnavailableError
from tinlet.models.catalog import Brand, CatalogImport, PaintType, Standard
from tinlet.schemas import catalog as schemas


def find_latest_import(session: Session) -> CatalogImport | None:
    return session.scalar(select(CatalogImport).order_by(CatalogImport.imported_at.desc()).limit(1))


def get_latest_import(session: Session) -> CatalogImport:
    latest_import = find_latest_import(session)
    if latest_import is None:
        raise ServiceUnavailableError(
            "catalog_not_imported", "the catalog is empty; run `tinlet catalog import`"
        )
    return latest_import


def list_brands(session: Session) -> list[schemas.Brand]:
    brands = session.scalars(select(Brand).order_by(Brand.popularity_rank, Brand.id))
    return [schemas.Brand.model_validate(brand) for brand in brands]


def list_types(session: Session, *, brand_id: str | None = None) -> list[schemas.PaintType]:
    query = select(PaintType).join(Brand).order_by(Brand.popularity_rank, PaintType.sort_index)
    if brand_id is not None:
        if session.get(Brand, brand_id) is None:
            raise NotFoundError("brand_not_found", f"no brand has the id {brand_id!r}")
        query = query.where(PaintType.brand_id == brand_id)
    return [schemas.PaintType.model_validate(paint_type) for paint_type in session.scalars(query)]


def list_standards(session: Session) -> schemas.StandardList:
    standards = session.scalars(select(Standard).order_by(Standard.code))
    return schemas.StandardList(
        notice=get_latest_import(session).standards_notice,
        items=[schemas.Standard.model_validate(standard) for standard in standards],
    )


def list_attributes() -> list[schemas.Attribute]:
    return [
        schemas.Attribute(key=key, labels=schemas.AttributeLabels.model_validate(labels))
        for key, labels in LABELS_BY_ATTRIBUTE_KEY.items()
    ]

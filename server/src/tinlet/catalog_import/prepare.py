"""Applies the rules to a source. Nothing here touches the database."""

from collections import Counter

from tinlet.catalog_import.rows import (
    BrandRow,
    PaintRow,
    PaintTypeRow,
    PreparedCatalog,
    StandardRow,
)
from tinlet.catalog_import.rules import (
    attributes,
    binders,
    brands,
    codes,
    colors,
    names,
    ordering,
    references,
    standards,
    variants,
)
from tinlet.catalog_import.source import CatalogSource, CatalogSourceError, SourceBrand, SourcePaint


def prepare_catalog(source: CatalogSource) -> PreparedCatalog:
    source_paints = [paint for brand in source.brands for paint in brand.paints]
    _validate_paint_ids(source_paints)

    paints = [prepare_paint(brand.id, paint) for brand in source.brands for paint in brand.paints]
    lineage_by_id = {paint.id: paint.lineage for paint in source_paints if paint.lineage}
    variants.assign_variant_groups(paints, lineage_by_id)
    ordering.assign_sort_indexes(paints)

    standard_codes = set(source.hex_by_standard).union(*(paint.standards for paint in paints))
    return PreparedCatalog(
        source_name=source.name,
        standards_notice=source.standards_notice,
        brands=[_prepare_brand(brand, rank) for rank, brand in enumerate(source.brands)],
        types=[paint_type for brand in source.brands for paint_type in _prepare_types(brand)],
        paints=paints,
        standards=[
            StandardRow(code=code, hex=source.hex_by_standard.get(code))
            for code in sorted(standard_codes)
        ],
        current_id_by_former_id={
            former_id: paint.id for paint in source_paints for former_id in paint.former_ids
        },
        warnings=references.describe_distant_references(paints, source.hex_by_standard),
    )


def prepare_paint(brand_id: str, paint: SourcePaint) -> PaintRow:
    code = codes.get_display_code(brand_id, paint)
    binder = binders.get_binder(brand_id, paint)
    hex_color = paint.hex if paint.hex and not paint.is_colorless else None
    stated_standards = standards.parse_standards(paint.name)
    return PaintRow(
        id=paint.id,
        brand_id=brand_id,
        type_id=brands.get_type_id(brand_id, paint.range_name),
        code=code,
        name=names.repair_name(brand_id, paint),
        hex=hex_color,
        lab=list(colors.convert_hex_to_lab(hex_color)) if hex_color else None,
        standards=sorted({*stated_standards, *references.get_referenced_standards(brand_id, code)}),
        binder=binder,
        attribute_keys=attributes.get_attribute_keys(paint, binder),
        appearance_category=attributes.get_appearance_category(paint),
        section=attributes.get_section(paint),
        volume_ml=paint.volume_ml,
        is_discontinued=attributes.is_discontinued(paint),
        replacement_id=paint.superseded_by,
        code_aliases=codes.get_code_aliases(brand_id, paint),
        barcodes=codes.get_barcodes(paint),
        variant_group_id=paint.id,
    )


def _prepare_brand(brand: SourceBrand, popularity_rank: int) -> BrandRow:
    return BrandRow(
        id=brand.id,
        name=brands.get_brand_name(brand),
        aliases=brands.get_brand_aliases(brand),
        popularity_rank=popularity_rank,
    )


def _prepare_types(brand: SourceBrand) -> list[PaintTypeRow]:
    return [
        PaintTypeRow(
            id=brands.get_type_id(brand.id, range_name),
            brand_id=brand.id,
            name=brands.get_type_name(brand.id, range_name),
            sort_index=sort_index,
        )
        for sort_index, range_name in enumerate(ordering.list_range_names(brand))
    ]


def _validate_paint_ids(paints: list[SourcePaint]) -> None:
    count_by_id = Counter(paint.id for paint in paints)
    for paint in paints:
        if count_by_id[paint.id] > 1:
            raise CatalogSourceError(f"{paint.id}: the id occurs {count_by_id[paint.id]} times")
        if paint.superseded_by is not None and paint.superseded_by not in count_by_id:
            raise CatalogSourceError(f"{paint.id}: unknown supersededBy {paint.superseded_by}")

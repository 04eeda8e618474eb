"""Builds the paint types from the paints that they hold."""

from collections import defaultdict

from tinlet.catalog_import.rows import PaintRow, PaintTypeRow
from tinlet.catalog_import.rules import brands, ordering, ranges
from tinlet.catalog_import.rules.grouping import group_paints
from tinlet.catalog_import.source import SourceBrand

# (brand id, range name), both as in the source
SourceRange = tuple[str, str]


def prepare_types(source_brands: list[SourceBrand], paints: list[PaintRow]) -> list[PaintTypeRow]:
    source_ranges_by_type: dict[str, set[SourceRange]] = defaultdict(set)
    for brand in source_brands:
        for paint in brand.paints:
            type_id = ranges.get_merged_type_id(brands.get_brand_id(brand), paint.range_name)
            source_ranges_by_type[type_id].add((brand.id, paint.range_name))

    types = []
    for brand_paints in group_paints(paints, lambda paint: paint.brand_id).values():
        paints_by_type = group_paints(brand_paints, lambda paint: paint.type_id)
        brand_types = [
            _prepare_type(type_id, sorted(source_ranges_by_type[type_id]), type_paints)
            for type_id, type_paints in paints_by_type.items()
        ]
        ordering.assign_type_order(brand_types, brand_paints)
        types += sorted(brand_types, key=lambda paint_type: paint_type.sort_index)
    return types


def _prepare_type(
    type_id: str, source_ranges: list[SourceRange], paints: list[PaintRow]
) -> PaintTypeRow:
    brand_id = paints[0].brand_id
    range_names = [range_name for _, range_name in source_ranges]
    name = ranges.get_type_name(brand_id, ranges.get_merged_range_name(brand_id, range_names[0]))
    source_names = {ranges.get_type_name(brand_id, range_name) for range_name in range_names}
    source_ids = {ranges.get_type_id(*source_range) for source_range in source_ranges}
    return PaintTypeRow(
        id=type_id,
        brand_id=brand_id,
        name=name,
        aliases=sorted(source_names - {name}) + ranges.ALIASES_BY_TYPE.get(type_id, []),
        former_ids=sorted(source_ids - {type_id}),
        code_prefixes=ranges.list_code_prefixes([paint.code for paint in paints]),
    )

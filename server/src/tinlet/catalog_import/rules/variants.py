"""Groups the sizes and releases of one paint."""

import itertools
import math
import re
from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable, Iterator
from functools import cache

from tinlet.catalog_import.rows import PaintRow
from tinlet.catalog_import.rules.colors import compute_delta_e

# (pattern of a type id, template of its product line). The types of one product line hold the
# same paints in different packaging. Every other type is a product line of its own.
PRODUCT_LINE_RULES = [
    (r"(ak-real-color)-.+", r"\1"),
    (r"(army-painter-speedpaint)-set.*", r"\1"),
    (r"(army-painter)-(warpaints-tone|warpaints-wash|quickshade-washes-set)", r"\1-warpaints"),
    (r"(dirty-down-effects-liquids)-250-ml", r"\1"),
    (r"(humbrol-acrylics|humbrol-enamels)-.+", r"\1"),
    (r"(p3)-.+", r"\1"),
    (r"(tamiya-acrylics)-.+", r"\1"),
]

# The source has a color for each size, and that of a bulk pot often differs a little.
MIN_BULK_VOLUME_RATIO = 1.5
MAX_BULK_DELTA_E = 15

PaintPair = tuple[PaintRow, PaintRow]


def assign_variant_groups(paints: list[PaintRow], lineage_by_id: dict[str, str]) -> None:
    """Set variant_group_id to the id of the default variant: the smallest pot still on sale."""
    group_by_id = {paint.id: {paint.id: paint} for paint in paints}
    for first, second in _find_variant_pairs(paints, lineage_by_id):
        merged_group = group_by_id[first.id] | group_by_id[second.id]
        group_by_id.update(dict.fromkeys(merged_group, merged_group))
    for paint in paints:
        paint.variant_group_id = min(group_by_id[paint.id].values(), key=_get_default_rank).id


def _find_variant_pairs(
    paints: list[PaintRow], lineage_by_id: dict[str, str]
) -> Iterator[PaintPair]:
    paints_with_lineage = (paint for paint in paints if paint.id in lineage_by_id)
    yield from _pair_by_key(paints_with_lineage, lambda paint: lineage_by_id[paint.id])

    paints_with_code = (paint for paint in paints if paint.code)
    for first, second in _pair_by_key(paints_with_code, _get_code_key):
        if first.type_id != second.type_id:
            yield first, second

    for first, second in _pair_by_key(paints, _get_name_key):
        if _is_other_release(first, second) or _is_other_size(first, second):
            yield first, second


def _pair_by_key(
    paints: Iterable[PaintRow], get_key: Callable[[PaintRow], Hashable]
) -> Iterator[PaintPair]:
    """Yield every pair of paints that have the same key and the same binder."""
    paints_by_key = defaultdict(list)
    for paint in paints:
        paints_by_key[get_key(paint), paint.binder].append(paint)
    for matching_paints in paints_by_key.values():
        yield from itertools.combinations(matching_paints, 2)


def _get_code_key(paint: PaintRow) -> Hashable:
    return _get_product_line(paint.type_id), paint.code


def _get_name_key(paint: PaintRow) -> Hashable:
    return _get_product_line(paint.type_id), paint.name.casefold()


@cache
def _get_product_line(type_id: str) -> str:
    for pattern, template in PRODUCT_LINE_RULES:
        if match := re.fullmatch(pattern, type_id):
            return match.expand(template)
    return type_id


def _is_other_release(first: PaintRow, second: PaintRow) -> bool:
    is_replacement = first.replacement_id == second.id or second.replacement_id == first.id
    # A paint that is repackaged for a boxed set has no code there.
    is_repackaged = first.type_id != second.type_id and None in (first.code, second.code)
    has_same_code = first.code is not None and first.code == second.code
    return is_replacement or is_repackaged or has_same_code


def _is_other_size(first: PaintRow, second: PaintRow) -> bool:
    # A name alone is ambiguous: Vallejo 70.867 and 70.904 are both Dark Blue Grey.
    has_same_color = first.hex == second.hex or None in (first.hex, second.hex)
    return first.volume_ml != second.volume_ml and (has_same_color or _is_bulk_size(first, second))


def _is_bulk_size(first: PaintRow, second: PaintRow) -> bool:
    if not (first.hex and second.hex and first.volume_ml and second.volume_ml):
        return False
    smaller_volume_ml, larger_volume_ml = sorted([first.volume_ml, second.volume_ml])
    return (
        larger_volume_ml / smaller_volume_ml >= MIN_BULK_VOLUME_RATIO
        and compute_delta_e(first.hex, second.hex) <= MAX_BULK_DELTA_E
    )


def _get_default_rank(paint: PaintRow) -> tuple[bool, bool, float, str]:
    return paint.is_discontinued, paint.code is None, paint.volume_ml or math.inf, paint.id

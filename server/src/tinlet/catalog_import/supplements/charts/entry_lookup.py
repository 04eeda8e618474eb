"""Finds the paints that a chart entry names."""

import difflib
import re

from tinlet.catalog_import.rows import PaintRow
from tinlet.catalog_import.rules.grouping import group_paints
from tinlet.catalog_import.rules.names import get_name_key
from tinlet.catalog_import.supplements.charts.chart_row import ChartEntry, ProductLine

# Charts write HTK-100 for HTK-A100, HTK-B100 and HTK-C100, and MIG-0001 for A.MIG-0001.
BRAND_PREFIX_PATTERN = re.compile(r"^(HTK|MIG)-(?=\d)")
VALLEJO_CODE_PATTERN = re.compile(r"^(7\d)(\d{3})$")
IGNORED_CODE_PATTERN = re.compile(r"[ -]|(?<!\d)0+(?=\d)")
# Accepts one wrong letter in a name, as in Pink Horor.
MIN_NAME_SIMILARITY = 0.9


class EntryLookup:
    def __init__(self, paints: list[PaintRow]) -> None:
        self._paints_by_type = group_paints(paints, lambda paint: paint.type_id)
        self._index_by_line: dict[ProductLine, dict[str, list[PaintRow]]] = {}

    def find_group_ids(self, entry: ChartEntry) -> list[str]:
        """Return the variant group of each match. XF-60 is both an acrylic and an enamel."""
        index = self._get_index(entry.line)
        keys = []
        for label in entry.label.split("/"):
            if entry.line.is_listed_by_name:
                name_key = get_name_key(label)
                keys += difflib.get_close_matches(name_key, index, 1, MIN_NAME_SIMILARITY)
            else:
                keys += _complete_code_key(_get_code_key(label), entry.line)
        return sorted({paint.variant_group_id for key in keys for paint in index.get(key, [])})

    def _get_index(self, line: ProductLine) -> dict[str, list[PaintRow]]:
        def get_key(paint: PaintRow) -> str:
            if line.is_listed_by_name:
                return get_name_key(paint.name)
            return _get_code_key(paint.code or paint.id)

        if line not in self._index_by_line:
            line_paints = [
                paint
                for type_id, paints in self._paints_by_type.items()
                if re.fullmatch(line.type_pattern, type_id)
                for paint in paints
            ]
            self._index_by_line[line] = group_paints(line_paints, get_key)
        return self._index_by_line[line]


def _get_code_key(code: str) -> str:
    """Return XF1 for XF-01, and 71.25 for both 71.025 and 71025."""
    code = BRAND_PREFIX_PATTERN.sub("", code.strip().upper())
    return IGNORED_CODE_PATTERN.sub("", VALLEJO_CODE_PATTERN.sub(r"\1.\2", code))


def _complete_code_key(code_key: str, line: ProductLine) -> list[str]:
    if code_key.isdigit() and line.code_prefixes:
        return [prefix + code_key for prefix in line.code_prefixes]
    return [code_key]

"""Adds Japanese names, second English names and Gaianotes colors from sgwkzy/colorack."""

import re
import unicodedata

from pydantic import field_validator

from tinlet.catalog_import.documents import parse_json
from tinlet.catalog_import.rows import PaintRow
from tinlet.catalog_import.rules.colors import convert_hex_to_lab
from tinlet.catalog_import.rules.names import get_name_key
from tinlet.catalog_import.rules.standards import normalize_standard_spelling
from tinlet.catalog_import.source import HexColor, SourceModel, SupplementFiles

FILE_NAME = "sgwkzy/colorack/assets/seed_catalog.json"

BRAND_ID_BY_NAME = {
    "gaianotes": "gaianotes",
    "gamesworkshop": "citadel-colour",
    "gsi_creos": "mr-hobby",
    "tamiya": "tamiya",
    "vallejo": "vallejo",
}
# Citadel prints no code, and the file gives Vallejo's position in the rack instead of its code.
BRANDS_MATCHED_BY_NAME = {"citadel-colour", "vallejo"}
BRANDS_WITH_COLORS = {"gaianotes"}

CORRECTION_BY_JAPANESE_NAME = {
    "インデイブルー": "インディブルー",
    "テイトナグリーン": "デイトナグリーン",
}
# The file and the source differ in hyphens and leading zeros: GX-2 and GX2, CL-05 and CL5.
IGNORED_CODE_PATTERN = re.compile(r"-|(?<!\d)0+(?=\d)")


class ColorackEntry(SourceModel):
    brand: str
    code: str
    name_ja: str
    name_en: str
    hex: HexColor | None = None

    @field_validator("hex", mode="before")
    @classmethod
    def remove_spaces(cls, value: str | None) -> str | None:
        return value and value.replace(" ", "")


def add_names_and_colors(paints: list[PaintRow], supplements: SupplementFiles) -> None:
    content = supplements.content_by_name.get(FILE_NAME)
    if content is None:
        return
    entry_by_key = {
        _get_match_key(BRAND_ID_BY_NAME[entry.brand], entry.code, entry.name_en): entry
        for entry in parse_json(FILE_NAME, content, list[ColorackEntry])
        if entry.brand in BRAND_ID_BY_NAME
    }
    for paint in paints:
        if entry := entry_by_key.get(_get_match_key(paint.brand_id, paint.code, paint.name)):
            _apply_entry(paint, entry)


def _get_match_key(brand_id: str, code: str | None, name: str) -> tuple[str, str]:
    if code is None or brand_id in BRANDS_MATCHED_BY_NAME:
        return brand_id, get_name_key(name)
    return brand_id, IGNORED_CODE_PATTERN.sub("", code.upper())


def _apply_entry(paint: PaintRow, entry: ColorackEntry) -> None:
    japanese_name = unicodedata.normalize("NFKC", entry.name_ja)
    paint.localized_names["ja"] = CORRECTION_BY_JAPANESE_NAME.get(japanese_name, japanese_name)

    english_name = normalize_standard_spelling(entry.name_en)
    if get_name_key(english_name) != get_name_key(paint.name):
        paint.name_aliases.append(english_name)

    is_color_missing = paint.hex is None and "opacity.colorless" not in paint.attribute_keys
    if is_color_missing and entry.hex and paint.brand_id in BRANDS_WITH_COLORS:
        paint.hex = entry.hex
        paint.lab = list(convert_hex_to_lab(entry.hex))

"""The display order of brands, of a brand's ranges and of a range's paints."""

import re
from collections import Counter

from tinlet.catalog_import.rows import PaintRow, PaintTypeRow
from tinlet.catalog_import.rules.grouping import group_paints

TEXT_AND_NUMBER_PATTERN = re.compile(r"(\D*)(\d*)")

# The source ranks brands for miniature painters. These brands of scale modellers precede its order.
LEADING_BRAND_IDS = [
    "tamiya",
    "vallejo",
    "mr-hobby",
    "ak-interactive",
    "revell",
    "humbrol",
    "ammo-mig",
    "ak-real-color",
]

# Patterns of whole type names, most used range first. The app also breaks ties in search by this
# order, so that XF-1 finds Tamiya's acrylic before its enamel. Model-labelled.
MAIN_TYPE_PATTERNS_BY_BRAND = {
    "ak-interactive": [
        r"Acrylics \(3rd Gen\)",
        r"(AFV|Air|Figures) \(3rd Gen\)",
        r"Quick Gen|Weathering Effects|Xtreme Metal|Abteilung 502 Oils",
    ],
    "ak-real-color": [r".+ \(Dropper\)"],
    "ammo-mig": [
        r"Acrylics",
        r"ATOM",
        r"Acrylic Colors for Figures",
        r"A-Stand|Washes|Panel Line Washes|Oilbrushers|Pigments",
    ],
    "army-painter": [r"Warpaints Fanatic", r"Speedpaint", r"Warpaints", r"Warpaints .+"],
    "citadel-colour": [
        r"Base",
        r"Layer",
        r"Shade",
        r"Contrast",
        r"Dry",
        r"Technical",
        r"Air",
        r"Spray",
        r"Tone Pro",
    ],
    "gaianotes": [r"Basic Color", r"Ex-Series", r"(Metallic|Military|Clear) Color|Surfacer EVO"],
    "green-stuff-world": [
        r"Acrylic Colors",
        r"Metallic Colors",
        r"Dipping Inks",
        r"Airbrush Paints|Chameleon Colorshift Metallic",
    ],
    "hataka": [r"Red Line", r"Blue Line", r"Orange Line"],
    "humbrol": [r"Enamels", r"Acrylics", r"Aerosol Sprays"],
    "lifecolor": [r"Basic Color", r"Mimetic Colors", r"Color from Sets"],
    "mission-models": [r"Mission Models"],
    "monument-pro-acryl": [r"Acrylic Paints", r"Signature Series", r"1-Step"],
    "mr-hobby": [
        r"Mr Color",
        r"Aqueous Hobby Color",
        r"Acrysion",
        r"Mr (Color GX|Color Super Metallic 2|Metal Color|Surfacer|Weathering Color)",
        r"Mr Color Spray|Gundam Marker",
    ],
    "mr-paint": [r"Lacquer", r"Aqua Colors"],
    "reaper": [r".+ Core Colors", r".+ Bones", r".+ Pathfinder", r"MSP Remastered"],
    "revell": [r"Aqua Color", r"Email Color", r"Spray Color"],
    "scale75": [
        r"Scale Color Range",
        r"(Fantasy & Games|Metal N Alchemy) Range",
        r"(Artist|Warfront|Instant Colors) Range",
    ],
    "tamiya": [
        r"Acrylics",
        r"Lacquer Paint",
        r"Enamels",
        r"Spray",
        r"Aircraft Spray",
        r"Polycarbonate Spray",
        r"Panel Line Accent Color",
    ],
    "testors": [
        r"Enamel",
        r"Model Master Enamel",
        r"Model Master Acrylic Enamel",
        r"Acrylic|Enamel Spray",
    ],
    "vallejo": [
        r"Model Color",
        r"Model Air",
        r"Game Color",
        r"Game Air",
        r"Xpress Color",
        r"Panzer Aces",
        r"Mecha Color|Metal Color|Surface Primer",
    ],
}
# The main types of every other brand are this many with the most paints on sale.
DEFAULT_MAIN_TYPE_COUNT = 6

NaturalSortKey = list[tuple[str, int]]


def sort_brand_ids(brand_ids: list[str]) -> list[str]:
    leading_ids = [brand_id for brand_id in LEADING_BRAND_IDS if brand_id in brand_ids]
    return leading_ids + [brand_id for brand_id in brand_ids if brand_id not in leading_ids]


def get_natural_sort_key(text: str) -> NaturalSortKey:
    """Return a key that compares digit runs as numbers and ignores case and punctuation."""
    return [
        (re.sub(r"\W", "", letters), int(digits) if digits else -1)
        for letters, digits in TEXT_AND_NUMBER_PATTERN.findall(text.casefold())
    ]


def assign_type_order(types: list[PaintTypeRow], paints: list[PaintRow]) -> None:
    """Number the types of one brand: its main ranges, then by the count of paints on sale."""
    patterns = MAIN_TYPE_PATTERNS_BY_BRAND.get(types[0].brand_id, [])
    count_by_type = Counter(paint.type_id for paint in paints if not paint.is_discontinued)
    model_type_ids = {paint.type_id for paint in paints if paint.section == "model"}

    def get_pattern_index(paint_type: PaintTypeRow) -> int:
        matches = [bool(re.fullmatch(pattern, paint_type.name)) for pattern in patterns]
        return matches.index(True) if any(matches) else len(patterns)

    def get_type_rank(paint_type: PaintTypeRow) -> tuple[int, bool, int, NaturalSortKey, str]:
        return (
            get_pattern_index(paint_type),
            paint_type.id not in model_type_ids,
            -count_by_type[paint_type.id],
            get_natural_sort_key(paint_type.name),
            paint_type.id,
        )

    listed_count = sum(get_pattern_index(paint_type) < len(patterns) for paint_type in types)
    for sort_index, paint_type in enumerate(sorted(types, key=get_type_rank)):
        paint_type.sort_index = sort_index
        paint_type.is_main = sort_index < (listed_count or DEFAULT_MAIN_TYPE_COUNT)


def assign_sort_indexes(paints: list[PaintRow]) -> None:
    """Number each type's paints by code. Paints without a code follow, by name."""
    for type_paints in group_paints(paints, lambda paint: paint.type_id).values():
        for sort_index, paint in enumerate(sorted(type_paints, key=_get_paint_rank)):
            paint.sort_index = sort_index


def _get_paint_rank(paint: PaintRow) -> tuple[bool, NaturalSortKey, int, str]:
    return (
        paint.code is None,
        get_natural_sort_key(paint.code or paint.name),
        paint.volume_ml or 0,
        paint.id,
    )

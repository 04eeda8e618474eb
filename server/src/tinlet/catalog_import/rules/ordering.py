"""The display order of brands, of a brand's ranges and of a range's paints."""

import re
from collections import defaultdict

from tinlet.catalog_import.rows import PaintRow
from tinlet.catalog_import.source import SourceBrand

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

# Patterns matched at the start of a range name, most used range first. The app also breaks ties
# in search by this order, so that XF-1 finds Tamiya's acrylic before its enamel.
MAIN_RANGE_PATTERNS_BY_BRAND = {
    "ak-interactive": [r"Standard", r".+3rd Gen", r"Quick Gen", r"Weathering Effects"],
    "ak-real-color": [r".+Military", r".+Dropper"],
    "ammo-mig": [r"Acrylics$", r"ATOM", r"Acrylic Colors", r"Washes", r"Oilbrushers"],
    "army-painter": [r"Warpaints Fanatic", r"Speedpaint Set 2", r"Warpaints", r"Speedpaint Set"],
    "citadel-colour": [r"Base", r"Layer", r"Shade", r"Contrast", r"Dry", r"Technical"],
    "gaianotes": [r"Basic Color", r"Ex-Series$", r"Metallic Color", r"Military Color"],
    "green-stuff-world": [r"Acrylic Colors", r"Metallic Colors", r"Dipping Inks"],
    "hataka": [r"Red Line", r"Blue Line", r"Orange Line"],
    "humbrol": [r".+Enamels - (Matt|Satin|Gloss)", r".+Enamels -", r".+Acrylics -"],
    "lifecolor": [r"Basic Color", r"Mimetic Colors", r"Color from Sets"],
    "mission-models": [r"Mission Models$"],
    "monument-pro-acryl": [r".+Acrylic Paints", r".+Signature Series"],
    "mr-hobby": [r"Mr Color$", r"Aqueous Hobby Color$", r"Acrysion$", r"Mr (?!.*Spray)", r"Mr "],
    "mr-paint": [r"Lacquer", r"Aqua Colors"],
    "reaper": [r".+Core Colors$", r".+Bones", r".+Pathfinder"],
    "revell": [r"Aqua Color", r"Email Color", r"Spray Color"],
    "scale75": [r"Scale Color", r"Fantasy & Games", r"Metal N Alchemy"],
    "tamiya": [r"Acrylics Mini", r"Acrylics", r"Lacquer", r"Enamels", r"(Tamiya|Aircraft) Spray"],
    "testors": [r"Enamel$", r"Model Master Enamel$", r"Model Master"],
    "vallejo": [
        r"Model Color",
        r"Model Air",
        r"Game Color",
        r"Game Air",
        r"Xpress",
        r"Panzer Aces",
    ],
    "warhammer-colour": [r"Base", r"Layer", r"Shade", r"Contrast", r"Technical"],
}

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


def list_range_names(brand: SourceBrand) -> list[str]:
    """Return main ranges, then other ranges with model paints on sale, then the remainder."""
    patterns = MAIN_RANGE_PATTERNS_BY_BRAND.get(brand.id, [])
    current_model_ranges = {
        paint.range_name
        for paint in brand.paints
        if paint.status == "current" and paint.made_for is None
    }

    def get_range_rank(range_name: str) -> tuple[int, bool, NaturalSortKey, str]:
        matching_indexes = (
            index for index, pattern in enumerate(patterns) if re.match(pattern, range_name)
        )
        return (
            next(matching_indexes, len(patterns)),
            range_name not in current_model_ranges,
            get_natural_sort_key(range_name),
            range_name,
        )

    return sorted({paint.range_name for paint in brand.paints}, key=get_range_rank)


def assign_sort_indexes(paints: list[PaintRow]) -> None:
    """Number each type's paints by code. Paints without a code follow, by name."""
    paints_by_type = defaultdict(list)
    for paint in paints:
        paints_by_type[paint.type_id].append(paint)
    for type_paints in paints_by_type.values():
        for sort_index, paint in enumerate(sorted(type_paints, key=_get_paint_rank)):
            paint.sort_index = sort_index


def _get_paint_rank(paint: PaintRow) -> tuple[bool, NaturalSortKey, int, str]:
    return (
        paint.code is None,
        get_natural_sort_key(paint.code or paint.name),
        paint.volume_ml or 0,
        paint.id,
    )

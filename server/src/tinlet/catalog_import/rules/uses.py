"""Assigns the use attributes: the surface, the purpose and the way of applying a product."""

import re
from functools import cache

from tinlet.catalog_import.source import SourcePaint

KeyTable = dict[str | None, str]

KEY_BY_MATERIAL: KeyTable = {
    "fabric": "use.fabric",
    "leather": "use.leather",
    "print": "use.print",
    "body": "use.body",
}
KEY_BY_ROLE: KeyTable = {
    "primer": "use.primer",
    "varnish": "use.varnish",
    "medium": "use.medium",
    "build": "use.medium",
    "tool": "use.medium",
    "cleaner": "use.cleaner",
    "texture": "use.texture",
    "basing": "use.texture",
    "pigment": "use.pigment",
}
# These kinds state a purpose, so they apply only where the role states none.
KEY_BY_COLOR_KIND: KeyTable = {
    "Wash": "use.wash",
    "Shade": "use.wash",
    "Ink": "use.ink",
    "Glaze": "use.glaze",
    "Contrast": "use.contrast",
    "Dry": "use.drybrush",
    "Technical": "use.effect",
    "Primer": "use.primer",
    "Varnish": "use.varnish",
}
KEY_BY_PRODUCT_KIND: KeyTable = {
    "Air": "use.airbrush",
    "Spray": "use.spray",
    "Marker": "use.marker",
    "Dye": "use.dye",
    "Wax": "use.wax",
    "Ceramic Glaze": "use.ceramic",
    "Fabric": "use.fabric",
    "Screen Ink": "use.print",
    "Face Paint": "use.body",
}
KEY_BY_CONTAINER: KeyTable = {"spray": "use.spray", "marker": "use.marker", "pencil": "use.pencil"}

# Uses that the source omits, by a pattern searched in "<brand id>/<range name>". Model-labelled.
KEY_BY_RANGE_PATTERN = {
    r"Polycarbonate|^mission-models/.+ RC$|^badger/RC Air|^pactra/": "use.polycarbonate",
}
# The same, for a range's colors but not its thinners and varnishes.
KEY_BY_COLOR_RANGE_PATTERN = {
    r"^ammo-mig/.*Shaders": "use.wash",
    r"/Candy Ink": "use.ink",
    r"/Primer$": "use.primer",
    r"/Clearcoat$": "use.varnish",
    r"Air ?[Bb]rush|/Pre-Mixed|^(badger|createx)/|/(Red Line|Aztek|Waterbased Spray)": (
        "use.airbrush"
    ),
}
# The source derives the kind Air from the range name, also where the word means aircraft.
BRANDS_WITH_AIRCRAFT_RANGES = {"ak-interactive", "ak-real-color", "colourcoats"}
# Washes that the source files as ordinary colors.
WASH_ID_PATTERN = re.compile(r"^army-painter/(mid-brown|military-shader)\b")


def get_use_keys(brand_id: str, paint: SourcePaint) -> list[str]:
    range_path = f"{brand_id}/{paint.range_name}"
    is_color = paint.role == "colour"
    keys = [
        KEY_BY_MATERIAL.get(paint.made_for),
        _get_color_key(paint) if is_color else _get_role_key(paint),
        *_get_range_keys(range_path, is_color=is_color),
        _get_product_kind_key(brand_id, paint),
        KEY_BY_CONTAINER.get(paint.container),
    ]
    return list(dict.fromkeys(key for key in keys if key))


def _get_color_key(paint: SourcePaint) -> str | None:
    return (
        "use.wash"
        if WASH_ID_PATTERN.search(paint.id)
        else KEY_BY_COLOR_KIND.get(paint.product_kind)
    )


def _get_product_kind_key(brand_id: str, paint: SourcePaint) -> str | None:
    is_aircraft_color = paint.product_kind == "Air" and brand_id in BRANDS_WITH_AIRCRAFT_RANGES
    # The source gives pencils the kind Marker.
    if is_aircraft_color or paint.container == "pencil":
        return None
    return KEY_BY_PRODUCT_KIND.get(paint.product_kind)


def _get_role_key(paint: SourcePaint) -> str | None:
    if paint.role in {"medium", "cleaner"} and "thinner" in paint.name.lower():
        return "use.thinner"
    return KEY_BY_ROLE.get(paint.role)


@cache
def _get_range_keys(range_path: str, *, is_color: bool) -> list[str]:
    key_by_pattern = KEY_BY_RANGE_PATTERN | (KEY_BY_COLOR_RANGE_PATTERN if is_color else {})
    return [key for pattern, key in key_by_pattern.items() if re.search(pattern, range_path)]

"""Assigns the binder, which the source lacks. The tables are model-labelled."""

import re

from tinlet.catalog_import.source import SourcePaint
from tinlet.catalog_vocabulary import Binder

BinderRules = list[tuple[str, Binder | None]]

ANY_RANGE = ""

# A thinner for enamel is not an enamel, and a dry pigment has no binder.
ROLES_WITH_BINDER = {"colour", "primer", "varnish", "texture"}

# (pattern searched in the range name, binder). The first match applies; None means unknown.
RULES_BY_BRAND: dict[str, BinderRules] = {
    "ak-interactive": [
        (r"Liquid Pigments|Wargame Wash|Weathering Effects|Xtreme Metal", "enamel"),
        (
            r"Pigments|Pencils|Spray|Chrome|True Metal|Auxiliary Products|Gouache|Metallic Markers",
            None,
        ),
        (r"Oils", "oil"),
        (ANY_RANGE, "acrylic"),
    ],
    "ak-real-color": [(ANY_RANGE, "lacquer")],
    "alclad-ii": [(r"Aqua", "acrylic"), (r"Candy", None), (ANY_RANGE, "lacquer")],
    "ammo-mig": [
        (r"A-Stand|Cobra Motor", "lacquer"),
        (r"Oilbrushers", "oil"),
        (r"Pigments|U-Rust|Winterizer|Plasticator|Titans|Auxiliary", None),
        (r"Acrylic|Ionic", "acrylic"),
        (r"Washes|Filters|Streaking|Nature Effects|Effects Brushers|Heavy Mud|Splashes", "enamel"),
        (ANY_RANGE, "acrylic"),
    ],
    "army-painter": [(r"Quickshade Dip", None), (ANY_RANGE, "acrylic")],
    "colourcoats": [(ANY_RANGE, "enamel")],
    "gaianotes": [(r"Enamel", "enamel"), (ANY_RANGE, "lacquer")],
    "gravity-colors": [(r"Solid|Effect", "lacquer")],
    "green-stuff-world": [
        (r"Liquid Pigments", "acrylic"),
        (r"Pigments|Chrome|Resin|Spray|Full Dip|Spider Serum|Patina", None),
        (ANY_RANGE, "acrylic"),
    ],
    "hataka": [(r"Orange Line", "lacquer"), (r"Red Line|Blue Line", "acrylic")],
    "humbrol": [(r"Aerosol", "acrylic")],
    "mr-hobby": [
        (r"Aqueous|Acrysion|Gundam Assemble", "acrylic"),
        (r"Weathering Color", "oil"),
        (r"Marker|Liner|Weathering|Yakumo|Soft PVC", None),
        (ANY_RANGE, "lacquer"),
    ],
    "mr-paint": [(r"Aqua", "acrylic"), (ANY_RANGE, "lacquer")],
    "revell": [(r"Email", "enamel"), (r"Aqua|Spray", "acrylic")],
    "scale-modellers-supply": [(r"Premium|Auto|Metallic|Pearl|Mecha|Shift|Crystal", "lacquer")],
    "scale75": [(r"Soil Works|Spray", None), (ANY_RANGE, "acrylic")],
    "scalecoat": [(r"Scalecoat", "enamel")],
    "splash-paints": [(r"Clearcoat", None), (ANY_RANGE, "lacquer")],
    "tamiya": [
        (r"Accent Color|^Paint Markers", "enamel"),
        (r"(Tamiya|Aircraft|Primer|Polycarbonate) Spray|^Primer", "lacquer"),
        (r"Diorama Texture|Decoration", "acrylic"),
    ],
    "testors": [
        (r"Acrylic Enamel|Acryl$", "acrylic"),
        (r"Metalizer", "lacquer"),
        (r"Boyd|Stock Car", "enamel"),
    ],
    "vallejo": [(r"Liquid Gold|Pigment", None), (ANY_RANGE, "acrylic")],
    "xtracolor": [(ANY_RANGE, "enamel")],
}

# These apply to every brand, after its own rules.
RANGE_NAME_RULES: BinderRules = [
    (r"Lacquer", "lacquer"),
    (r"Acrylic", "acrylic"),
    (r"\bOils?\b", "oil"),
]

# Craft makers sell water-based glass paint as "enamel", so the word counts for model paints only.
MODEL_RANGE_NAME_RULES: BinderRules = [(r"Enamel", "enamel")]

ACRYLIC_BRAND_IDS = {
    "amsterdam",
    "andrea-color",
    "apple-barrel",
    "atelier",
    "badger",
    "chromacryl",
    "citadel-colour",
    "coat-darmes",
    "createx",
    "cuttlefish-colors",
    "darkstar",
    "delta-ceramcoat",
    "foundry",
    "golden",
    "huge-miniatures",
    "icm",
    "instar",
    "italeri",
    "jo-sonja",
    "kaleido",
    "kimera-kolors",
    "lifecolor",
    "liquitex",
    "mission-models",
    "monument-pro-acryl",
    "nocturna-models",
    "p3",
    "reaper",
    "secret-weapon-miniatures",
    "ttcombat",
    "turbo-dork",
    "two-thin-coats",
    "warcolours",
    "xtracrylix",
}


def get_binder(brand_id: str, paint: SourcePaint) -> Binder | None:
    if paint.role not in ROLES_WITH_BINDER:
        return None
    rules = RULES_BY_BRAND.get(brand_id, []) + RANGE_NAME_RULES
    if paint.made_for is None:
        rules += MODEL_RANGE_NAME_RULES
    for pattern, binder in rules:
        if re.search(pattern, paint.range_name):
            return binder
    return "acrylic" if brand_id in ACRYLIC_BRAND_IDS else None

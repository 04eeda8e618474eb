"""Display names of brands and ranges, and the other names that modellers use for a brand."""

import re

from tinlet.catalog_import.source import SourceBrand

DISPLAY_NAME_BY_BRAND = {
    "ammo-mig": "AMMO",
    "colour-forge": "Colour Forge",
    "monument-pro-acryl": "Monument Pro Acryl",
    "p3": "Formula P3",
    "scale-modellers-supply": "Scale Modellers Supply",
}

ALIASES_BY_BRAND = {
    "ak-interactive": ["AK"],
    "ak-real-color": ["AK", "AK Interactive", "AK Real Colors", "Real Colors"],
    "alclad-ii": ["Alclad", "Alclad 2"],
    "ammo-mig": ["Mig", "AMMO Mig", "AMMO by Mig", "Mig Jimenez"],
    "andrea-color": ["Andrea", "Andrea Miniatures"],
    "army-painter": ["The Army Painter", "TAP"],
    "citadel-colour": ["Citadel", "Warhammer", "Warhammer Colour", "Games Workshop", "GW"],
    "colourcoats": ["Sovereign Hobbies", "White Ensign"],
    "createx": ["Createx"],
    "decoart": ["Americana"],
    "delta-ceramcoat": ["Delta", "Ceramcoat"],
    "folkart": ["Folk Art"],
    "foundry": ["Wargames Foundry"],
    "gaianotes": ["Gaia", "Gaia Notes", "ガイアノーツ"],
    "green-stuff-world": ["GSW"],
    "hataka": ["Hataka"],
    "humbrol": ["ハンブロール"],
    "kaleido": ["Kaleido"],
    "kimera-kolors": ["Kimera"],
    "lifecolor": ["Life Color"],
    "mission-models": ["MMP"],
    "monument-pro-acryl": ["Pro Acryl", "ProAcryl", "Monument", "Monument Hobbies"],
    "mr-hobby": ["Mr Color", "Gunze", "Gunze Sangyo", "GSI", "GSI Creos", "Creos", "クレオス"],
    "mr-paint": ["MRP"],
    "p3": ["P3", "Privateer Press"],
    "reaper": ["Reaper Miniatures", "MSP"],
    "scale-modellers-supply": ["SMS"],
    "scale75": ["Scale 75", "Scalecolor"],
    "secret-weapon-miniatures": ["Secret Weapon"],
    "tamiya": ["タミヤ"],
    "testors": ["Model Master", "Testor"],
    "tru-color": ["Tru-Color"],
    "two-thin-coats": ["Duncan Rhodes", "TTC"],
    "vallejo": ["Acrylicos Vallejo", "VMC", "VMA", "VGC", "ファレホ"],
    "warhammer-colour": [
        "Warhammer",
        "Citadel",
        "Citadel Colour",
        "Games Workshop",
        "GW",
        "シタデル",
    ],
}

# The app shows a range after its brand, so these prefixes would repeat the brand name.
RANGE_PREFIX_PATTERN_BY_BRAND = {
    "ak-real-color": r"Real Colors - ",
    "humbrol": r"Humbrol ",
    "kimera-kolors": r"Kimera Kolors ",
    "mission-models": r"Mission Models ",
    "monument-pro-acryl": r"(Monument )?Pro (Acryl )?",
    "p3": r"Privateer Press ",
    "tamiya": r"Tamiya ",
    "villainy-ink": r"Villainy Ink ",
}


def get_brand_name(brand: SourceBrand) -> str:
    return DISPLAY_NAME_BY_BRAND.get(brand.id, brand.name)


def get_brand_aliases(brand: SourceBrand) -> list[str]:
    names = [brand.name, *ALIASES_BY_BRAND.get(brand.id, [])]
    return [name for name in names if name != get_brand_name(brand)]


def get_type_name(brand_id: str, range_name: str) -> str:
    prefix_pattern = RANGE_PREFIX_PATTERN_BY_BRAND.get(brand_id, "")
    return re.sub(f"^{prefix_pattern}", "", range_name).replace(" - ", " ")


def get_type_id(brand_id: str, range_name: str) -> str:
    """Derive the id from the source name, so that a new display name keeps favorite types."""
    range_slug = "-".join(re.findall(r"\w+", range_name.lower())).removeprefix(f"{brand_id}-")
    return f"{brand_id}-{range_slug}"

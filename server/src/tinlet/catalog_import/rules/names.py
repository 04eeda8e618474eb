"""Repairs paint names: letter case, the spelling of standards and pot sizes."""

import re

from tinlet.catalog_import.rules.standards import normalize_standard_spelling
from tinlet.catalog_import.source import SourcePaint

UPPERCASE_WORD_PATTERNS = [
    # Standards and paint specifications
    r"RAL|RLM|FS|BSC?|ANA|SCC|AMT|AII|CARC|MERDC|PFI|PRU|DG|PC1[02]|507[ABC]|686A|F9",
    # Armed forces and campaigns
    r"NATO|RAF|RAAF|US|USA|USAF|USAAF|USMC|USN|IJA|IJN|IDF|DAK|ADC|APC|O[EI]F|PLA|SS|WWII?",
    # Soviet color designations
    r"4B[O0]|553M|3B|6K|6RP|7K|1[89]F|2[1468]M",
    # Roman numerals
    r"II|III|IV|VII|VIII",
]
UPPERCASE_WORD_PATTERN = re.compile(rf"\b(?:{'|'.join(UPPERCASE_WORD_PATTERNS)})\b", re.IGNORECASE)
VOLUME_PATTERN = re.compile(r"[ ,–-]*(?:\(\d+ ?ml\)|\b\d+ ?ml\b)", re.IGNORECASE)

# The source capitalized these brands' names after spaces only, as in "Gelboliv (late)".
BRANDS_WITH_DAMAGED_CASE = {"ak-interactive", "ak-real-color", "ammo-mig"}
WORD_START_PATTERN = re.compile(r"(?<=[(/-])[a-z]")
MIG_AIRCRAFT_PATTERN = re.compile(r"\bMig(?=-\d)", re.IGNORECASE)


def repair_name(brand_id: str, paint: SourcePaint) -> str:
    name = normalize_standard_spelling(VOLUME_PATTERN.sub("", paint.name)).strip()
    if brand_id in BRANDS_WITH_DAMAGED_CASE:
        name = _convert_matches_to_uppercase(WORD_START_PATTERN, name)
    # In the name of an art or craft paint, a word such as "Us" is no abbreviation.
    if paint.made_for is None:
        name = _convert_matches_to_uppercase(UPPERCASE_WORD_PATTERN, name)
    return MIG_AIRCRAFT_PATTERN.sub("MiG", name)


def _convert_matches_to_uppercase(pattern: re.Pattern[str], text: str) -> str:
    return pattern.sub(lambda match: match.group().upper(), text)

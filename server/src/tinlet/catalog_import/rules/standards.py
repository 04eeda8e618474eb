"""Finds references to color standards in paint names and gives each one spelling."""

import re

# Each pattern captures the number of the color.
PATTERN_BY_SYSTEM = {
    "FS": re.compile(r"\bF\.?S\.?C?[ *-]*([123]\d{4})\b", re.IGNORECASE),
    # RAL 840 R is the name of the 1940 register, and the color number follows it.
    "RAL": re.compile(r"\bRAL[ -]?(?:840R - )?(\d{4})(?!\d)", re.IGNORECASE),
    "RLM": re.compile(r"\bRLM[ .-]?(\d{2})(?!\d)", re.IGNORECASE),
    # BS 381C is the name of the standard, so 381 is never a color number.
    "BS": re.compile(r"\bBSC?(?:[ ./-]?381C?)?[ :./-]*(?!381)(\d{3})\b", re.IGNORECASE),
    "ANA": re.compile(r"\bANA[ .-]?(\d{3})\b", re.IGNORECASE),
}

# BS 381C renumbered this color, and makers print either number.
CURRENT_STANDARD_BY_FORMER = {"BS 241": "BS 641"}


def normalize_standard_spelling(name: str) -> str:
    for system, pattern in PATTERN_BY_SYSTEM.items():
        name = pattern.sub(rf"{system} \1", name)
    return name


def parse_standards(name: str) -> list[str]:
    standards = [
        f"{system} {number}"
        for system, pattern in PATTERN_BY_SYSTEM.items()
        for number in pattern.findall(name)
    ]
    return [CURRENT_STANDARD_BY_FORMER.get(standard, standard) for standard in standards]


def get_system(standard: str) -> str:
    return standard.split()[0]


def get_color_key(standard: str) -> str:
    """Return one key for FS 16440 and FS 36440, since the first digit is only the finish."""
    return re.sub(r"^FS \d", "FS ", standard)

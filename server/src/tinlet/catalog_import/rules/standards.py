"""Finds references to color standards in paint names and gives each one spelling."""

import re

# Each pattern captures the number of the color. In FS numbers, * stands for any sheen digit.
PATTERN_BY_SYSTEM = {
    "FS": re.compile(r"\bF\.?S\.?C?[ -]?([123*]\d{4})\b", re.IGNORECASE),
    # RAL 840 R is the name of the 1940 register, and the color number follows it.
    "RAL": re.compile(r"\bRAL[ -]?(?:840R - )?(\d{4})(?!\d)", re.IGNORECASE),
    "RLM": re.compile(r"\bRLM[ .-]?(\d{2})(?!\d)", re.IGNORECASE),
    # BS 381C is the name of the standard, so 381 is never a color number.
    "BS": re.compile(r"\bBSC?(?:[ ./-]?381C?)?[ :./-]*(?!381)(\d{3})\b", re.IGNORECASE),
    "ANA": re.compile(r"\bANA[ .-]?(\d{3})\b", re.IGNORECASE),
}

FS_SHEEN_DIGIT_BY_FINISH: dict[str | None, str] = {"Gloss": "1", "Satin": "2"}
FS_MATTE_DIGIT = "3"


def normalize_standard_spelling(name: str) -> str:
    for system, pattern in PATTERN_BY_SYSTEM.items():
        name = pattern.sub(rf"{system} \1", name)
    return name


def parse_standards(name: str, *, finish: str | None) -> list[str]:
    sheen_digit = FS_SHEEN_DIGIT_BY_FINISH.get(finish, FS_MATTE_DIGIT)
    return [
        f"{system} {number.replace('*', sheen_digit)}"
        for system, pattern in PATTERN_BY_SYSTEM.items()
        for number in pattern.findall(name)
    ]

"""Reads coordinates as maps apps copy them.

Examples: `52.5163, 13.3777`, `(52,5163, 13,3777)`, `33.86° S, 151.21° E`,
`51°03'01.4"N 13°44'14.3"E` and `51° 3.023' N, 13° 44.238' E`.
"""

import re

from tinlet.schemas.shop_input import normalize_number

MAX_COORDINATES_LENGTH = 100
# Replaces the ordinal indicator, the ring, primes and typographic quotes.
UNIT_TRANSLATION = str.maketrans("º˚′’‘´″”“", "°°''''\"\"\"")

NUMBER = r"\d+(?:[.,]\d+)?"
UNDER_SIXTY = r"[0-5]?\d(?:[.,]\d+)?"
DECIMAL_ANGLE = r"\d+[.,]\d+°?"
SEXAGESIMAL_ANGLE = rf"\d+° ?{UNDER_SIXTY}'(?: ?{UNDER_SIXTY}(?:\"|''))?"
ANGLE = rf"([+-]?(?:{SEXAGESIMAL_ANGLE}|{DECIMAL_ANGLE})) ?"
SEPARATOR = r"(?:[,; ]+|(?<=[NS]))"
COORDINATES_PATTERN = re.compile(rf"\(?{ANGLE}([NS]?){SEPARATOR}{ANGLE}([EW]?)\)?")


def parse_coordinates(text: str) -> tuple[float, float] | None:
    """Return latitude and longitude in degrees, or None if text is no coordinate pair."""
    if len(text) > MAX_COORDINATES_LENGTH:
        return None
    normalized_text = normalize_number(text.translate(UNIT_TRANSLATION)).upper()
    match = COORDINATES_PATTERN.fullmatch(normalized_text)
    if match is None:
        return None
    latitude, north_or_south, longitude, east_or_west = match.groups()
    return _parse_angle(latitude, north_or_south), _parse_angle(longitude, east_or_west)


def _parse_angle(angle: str, hemisphere: str) -> float:
    numbers = [float(number.replace(",", ".")) for number in re.findall(NUMBER, angle)]
    degrees, minutes, seconds = [*numbers, 0, 0][:3]
    sign = -1 if angle.startswith("-") or hemisphere in {"S", "W"} else 1
    return sign * (degrees + minutes / 60 + seconds / 3600)

from functools import cache

from coloraide import Color

LAB_DECIMAL_COUNT = 2


@cache
def convert_hex_to_lab(hex_color: str) -> tuple[float, ...]:
    """Return the CIELAB coordinates of an sRGB color for the D65 white point."""
    coordinates = Color(hex_color).convert("lab-d65").coords()
    # Adding 0.0 converts -0.0, which rounding produces for neutral grays, to 0.0.
    return tuple(round(coordinate, LAB_DECIMAL_COUNT) + 0.0 for coordinate in coordinates)


def compute_delta_e(first_hex: str, second_hex: str) -> float:
    return Color(first_hex).delta_e(second_hex, method="2000")

from functools import cache

from coloraide import Color

LAB_DECIMAL_COUNT = 2


@cache
def convert_hex_to_lab(hex_color: str) -> tuple[float, ...]:
    """Return the CIELAB coordinates of an sRGB color for the D65 white point."""
    coordinates = Color(hex_color).convert("lab-d65").coords()
    # Adding 0.0 converts -0.0, which rounding produces for neutral grays, to 0.0.
    return tuple(round(coordinate, LAB_DECIMAL_COUNT) + 0.0 for coordinate in coordinates)


@cache
def convert_lab_to_hex(lab: tuple[float, ...]) -> str:
    return Color("lab-d65", lab).convert("srgb").to_string(hex=True, upper=True, fit="clip")


@cache
def compute_delta_e(first_hex: str, second_hex: str) -> float:
    first_color = Color("lab-d65", convert_hex_to_lab(first_hex))
    return first_color.delta_e(Color("lab-d65", convert_hex_to_lab(second_hex)), method="2000")

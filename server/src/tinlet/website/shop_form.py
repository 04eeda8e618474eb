"""Converts between shop records and the text fields of the shop form."""

import re
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import TypeVar

from fastapi import Request
from pydantic import ValidationError

from tinlet.models.shop import Shop, ShopSuggestion
from tinlet.schemas.shop_input import (
    ShopContact,
    get_field_messages,
    normalize_number,
    remove_blank_values,
)

# Matches what maps apps copy: "52.5163, 13.3777", "(52,5163, 13,3777)", "33.86° S, 151.21° E".
DEGREES = r"([+-]?\d+[.,]\d+)°?\s*"
COORDINATES_PATTERN = re.compile(rf"\(?{DEGREES}([NS]?)[,;\s]+{DEGREES}([EW]?)\)?")
COORDINATES_MESSAGE = "Enter latitude and longitude, such as 52.5163, 13.3777."

ShopInput = TypeVar("ShopInput", bound=ShopContact)


@dataclass
class ShopForm:
    values: dict[str, str] = field(default_factory=dict)
    errors: dict[str, str] = field(default_factory=dict)

    @property
    def status_code(self) -> HTTPStatus:
        return HTTPStatus.UNPROCESSABLE_ENTITY if self.errors else HTTPStatus.OK

    def validate_as(self, input_class: type[ShopInput]) -> ShopInput | None:
        """Return the validated input, or fill errors and return None."""
        values = remove_blank_values(self.values)
        if "coordinates" in values:
            values["lat"], values["lon"] = _split_coordinates(values["coordinates"])
        try:
            return input_class.model_validate(values)
        except ValidationError as error:
            self.errors = get_field_messages(error)
            if "lat" in self.errors or "lon" in self.errors:
                self.errors["coordinates"] = COORDINATES_MESSAGE
            return None


async def read_shop_form(request: Request) -> ShopForm:
    async with request.form(max_files=0) as form_data:
        return ShopForm({name: str(value) for name, value in form_data.items()})


def prefill_shop_form(shop: Shop | ShopSuggestion) -> ShopForm:
    return ShopForm(
        {
            "name": shop.name,
            "country": shop.country,
            "address": shop.address,
            "coordinates": "" if shop.lat is None else f"{shop.lat:.5f}, {shop.lon:.5f}",
            "websites": "\n".join(shop.websites),
            "phone": shop.phone or "",
            "has_webshop": "yes" if shop.has_webshop else "",
        }
    )


def _split_coordinates(text: str) -> tuple[str, str]:
    """Return two empty strings, which fail validation, if text is no coordinate pair."""
    match = COORDINATES_PATTERN.fullmatch(normalize_number(text).upper())
    if match is None:
        return "", ""
    latitude, north_or_south, longitude, east_or_west = match.groups()
    return _format_degrees(latitude, north_or_south), _format_degrees(longitude, east_or_west)


def _format_degrees(number: str, hemisphere: str) -> str:
    sign = "-" if hemisphere in {"S", "W"} else ""
    return sign + number.replace(",", ".")

"""The rules for shop data, shared by the website's forms, the staff view and the CSV import.

Every field is validated from text, as a form or a spreadsheet supplies it.
"""

import re
import unicodedata
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    EmailStr,
    Field,
    HttpUrl,
    ValidationError,
    field_validator,
)

from tinlet.countries import parse_country_code

SHOP_ID_PATTERN = r"^[A-Za-z0-9_-]{1,64}$"
MAX_WEBSITE_COUNT = 5
MAX_URL_LENGTH = 300
MAX_INPUT_LENGTH = 4000

MESSAGE_BY_FIELD = {
    "id": "Use up to 64 letters, digits, hyphens and underscores.",
    "name": "Enter the shop’s name, in up to 100 characters.",
    "country": "Choose a country.",
    "address": "Enter the street and town, in up to 300 characters.",
    "websites": "Enter up to 5 web addresses, such as https://example.com.",
    "phone": "Enter a phone number, such as +49 30 1234567.",
    "has_webshop": "Answer yes or no.",
    "lat": "Enter a latitude from -90 to 90, such as 52.5163.",
    "lon": "Enter a longitude from -180 to 180, such as 13.3777.",
    "comment": "Use up to 2,000 characters.",
    "sender_email": "Enter an email address, such as name@example.com, or leave this empty.",
}


def normalize_line(text: str) -> str:
    """Compose accents, and replace each run of whitespace and control characters by one space."""
    return re.sub(r"[\s\x00-\x1f\x7f]+", " ", unicodedata.normalize("NFC", text)).strip()


def normalize_number(text: str) -> str:
    """Convert full-width digits and dashes to ASCII, and remove bidirectional control marks."""
    stripped_text = re.sub(r"[\u200e\u202a-\u202e]", "", unicodedata.normalize("NFKC", text))
    return normalize_line(re.sub(r"[\u2010-\u2015\u2212]", "-", stripped_text))


def split_lines(text: str) -> list[str]:
    return [line for line in map(normalize_line, text.splitlines()) if line]


def normalize_address(text: str) -> str:
    return ", ".join(line.rstrip(",") for line in split_lines(text))


def normalize_comment(text: str) -> str:
    return "\n".join(split_lines(text))


def parse_website(text: str) -> str:
    """Return an http(s) URL. An address typed without a scheme gets https."""
    url = HttpUrl(text if "://" in text else f"https://{text}")
    has_domain_name = re.fullmatch(r"([\w-]+\.)+[a-z][\w-]+", url.host or "")
    # User information can disguise the host, as in https://shop.example@attacker.example.
    if not has_domain_name or url.username or url.password or len(str(url)) > MAX_URL_LENGTH:
        raise ValueError(f"{text!r} is not the URL of a public website")
    return str(url).removesuffix("/")


def parse_websites(text: str) -> list[str]:
    addresses = re.findall(r"[^\s,;|]+", text)
    return list(dict.fromkeys(map(parse_website, addresses)))


def round_coordinate(degrees: float) -> float:
    """Keep 5 decimals, which locate a point to about one meter."""
    return round(degrees, 5)


Latitude = Annotated[float, Field(ge=-90, le=90), AfterValidator(round_coordinate)]
Longitude = Annotated[float, Field(ge=-180, le=180), AfterValidator(round_coordinate)]
Phone = Annotated[
    str, Field(pattern=r"^\(?\+?[0-9][0-9 ()./-]{3,28}[0-9]$"), BeforeValidator(normalize_number)
]
Comment = Annotated[str, Field(max_length=2000), BeforeValidator(normalize_comment)]


class ShopContact(BaseModel):
    name: Annotated[str, Field(min_length=1, max_length=100), BeforeValidator(normalize_line)]
    country: Annotated[str, BeforeValidator(parse_country_code)]
    address: Annotated[str, Field(min_length=1, max_length=300), BeforeValidator(normalize_address)]
    websites: Annotated[
        list[str], Field(max_length=MAX_WEBSITE_COUNT), BeforeValidator(parse_websites)
    ] = []
    phone: Phone | None = None
    has_webshop: bool = False

    @field_validator("*", mode="before")
    @classmethod
    def check_input_length(cls, value: object) -> object:
        """Runs first, because Unicode normalization is quadratic in a run of combining marks."""
        if isinstance(value, str) and len(value) > MAX_INPUT_LENGTH:
            raise ValueError(f"text exceeds {MAX_INPUT_LENGTH} characters")
        return value


class ShopDetails(ShopContact):
    """A shop that can be published."""

    lat: Latitude
    lon: Longitude


class ShopDraft(ShopContact):
    """A shop whose coordinates the staff may still have to add."""

    lat: Latitude | None = None
    lon: Longitude | None = None


class SuggestionInput(ShopDraft):
    comment: Comment | None = None
    sender_email: EmailStr | None = None


def remove_blank_values(values: dict[str, str]) -> dict[str, str]:
    """Make a blank field an absent field, so that its default applies."""
    return {name: value.strip() for name, value in values.items() if value.strip()}


def get_field_messages(error: ValidationError) -> dict[str, str]:
    field_names = (str(problem["loc"][0]) for problem in error.errors())
    return {field_name: MESSAGE_BY_FIELD[field_name] for field_name in field_names}

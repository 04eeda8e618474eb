"""ISO 3166-1 countries with their English names."""

import unicodedata

import pycountry

NAME_BY_COUNTRY_CODE: dict[str, str] = dict(
    sorted(
        (
            (country.alpha_2, getattr(country, "common_name", country.name))
            for country in pycountry.countries
        ),
        key=lambda code_and_name: unicodedata.normalize("NFD", code_and_name[1]),
    )
)

# Common names that ISO 3166 does not list.
CODE_BY_INFORMAL_NAME = {"uk": "GB", "great britain": "GB", "russia": "RU", "turkey": "TR"}


def parse_country_code(text: str) -> str:
    """Return the alpha-2 code for a code or an English name, in any letter case."""
    name = unicodedata.normalize("NFKC", text).strip().lower()
    try:
        return CODE_BY_INFORMAL_NAME.get(name) or str(pycountry.countries.lookup(name).alpha_2)
    except LookupError as error:
        raise ValueError(f"unknown country {text!r}") from error

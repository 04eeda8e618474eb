from unittest.mock import patch

import pytest

from tests.shop_directory import SHOP_FORM
from tinlet.schemas.shop_input import SuggestionInput
from tinlet.website.shop_form import ShopForm


def parse_form(**values):
    return ShopForm(SHOP_FORM | values).validate_as(SuggestionInput)


@pytest.mark.parametrize(
    "text", ["-33.86, 151.21", "-33.86 151.21", "(-33,86, 151,21)", "33.86° S, 151.21° E"]
)
def test_coordinates_are_read_as_maps_apps_copy_them(text):
    suggestion = parse_form(coordinates=text)

    assert (suggestion.lat, suggestion.lon) == (-33.86, 151.21)


@pytest.mark.parametrize(
    ("text", "expected_coordinates"),
    [
        ("51°03'01.4\"N 13°44'14.3\"E", (51.05039, 13.73731)),
        ("51° 3′ 1.4″ N, 13° 44′ 14.3″ E", (51.05039, 13.73731)),
        ("51º03’01,4”N 13º44’14,3”E", (51.05039, 13.73731)),
        ("51° 3.023' N, 13° 44.238' E", (51.05038, 13.7373)),
        ("34°36'12\"S 58°22'54\"W", (-34.60333, -58.38167)),
        ("51°30'26\", -0°07'39\"", (51.50722, -0.1275)),
    ],
)
def test_coordinates_are_read_with_minutes_and_seconds(text, expected_coordinates):
    suggestion = parse_form(coordinates=text)

    assert (suggestion.lat, suggestion.lon) == expected_coordinates


@pytest.mark.parametrize(
    "field_name",
    ["name", "country", "address", "coordinates", "websites", "phone", "comment", "sender_email"],
)
def test_long_text_is_refused_before_normalization(field_name):
    form = ShopForm({field_name: "\u0301" * 4001})

    with patch("unicodedata.normalize") as normalize:
        form.validate_as(SuggestionInput)

    assert (field_name in form.errors, normalize.called) == (True, False)


def test_website_without_a_scheme_gets_https():
    suggestion = parse_form(websites="Kitcave.example\r\nhttp://shop.example/kits")

    assert suggestion.websites == ["https://kitcave.example", "http://shop.example/kits"]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("\u202a+81 3\u20115550\u202c", id="pasted from contacts"),
        pytest.param("\uff0b\uff18\uff11 3\uff0d5550", id="full-width"),
    ],
)
def test_phone_is_converted_to_ascii(text):
    assert parse_form(phone=text).phone == "+81 3-5550"


def test_address_lines_are_joined():
    assert parse_form(address="Musterweg 1,\r\n\r\nBerlin").address == "Musterweg 1, Berlin"


def test_name_cannot_carry_a_line_break_into_a_mail_header():
    assert parse_form(name="Kit\0Cave\r\nBcc: x").name == "Kit Cave Bcc: x"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", " "),
        ("name", "x" * 101),
        ("country", "XX"),
        ("address", ""),
        ("coordinates", "91.0, 13.4"),
        ("coordinates", "52,5163"),
        ("coordinates", "51°60'00\"N 13°44'14\"E"),
        # O is east in German, and west in French and Spanish.
        ("coordinates", "51,05° N, 13,73° O"),
        ("websites", "javascript:alert(1)"),
        ("websites", "ftp://kitcave.example"),
        ("websites", "https://kitcave.example@other.example"),
        ("websites", "no website"),
        ("websites", "a.example b.example c.example d.example e.example f.example"),
        ("phone", "call us"),
        ("sender_email", "name@"),
    ],
)
def test_invalid_value_is_an_error_of_its_field(field_name, value):
    form = ShopForm(SHOP_FORM | {field_name: value})

    form.validate_as(SuggestionInput)

    assert field_name in form.errors

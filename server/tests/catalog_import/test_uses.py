import pytest

from tests.catalog_sources import prepare_one_paint


@pytest.mark.parametrize(
    ("brand_id", "fields", "expected_keys"),
    [
        (
            "tamiya",
            {"range_name": "Polycarbonate Spray", "product_kind": "Spray"},
            ("use.polycarbonate", "use.spray"),
        ),
        ("acme", {"role": "primer", "container": "spray"}, ("use.primer", "use.spray")),
        ("acme", {"range_name": "Airbrush Pearlized"}, ("use.airbrush",)),
        ("acme", {"product_kind": "Fabric"}, ("use.fabric",)),
        ("acme", {"product_kind": "Technical"}, ("use.effect",)),
        ("acme", {"product_kind": "Technical", "role": "texture"}, ("use.texture",)),
        ("acme", {"product_kind": "Marker", "container": "pencil"}, ("use.pencil",)),
    ],
)
def test_use_keys_state_surface_purpose_and_application(brand_id, fields, expected_keys):
    assert prepare_one_paint(brand_id, **fields).get_attribute_keys("use") == expected_keys


def test_aircraft_color_is_not_an_airbrush_paint():
    paint = prepare_one_paint("ak-interactive", range_name="Air (3rd Gen)", product_kind="Air")

    assert paint.get_attribute_keys("use") == ()

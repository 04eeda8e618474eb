import pytest

from tests.catalog_sources import prepare_one_paint


@pytest.mark.parametrize(
    ("brand_id", "range_name", "expected_binder"),
    [
        ("tamiya", "Acrylics Mini Flat", "acrylic"),
        ("tamiya", "Enamels Flat", "enamel"),
        ("tamiya", "Tamiya Spray", "lacquer"),
        ("tamiya", "Panel Line Accent Color", "enamel"),
        ("mr-hobby", "Mr Color", "lacquer"),
        ("mr-hobby", "Aqueous Hobby Color", "acrylic"),
        ("revell", "Email Color - Matt", "enamel"),
        ("revell", "Aqua Color - Matt", "acrylic"),
        ("ammo-mig", "Washes", "enamel"),
        ("ammo-mig", "Acrylic Washes", "acrylic"),
        ("ammo-mig", "Oilbrushers", "oil"),
        ("testors", "Model Master Acrylic Enamel", "acrylic"),
        ("reaper", "Master Series Paints Bones", "acrylic"),
        ("vallejo", "Liquid Gold", None),
        ("acme", "Colors", None),
    ],
)
def test_binder_follows_from_brand_and_range(brand_id, range_name, expected_binder):
    assert prepare_one_paint(brand_id, range_name=range_name).binder == expected_binder


def test_thinner_has_no_binder():
    assert prepare_one_paint("tamiya", range_name="Enamels Gloss", role="medium").binder is None


def test_craft_range_named_enamel_has_an_unknown_binder():
    assert prepare_one_paint("folkart", range_name="Enamels", made_for="craft").binder is None

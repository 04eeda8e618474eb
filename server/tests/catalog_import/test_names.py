import pytest

from tests.catalog_sources import prepare_one_paint


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("Ral 7028 Dunkelgelb Dg Iii", "RAL 7028 Dunkelgelb DG III"),
        ("4bo Russian Green", "4BO Russian Green"),
        ("Raf Dark Earth", "RAF Dark Earth"),
        ("Gelboliv (late)", "Gelboliv (Late)"),
        ("Mig-25/mig-31 Grey", "MiG-25/MiG-31 Grey"),
        ("Coral Rust", "Coral Rust"),
    ],
)
def test_damaged_case_is_repaired(name, expected_name):
    assert prepare_one_paint("ak-interactive", name=name).name == expected_name


def test_craft_name_keeps_words_that_resemble_abbreviations():
    assert prepare_one_paint(name="Just Us", made_for="craft").name == "Just Us"


@pytest.mark.parametrize("name", ["Black 200 ml", "Black 10ml", "Black (17ml)", "Black, 100 Ml"])
def test_volume_is_removed_from_the_name(name):
    assert prepare_one_paint(name=name).name == "Black"


def test_standard_in_the_name_gets_the_common_spelling():
    assert prepare_one_paint(name="Dark Green BS381C/641").name == "Dark Green BS 641"


def test_revell_paint_has_its_german_name():
    paint = prepare_one_paint("revell", product_code="32184")

    assert paint.localized_names == {"de": "Lederbraun"}

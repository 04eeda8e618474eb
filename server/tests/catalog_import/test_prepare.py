import pytest

from tests.catalog_sources import (
    build_source,
    build_source_paint,
    prepare_one_paint,
    prepare_paints,
)
from tinlet.catalog_import.prepare import prepare_catalog
from tinlet.catalog_import.source import CatalogSource, CatalogSourceError


def test_lab_uses_the_d65_white_point():
    assert prepare_one_paint(hex="#FF0000").lab == [53.24, 80.09, 67.2]


@pytest.mark.parametrize("fields", [{"hex": ""}, {"hex": "#FFFFFF", "is_colorless": True}])
def test_unknown_or_colorless_paint_has_neither_hex_nor_lab(fields):
    paint = prepare_one_paint(**fields)

    assert (paint.hex, paint.lab) == (None, None)


def test_codes_are_in_natural_order():
    paints = prepare_paints(
        *(build_source_paint(code, product_code=code) for code in ["XF-10", "XF-2", "X-20A"])
    )

    assert {paint.code: paint.sort_index for paint in paints} == {"X-20A": 0, "XF-2": 1, "XF-10": 2}


def test_paints_without_a_code_follow_in_name_order():
    paints = prepare_paints(
        build_source_paint("Blue"),
        build_source_paint("Amber"),
        build_source_paint("Zinc", product_code="Z1"),
    )

    assert {paint.name: paint.sort_index for paint in paints} == {"Zinc": 0, "Amber": 1, "Blue": 2}


def test_brand_has_the_aliases_that_modellers_use():
    [brand] = prepare_catalog(build_source(build_source_paint(), brand_id="mr-hobby")).brands

    assert "Gunze" in brand.aliases


def test_citadel_and_warhammer_are_one_brand():
    source_brands = [
        build_source(build_source_paint(brand_id), brand_id=brand_id).brands[0]
        for brand_id in ["warhammer-colour", "citadel-colour"]
    ]

    catalog = prepare_catalog(CatalogSource("test", source_brands, {}, "Notice"))

    assert [(brand.id, brand.name) for brand in catalog.brands] == [("citadel-colour", "Citadel")]


def test_merged_brand_lists_its_former_id():
    [brand] = prepare_catalog(build_source(build_source_paint(), brand_id="citadel-colour")).brands

    assert brand.former_ids == ["warhammer-colour"]


def test_duplicate_id_is_rejected():
    with pytest.raises(CatalogSourceError, match="red: the id occurs 2 times"):
        prepare_paints(build_source_paint("red"), build_source_paint("red"))


def test_unknown_replacement_is_rejected():
    with pytest.raises(CatalogSourceError, match="red: unknown supersededBy missing"):
        prepare_paints(build_source_paint("red", superseded_by="missing"))

import pytest

from tests.catalog_sources import build_source, build_source_paint, prepare_types
from tinlet.catalog_import.prepare import prepare_catalog
from tinlet.catalog_import.rules.ranges import list_code_prefixes


@pytest.mark.parametrize(
    ("brand_id", "range_names", "expected_name"),
    [
        ("tamiya", ["Acrylics Flat", "Acrylics Mini Flat", "Acrylics Mini Gloss"], "Acrylics"),
        ("humbrol", ["Humbrol Enamels - Matt", "Humbrol Enamels (50 ml) - Gloss"], "Enamels"),
        ("revell", ["Aqua Color - Matt", "Aqua Color - Silk"], "Aqua Color"),
    ],
)
def test_ranges_split_by_finish_or_size_are_one_type(brand_id, range_names, expected_name):
    types = prepare_types(*range_names, brand_id=brand_id)

    assert [paint_type.name for paint_type in types] == [expected_name]


def test_merged_type_lists_its_former_ids():
    [paint_type] = prepare_types("Acrylics Flat", "Acrylics Mini Flat", brand_id="tamiya")

    assert paint_type.former_ids == ["tamiya-acrylics-flat", "tamiya-acrylics-mini-flat"]


def test_type_of_a_merged_brand_lists_its_former_id():
    [paint_type] = prepare_types("Base", brand_id="warhammer-colour")

    assert paint_type.former_ids == ["warhammer-colour-base"]


def test_merged_type_keeps_its_source_names_as_aliases():
    [paint_type] = prepare_types("Humbrol Enamels - Matt", brand_id="humbrol")

    assert paint_type.aliases == ["Enamels Matt"]


def test_main_ranges_come_first():
    types = prepare_types("Auxiliaries", "Model Air", "Model Color", brand_id="vallejo")

    assert [(paint_type.name, paint_type.is_main) for paint_type in types] == [
        ("Model Color", True),
        ("Model Air", True),
        ("Auxiliaries", False),
    ]


def test_largest_range_of_an_unlisted_brand_comes_first():
    source = build_source(
        build_source_paint("thinner", range_name="Additives"),
        build_source_paint("red", range_name="Colors"),
        build_source_paint("blue", range_name="Colors"),
    )

    assert [row.name for row in prepare_catalog(source).types] == ["Colors", "Additives"]


@pytest.mark.parametrize(
    ("codes", "expected_prefixes"),
    [
        (["XF-1", "X-20A"], ["X", "XF"]),
        (["A.MIG-0001"], ["A.MIG"]),
        (["HTK-A083"], ["HTK-A"]),
        (["70.950"], ["70."]),
        (["33", None], []),
        (["C1", "C2", "C3", "C4", "C5", "GX1"], ["C"]),
    ],
)
def test_code_prefixes_are_those_common_in_the_range(codes, expected_prefixes):
    assert list_code_prefixes(codes) == expected_prefixes

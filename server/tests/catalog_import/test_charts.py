import json

import pytest

from tests.catalog_sources import build_source_paint, prepare_brands
from tinlet.catalog_import.supplements.charts import (
    ak_tables,
    army_painter_pairs,
    color_conversion,
    samec,
)

REAL_COLORS_FILE, THIRD_GENERATION_FILE = ak_tables.FILE_NAMES


def build_tamiya_paint(paint_id="xf-60", **fields):
    defaults = {"name": "Dark yellow", "product_code": "XF-60", "range_name": "Acrylics Mini Flat"}
    return build_source_paint(paint_id, **defaults | fields)


def prepare_with_vallejo_row(cells, tamiya_paints=None, hex_by_standard=None, **vallejo_fields):
    correspondences = [{"paint_line": line, "id": label} for line, label in cells.items()]
    chart = json.dumps([{"id": "025", "correspondences": correspondences}])
    vallejo_paint = build_source_paint(
        "71.025", product_code="71.025", range_name="Model Air", **vallejo_fields
    )
    return prepare_brands(
        {"vallejo": [vallejo_paint], "tamiya": tamiya_paints or [build_tamiya_paint()]},
        text_by_supplement={color_conversion.MODEL_AIR_FILE_NAME: chart},
        hex_by_standard=hex_by_standard,
    )


def test_pair_is_stored_on_both_paints_with_its_source():
    paints = prepare_with_vallejo_row({"tamiya-flat": "60"})

    assert [paints["71.025"].chart_pairs, paints["xf-60"].chart_pairs] == [
        {"vallejo": ["xf-60"]},
        {"vallejo": ["71.025"]},
    ]


def test_code_is_paired_as_acrylic_and_as_enamel():
    enamel = build_tamiya_paint("enamel", range_name="Enamels Flat")

    paints = prepare_with_vallejo_row({"tamiya-flat": "60"}, [build_tamiya_paint(), enamel])

    assert paints["71.025"].chart_pairs == {"vallejo": ["enamel", "xf-60"]}


@pytest.mark.parametrize(
    ("name", "expected_pairs"), [("Insignia White", {}), ("Black", {"vallejo": ["xf-1"]})]
)
def test_distant_pair_needs_the_support_of_a_name(name, expected_pairs):
    black = build_tamiya_paint("xf-1", product_code="XF-1", name="Flat black", hex="#000000")

    paints = prepare_with_vallejo_row({"tamiya-flat": "1"}, [black], name=name, hex="#FFFFFF")

    assert paints["71.025"].chart_pairs == expected_pairs


def test_stated_standard_replaces_the_reference_table():
    paints = prepare_with_vallejo_row({"ral": "8000"})

    assert paints["71.025"].standards == ["RAL 8000"]


def test_standard_in_the_name_overrides_the_chart():
    paints = prepare_with_vallejo_row({"ral": "8000"}, name="Dunkelgelb RAL 7028")

    assert paints["71.025"].standards == ["RAL 7028"]


def test_stated_standard_of_a_distant_color_is_dropped():
    paints = prepare_with_vallejo_row(
        {"ral": "9005"}, hex_by_standard={"RAL 9005": "#000000"}, hex="#A6925B"
    )

    assert paints["71.025"].standards == ["RAL 7028"]


def test_rlm_number_regains_its_leading_zero():
    paints = prepare_with_vallejo_row({"rlm": "4"})

    assert paints["71.025"].standards == ["RAL 7028", "RLM 04"]


def test_ocr_chart_resolves_codes_without_their_punctuation():
    row = {"code": "MIG-0010", "equivalents": [{"brand": "TAMIYA", "code": "XF60"}]}
    ammo_paint = build_source_paint("ammo", product_code="A.MIG-0010", range_name="Acrylics")

    paints = prepare_brands(
        {"ammo-mig": [ammo_paint], "tamiya": [build_tamiya_paint()]},
        text_by_supplement={samec.FILE_NAMES[1]: json.dumps({"colors": [row]})},
    )

    assert paints["xf-60"].chart_pairs == {"ammo-mig": ["ammo"]}


def test_table_cell_can_list_two_paints():
    paints = prepare_brands(
        {
            "ak-real-color": [build_source_paint("rc001", product_code="RC001")],
            "mr-hobby": [
                build_source_paint("c33", product_code="33", range_name="Mr Color"),
                build_source_paint("h12", product_code="H12", range_name="Aqueous Hobby Color"),
            ],
        },
        text_by_supplement={REAL_COLORS_FILE: "ref,mr_hobby\nRC001,C33 / H12"},
    )

    assert paints["rc001"].chart_pairs == {"ak-real-color": ["c33", "h12"]}


def test_misprinted_table_row_is_skipped():
    assert ak_tables.read_rows(THIRD_GENERATION_FILE, b"ref,vallejo\nAK11363,71.064") == []


def test_name_with_one_wrong_letter_is_resolved():
    chart = (
        "source_line,source_name,target_brand,target_line,target_name\n"
        "Warpaints Fanatic,Wicked Pink,Warhammer Colour,,Pink Horor"
    )

    paints = prepare_brands(
        {
            "army-painter": [build_source_paint("Wicked Pink", range_name="Warpaints Fanatic")],
            "citadel-colour": [build_source_paint("Pink Horror", range_name="Layer")],
        },
        text_by_supplement={army_painter_pairs.FILE_NAMES[0]: chart},
    )

    assert paints["Wicked Pink"].chart_pairs == {"army-painter": ["Pink Horror"]}

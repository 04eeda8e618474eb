from tests.catalog_sources import build_source_paint, prepare_paints


def get_group_ids(*paints, brand_id="acme"):
    return [paint.variant_group_id for paint in prepare_paints(*paints, brand_id=brand_id)]


def test_one_code_in_two_pot_sizes_is_grouped_under_the_smaller():
    large = build_source_paint(
        "large", product_code="XF-60", range_name="Acrylics Flat", volume_ml=23
    )
    small = build_source_paint(
        "small", product_code="XF-60", range_name="Acrylics Mini Flat", volume_ml=10
    )

    assert get_group_ids(large, small, brand_id="tamiya") == ["small", "small"]


def test_sizes_with_different_codes_are_grouped_by_name_and_color():
    large = build_source_paint(
        "large", name="Black 200 ml", product_code="74.602", hex="#060606", volume_ml=200
    )
    small = build_source_paint(
        "small", name="Black", product_code="70.602", hex="#060606", volume_ml=18
    )

    assert get_group_ids(large, small) == ["small", "small"]


def test_releases_of_one_lineage_are_grouped_under_the_current_one():
    former = build_source_paint("former", lineage="black", status="discontinued", volume_ml=12)
    present = build_source_paint("present", lineage="black", volume_ml=24)

    assert get_group_ids(former, present) == ["present", "present"]


def test_replacement_with_the_same_name_in_the_same_range_is_a_release():
    former = build_source_paint(
        "former", name="Red", status="discontinued", superseded_by="present"
    )
    present = build_source_paint("present", name="Red")

    assert get_group_ids(former, present) == ["present", "present"]


def test_replacement_in_another_product_line_is_a_different_paint():
    former = build_source_paint("former", name="Red", superseded_by="present")
    present = build_source_paint("present", name="Red", range_name="New Formula")

    assert get_group_ids(former, present) == ["former", "present"]


def test_enamel_and_acrylic_are_never_grouped():
    enamel = build_source_paint("enamel", lineage="black", range_name="Enamels")
    acrylic = build_source_paint("acrylic", lineage="black", range_name="Acrylics")

    assert get_group_ids(enamel, acrylic) == ["enamel", "acrylic"]


def test_different_colors_with_one_name_are_not_grouped():
    first = build_source_paint(
        "first", name="Dark Blue Grey", product_code="70.867", hex="#465560", volume_ml=17
    )
    second = build_source_paint(
        "second", name="Dark Blue Grey", product_code="70.904", hex="#5B6F7B", volume_ml=18
    )

    assert get_group_ids(first, second) == ["first", "second"]


def test_bulk_pot_with_a_slightly_different_color_is_a_size():
    bulk = build_source_paint(
        "bulk", name="Sepia Wash", product_code="2", hex="#6B4F35", volume_ml=200
    )
    small = build_source_paint(
        "small", name="Sepia Wash", product_code="1", hex="#75593A", volume_ml=18
    )

    assert get_group_ids(bulk, small) == ["small", "small"]


def test_bulk_pot_with_a_distant_color_is_a_different_paint():
    bulk = build_source_paint("bulk", name="Green", product_code="2", hex="#1E3A24", volume_ml=18)
    small = build_source_paint("small", name="Green", product_code="1", hex="#6CC04A", volume_ml=8)

    assert get_group_ids(bulk, small) == ["bulk", "small"]


def test_one_code_and_name_listed_twice_is_one_paint():
    first = build_source_paint("first", name="Viking Grey", product_code="72.483")
    second = build_source_paint("second", name="Viking Grey", product_code="72.483")

    assert get_group_ids(first, second) == ["first", "first"]


def build_humbrol_enamel(code, volume_ml, **fields):
    return build_source_paint(
        f"{code}-{volume_ml}",
        product_code=code,
        volume_ml=volume_ml,
        range_name=f"Humbrol Enamels ({volume_ml} ml)",
        hex="#808080",
        **fields,
    )


def test_one_name_in_two_finishes_is_two_paints():
    gloss = build_humbrol_enamel("21", 50, name="Black", finish="Gloss")
    matte = build_humbrol_enamel("33", 14, name="Black", finish="Matte")

    assert get_group_ids(gloss, matte, brand_id="humbrol") == ["21-50", "33-14"]


def test_other_code_is_no_size_where_sizes_share_their_code():
    paints = [
        build_humbrol_enamel("56", 14, name="Aluminium"),
        build_humbrol_enamel("56", 50, name="Aluminium"),
        build_humbrol_enamel("27001", 14, name="Aluminium"),
    ]

    assert get_group_ids(*paints, brand_id="humbrol") == ["56-14", "56-14", "27001-14"]


def test_spray_is_no_size_of_the_pot():
    pot = build_source_paint("pot", name="Dullcote", volume_ml=52)
    spray = build_source_paint("spray", name="Dullcote", volume_ml=89, container="spray")

    assert get_group_ids(pot, spray) == ["pot", "spray"]


def test_replacement_with_a_new_code_and_a_distant_color_is_a_different_paint():
    former = build_source_paint(
        "former", name="Blue", product_code="1", hex="#658EAA", superseded_by="present"
    )
    present = build_source_paint("present", name="Blue", product_code="2", hex="#13514C")

    assert get_group_ids(former, present) == ["former", "present"]


def test_relabelled_pot_is_neither_discontinued_nor_replaced():
    former, _ = prepare_paints(
        build_source_paint("former", name="Red", status="discontinued", superseded_by="present"),
        build_source_paint("present", name="Red"),
    )

    assert (former.is_discontinued, former.replacement_id) == (False, None)


def test_release_with_a_former_code_stays_discontinued():
    former, _ = prepare_paints(
        build_source_paint(
            "former", name="Red", product_code="1", status="discontinued", superseded_by="present"
        ),
        build_source_paint("present", name="Red", product_code="2"),
    )

    assert former.is_discontinued


def test_release_without_a_color_takes_that_of_its_group():
    _, present = prepare_paints(
        build_source_paint("former", lineage="flame", hex="#29A236"),
        build_source_paint("present", lineage="flame"),
    )

    assert present.hex == "#29A236"


def test_paint_that_moved_to_another_range_is_listed_there_only():
    former, _ = prepare_paints(
        build_source_paint(
            "former", lineage="flame", range_name="Technical", status="discontinued"
        ),
        build_source_paint("present", lineage="flame", range_name="Contrast"),
    )

    assert former.type_id == "acme-contrast"

from tinlet.catalog_import.rules.ordering import sort_brand_ids


def test_leading_brands_precede_the_source_order():
    brand_ids = ["reaper", "revell", "army-painter", "tamiya"]

    assert sort_brand_ids(brand_ids) == ["tamiya", "revell", "reaper", "army-painter"]

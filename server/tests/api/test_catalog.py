import pytest

from tests.api_requests import get_error
from tests.catalog_sources import build_source_paint, import_paints
from tests.small_catalog import import_small_catalog


@pytest.fixture
def catalog_client(client, database):
    import_small_catalog(database)
    return client


def test_brands_are_ordered_by_popularity(catalog_client):
    brands = catalog_client.get("/brands").json()

    assert [brand["name"] for brand in brands[:3]] == ["Tamiya", "Vallejo", "Mr Hobby"]


def test_brand_types_are_limited_to_the_brand(catalog_client):
    types = catalog_client.get("/brands/alclad-ii/types").json()

    assert [paint_type["id"] for paint_type in types] == ["alclad-ii-regular"]


def test_brand_types_returns_404_for_unknown_brand(client):
    assert get_error(client.get("/brands/unknown/types")) == (404, "brand_not_found")


def test_paints_are_filtered_by_type_in_natural_order(catalog_client):
    page = catalog_client.get("/paints", params={"typeId": "tamiya-aircraft-spray"}).json()

    assert [paint["code"] for paint in page["items"]] == [
        "AS-5",
        "AS-12",
        "AS-25",
        "AS-26",
        "AS-27",
    ]


def test_pages_together_hold_every_paint_once(catalog_client):
    first_page = catalog_client.get("/paints", params={"limit": 5}).json()
    last_page = catalog_client.get("/paints", params={"cursor": first_page["nextCursor"]}).json()

    assert first_page["items"] + last_page["items"] == catalog_client.get("/paints").json()["items"]


def test_full_last_page_has_no_cursor(client, database):
    import_paints(database, build_source_paint())

    assert client.get("/paints", params={"limit": 1}).json()["nextCursor"] is None


def test_total_count_covers_all_pages(client, database):
    import_paints(database, build_source_paint("blue"), build_source_paint("red"))

    assert client.get("/paints", params={"limit": 1}).json()["totalCount"] == 2


def test_paints_are_compressed(catalog_client):
    assert catalog_client.get("/paints").headers["Content-Encoding"] == "gzip"


def test_paint_has_its_attributes_in_five_languages(client, database):
    import_paints(database, build_source_paint(finish="Satin"))

    [paint] = client.get("/paints").json()["items"]

    assert paint["attributes"] == {
        "en": ["Satin"],
        "de": ["Seidenmatt"],
        "fr": ["Satiné"],
        "es": ["Satinado"],
        "ja": ["半光沢"],
    }


@pytest.mark.parametrize("cursor", ["", "not-base64!", "W10=", "é"])
def test_paints_returns_422_for_invalid_cursor(client, database, cursor):
    import_paints(database, build_source_paint())

    assert get_error(client.get("/paints", params={"cursor": cursor})) == (422, "invalid_cursor")


@pytest.mark.parametrize(
    "parameters", [{"limit": 5001}, {"updatedSince": "2027-01-01T00:00:00"}, {"typeId": "\0"}]
)
def test_paints_returns_422_for_invalid_parameter(client, parameters):
    assert get_error(client.get("/paints", params=parameters)) == (422, "invalid_request")


def test_paints_returns_503_before_the_first_import(client):
    assert get_error(client.get("/paints")) == (503, "catalog_not_imported")


def test_standards_include_those_without_a_known_color(client, database):
    paint = build_source_paint(name="RLM83 Dark Green")
    import_paints(database, paint, hex_by_standard={"RLM 02": "#7F816B"})

    assert client.get("/standards").json() == {
        "notice": "Notice",
        "items": [{"code": "RLM 02", "hex": "#7F816B"}, {"code": "RLM 83", "hex": None}],
    }


def test_attributes_lists_the_labels_of_each_key(client):
    labels_by_key = {item["key"]: item["labels"] for item in client.get("/attributes").json()}

    assert labels_by_key["binder.enamel"]["de"] == "Email"

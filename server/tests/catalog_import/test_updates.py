"""What a device receives from GET /paints after a later import."""

from tests.api_requests import map_concurrently
from tests.catalog_sources import build_source_paint, import_paints

BLUE = build_source_paint("blue")
RED = build_source_paint("red")
RUBY = build_source_paint("ruby", former_ids=["red"])


def get_changes(client, database, *, before, after):
    import_paints(database, *before)
    updated_since = client.get("/paints").json()["catalogUpdatedAt"]
    import_paints(database, *after)
    return client.get("/paints", params={"updatedSince": updated_since}).json()


def get_ids(page):
    return [paint["id"] for paint in page["items"]]


def test_unchanged_source_yields_no_changes(client, database):
    changes = get_changes(client, database, before=[BLUE, RUBY], after=[BLUE, RUBY])

    assert (changes["items"], changes["removals"]) == ([], [])


def test_only_the_changed_paint_is_sent(client, database):
    recolored_red = build_source_paint("red", hex="#FF0000")

    changes = get_changes(client, database, before=[BLUE, RED], after=[BLUE, recolored_red])

    assert get_ids(changes) == ["red"]


def test_renamed_id_is_sent_as_a_removal_with_its_replacement(client, database):
    changes = get_changes(client, database, before=[RED], after=[RUBY])

    assert changes["removals"] == [{"id": "red", "replacementId": "ruby"}]


def test_renamed_paint_is_listed_once(client, database):
    import_paints(database, RED)
    import_paints(database, RUBY)

    assert get_ids(client.get("/paints").json()) == ["ruby"]


def test_second_rename_also_redirects_the_first_id(client, database):
    scarlet = build_source_paint("scarlet", former_ids=["ruby"])

    changes = get_changes(client, database, before=[RUBY], after=[scarlet])

    assert changes["removals"] == [
        {"id": "red", "replacementId": "scarlet"},
        {"id": "ruby", "replacementId": "scarlet"},
    ]


def test_reverted_rename_restores_the_first_id(client, database):
    import_paints(database, RUBY)
    import_paints(database, build_source_paint("red", former_ids=["ruby"]))

    assert client.get("/paints").json()["removals"] == [{"id": "ruby", "replacementId": "red"}]


def test_paint_dropped_from_the_source_stays_as_discontinued(client, database):
    changes = get_changes(client, database, before=[BLUE, RED], after=[BLUE])

    assert [(paint["id"], paint["isDiscontinued"]) for paint in changes["items"]] == [("red", True)]


def test_dropped_paint_is_changed_only_once(database):
    import_paints(database, BLUE, RED)
    import_paints(database, BLUE)

    assert import_paints(database, BLUE) == 0


def test_dropped_paint_follows_the_rename_of_its_replacement(client, database):
    old_red = build_source_paint("old-red", superseded_by="red")

    changes = get_changes(client, database, before=[old_red, RED], after=[RUBY])

    assert {paint["id"]: paint["replacementId"] for paint in changes["items"]} == {
        "old-red": "ruby",
        "ruby": None,
    }


def test_type_without_paints_is_deleted(client, database):
    import_paints(database, build_source_paint(range_name="Old Range"))
    import_paints(database, build_source_paint(range_name="New Range"))

    assert [paint_type["name"] for paint_type in client.get("/types").json()] == ["New Range"]


def test_paint_changed_during_a_download_comes_again_on_a_later_page(client, database):
    import_paints(database, BLUE, RED)
    first_page = client.get("/paints", params={"limit": 1}).json()
    import_paints(database, build_source_paint("blue", hex="#0000FF"), RED)

    last_page = client.get("/paints", params={"cursor": first_page["nextCursor"]}).json()

    assert get_ids(first_page) + get_ids(last_page) == ["blue", "red", "blue"]


def test_concurrent_imports_store_the_rows_once(database):
    changed_row_counts = map_concurrently(lambda paint: import_paints(database, paint), [RED, RED])

    assert sorted(changed_row_counts) == [0, 3]

from tests.shop_directory import add_shop
from tinlet.services.shops import remove_shop


def get_update_time(client):
    return client.get("/shops").json()["shopsUpdatedAt"]


def get_changes(client, updated_since):
    return client.get("/shops", params={"updatedSince": updated_since}).json()


def test_empty_directory_has_no_update_time(client):
    assert client.get("/shops").json() == {"items": [], "removedIds": [], "shopsUpdatedAt": None}


def test_shop_has_all_fields(client, database):
    add_shop(database, websites="kitcave.example", phone="+49 30 1234567", has_webshop="yes")

    assert client.get("/shops").json()["items"] == [
        {
            "id": "kit-cave",
            "name": "Kit Cave",
            "country": "DE",
            "address": "Musterweg 1, Berlin",
            "websites": ["https://kitcave.example"],
            "phone": "+49 30 1234567",
            "hasWebshop": True,
            "lat": 52.5,
            "lon": 13.4,
        }
    ]


def test_updated_since_returns_only_later_changes(client, database):
    add_shop(database, "earlier")
    updated_since = get_update_time(client)
    add_shop(database, "later")

    assert [shop["id"] for shop in get_changes(client, updated_since)["items"]] == ["later"]


def test_removed_shop_is_sent_as_an_id(client, database):
    add_shop(database)
    updated_since = get_update_time(client)
    with database.begin() as session:
        remove_shop(session, "kit-cave")

    changes = get_changes(client, updated_since)

    assert (changes["items"], changes["removedIds"]) == ([], ["kit-cave"])


def test_update_time_is_kept_when_nothing_changed(client, database):
    add_shop(database)
    updated_since = get_update_time(client)

    assert get_changes(client, updated_since)["shopsUpdatedAt"] == updated_since

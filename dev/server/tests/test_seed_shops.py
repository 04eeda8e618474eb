from tests.stored_state import count_rows
from tinlet.models.shop import Shop
from tinlet_dev.seed_shops import seed_shop_directory


def test_every_shop_of_the_fixture_is_stored(database):
    seed_shop_directory(database)

    assert count_rows(database, Shop) == 40

from sqlalchemy import select

from tinlet.database import Database
from tinlet.models.shop import Shop
from tinlet.models.staff_user import StaffUser
from tinlet.services.shop_import import import_shops, parse_shop_csv
from tinlet.services.staff import save_staff_user
from tinlet_testing.settings import REPOSITORY_DIRECTORY

SHOPS_PATH = REPOSITORY_DIRECTORY / "dev" / "fixtures" / "shops.csv"
STAFF_EMAIL = "staff@example.com"
STAFF_PASSWORD = "tinlet-staff-test"


def seed_shop_directory(database: Database) -> None:
    """Add the fictional shops and the staff test login, each only while its table is empty."""
    with database.begin() as session:
        if session.scalar(select(Shop).limit(1)) is None:
            import_shops(session, parse_shop_csv(SHOPS_PATH.read_text(encoding="utf-8")))
        if session.scalar(select(StaffUser).limit(1)) is None:
            save_staff_user(session, email=STAFF_EMAIL, password=STAFF_PASSWORD)

from datetime import timedelta
from uuid import uuid4

from tinlet.clock import get_current_time
from tinlet.integrations.receipts import Purchase
from tinlet.services.subscriptions import get_next_check_time


def build_purchase(*, remaining_hours, is_entitled=True, is_incomplete=False):
    return Purchase(
        purchase_id="purchase-1",
        buyer_account_id=uuid4(),
        product_id="monthly",
        is_entitled=is_entitled,
        expires_at=get_current_time() + timedelta(hours=remaining_hours),
        is_incomplete=is_incomplete,
    )


def get_minutes_until_check(purchase):
    return round((get_next_check_time(purchase) - get_current_time()) / timedelta(minutes=1))


def test_active_purchase_is_checked_daily():
    assert get_minutes_until_check(build_purchase(remaining_hours=500)) == 24 * 60


def test_active_purchase_is_checked_at_expiry():
    assert get_minutes_until_check(build_purchase(remaining_hours=2)) == 120


def test_unacknowledged_purchase_is_checked_after_15_minutes():
    assert get_minutes_until_check(build_purchase(remaining_hours=500, is_incomplete=True)) == 15


def test_recently_expired_purchase_is_checked_daily():
    purchase = build_purchase(remaining_hours=-59 * 24, is_entitled=False)

    assert get_minutes_until_check(purchase) == 24 * 60


def test_purchase_is_not_checked_60_days_after_expiry():
    assert get_next_check_time(build_purchase(remaining_hours=-61 * 24, is_entitled=False)) is None

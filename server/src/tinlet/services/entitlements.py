from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tinlet.clock import get_current_time
from tinlet.errors import ForbiddenError
from tinlet.models.account import Account
from tinlet.models.subscription import Subscription
from tinlet.schemas.entitlements import Entitlement, EntitlementStatus

UPLOAD_GRACE_PERIOD = timedelta(days=30)


def get_entitlement(session: Session, account: Account) -> Entitlement:
    """Only a store's answer ends a subscription, so it stays active through a store outage."""
    now = get_current_time()
    subscription = session.scalar(
        select(Subscription)
        .filter_by(account_id=account.id, is_entitled=True)
        .order_by(Subscription.expires_at.desc())
        .limit(1)
    )
    if subscription:
        return Entitlement(
            status=EntitlementStatus.ACTIVE,
            trial_ends_at=account.trial_ends_at,
            product_id=subscription.product_id,
            # Devices count their offline allowance from this time, so it is never in the past.
            expires_at=max(subscription.expires_at or now, now),
        )
    status = EntitlementStatus.TRIAL if now < account.trial_ends_at else EntitlementStatus.EXPIRED
    return Entitlement(
        status=status, trial_ends_at=account.trial_ends_at, product_id=None, expires_at=None
    )


def check_upload_entitlement(session: Session, account: Account) -> None:
    """Accept uploads for UPLOAD_GRACE_PERIOD after expiry, so that queued files still arrive."""
    if get_entitlement(session, account).status != EntitlementStatus.EXPIRED:
        return
    subscription_end = session.scalar(
        select(func.max(Subscription.expires_at)).where(Subscription.account_id == account.id)
    )
    expired_at = max(account.trial_ends_at, subscription_end or account.trial_ends_at)
    if get_current_time() > expired_at + UPLOAD_GRACE_PERIOD:
        raise ForbiddenError(
            "entitlement_expired",
            f"the entitlement expired more than {UPLOAD_GRACE_PERIOD.days} days ago",
        )

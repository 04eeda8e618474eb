"""Importing this package registers every table in Base.metadata."""

from tinlet.models import (
    account,
    catalog,
    job_run,
    outgoing_mail,
    rate_limit_event,
    shop,
    snapshot,
    staff_user,
    stored_file,
    subscription,
)

__all__ = [
    "account",
    "catalog",
    "job_run",
    "outgoing_mail",
    "rate_limit_event",
    "shop",
    "snapshot",
    "staff_user",
    "stored_file",
    "subscription",
]

"""Periodic jobs. Each is idempotent and queries its pending rows, so a lost message is safe."""

from collections.abc import Callable
from datetime import timedelta

from tinlet.context import AppContext
from tinlet.jobs.broker import purge_consumed_messages
from tinlet.services.account_deletion import remove_pending_directories
from tinlet.services.files import purge_deleted_files, purge_staged_files
from tinlet.services.outbox import send_queued_mails
from tinlet.services.rate_limits import purge_rate_limit_events
from tinlet.services.revocations import send_pending_revocations
from tinlet.services.sessions import purge_expired_sessions
from tinlet.services.snapshot_versions import purge_expired_versions
from tinlet.services.subscriptions import recheck_subscriptions

Job = Callable[[AppContext], None]

SCHEDULE: list[tuple[Job, timedelta]] = [
    (send_queued_mails, timedelta(seconds=30)),
    (send_pending_revocations, timedelta(minutes=1)),
    (remove_pending_directories, timedelta(minutes=1)),
    (recheck_subscriptions, timedelta(minutes=15)),
    (purge_deleted_files, timedelta(hours=1)),
    (purge_staged_files, timedelta(hours=1)),
    (purge_expired_versions, timedelta(hours=1)),
    (purge_expired_sessions, timedelta(hours=1)),
    (purge_rate_limit_events, timedelta(hours=1)),
    (purge_consumed_messages, timedelta(hours=1)),
]

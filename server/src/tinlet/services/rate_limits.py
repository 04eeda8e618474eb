"""Sliding-window rate limits."""

import hashlib
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from tinlet.clock import get_current_time
from tinlet.context import AppContext
from tinlet.models.rate_limit_event import RateLimitEvent


@dataclass(frozen=True, kw_only=True)
class RateLimit:
    name: str
    max_event_count: int
    window: timedelta

    def is_reached(self, session: Session, subject: str) -> bool:
        """Also locks subject until the transaction ends, which serializes its requests."""
        key = self._build_key(subject)
        session.execute(select(func.pg_advisory_xact_lock(func.hashtext(key))))
        query = select(func.count()).where(
            RateLimitEvent.key == key, RateLimitEvent.expires_at > get_current_time()
        )
        return session.scalars(query).one() >= self.max_event_count

    def record_event(self, session: Session, subject: str) -> None:
        expires_at = get_current_time() + self.window
        session.add(RateLimitEvent(key=self._build_key(subject), expires_at=expires_at))

    def _build_key(self, subject: str) -> str:
        return f"{self.name}:{hashlib.sha256(subject.encode()).hexdigest()}"


def purge_rate_limit_events(context: AppContext) -> None:
    with context.database.begin() as session:
        session.execute(
            delete(RateLimitEvent).where(RateLimitEvent.expires_at <= get_current_time())
        )

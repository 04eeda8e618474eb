from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from tinlet.models.base import Base


class RateLimitEvent(Base):
    """One counted request. Storing it in the database applies a limit across all processes."""

    __tablename__ = "rate_limit_events"

    id: Mapped[int] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]

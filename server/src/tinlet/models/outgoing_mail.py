from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from tinlet.clock import get_current_time
from tinlet.models.base import Base


class OutgoingMail(Base):
    """A transactional outbox: a row is deleted only after the SMTP server accepted the mail."""

    __tablename__ = "outgoing_mails"

    id: Mapped[int] = mapped_column(primary_key=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)

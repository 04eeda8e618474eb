from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tinlet.models.base import Base


class StaffUser(Base):
    __tablename__ = "staff_users"

    email: Mapped[str] = mapped_column(primary_key=True)
    password_hash: Mapped[str]


class StaffSession(Base):
    __tablename__ = "staff_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(ForeignKey("staff_users.email", ondelete="CASCADE"))
    expires_at: Mapped[datetime]

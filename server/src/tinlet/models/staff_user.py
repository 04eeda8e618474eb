from sqlalchemy.orm import Mapped, mapped_column

from tinlet.models.base import Base


class StaffUser(Base):
    __tablename__ = "staff_users"

    email: Mapped[str] = mapped_column(primary_key=True)
    password_hash: Mapped[str]
    # Signed session cookies carry this value. Replacing it ends all sessions of the user.
    session_key: Mapped[str] = mapped_column(unique=True)

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from tinlet.models.base import Base


class JobRun(Base):
    """The last successful run of a periodic job."""

    __tablename__ = "job_runs"

    job_name: Mapped[str] = mapped_column(primary_key=True)
    finished_at: Mapped[datetime]

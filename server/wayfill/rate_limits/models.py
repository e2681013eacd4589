from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from wayfill.database import Base


class RateLimitCounter(Base):
    """The requests of one subject in its current window."""

    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]

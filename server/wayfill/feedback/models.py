from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from wayfill.database import Base


class FeedbackRow(Base):
    """Feedback on the in-car mode. It is anonymous: no column refers to a user."""

    __tablename__ = "feedback"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    text: Mapped[str]
    created_at: Mapped[datetime]

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from wayfill.database import Base


class SyncedRecordRow(Base):
    """The newest version of a favourite or saved route, or its tombstone."""

    __tablename__ = "synced_records"
    __table_args__ = (UniqueConstraint("user_id", "collection", "revision"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    collection: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    is_deleted: Mapped[bool]
    document: Mapped[dict[str, Any]] = mapped_column(JSONB)


class ClampedWriteRow(Base):
    """A write whose future `updatedAt` was replaced by the server's time.

    Without this row, a retry would get a later time and overwrite the edits made in between.
    """

    __tablename__ = "clamped_writes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    record_hash: Mapped[bytes] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]

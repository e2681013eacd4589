from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from wayfill.database import Base


class UploadRow(Base):
    """An upload job. The unfinished rows are the queue, in the order of `sequence_number`."""

    __tablename__ = "uploads"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    kind: Mapped[str]
    """An `UploadKind`."""
    file_name: Mapped[str]
    content: Mapped[bytes | None]
    """Deleted when the job finishes, because it may hold members' personal data."""
    dry_run: Mapped[bool]
    replace: Mapped[bool]
    uploaded_by: Mapped[str]
    status: Mapped[str]
    """An `UploadStatus`."""
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    result: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    """An `UploadResult`."""
    created_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]

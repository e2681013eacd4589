"""What has been imported, and how the scheduled feeds are doing."""

from datetime import datetime

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from wayfill.database import Base


class DataSource(Base):
    """One data set, with the figures of its last successful import."""

    __tablename__ = "data_sources"

    name: Mapped[str] = mapped_column(primary_key=True)
    format: Mapped[str]
    attribution: Mapped[str]
    is_demo: Mapped[bool]
    imported_at: Mapped[datetime]
    captured_at: Mapped[datetime | None]
    imported_counts: Mapped[dict[str, int]] = mapped_column(JSONB, server_default="{}")
    rejected_counts: Mapped[dict[str, int]] = mapped_column(JSONB, server_default="{}")
    west: Mapped[float | None]
    south: Mapped[float | None]
    east: Mapped[float | None]
    north: Mapped[float | None]
    center_lat: Mapped[float | None]
    center_lng: Mapped[float | None]


class FeedState(Base):
    """The schedule and last outcome of a configured feed, whose name is its source name."""

    __tablename__ = "feed_states"

    name: Mapped[str] = mapped_column(primary_key=True)
    dispatched_at: Mapped[datetime | None]
    succeeded_at: Mapped[datetime | None]
    failed_at: Mapped[datetime | None]
    error: Mapped[str | None]
    validators: Mapped[dict[str, dict[str, str]]] = mapped_column(JSONB, server_default="{}")

"""Incidents, and measurement sites with their latest reading."""

from datetime import datetime

from geoalchemy2 import Geography, Geometry, WKBElement
from sqlalchemy import ARRAY, Computed, DateTime, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from wayfill.database import Base


class RoadLocationColumns:
    """See `RoadLocation` for the meaning of these columns."""

    geometry: Mapped[WKBElement] = mapped_column(Geometry(srid=4326, spatial_index=False))
    bearing: Mapped[float | None]
    bearing_tolerance: Mapped[float | None]
    is_bidirectional: Mapped[bool]
    is_ramp: Mapped[bool]


class Incident(RoadLocationColumns, Base):
    __tablename__ = "traffic_incidents"
    __table_args__ = (
        Index(None, "geometry", postgresql_using="gist"),
        Index(None, "location", postgresql_using="gist"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    source: Mapped[str] = mapped_column(index=True)
    publisher: Mapped[str]
    digest: Mapped[str]
    event: Mapped[str]
    road: Mapped[str | None]
    texts: Mapped[dict[str, str]] = mapped_column(JSONB)
    is_blocking: Mapped[bool]
    is_supplementary: Mapped[bool]
    delay_s: Mapped[float | None]
    speed_kmh: Mapped[float | None]
    length_m: Mapped[float | None]
    period_starts: Mapped[list[datetime | None]] = mapped_column(ARRAY(DateTime(timezone=True)))
    period_ends: Mapped[list[datetime | None]] = mapped_column(ARRAY(DateTime(timezone=True)))
    expires_at: Mapped[datetime | None]
    lat: Mapped[float]
    lng: Mapped[float]
    location: Mapped[WKBElement] = mapped_column(
        Geography("POINT", srid=4326, spatial_index=False),
        Computed("ST_Point(lng, lat, 4326)::geography", persisted=True),
    )


class FlowSite(RoadLocationColumns, Base):
    __tablename__ = "traffic_flow_sites"
    __table_args__ = (Index(None, "geometry", postgresql_using="gist"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    source: Mapped[str] = mapped_column(index=True)
    publisher: Mapped[str]
    length_m: Mapped[float]
    speed_kmh: Mapped[float | None]
    free_flow_speed_kmh: Mapped[float | None]
    highest_speed_kmh: Mapped[float | None]
    expires_at: Mapped[datetime | None]

"""Each source's charger records, and the stations that are composed of them."""

from datetime import datetime
from typing import NotRequired, TypedDict

from geoalchemy2 import Geography, WKBElement
from sqlalchemy import Computed, Double, Index, SmallInteger, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from wayfill.chargers.vocabulary import ConnectorStatus, PlugType
from wayfill.database import Base
from wayfill.places.models import LOCATION_SQL


class StoredConnector(TypedDict):
    plug_type: PlugType
    power_kw: float | None


class StoredChargePoint(TypedDict):
    """`quantity` identical points. A point charges one vehicle, on one of its connectors."""

    connectors: list[StoredConnector]
    quantity: int
    status: NotRequired[ConnectorStatus]
    status_timestamp: NotRequired[float]
    """When the publisher last reported `status`, in seconds since the epoch."""


class SiteColumns:
    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str | None]
    operator: Mapped[str | None]
    operator_key: Mapped[str | None]
    street: Mapped[str | None]
    postcode: Mapped[str | None]
    city: Mapped[str | None]
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    location: Mapped[WKBElement] = mapped_column(
        Geography("POINT", srid=4326, spatial_index=False), Computed(LOCATION_SQL, persisted=True)
    )
    opening_hours: Mapped[str | None]
    """In OpenStreetMap's syntax."""
    usage_cost: Mapped[str | None]
    payment_methods: Mapped[list[str]] = mapped_column(ARRAY(Text))
    charge_points: Mapped[list[StoredChargePoint]] = mapped_column(JSONB)
    updated_at: Mapped[datetime | None]


class ChargerRecord(SiteColumns, Base):
    """What one source says about a site, or about one device of a site."""

    __tablename__ = "charger_records"
    __table_args__ = (Index("ix_charger_records_location", "location", postgresql_using="gist"),)

    source: Mapped[str] = mapped_column(index=True)
    station_id: Mapped[str | None] = mapped_column(index=True)
    """Null only during an import."""
    priority: Mapped[int] = mapped_column(SmallInteger)
    scope: Mapped[str]
    site_key: Mapped[str | None]
    operator_stem: Mapped[str | None]
    credit: Mapped[str | None]


class ChargeStation(SiteColumns, Base):
    """A site as users see it. It keeps the id of its first record for as long as it exists."""

    __tablename__ = "charge_stations"
    __table_args__ = (
        Index("ix_charge_stations_location", "location", "filter_tokens", postgresql_using="gist"),
        Index("ix_charge_stations_operator_key", "operator_key"),
    )

    source: Mapped[str]
    """The source of `charge_points`."""
    plug_powers: Mapped[dict[str, float]] = mapped_column(JSONB)
    """The highest power in kW by plug type; 0 if it is unknown."""
    filter_tokens: Mapped[str] = mapped_column(TSVECTOR)
    """See `wayfill.chargers.filter_tokens`."""


class ChargerOperator(Base):
    __tablename__ = "charger_operators"

    key: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    station_count: Mapped[int]

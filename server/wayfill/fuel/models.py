"""Fuel stations and prices. Readers use `FuelStation`; imports derive it from the records."""

from datetime import datetime

from geoalchemy2 import Geography, WKBElement
from sqlalchemy import CheckConstraint, Computed, ForeignKey, Identity, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from wayfill.database import Base
from wayfill.fuel.enums import FuelType, PriceLevel


class StationColumns:
    id: Mapped[str] = mapped_column(primary_key=True)
    """`source:id` for a feed station, `osm:n1` for an OSM object."""
    source: Mapped[str] = mapped_column(index=True)
    name: Mapped[str | None]
    operator: Mapped[str | None]
    operator_key: Mapped[str | None]
    street: Mapped[str | None]
    postcode: Mapped[str | None]
    city: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    location: Mapped[WKBElement] = mapped_column(
        Geography("POINT", srid=4326, spatial_index=False),
        Computed("ST_Point(lng, lat, 4326)::geography", persisted=True),
    )
    opening_hours: Mapped[str | None]
    time_zone: Mapped[str]


class FuelStationRecord(StationColumns, Base):
    """A station as one source describes it."""

    __tablename__ = "fuel_station_records"
    __table_args__ = (Index(None, "location", postgresql_using="gist"),)

    is_osm: Mapped[bool]
    station_id: Mapped[str] = mapped_column(index=True)
    """The record's own id, or for a merged OSM record the id of its feed station."""


class FuelStation(StationColumns, Base):
    """A station as users see it: a feed record completed by its OSM record, or either alone."""

    __tablename__ = "fuel_stations"
    __table_args__ = (Index(None, "location", postgresql_using="gist"),)

    benefit_programme: Mapped[bool] = mapped_column(server_default="false")


class FuelPrice(Base):
    __tablename__ = "fuel_prices"

    station_id: Mapped[str] = mapped_column(
        ForeignKey(FuelStation.id, ondelete="CASCADE"), primary_key=True
    )
    fuel_type: Mapped[FuelType] = mapped_column(Text, primary_key=True)
    price: Mapped[float]
    """Euros per litre; per kilogram for CNG."""
    updated_at: Mapped[datetime]
    level: Mapped[PriceLevel] = mapped_column(Text, server_default=PriceLevel.MID)


class FuelPriceChange(Base):
    """Has no foreign key, so that history survives a station's absence from one snapshot."""

    __tablename__ = "fuel_price_changes"

    station_id: Mapped[str] = mapped_column(primary_key=True)
    fuel_type: Mapped[FuelType] = mapped_column(Text, primary_key=True)
    changed_at: Mapped[datetime] = mapped_column(primary_key=True)
    price: Mapped[float | None]
    """Null from the time at which the fuel was withdrawn."""


class BenefitMembership(Base):
    """An operator or a single station that belongs to the club's benefit programme."""

    __tablename__ = "fuel_benefit_memberships"
    __table_args__ = (CheckConstraint("num_nonnulls(operator_key, station_id) = 1", "one_subject"),)

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    source: Mapped[str]
    operator_key: Mapped[str | None]
    station_id: Mapped[str | None]

"""Campsites from OpenStreetMap, and the club's ratings of them."""

from datetime import datetime

from sqlalchemy import Double, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from wayfill.database import Base
from wayfill.places.models import PlaceColumns

MAX_RATING = 5


class Campsite(PlaceColumns, Base):
    """A campsite or motorhome pitch. `id` is its OSM id, such as `osm:w123`."""

    __tablename__ = "campsites"
    __table_args__ = (Index("ix_campsites_location", "location", postgresql_using="gist"),)

    name: Mapped[str | None]
    kind: Mapped[str]
    """A `CampsiteKind`."""
    facilities: Mapped[list[str]] = mapped_column(ARRAY(Text))
    """`Facility` values."""
    country: Mapped[str | None]
    pitch_count: Mapped[int | None]
    is_free: Mapped[bool | None]
    rating: Mapped[float | None] = mapped_column(Double)
    """A copy of `CampsiteRating.rating`, so that filters and the pin grid need no join."""


class CampsiteRating(Base):
    """Has no foreign key, so a rating outlives an import that lacks its campsite."""

    __tablename__ = "campsite_ratings"

    campsite_id: Mapped[str] = mapped_column(primary_key=True)
    rating: Mapped[float] = mapped_column(Double)
    """From 0 to `MAX_RATING`."""
    updated_at: Mapped[datetime]

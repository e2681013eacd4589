"""The columns that campsites and club sites share."""

from geoalchemy2 import Geography, WKBElement
from sqlalchemy import Computed, Double
from sqlalchemy.orm import Mapped, mapped_column

LOCATION_SQL = "ST_SetSRID(ST_MakePoint(lng, lat), 4326)::geography"


class PlaceColumns:
    id: Mapped[str] = mapped_column(primary_key=True)
    source: Mapped[str] = mapped_column(index=True)
    street: Mapped[str | None]
    """With the house number."""
    postcode: Mapped[str | None]
    city: Mapped[str | None]
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    location: Mapped[WKBElement] = mapped_column(
        Geography("POINT", srid=4326, spatial_index=False), Computed(LOCATION_SQL, persisted=True)
    )
    opening_hours: Mapped[str | None]
    """In OpenStreetMap's syntax."""
    time_zone: Mapped[str]
    """The IANA name of the zone in which `opening_hours` applies."""
    phone: Mapped[str | None]
    email: Mapped[str | None]
    website: Mapped[str | None]

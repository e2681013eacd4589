"""What routing needs from OpenStreetMap beyond the engine's graph."""

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from wayfill.database import Base


class RoadLimit(Base):
    __tablename__ = "road_limits"

    way_id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    source: Mapped[str] = mapped_column(index=True)
    max_height_m: Mapped[float | None]
    max_weight_t: Mapped[float | None]


class BorderRoad(Base):
    """A road that may cross a border: at its import, it lay within no single country part.

    Keeping these lets borders be imported before or after the roads.
    """

    __tablename__ = "border_roads"
    __table_args__ = (Index(None, "geometry", postgresql_using="gist"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    source: Mapped[str] = mapped_column(index=True)
    is_drivable: Mapped[bool]
    geometry: Mapped[WKBElement] = mapped_column(
        Geometry("LINESTRING", srid=4326, spatial_index=False)
    )


class BorderCrossing(Base):
    """A point at which a road meets the outline of `country`."""

    __tablename__ = "border_crossings"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    country: Mapped[str] = mapped_column(index=True)
    is_drivable: Mapped[bool]
    location: Mapped[WKBElement] = mapped_column(Geometry("POINT", srid=4326, spatial_index=False))

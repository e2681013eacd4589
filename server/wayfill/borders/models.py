"""Country polygons."""

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from wayfill.database import Base


class Country(Base):
    __tablename__ = "countries"

    code: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    is_exact: Mapped[bool]
    """True for an OSM boundary relation, false for a simplified GeoJSON outline."""
    geometry: Mapped[WKBElement] = mapped_column(
        Geometry("MULTIPOLYGON", srid=4326, spatial_index=False)
    )


class CountryPart(Base):
    """A piece of a country with few vertices, which makes point and line tests fast."""

    __tablename__ = "country_parts"
    __table_args__ = (Index(None, "geometry", postgresql_using="gist"),)

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    code: Mapped[str] = mapped_column(ForeignKey(Country.code, ondelete="CASCADE"), index=True)
    is_exact: Mapped[bool]
    geometry: Mapped[WKBElement] = mapped_column(Geometry(srid=4326, spatial_index=False))

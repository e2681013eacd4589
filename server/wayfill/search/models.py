"""The search index. House numbers are outside the text index and are found through their street."""

from geoalchemy2 import Geography, WKBElement
from sqlalchemy import BigInteger, Identity, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from wayfill.database import Base


class SearchEntry(Base):
    """A town, a street within a town, a point of interest or a place of another domain."""

    __tablename__ = "search_entries"
    __table_args__ = (
        Index("ix_search_entries_source", "source", "target_id"),
        Index("ix_search_entries_keys", "keys", postgresql_using="gin"),
        Index("ix_search_entries_shape", "shape", postgresql_using="gist"),
        Index(
            "ix_search_entries_town_shape",
            "shape",
            postgresql_using="gist",
            postgresql_where=text("kind = 'TOWN'"),
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    source: Mapped[str]
    """The import source of an OSM extract, or the kind of a place of another domain."""
    target_id: Mapped[str]
    fingerprint: Mapped[str | None]
    """Hash of the domain's row, which lets an import skip unchanged places."""
    kind: Mapped[str]
    category: Mapped[str | None]
    names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    """The displayed name, then alternative names."""
    street: Mapped[str | None]
    house_number: Mapped[str | None]
    postcode: Mapped[str | None]
    town: Mapped[str | None]
    context_words: Mapped[list[str]] = mapped_column(ARRAY(Text))
    """Normalized words of the street, postcodes, town and locality."""
    importance: Mapped[float]
    lat: Mapped[float]
    lng: Mapped[float]
    shape: Mapped[WKBElement] = mapped_column(Geography(srid=4326, spatial_index=False))
    """The lines of a street; otherwise a point."""
    keys: Mapped[str] = mapped_column(TSVECTOR)


class SearchAddress(Base):
    __tablename__ = "search_addresses"
    __table_args__ = (Index("ix_search_addresses_location", "location", postgresql_using="gist"),)

    # Not a foreign key: its per-row trigger would dominate the import of a country.
    entry_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    number_key: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    house_number: Mapped[str]
    postcode: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    location: Mapped[WKBElement] = mapped_column(Geography("POINT", srid=4326, spatial_index=False))


class SearchWord(Base):
    """The vocabulary against which typos are corrected."""

    __tablename__ = "search_words"

    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    source: Mapped[str] = mapped_column(primary_key=True)

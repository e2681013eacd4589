"""Precomputed cluster counts. `wayfill.pins.grid` explains them."""

from sqlalchemy import BigInteger, Index, PrimaryKeyConstraint, SmallInteger, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from wayfill.database import Base


class GridCell(Base):
    """The places of one signature in one cell."""

    __tablename__ = "pin_grid_cells"
    __table_args__ = (
        # A query sums thousands of cells, which the included columns let it read from the index.
        PrimaryKeyConstraint(
            *("signature_id", "level", "x", "y"),
            postgresql_include=["place_count", "lat_sum", "lng_sum"],
        ),
    )

    signature_id: Mapped[int] = mapped_column(BigInteger)
    level: Mapped[int] = mapped_column(SmallInteger)
    x: Mapped[int]
    y: Mapped[int]
    place_count: Mapped[int]
    lat_sum: Mapped[int] = mapped_column(BigInteger)
    """In microdegrees, like `lng_sum`, so that adding and removing places is exact."""
    lng_sum: Mapped[int] = mapped_column(BigInteger)


class GridMember(Base):
    """A place as the grid has counted it. Comparing it with the place gives the changes."""

    __tablename__ = "pin_grid_members"

    layer: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    signature_ids: Mapped[list[int]] = mapped_column(ARRAY(BigInteger))
    """One per rollup."""


class SignatureColumns:
    id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    rollup_index: Mapped[int] = mapped_column(SmallInteger)


class FuelSignature(SignatureColumns, Base):
    __tablename__ = "pin_fuel_signatures"
    __table_args__ = (Index(None, "rollup_index", "operator_key"),)

    operator_key: Mapped[str | None]
    benefit_programme: Mapped[bool | None]


class ChargerSignature(SignatureColumns, Base):
    __tablename__ = "pin_charger_signatures"
    __table_args__ = (Index(None, "rollup_index", "operator_key"),)

    operator_key: Mapped[str | None]
    plug_powers: Mapped[dict[str, float] | None] = mapped_column(JSONB)
    payment_methods: Mapped[list[str] | None] = mapped_column(ARRAY(Text))


class CampsiteSignature(SignatureColumns, Base):
    __tablename__ = "pin_campsite_signatures"

    kind: Mapped[str]
    rating: Mapped[float | None]
    facilities: Mapped[list[str] | None] = mapped_column(ARRAY(Text))

"""Country lookups."""

from typing import Any

from sqlalchemy import ColumnElement, Select, func, select

from wayfill.borders.models import CountryPart


def select_country_code(point: ColumnElement[Any]) -> Select[str]:
    """Select the country that contains the geometry `point`; exact borders win overlaps."""
    return (
        select(CountryPart.code)
        .where(func.ST_Intersects(CountryPart.geometry, point))
        .order_by(CountryPart.is_exact.desc(), CountryPart.code)
        .limit(1)
    )

"""Turns rows of `PlaceColumns` into the fields of `PlaceSummary` and `PlaceDetail`."""

from datetime import datetime
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.errors import NotFoundError
from wayfill.feeds.models import DataSource
from wayfill.opening_hours.service import get_open_status, get_weekly_hours
from wayfill.places.models import PlaceColumns
from wayfill.places.nearby import PlaceRow


def format_address(street: str | None, postcode: str | None, city: str | None) -> str | None:
    locality = " ".join(filter(None, (postcode, city)))
    return ", ".join(filter(None, (street, locality))) or None


def select_places(model: type[PlaceColumns]) -> Select[*tuple[Any, ...]]:
    """Select the columns that `describe_place` reads."""
    return select(
        model.id,
        model.lat,
        model.lng,
        model.street,
        model.postcode,
        model.city,
        model.opening_hours,
        model.time_zone,
        model.phone,
        model.email,
        model.website,
    )


def describe_place(row: PlaceRow, now: datetime) -> dict[str, Any]:
    """Return the row's columns and the derived fields of `PlaceSummary`."""
    return {
        **row._asdict(),
        "address": format_address(row.street, row.postcode, row.city),
        "hours": row.opening_hours,
        "open_status": get_open_status(row.opening_hours, row.time_zone, now),
    }


def describe_nearby_place(row: PlaceRow, now: datetime) -> dict[str, Any]:
    return {**describe_place(row, now), "distance_m": round(row.distance_m)}


async def load_place_detail(
    connection: AsyncConnection,
    model: type[PlaceColumns],
    statement: Select[*tuple[Any, ...]],
    place_id: str,
    now: datetime,
) -> dict[str, Any]:
    """Return the fields of `describe_place` and `PlaceDetail`, or raise `NotFoundError`."""
    attribution = select(DataSource.attribution).where(DataSource.name == model.source)
    result = await connection.execute(
        statement.add_columns(attribution.scalar_subquery().label("attribution")).where(
            model.id == place_id
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("No place has this id")
    return {
        **describe_place(row, now),
        "weekly_hours": get_weekly_hours(row.opening_hours, row.time_zone, now),
        "attributions": [row.attribution] if row.attribution else [],
    }

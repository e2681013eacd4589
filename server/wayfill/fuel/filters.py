"""The fuel filters and the staleness rule, for every query that lists stations."""

import asyncio
from collections.abc import Iterable, Mapping
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, Row, Text, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.feeds.names import get_operator_key
from wayfill.fuel.models import FuelStation
from wayfill.fuel.schemas import FuelFilters
from wayfill.opening_hours.schemas import OpenState
from wayfill.opening_hours.service import get_open_status

MAX_FRESH_AGE = timedelta(hours=24)

_SCHEDULE_KEY = FuelStation.time_zone + " " + FuelStation.opening_hours
_CONDITIONS: dict[str, ColumnElement[bool]] = {
    "operator_keys": FuelStation.operator_key
    == any_(bindparam("operator_keys", type_=ARRAY(Text))),
    "is_benefit_member": FuelStation.benefit_programme == bindparam("is_benefit_member"),
    "open_schedules": any_(bindparam("open_schedules", type_=ARRAY(Text))) == _SCHEDULE_KEY,
}


def get_filter_conditions(parameter_names: Iterable[str]) -> list[ColumnElement[bool]]:
    """Return the conditions on `FuelStation` that use `build_filter_parameters`' result."""
    return [_CONDITIONS[name] for name in parameter_names if name in _CONDITIONS]


async def build_filter_parameters(
    connection: AsyncConnection,
    filters: FuelFilters,
    now: datetime,
    area: ColumnElement[bool],
    area_parameters: Mapping[str, Any] | None = None,
) -> dict[str, Any]:
    """Return one bound parameter per active filter. `area` selects the candidate stations."""
    parameters: dict[str, Any] = {}
    if filters.operator:
        parameters["operator_keys"] = [get_operator_key(name) for name in filters.operator]
    if filters.benefit_only:
        parameters["is_benefit_member"] = True
    if filters.open_now:
        # SQL cannot evaluate opening hours, but an area has few distinct schedules.
        schedules = await connection.execute(
            select(_SCHEDULE_KEY, FuelStation.opening_hours, FuelStation.time_zone)
            .where(area)
            .distinct(),
            area_parameters,
        )
        # A continent has thousands, whose evaluation must not block the event loop.
        parameters["open_schedules"] = await asyncio.to_thread(
            _select_open_schedules, schedules.all(), now
        )
    return parameters


def _select_open_schedules(schedules: Iterable[Row[Any, Any, str]], now: datetime) -> list[str]:
    return [
        key
        for key, expression, time_zone in schedules
        if get_open_status(expression, time_zone, now).state is OpenState.OPEN
    ]

"""Counts a station's charge points and decides which statuses are still current."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import TypedDict

from wayfill.chargers.filters import ChargerFilters
from wayfill.chargers.models import StoredChargePoint
from wayfill.chargers.schemas import Connector
from wayfill.chargers.vocabulary import ConnectorStatus, PlugType

MAX_STATUS_AGE = timedelta(hours=24)
MAX_IMPORT_AGE = timedelta(hours=1)


@dataclass(frozen=True, slots=True)
class StatusClock:
    now: datetime
    imported_at: datetime | None
    """The last import of the source that reported the statuses."""

    @property
    def expires_at(self) -> datetime | None:
        return self.imported_at and self.imported_at + MAX_IMPORT_AGE

    def get_status(self, point: StoredChargePoint) -> ConnectorStatus:
        """Return the point's status, or UNKNOWN if the status or its import is outdated."""
        if "status" not in point or self.imported_at is None:
            return ConnectorStatus.UNKNOWN
        is_current = (
            self.now - self.imported_at <= MAX_IMPORT_AGE
            and self.now.timestamp() - point["status_timestamp"] <= MAX_STATUS_AGE.total_seconds()
        )
        return point["status"] if is_current else ConnectorStatus.UNKNOWN


class PointSummary(TypedDict):
    max_power_kw: float | None
    point_count: int
    available_count: int | None
    is_out_of_order: bool
    status_expires_at: datetime | None


def summarize_points(
    points: Sequence[StoredChargePoint], filters: ChargerFilters, clock: StatusClock
) -> PointSummary:
    """Summarise the points that have a connector matching `filters`."""
    counts: defaultdict[ConnectorStatus, int] = defaultdict(int)
    max_power_kw = 0.0
    has_current_status = False
    is_filtered = filters.has_connector_filter
    for point in points:
        status = clock.get_status(point)
        has_current_status |= status is not ConnectorStatus.UNKNOWN
        connectors = point["connectors"]
        if is_filtered:
            connectors = list(filter(filters.matches_connector, connectors))
        if connectors or not is_filtered:
            counts[status] += point["quantity"]
        for connector in connectors:
            max_power_kw = max(max_power_kw, connector["power_kw"] or 0)

    point_count = sum(counts.values())
    available_count = counts[ConnectorStatus.AVAILABLE]
    # "None free" holds only if the status of every point is known.
    is_known = available_count > 0 or (point_count > 0 and counts[ConnectorStatus.UNKNOWN] == 0)
    return PointSummary(
        max_power_kw=max_power_kw or None,
        point_count=point_count,
        available_count=available_count if is_known else None,
        is_out_of_order=0 < point_count == counts[ConnectorStatus.OUT_OF_ORDER],
        status_expires_at=clock.expires_at if has_current_status else None,
    )


def group_connectors(points: Sequence[StoredChargePoint], clock: StatusClock) -> list[Connector]:
    """Return one entry per plug type, power and status, the highest power first."""
    quantities: defaultdict[tuple[float, PlugType, ConnectorStatus], int] = defaultdict(int)
    for point in points:
        status = clock.get_status(point)
        # A socket and a cable of the same type at one point still charge one vehicle.
        for plug_type, power_kw in {(c["plug_type"], c["power_kw"]) for c in point["connectors"]}:
            quantities[-(power_kw or 0), plug_type, status] += point["quantity"]
    return [
        Connector(
            plug_type=plug_type, power_kw=-negated_kw or None, quantity=quantity, status=status
        )
        for (negated_kw, plug_type, status), quantity in sorted(quantities.items())
    ]

"""Reads what the OSM import derived about roads."""

from collections.abc import Sequence

import numpy as np
import shapely
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.routing.geometry import FloatArray
from wayfill.routing.roads.limits import Limits
from wayfill.routing.route import Route
from wayfill.routing.valhalla.query import LngLat

# Each blocked point costs the engine a road search, so only crossings that the trip can plausibly
# reach are blocked in advance, nearest first. Any other is blocked once a route uses it.
MAX_CROSSING_COUNT = 10_000
MIN_REACH_DEGREES = 0.5

SELECT_CROSSINGS = text("""
    WITH trip AS MATERIALIZED (SELECT ST_GeomFromWKB(:stops, 4326) AS line)
    SELECT country, ST_X(location), ST_Y(location) FROM border_crossings, trip
    WHERE country = ANY(:countries) AND (is_drivable OR NOT :is_motorised)
      AND ST_Distance(location, line) <= greatest(ST_Length(line), :min_reach_degrees)
    ORDER BY ST_Distance(location, line), id
    LIMIT :limit
""")
SELECT_LIMITS = text("""
    SELECT way_id, max_height_m, max_weight_t FROM road_limits WHERE way_id = ANY(:way_ids)
""")


async def load_border_crossings(
    connection: AsyncConnection, countries: Sequence[str], stops: FloatArray, *, is_motorised: bool
) -> dict[str, list[LngLat]]:
    crossings: dict[str, list[LngLat]] = {country: [] for country in countries}
    if countries:
        parameters = {
            "countries": countries,
            "is_motorised": is_motorised,
            "stops": shapely.LineString(stops).wkb,
            "min_reach_degrees": MIN_REACH_DEGREES,
            "limit": MAX_CROSSING_COUNT,
        }
        for country, lng, lat in await connection.execute(SELECT_CROSSINGS, parameters):
            crossings[country].append((lng, lat))
    return crossings


async def load_limits(connection: AsyncConnection, routes: Sequence[Route]) -> dict[int, Limits]:
    """Return the limits on `routes` by way id."""
    way_ids = np.unique(np.concatenate([route.segments["way_id"] for route in routes]))
    rows = await connection.execute(SELECT_LIMITS, {"way_ids": way_ids.tolist()})
    return {way_id: Limits(height_m, weight_t) for way_id, height_m, weight_t in rows}

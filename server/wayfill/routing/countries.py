"""Which country each part of a route lies in. The graph's own admin data has gaps."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.routing.geometry import FloatArray, find_run_boundaries
from wayfill.routing.route import Route

type CountryArray = NDArray[np.str_]
"""ISO codes; `NO_COUNTRY` where no border data covers the position."""

NO_COUNTRY = ""
# Twice the median error of generalised borders. Shorter visits count as such errors.
MIN_VISIT_LENGTH_M = 50
MAX_COASTLINE_GAP_M = 2000
SEGMENTS_PER_BOX = 256

# Bounding boxes select a few parts too many, and spare the database every exact intersection test.
# Exact borders come last, so that they overwrite generalised ones where the two overlap.
SELECT_PARTS = text("""
    SELECT code, ST_AsBinary(geometry) FROM country_parts
    WHERE geometry && ANY(ARRAY(
        SELECT ST_MakeEnvelope(west, south, east, north, 4326)
        FROM unnest((SELECT CAST(:west AS float8[])), (SELECT CAST(:south AS float8[])),
                    (SELECT CAST(:east AS float8[])), (SELECT CAST(:north AS float8[])))
            AS box (west, south, east, north)
    ))
    ORDER BY is_exact, code
""")


@dataclass(frozen=True)
class CountryMap:
    """The border polygons around some routes or stops."""

    parts: Sequence[tuple[str, BaseGeometry]]

    def locate_points(self, coordinates: FloatArray) -> CountryArray:
        countries = np.full(len(coordinates), NO_COUNTRY, "U2")
        lng, lat = np.ascontiguousarray(coordinates.T)
        for code, polygon in self.parts:
            west, south, east, north = polygon.bounds
            indexes = np.flatnonzero(
                (lng >= west) & (lng <= east) & (lat >= south) & (lat <= north)
            )
            countries[indexes[shapely.intersects_xy(polygon, lng[indexes], lat[indexes])]] = code
        return countries

    def locate_segments(self, route: Route) -> CountryArray:
        """Return each segment's country. What is no visit continues the previous country."""
        countries = self.locate_points(route.midpoints)
        visits = [
            (start, countries[start])
            for start, end in pairwise(find_run_boundaries(countries).tolist())
            if is_visit(route, start, end, countries[start])
        ]
        if visits:
            countries[:] = visits[0][1]
        for start, country in visits[1:]:
            countries[start:] = country
        return countries


def is_visit(route: Route, start: int, end: int, country: str) -> bool:
    """Tell a real stay, in a country or beyond the imported borders, from an error of the data."""
    lengths_m = route.segment_lengths_m[start:end]
    if country != NO_COUNTRY:
        return bool(lengths_m.sum() >= MIN_VISIT_LENGTH_M)
    # Borders may cover land only.
    is_over_water = route.ferry_mask | route.segments["is_bridge"] | route.segments["is_tunnel"]
    is_enclosed = start > 0 and end < len(route.segments)
    min_length_m = MAX_COASTLINE_GAP_M if is_enclosed else MIN_VISIT_LENGTH_M
    return bool(lengths_m[~is_over_water[start:end]].sum() >= min_length_m)


def list_countries(countries: CountryArray) -> list[str]:
    """Return the distinct values, `NO_COUNTRY` included, in order of first appearance."""
    return list(dict.fromkeys(countries[find_run_boundaries(countries)[:-1]].tolist()))


async def load_route_countries(connection: AsyncConnection, routes: Sequence[Route]) -> CountryMap:
    boxes = np.concatenate([compute_bounding_boxes(route.midpoints) for route in routes])
    return await load_country_map(connection, boxes)


def compute_bounding_boxes(points: FloatArray) -> FloatArray:
    """Return (west, south, east, north) for each run of `SEGMENTS_PER_BOX` points."""
    starts = np.arange(0, len(points), SEGMENTS_PER_BOX)
    return np.hstack((np.minimum.reduceat(points, starts), np.maximum.reduceat(points, starts)))


async def find_point_countries(connection: AsyncConnection, coordinates: FloatArray) -> list[str]:
    country_map = await load_country_map(connection, np.hstack((coordinates, coordinates)))
    return list(country_map.locate_points(coordinates).tolist())


async def load_country_map(connection: AsyncConnection, boxes: FloatArray) -> CountryMap:
    parameters = dict(zip(("west", "south", "east", "north"), boxes.T.tolist(), strict=True))
    rows = await connection.execute(SELECT_PARTS, parameters)
    parts = [(code, shapely.from_wkb(wkb)) for code, wkb in rows]
    shapely.prepare([polygon for _, polygon in parts])
    return CountryMap(parts)


async def list_known_countries(connection: AsyncConnection) -> list[str]:
    return list(await connection.scalars(text("SELECT code FROM countries ORDER BY code")))

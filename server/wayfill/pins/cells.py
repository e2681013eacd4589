"""Square Web Mercator cells. Level n divides the world into 2^n by 2^n of them."""

import math
from dataclasses import dataclass
from typing import Any, Self

from sqlalchemy import ColumnElement, Double, Integer, cast, func

from wayfill.schemas import BoundingBox

MAX_MERCATOR_LAT = 85.0511
# A zoom level's 512-point tile has 8 by 8 cells, so clusters are about 64 points apart.
LEVELS_ABOVE_ZOOM = 3
MAX_CELLS = 600


@dataclass(frozen=True)
class CellRange:
    """The cells from `min_x, min_y` to `max_x, max_y` inclusive; y grows southwards."""

    level: int
    min_x: int
    min_y: int
    max_x: int
    max_y: int

    @classmethod
    def cover(cls, area: BoundingBox, zoom: float) -> Self:
        """Return the cells that cover `area`, coarser than `zoom` asks if they are too many."""
        level = int(zoom) + LEVELS_ABOVE_ZOOM
        while True:
            cells = cls(
                level,
                *_find_cell(area.north, area.west, level),
                *_find_cell(area.south, area.east, level),
            )
            if (cells.max_x - cells.min_x + 1) * (cells.max_y - cells.min_y + 1) <= MAX_CELLS:
                return cells
            level -= 1

    def get_area(self) -> BoundingBox:
        side = 2**self.level
        return BoundingBox(
            west=self.min_x / side * 360 - 180,
            south=_unproject_y((self.max_y + 1) / side),
            east=(self.max_x + 1) / side * 360 - 180,
            north=_unproject_y(self.min_y / side),
        )


def build_cell_columns(
    lat: ColumnElement[Any], lng: ColumnElement[Any], level: int
) -> tuple[ColumnElement[int], ColumnElement[int]]:
    """Return the SQL expressions for a position's x and y at `level`."""
    clamped_lat = func.least(func.greatest(lat, -MAX_MERCATOR_LAT), MAX_MERCATOR_LAT)
    mercator_y = func.asinh(func.tand(clamped_lat), type_=Double)
    side = float(2**level)
    x = func.least(func.floor((lng + 180.0) / 360.0 * side), side - 1)
    y = func.floor((1.0 - mercator_y / math.pi) / 2.0 * side)
    return cast(x, Integer), cast(y, Integer)


def _find_cell(lat: float, lng: float, level: int) -> tuple[int, int]:
    clamped_lat = min(max(lat, -MAX_MERCATOR_LAT), MAX_MERCATOR_LAT)
    mercator_y = math.asinh(math.tan(math.radians(clamped_lat)))
    side = 1 << level
    return min(int((lng + 180) / 360 * side), side - 1), int((1 - mercator_y / math.pi) / 2 * side)


def _unproject_y(fraction: float) -> float:
    return math.degrees(math.atan(math.sinh(math.pi * (1 - 2 * fraction))))

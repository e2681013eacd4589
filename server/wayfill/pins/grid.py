"""Cluster counts that respect filters without reading the places.

A signature is a distinct combination of values of the columns that filters test. The grid counts
places per signature and cell, so a query tests its filter on the signatures and adds up their
cells. Fewer columns give fewer signatures, so each layer has several rollups, and a query takes
the first one that has the columns it tests.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, NamedTuple

from sqlalchemy import Column, ColumnElement, FromClause, Select, and_, any_, func, select, true
from sqlalchemy.sql import visitors

from wayfill.camping.models import Campsite
from wayfill.chargers.models import ChargeStation
from wayfill.fuel.models import FuelStation
from wayfill.pins.cells import CellRange
from wayfill.pins.models import CampsiteSignature, ChargerSignature, FuelSignature, GridCell

MICRODEGREES_PER_DEGREE = 1e6
# Only every second level is stored; a cell of another level is the sum of its four children.
STORED_LEVELS = range(4, 15, 2)


class Rollup(NamedTuple):
    column_names: tuple[str, ...]
    max_level: int
    """Beyond it, cells hold so few places per signature that counting the places is as fast."""


@dataclass(frozen=True)
class Grid:
    name: str
    """The name of the `ImportTarget` that writes `places`."""
    places: FromClause
    signatures: FromClause
    """Has the columns of `rollups`, named as in `places`."""
    rollups: tuple[Rollup, ...]


FUEL_GRID = Grid(
    "fuel",
    FuelStation.__table__,
    FuelSignature.__table__,
    (Rollup(("benefit_programme",), 12), Rollup(("benefit_programme", "operator_key"), 8)),
)
CHARGER_GRID = Grid(
    "chargers",
    ChargeStation.__table__,
    ChargerSignature.__table__,
    (
        Rollup((), 14),
        Rollup(("plug_powers",), 12),
        Rollup(("plug_powers", "payment_methods"), 12),
        Rollup(("plug_powers", "payment_methods", "operator_key"), 10),
    ),
)
CAMPING_GRID = Grid(
    "camping",
    Campsite.__table__,
    CampsiteSignature.__table__,
    (
        Rollup(("kind",), 10),
        Rollup(("kind", "rating"), 10),
        Rollup(("kind", "facilities"), 10),
        Rollup(("kind", "rating", "facilities"), 10),
    ),
)
GRIDS = (FUEL_GRID, CHARGER_GRID, CAMPING_GRID)


def select_grid_clusters(
    grid: Grid, conditions: Sequence[ColumnElement[bool]], cells: CellRange
) -> Select[*tuple[Any, ...]] | None:
    """Select `lat`, `lng` and `count` per cell, or return None if no rollup can answer."""
    condition = and_(true(), *conditions)
    tested_names = {node.name for node in visitors.iterate(condition) if isinstance(node, Column)}
    for index, rollup in enumerate(grid.rollups):
        levels = [level for level in STORED_LEVELS if cells.level <= level <= rollup.max_level]
        if levels and tested_names <= set(rollup.column_names):
            signature_ids = select(grid.signatures.c.id).where(
                grid.signatures.c.rollup_index == index, _apply_to_signatures(grid, condition)
            )
            return _select_cell_sums(signature_ids, cells, levels[0])
    return None


def _apply_to_signatures(grid: Grid, condition: ColumnElement[bool]) -> ColumnElement[bool]:
    def replace_column(element: object, **_options: object) -> Any:  # noqa: ANN401
        return grid.signatures.c[element.name] if isinstance(element, Column) else None

    return visitors.replacement_traverse(condition, {}, replace_column)


def _select_cell_sums(
    signature_ids: Select[Any], cells: CellRange, stored_level: int
) -> Select[*tuple[Any, ...]]:
    scale = 2 ** (stored_level - cells.level)
    place_count = func.sum(GridCell.place_count)
    return (
        select(
            (func.float8(func.sum(GridCell.lat_sum)) / place_count / MICRODEGREES_PER_DEGREE).label(
                "lat"
            ),
            (func.float8(func.sum(GridCell.lng_sum)) / place_count / MICRODEGREES_PER_DEGREE).label(
                "lng"
            ),
            place_count.label("count"),
        )
        .where(
            # An array, so that the plan is always one index range per signature.
            GridCell.signature_id == any_(func.array(signature_ids.scalar_subquery())),
            GridCell.level == stored_level,
            GridCell.x.between(cells.min_x * scale, (cells.max_x + 1) * scale - 1),
            GridCell.y.between(cells.min_y * scale, (cells.max_y + 1) * scale - 1),
        )
        .group_by(GridCell.x // scale, GridCell.y // scale)
    )

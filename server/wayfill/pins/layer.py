"""What a kind of place provides to appear on the map."""

from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, FromClause, Row, Select
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.pins.grid import Grid

type PinRow = Row[*tuple[Any, ...]]
type PinSelect = Select[*tuple[Any, ...]]


@dataclass(frozen=True)
class PlaceFilter:
    conditions: Sequence[ColumnElement[bool]]
    parameters: dict[str, Any] = field(default_factory=dict)
    """Values of the conditions' named parameters."""
    grid_conditions: Sequence[ColumnElement[bool]] | None = None
    """The same rules for the grid, if `conditions` test a column that only serves an index."""


class PinLayer[FiltersT, PinT](ABC):
    places: FromClause
    """Has the columns `lat`, `lng` and the geography `location`."""
    min_pin_zoom: float = 10
    """Below it the layer shows clusters, however few places there are."""
    grid: Grid | None = None
    """Without one, clusters are counted from `places`, which suits some ten thousand rows."""

    @abstractmethod
    async def build_filter(
        self,
        connection: AsyncConnection,
        filters: FiltersT,
        is_in_area: ColumnElement[bool],
        now: datetime,
    ) -> PlaceFilter:
        """Return the same conditions that the layer's list applies."""

    @abstractmethod
    def select_pins(self, filters: FiltersT) -> PinSelect:
        """Select the columns that `build_pin` reads."""

    @abstractmethod
    def build_pin(self, row: PinRow, filters: FiltersT, now: datetime) -> PinT: ...

    def select_cheapest(self, filters: FiltersT, now: datetime) -> PinSelect | None:
        """Like `select_pins`, but with the cheapest place first; None if there are no prices."""
        return None

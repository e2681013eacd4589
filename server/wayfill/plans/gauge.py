"""Converts between a vehicle's tank or battery and the optimizer's whole units."""

from dataclasses import dataclass
from functools import cached_property
from math import ceil, floor

import numpy as np

from wayfill.plans.optimizer import Problem
from wayfill.routing.energy import compute_rated_amount
from wayfill.routing.geometry import FloatArray
from wayfill.routing.route import Route

ROUNDING_ERROR_UNITS = 1e-6


def round_up(units: float) -> int:
    return ceil(units - ROUNDING_ERROR_UNITS)


def round_down(units: float) -> int:
    return floor(units + ROUNDING_ERROR_UNITS)


@dataclass(frozen=True)
class Levels:
    start_percent: float
    reserve_percent: float
    arrival_percent: float


@dataclass(frozen=True, eq=False)
class Gauge:
    """Every conversion rounds to the safe side, so that rounding never uses up the reserve."""

    route: Route
    segment_energies_m: FloatArray
    """Each segment's energy use, as the metres that take as much at `consumption_per_100`."""
    capacity: float
    """Litres, kilograms or kWh."""
    consumption_per_100: float
    levels: Levels
    unit_count: int = 1000
    """The units in `capacity`."""

    @cached_property
    def units_per_metre(self) -> float:
        return compute_rated_amount(1, self.consumption_per_100) / self.capacity * self.unit_count

    @cached_property
    def positions(self) -> FloatArray:
        """The units consumed from the start to each point of the route."""
        energies_m = np.where(self.route.ferry_mask, 0, self.segment_energies_m)
        return np.concatenate(([0.0], np.cumsum(energies_m * self.units_per_metre)))

    @cached_property
    def reserve_units(self) -> int:
        return round_up(self._convert_to_units(self.levels.reserve_percent))

    @cached_property
    def arrival_level(self) -> int:
        arrival_units = round_up(self._convert_to_units(self.levels.arrival_percent))
        return max(0, arrival_units - self.reserve_units)

    @cached_property
    def problem(self) -> Problem:
        start_units = round_down(self._convert_to_units(self.levels.start_percent))
        return Problem(
            capacity=self.unit_count - self.reserve_units,
            start_level=start_units - self.reserve_units,
            end_position=round_up(self.positions[-1]) + self.arrival_level,
        )

    @cached_property
    def level_shares(self) -> FloatArray:
        """The share of the tank or battery at each level."""
        return (
            np.arange(self.reserve_units, self.unit_count + 1, dtype=np.float64) / self.unit_count
        )

    def convert_to_percent(self, level: int) -> int:
        return round((self.reserve_units + level) * 100 / self.unit_count)

    def convert_to_amount(self, units: int) -> float:
        return units * self.capacity / self.unit_count

    def find_distance_m(self, position: int) -> float:
        return float(np.interp(position, self.positions, self.route.distances_m))

    def _convert_to_units(self, percent: float) -> float:
        return percent * self.unit_count / 100

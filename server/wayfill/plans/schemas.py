"""Requests and responses of the plan endpoints. Amounts of money are in euros."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from wayfill.chargers.vocabulary import PlugType
from wayfill.fuel.enums import PriceLevel
from wayfill.routing.schemas.request import RouteCalculationRequest
from wayfill.routing.schemas.response import StationAlongRoute
from wayfill.schemas import ApiModel

MAX_STEP_COUNT = 5000
MAX_STEP_DURATION_S = 7 * 24 * 3600
# Pairs of values, each of at most five continuation chunks and a final one.
POLYLINE_PATTERN = r"^(([_-~]{0,5}[?-^]){2})+$"

Percent = Annotated[float, Field(ge=0, le=100)]


class RouteStep(ApiModel):
    """The fields of a `Maneuver` that planning reads."""

    polyline_index: int = Field(ge=0)
    leg_index: int = Field(ge=0)
    duration_s: float = Field(ge=0, le=MAX_STEP_DURATION_S)
    is_ferry: bool = Field(default=False, description="The maneuver's type is FERRY_ENTER")


class RouteInput(ApiModel):
    """A route option, with the request that it was calculated for."""

    trip: RouteCalculationRequest
    polyline: str = Field(pattern=POLYLINE_PATTERN)
    steps: list[RouteStep] = Field(min_length=1, max_length=MAX_STEP_COUNT)


class PlanRequest(RouteInput):
    """Levels are percentages of the tank or of the usable battery."""

    level_percent: Percent
    reserve_percent: float = Field(default=10, ge=0, le=50)
    arrival_percent: Percent = Field(
        default=0, description="The least level at the destination; the reserve always applies"
    )


class FuelPlanRequest(PlanRequest):
    stop_cost: float = Field(default=2, ge=0, le=100, description="What a stop must save")


class StationsAheadRequest(RouteInput):
    progress_m: float = Field(ge=0, description="The vehicle's distance along the polyline")
    fill_amount: float = Field(gt=0, le=500, description="Litres, or kilograms (CNG)")


class PlannedStation(StationAlongRoute):
    detour_m: int = Field(description="Extra road distance, to the station and back to the route")
    detour_s: int
    arrives_at: datetime
    is_route_stop: bool = Field(description="The trip already has a stop at this station")


class PricedStation(PlannedStation):
    price: float
    price_updated_at: datetime
    price_level: PriceLevel
    is_price_stale: bool
    amount: float = Field(description="Litres, or kilograms (CNG)")
    cost: float = Field(description="`amount` times `price`")


class FuelStop(PricedStation):
    arrival_percent: int
    departure_percent: int


class ChargingStop(PlannedStation):
    plug_type: PlugType
    power_kw: float = Field(description="The lower of the charger's and the vehicle's maximum")
    arrival_percent: int
    departure_percent: int
    energy_kwh: float
    charging_s: int


class PlanStatus(StrEnum):
    NO_STOP_NEEDED = "NO_STOP_NEEDED"
    PLANNED = "PLANNED"
    INFEASIBLE = "INFEASIBLE"


class PlanGap(ApiModel):
    """The first stretch that the vehicle cannot cover. A null station is the start or the end."""

    from_station: StationAlongRoute | None
    to_station: StationAlongRoute | None
    from_m: int
    to_m: int
    range_m: int = Field(description="How far beyond `fromM` the level stays above the reserve")


class Plan(ApiModel):
    status: PlanStatus
    arrival_percent: int | None = Field(description="At the destination; null if INFEASIBLE")
    gap: PlanGap | None = Field(description="Set if INFEASIBLE")


class FuelPlan(Plan):
    stops: list[FuelStop]
    cost: float = Field(description="Paid at the stops")
    baseline_stops: list[FuelStop] = Field(
        description="Filling up when the reserve is reached, and arriving with the same level. "
        "Empty if that fails."
    )
    baseline_cost: float | None
    saving: float | None = Field(
        description="`baselineCost` minus `cost`. It is negative where the plan pays more for "
        "fewer stops, shorter detours or fresher prices."
    )


class ChargingPlan(Plan):
    stops: list[ChargingStop]
    charging_s: int
    added_s: int = Field(description="Charging, detours, parking and paying")


class StationAhead(PricedStation):
    detour_cost: float = Field(description="The fuel for the detour")
    saving: float = Field(description="In `cost` plus `detourCost`, against `nextStation`")


class StationsAhead(ApiModel):
    items: list[StationAhead] = Field(description="Open on arrival; the best value first")
    next_station: StationAhead | None = Field(description="The first open one along the route")
    horizon_m: int

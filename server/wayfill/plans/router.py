from fastapi import APIRouter

from wayfill.dependencies import CurrentTime, DatabaseEngine
from wayfill.plans import service
from wayfill.plans.schemas import (
    ChargingPlan,
    FuelPlan,
    FuelPlanRequest,
    PlanRequest,
    StationsAhead,
    StationsAheadRequest,
)
from wayfill.routing.router import Valhalla

router = APIRouter(prefix="/plans", tags=["plans"])


@router.post("/fuel")
async def plan_fuel_stops(
    request: FuelPlanRequest, client: Valhalla, database: DatabaseEngine, now: CurrentTime
) -> FuelPlan:
    """The cheapest stops for a trip that starts now.

    The profile needs `fuelType`, `consumptionPer100` and `tankCapacity`.
    """
    return await service.plan_fuel_stops(client, database, request, now)


@router.post("/charging")
async def plan_charging_stops(
    request: PlanRequest, client: Valhalla, database: DatabaseEngine, now: CurrentTime
) -> ChargingPlan:
    """The fastest charging stops for a trip that starts now.

    The profile needs `consumptionPer100`, `batteryCapacityKwh`, `maxChargingPowerKw` and
    `plugType`.
    """
    return await service.plan_charging_stops(client, database, request, now)


@router.post("/stations-ahead")
async def find_stations_ahead(
    request: StationsAheadRequest, client: Valhalla, database: DatabaseEngine, now: CurrentTime
) -> StationsAhead:
    """The best-value fuel stations ahead. The profile needs `fuelType` and `consumptionPer100`."""
    return await service.find_stations_ahead(client, database, request, now)

"""Loads a plan's stations and runs its planner against the routing engine."""

import asyncio
from collections.abc import Awaitable
from datetime import datetime

import numpy as np
from sqlalchemy.ext.asyncio import AsyncEngine

from wayfill.chargers.filters import ChargerFilters
from wayfill.dependencies import open_connection
from wayfill.errors import InvalidParameterError
from wayfill.plans.candidates import place_candidates
from wayfill.plans.charge_curve import list_usable_plugs
from wayfill.plans.charging_plan import ChargingPlanner
from wayfill.plans.detours import DetourRouter
from wayfill.plans.fuel_plan import FuelPlanner
from wayfill.plans.gauge import Gauge, Levels
from wayfill.plans.queries import load_charger_offers, load_fuel_offers
from wayfill.plans.route_input import PlanTooLongError, parse_route
from wayfill.plans.schemas import (
    ChargingPlan,
    FuelPlan,
    FuelPlanRequest,
    PlanRequest,
    StationsAhead,
    StationsAheadRequest,
)
from wayfill.plans.stations_ahead import FillUp, rank_stations_ahead
from wayfill.routing.energy import compute_segment_energies
from wayfill.routing.energy_cost import get_fuel_type
from wayfill.routing.errors import EngineTimeoutError
from wayfill.routing.geometry import FloatArray
from wayfill.routing.route import Route
from wayfill.routing.trip import load_trip
from wayfill.routing.valhalla.client import ValhallaClient

MAX_FILL_COUNT = 50


async def plan_fuel_stops(
    client: ValhallaClient, database: AsyncEngine, request: FuelPlanRequest, now: datetime
) -> FuelPlan:
    profile = request.trip.profile
    fuel_type = require_profile_value(get_fuel_type(profile), "fuelType")
    capacity = require_profile_value(profile.tank_capacity, "tankCapacity")
    route = parse_route(request)
    gauge = build_gauge(request, route, route.segment_lengths_m, capacity)
    async with open_connection(database) as connection:
        trip = await load_trip(connection, request.trip, now.date())
        offers = await load_fuel_offers(connection, route, fuel_type) if needs_stop(gauge) else []
    planner = FuelPlanner(
        gauge,
        place_candidates(route, offers, request.trip.stops),
        DetourRouter(client, trip, route).measure_detour,
        now,
        request.stop_cost,
    )
    return await limit_duration(planner.build_plan(), client)


async def plan_charging_stops(
    client: ValhallaClient, database: AsyncEngine, request: PlanRequest, now: datetime
) -> ChargingPlan:
    profile = request.trip.profile
    capacity = require_profile_value(profile.battery_capacity_kwh, "batteryCapacityKwh")
    power_kw = require_profile_value(profile.max_charging_power_kw, "maxChargingPowerKw")
    plug_type = require_profile_value(profile.plug_type, "plugType")
    filters = request.trip.charger_filters or ChargerFilters()
    route = parse_route(request)
    gauge = build_gauge(request, route, compute_segment_energies(route, profile), capacity)
    plugs = list_usable_plugs(plug_type, power_kw, filters) if needs_stop(gauge) else {}
    async with open_connection(database) as connection:
        trip = await load_trip(connection, request.trip, now.date())
        offers = await load_charger_offers(connection, route, plugs, filters, now)
    planner = ChargingPlanner(
        gauge,
        place_candidates(route, offers, request.trip.stops),
        DetourRouter(client, trip, route).measure_detour,
        now,
        power_kw,
    )
    return await limit_duration(planner.build_plan(), client)


async def find_stations_ahead(
    client: ValhallaClient, database: AsyncEngine, request: StationsAheadRequest, now: datetime
) -> StationsAhead:
    profile = request.trip.profile
    fuel_type = require_profile_value(get_fuel_type(profile), "fuelType")
    route = parse_route(request)
    fill_up = FillUp(
        amount=request.fill_amount,
        consumption_per_100=require_profile_value(profile.consumption_per_100, "consumptionPer100"),
        progress_m=request.progress_m,
        elapsed_s=float(np.interp(request.progress_m, route.distances_m, route.times_s)),
        now=now,
    )
    async with open_connection(database) as connection:
        trip = await load_trip(connection, request.trip, now.date())
        offers = await load_fuel_offers(connection, route, fuel_type)
    ranking = rank_stations_ahead(
        place_candidates(route, offers, request.trip.stops),
        fill_up,
        DetourRouter(client, trip, route, request.progress_m).measure_detour,
    )
    return await limit_duration(ranking, client)


def require_profile_value[ValueT](value: ValueT | None, name: str) -> ValueT:
    if value is None:
        raise InvalidParameterError(f"trip.profile.{name}", "has no value that suits this plan")
    return value


def build_gauge(
    request: PlanRequest, route: Route, segment_energies_m: FloatArray, capacity: float
) -> Gauge:
    consumption = request.trip.profile.consumption_per_100
    gauge = Gauge(
        route,
        segment_energies_m,
        capacity,
        require_profile_value(consumption, "consumptionPer100"),
        Levels(request.level_percent, request.reserve_percent, request.arrival_percent),
    )
    if gauge.problem.end_position > MAX_FILL_COUNT * gauge.problem.capacity:
        raise PlanTooLongError(f"needs more than {MAX_FILL_COUNT} full tanks or batteries")
    return gauge


def needs_stop(gauge: Gauge) -> bool:
    return gauge.problem.start_level < gauge.problem.end_position


async def limit_duration[ResultT](work: Awaitable[ResultT], client: ValhallaClient) -> ResultT:
    try:
        async with asyncio.timeout(client.timeout_s):
            return await work
    except TimeoutError:
        raise EngineTimeoutError(client.timeout_s) from None

"""Synthetic trips for the planners, and requests to the plan endpoints."""

from datetime import UTC, datetime, timedelta

from tests.support.routing import build_road, build_route
from wayfill.chargers.vocabulary import PlugType
from wayfill.fuel.enums import PriceLevel
from wayfill.plans.candidates import Candidate, ChargerOffer, FuelOffer
from wayfill.plans.charging_plan import ChargingPlanner
from wayfill.plans.detours import NO_DETOUR
from wayfill.plans.fuel_plan import FuelPlanner
from wayfill.plans.gauge import Gauge, Levels

NOW = datetime(2027, 1, 12, 10, 0, tzinfo=UTC)
SPEED_KMH = 100


def build_candidate(station, distance_km, offset_m=0, is_route_stop=False):
    elapsed_s = distance_km / SPEED_KMH * 3600
    return Candidate(station, distance_km * 1000, offset_m, 0, elapsed_s, is_route_stop)


def build_fuel_candidate(station_id, distance_km, price, *, hours=None, age_days=0, **options):
    updated_at = NOW - timedelta(days=age_days)
    offer = FuelOffer(
        station_id, None, None, 9, 47, hours, "UTC", price, updated_at, PriceLevel.MID
    )
    return build_candidate(offer, distance_km, **options)


def build_charger_candidate(station_id, distance_km, power_kw, *, hours=None, **options):
    offer = ChargerOffer(station_id, None, None, 9, 47, hours, "UTC", PlugType.CCS, power_kw)
    return build_candidate(offer, distance_km, **options)


class FakeDetours:
    """Answers from `detours` by station id, and records the ids that were asked for."""

    def __init__(self, detours=None):
        self.detours = detours or {}
        self.measured_ids = []

    async def __call__(self, candidate):
        self.measured_ids.append(candidate.station.id)
        return self.detours.get(candidate.station.id, NO_DETOUR)


def build_gauge(length_km, start_percent, arrival_percent=0, **options):
    """A vehicle that covers 10 km with each percent, and keeps a reserve of 10 percent."""
    route = build_route(build_road(length_km, SPEED_KMH))
    levels = Levels(start_percent, 10, arrival_percent)
    options = {"capacity": 50, "consumption_per_100": 5} | options
    return Gauge(route, route.segment_lengths_m, levels=levels, **options)


def build_fuel_planner(gauge, candidates, detours=None, stop_cost=2):
    return FuelPlanner(gauge, candidates, detours or FakeDetours(), NOW, stop_cost)


def build_charging_planner(gauge, candidates, detours=None, vehicle_power_kw=150):
    return ChargingPlanner(gauge, candidates, detours or FakeDetours(), NOW, vehicle_power_kw)


def list_stop_ids(plan):
    return [stop.id for stop in plan.stops]


def build_plan_body(stops, option, profile, trip_options=None, **fields):
    """`stops` is a list of (lat, lng), and `option` the route option calculated for them."""
    trip = {"stops": [{"lat": lat, "lng": lng} for lat, lng in stops], "profile": profile}
    return {
        "trip": trip | (trip_options or {}),
        "polyline": option["polyline"],
        "steps": [step | {"isFerry": step["type"] == "FERRY_ENTER"} for step in option["steps"]],
        **fields,
    }


def request_plan(client, kind, body):
    response = client.post(f"/plans/{kind}", json=body)
    assert response.status_code == 200, response.text
    return response.json()

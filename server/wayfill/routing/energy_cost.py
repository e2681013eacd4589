"""Energy cost: distance / 100 km x consumption x the average price along the route."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from statistics import fmean
from typing import Literal

from wayfill.fuel.enums import FuelType
from wayfill.routing.energy import compute_rated_amount
from wayfill.routing.schemas.request import RouteCalculationRequest, VehicleProfile
from wayfill.routing.schemas.response import EnergyCostGap, EnergyEstimate, PriceBasis
from wayfill.routing.station_queries import FuelRow
from wayfill.routing.stations import has_stale_price


@dataclass(frozen=True)
class UnitPrice:
    price: float
    basis: PriceBasis
    station_count: int


def get_fuel_type(profile: VehicleProfile) -> FuelType | None:
    """Return the fuel that the vehicle takes from a pump."""
    return profile.fuel_type if isinstance(profile.fuel_type, FuelType) else None


def average_prices(prices: Sequence[float], basis: PriceBasis) -> UnitPrice | None:
    return UnitPrice(round(fmean(prices), 3), basis, len(prices)) if prices else None


def find_unit_price(
    request: RouteCalculationRequest,
    stations: Sequence[FuelRow],
    nearest_prices: Sequence[float],
    now: datetime,
) -> UnitPrice | None:
    """Prefer fresh prices along the route, then older ones, then those of the nearest stations."""
    if request.profile.fuel_type == "ELECTRIC":
        tariff = request.electricity_tariff
        return None if tariff is None else UnitPrice(tariff, PriceBasis.ELECTRICITY_TARIFF, 0)
    fresh_prices = [row.price for row in stations if row.price and not has_stale_price(row, now)]
    return (
        average_prices(fresh_prices, PriceBasis.FRESH_ALONG_ROUTE)
        or average_prices(
            [row.price for row in stations if row.price], PriceBasis.OLDER_ALONG_ROUTE
        )
        or average_prices(nearest_prices, PriceBasis.NEAREST_STATIONS)
    )


def estimate_energy(
    profile: VehicleProfile, distance_m: float, unit_price: UnitPrice | None
) -> EnergyEstimate:
    consumption = profile.consumption_per_100
    return EnergyEstimate(
        amount=None
        if consumption is None
        else round(compute_rated_amount(distance_m, consumption), 3),
        unit=get_energy_unit(profile),
        price_per_unit=unit_price.price if unit_price else None,
        price_basis=unit_price.basis if unit_price else None,
        price_count=unit_price.station_count if unit_price else 0,
        unavailable_reason=find_gap(profile, unit_price),
    )


def compute_energy_cost(estimate: EnergyEstimate | None) -> float | None:
    if estimate is None or estimate.amount is None or estimate.price_per_unit is None:
        return None
    return round(estimate.amount * estimate.price_per_unit, 2)


def get_energy_unit(profile: VehicleProfile) -> Literal["LITRE", "KILOGRAM", "KWH"] | None:
    match profile.fuel_type:
        case None:
            return None
        case "ELECTRIC":
            return "KWH"
        case FuelType.CNG:
            return "KILOGRAM"
        case _:
            return "LITRE"


def find_gap(profile: VehicleProfile, unit_price: UnitPrice | None) -> EnergyCostGap | None:
    if profile.consumption_per_100 is None:
        return EnergyCostGap.NO_CONSUMPTION
    if profile.fuel_type is None:
        return EnergyCostGap.NO_FUEL_TYPE
    if unit_price is not None:
        return None
    is_electric = profile.fuel_type == "ELECTRIC"
    return EnergyCostGap.NO_ELECTRICITY_TARIFF if is_electric else EnergyCostGap.NO_FUEL_PRICE

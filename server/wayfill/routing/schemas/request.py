"""The body of POST /routes/calculate."""

from enum import StrEnum
from typing import Literal

from pydantic import Field

from wayfill.chargers.filters import ChargerFilters
from wayfill.chargers.vocabulary import PlugType
from wayfill.fuel.enums import FuelType
from wayfill.schemas import ApiModel, CountryCode, Language, Position, ShortText

MAX_STOP_COUNT = 12
MAX_COUNTRY_COUNT = 60


class VehicleType(StrEnum):
    CAR = "CAR"
    TRAILER = "TRAILER"
    MOTORHOME = "MOTORHOME"
    MOTORCYCLE = "MOTORCYCLE"
    BICYCLE = "BICYCLE"
    PEDESTRIAN = "PEDESTRIAN"


class Waypoint(Position):
    label: ShortText = ""


class VehicleProfile(ApiModel):
    type: VehicleType
    fuel_type: FuelType | Literal["ELECTRIC"] | None = None
    consumption_per_100: float | None = Field(
        default=None, gt=0, le=200, description="Litres, kilograms (CNG) or kWh per 100 km"
    )
    height_m: float | None = Field(default=None, gt=0, le=10)
    weight_t: float | None = Field(default=None, gt=0, le=100)
    tank_capacity: float | None = Field(
        default=None, ge=3, le=500, description="Litres, or kilograms (CNG)"
    )
    battery_capacity_kwh: float | None = Field(default=None, ge=3, le=300, description="Usable")
    max_charging_power_kw: float | None = Field(default=None, ge=2, le=1000)
    plug_type: PlugType | None = None


class RouteRequest(ApiModel):
    """A trip as the driver plans and saves it."""

    stops: list[Waypoint] = Field(min_length=2, max_length=MAX_STOP_COUNT)
    profile: VehicleProfile
    avoid_countries: list[CountryCode] = Field(default=[], max_length=MAX_COUNTRY_COUNT)
    avoid_ferries: bool = False
    avoid_tunnels: bool = False
    avoid_tolls: bool = False
    avoid_vignettes: bool = False


class RouteCalculationRequest(RouteRequest):
    """A trip with the driver's settings and situation."""

    language: Language = "en"
    units: Literal["metric", "imperial"] = "metric"
    owned_vignettes: list[CountryCode] = Field(default=[], max_length=MAX_COUNTRY_COUNT)
    electricity_tariff: float | None = Field(default=None, ge=0, le=10, description="EUR per kWh")
    charger_filters: ChargerFilters | None = None
    start_heading: float | None = Field(
        default=None, ge=0, le=360, description="Degrees clockwise from north, while moving"
    )
    single_option: bool = Field(
        default=False,
        description="Return only the fastest option, starting on the nearest road even if that "
        "road is avoided. For quick navigation and reroutes.",
    )

"""The responses of the routing endpoints. Amounts of money are in euros."""

from datetime import datetime
from enum import StrEnum
from typing import Literal

from pydantic import Field

from wayfill.fuel.enums import PriceLevel
from wayfill.routing.schemas.guidance import Maneuver, PolylineSpan, RouteLeg, SpeedLimitSpan
from wayfill.routing.schemas.traffic import RoadSection, RouteTraffic
from wayfill.schemas import ApiModel
from wayfill.tolls.schemas import TollItem


class RouteLabel(StrEnum):
    FASTEST = "FASTEST"
    SHORTEST = "SHORTEST"
    ECO = "ECO"


class PriceBasis(StrEnum):
    FRESH_ALONG_ROUTE = "FRESH_ALONG_ROUTE"
    OLDER_ALONG_ROUTE = "OLDER_ALONG_ROUTE"
    NEAREST_STATIONS = "NEAREST_STATIONS"
    ELECTRICITY_TARIFF = "ELECTRICITY_TARIFF"


class EnergyCostGap(StrEnum):
    """Why an energy cost is unavailable."""

    NO_CONSUMPTION = "NO_CONSUMPTION"
    NO_FUEL_TYPE = "NO_FUEL_TYPE"
    NO_ELECTRICITY_TARIFF = "NO_ELECTRICITY_TARIFF"
    NO_FUEL_PRICE = "NO_FUEL_PRICE"


class EnergyEstimate(ApiModel):
    """The working behind `energyCost`, which is `amount` times `pricePerUnit`."""

    amount: float | None
    unit: Literal["LITRE", "KILOGRAM", "KWH"] | None
    price_per_unit: float | None
    price_basis: PriceBasis | None
    price_count: int = Field(description="How many stations' prices were averaged")
    unavailable_reason: EnergyCostGap | None


class VehicleDimensions(ApiModel):
    """The values that the route and its warnings were calculated for."""

    height_m: float
    weight_t: float
    is_height_assumed: bool
    is_weight_assumed: bool


class RouteWarning(ApiModel):
    kind: Literal["HEIGHT_LIMIT", "WEIGHT_LIMIT"]
    distance_along_m: int
    lat: float
    lng: float
    limit: float = Field(description="Metres or tonnes")
    is_exceeded: bool = Field(description="The vehicle's value is above the limit")


class CountryDistance(ApiModel):
    country: str
    distance_m: int


class StationAlongRoute(ApiModel):
    id: str
    name: str | None
    operator: str | None
    lat: float
    lng: float
    distance_along_m: int
    distance_from_route_m: int
    leg_index: int = Field(description="Insert the station after this stop to visit it in order")


class FuelStationAlongRoute(StationAlongRoute):
    price: float | None = Field(description="Per unit of the profile's fuel")
    price_updated_at: datetime | None
    price_level: PriceLevel | None
    is_price_stale: bool


class ChargerAlongRoute(StationAlongRoute):
    max_power_kw: float | None
    usage_cost: str | None


class RouteOption(RouteTraffic):
    id: str
    kind: Literal["FASTEST", "SHORTEST", "ECO", "ALTERNATIVE"]
    labels: list[RouteLabel]
    distance_m: int
    duration_s: int = Field(description="Includes `trafficDelayS`, as do those of legs and steps")
    incident_ids: list[str]
    energy_score: int = Field(
        description="Modelled energy use, as metres at the rated consumption; ECO has the lowest"
    )
    polyline: str = Field(description="Encoded with precision 6")
    countries: list[CountryDistance] = Field(description="In order of first entry")
    has_ferry: bool

    toll_cost: float = Field(description="The sum of the known prices in `tolls`")
    tolls: list[TollItem]
    has_unknown_toll: bool
    energy_cost: float | None
    energy: EnergyEstimate | None = Field(description="Null for cyclists and pedestrians")
    total_cost: float | None = Field(description="Null when `energyCost` is")
    is_total_lower_bound: bool = Field(description="A toll or a ferry fare is missing from it")

    warnings: list[RouteWarning]

    station_ids_along: list[str] = Field(
        description="Every fuel station and charger within 2 km, in route order"
    )
    fuel_station_count: int
    fuel_stations: list[FuelStationAlongRoute] = Field(
        description="In route order. Of more than 100, the cheapest of each stretch."
    )
    charger_count: int
    chargers: list[ChargerAlongRoute] = Field(
        description="In route order. Of more than 100, the most powerful of each stretch."
    )

    sections: list[RoadSection]
    legs: list[RouteLeg]
    steps: list[Maneuver]
    speed_limits: list[SpeedLimitSpan] = Field(description="Unknown limits have no span")
    tunnels: list[PolylineSpan]


class NoticeCode(StrEnum):
    COUNTRY_NOT_AVOIDED = "COUNTRY_NOT_AVOIDED"
    FERRIES_NOT_AVOIDED = "FERRIES_NOT_AVOIDED"
    TUNNELS_NOT_AVOIDED = "TUNNELS_NOT_AVOIDED"
    TOLLS_NOT_AVOIDED = "TOLLS_NOT_AVOIDED"
    VIGNETTES_NOT_AVOIDED = "VIGNETTES_NOT_AVOIDED"
    STOP_IN_AVOIDED_COUNTRY = "STOP_IN_AVOIDED_COUNTRY"
    COUNTRY_BORDER_UNKNOWN = "COUNTRY_BORDER_UNKNOWN"
    STOP_OFF_ROUTE = "STOP_OFF_ROUTE"
    VEHICLE_EXCEEDS_LIMIT = "VEHICLE_EXCEEDS_LIMIT"
    CLOSURE_NOT_AVOIDED = "CLOSURE_NOT_AVOIDED"


class RouteNotice(ApiModel):
    code: NoticeCode
    country: str | None = Field(description="Set by the three codes that contain COUNTRY")
    stop_index: int | None = Field(description="Set by the two codes that start with STOP")
    distance_m: int | None = Field(
        description="The distance on avoided roads, or for STOP_OFF_ROUTE from stop to route"
    )


class RouteCalculation(ApiModel):
    options: list[RouteOption] = Field(min_length=1, description="Fastest first")
    notices: list[RouteNotice]
    vehicle: VehicleDimensions | None = Field(description="Set for trailers and motorhomes")


class RoutingCountries(ApiModel):
    avoidable: list[str] = Field(description="The countries whose borders the server knows")
    vignette: list[str] = Field(description="The countries that charge by vignette")

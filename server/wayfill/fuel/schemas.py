from datetime import datetime
from enum import StrEnum

from pydantic import Field

from wayfill.fuel.enums import FuelType, PriceLevel
from wayfill.opening_hours.schemas import OpeningDay, OpenStatus
from wayfill.pagination import MAX_RADIUS_KM, NearbyQuery, Page
from wayfill.schemas import ApiModel, Position, ShortText


class FuelSort(StrEnum):
    PRICE = "price"
    DISTANCE = "distance"


class FuelFilters(ApiModel):
    """The filters that the list and the map share."""

    fuel_type: FuelType | None = None
    operator: list[ShortText] = Field(
        default=[], max_length=100, description="Operator keys, or names in any spelling"
    )
    benefit_only: bool = False
    open_now: bool = Field(default=False, description="Leaves out closed and unknown")


class FuelListQuery(NearbyQuery, FuelFilters):
    sort: FuelSort = Field(
        default=FuelSort.DISTANCE,
        description="`price` needs `fuelType` and leaves out stations without that fuel",
    )


class FuelOperatorQuery(Position):
    radius_km: float = Field(default=25, gt=0, le=MAX_RADIUS_KM)


class FuelPrice(ApiModel):
    fuel_type: FuelType
    price_per_unit: float = Field(description="Euros per litre; per kilogram for CNG")
    updated_at: datetime
    level: PriceLevel
    is_stale: bool = Field(description="Older than 24 hours")


class FuelStation(ApiModel):
    id: str
    name: str | None
    operator: str | None
    lat: float
    lng: float
    street: str | None
    address: str | None
    benefit_programme: bool
    opening_hours: str | None = Field(description="In OpenStreetMap's opening_hours syntax")
    open_status: OpenStatus
    prices: list[FuelPrice]


class NearbyFuelStation(FuelStation):
    distance_m: int
    is_cheapest: bool = Field(
        description="Has the lowest price for `fuelType` that is not stale, among all results"
    )


class FuelStationPage(Page[NearbyFuelStation]):
    total_count: int


class FuelStationDetail(FuelStation):
    time_zone: str
    weekly_hours: list[OpeningDay] | None = Field(description="Seven days, starting today")
    attributions: list[str]


class FuelOperator(ApiModel):
    key: str
    name: str
    station_count: int


class FuelOperatorList(ApiModel):
    items: list[FuelOperator]

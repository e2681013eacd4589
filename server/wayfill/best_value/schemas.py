from enum import StrEnum

from pydantic import Field

from wayfill.fuel.enums import FuelType
from wayfill.fuel.schemas import FuelFilters, NearbyFuelStation
from wayfill.pagination import NearbyQuery, Page
from wayfill.schemas import ApiModel, Position


class FillUp(ApiModel):
    fuel_type: FuelType
    fill_amount: float = Field(gt=0, le=1000, description="Litres; kilograms for CNG")
    consumption_per100: float = Field(gt=0, le=100)


class BestValueQuery(FillUp, NearbyQuery, FuelFilters):
    fuel_type: FuelType


class StationValueQuery(FillUp, Position):
    pass


class FillUpCost(ApiModel):
    price_per_unit: float
    fuel_cost: float
    detour_m: int = Field(description="By road to the station and back, without ferries or tolls")
    detour_cost: float
    total_cost: float


class BestValueStation(NearbyFuelStation):
    cost: FillUpCost
    saving: float | None = Field(
        description="Against the nearest station; null when either price is stale"
    )
    is_nearest: bool


class BestValuePage(Page[BestValueStation]):
    total_count: int
    is_total_count_capped: bool


class ValueVerdict(StrEnum):
    SAVES = "SAVES"
    NOT_WORTH_THE_DRIVE = "NOT_WORTH_THE_DRIVE"
    IS_NEAREST = "IS_NEAREST"


class ValueComparison(ApiModel):
    verdict: ValueVerdict
    saving: float = Field(description="Negative when the nearest station costs less")
    cost: FillUpCost
    nearest_name: str | None
    nearest_cost: FillUpCost


class StationValue(ApiModel):
    comparison: ValueComparison | None = Field(
        description="Null without a fresh price, a road to the station or a station to compare with"
    )

from datetime import datetime
from enum import StrEnum

from pydantic import Field

from wayfill.fuel.enums import FuelType
from wayfill.schemas import ApiModel

MAX_PERIOD_DAYS = 90


class PriceHistoryQuery(ApiModel):
    fuel_type: FuelType
    period_days: int = Field(default=7, ge=1, le=MAX_PERIOD_DAYS)


class PriceStep(ApiModel):
    starts_at: datetime
    price: float | None = Field(description="Holds until the next step; null while not on sale")


class PriceStatistics(ApiModel):
    minimum: float
    mean: float = Field(description="Weighted by the time for which each price held")
    maximum: float


class CheapestHours(ApiModel):
    start_hour: int = Field(description="In the station's time zone")
    end_hour: int
    saving_per_unit: float = Field(description="Against the mean of the day")
    day_count: int


class CheapestWeekday(ApiModel):
    weekday: int = Field(description="0 is Monday")
    saving_per_unit: float = Field(description="Against the mean of the surrounding week")
    week_count: int


class AdviceStatus(StrEnum):
    TOO_LITTLE_DATA = "TOO_LITTLE_DATA"
    NO_PATTERN = "NO_PATTERN"
    PATTERN = "PATTERN"


class PriceAdvice(ApiModel):
    status: AdviceStatus
    hours: CheapestHours | None
    weekday: CheapestWeekday | None


class PriceHistory(ApiModel):
    starts_at: datetime
    ends_at: datetime
    steps: list[PriceStep]
    statistics: PriceStatistics | None = Field(description="Null with under an hour of data")
    advice: PriceAdvice = Field(description="From the last 90 days, whatever the period")

import datetime
from enum import StrEnum

from pydantic import ConfigDict, Field

from wayfill.schemas import ApiModel


class OpenState(StrEnum):
    OPEN = "OPEN"
    CLOSED = "CLOSED"
    UNKNOWN = "UNKNOWN"


class OpenStatus(ApiModel):
    model_config = ConfigDict(frozen=True)

    state: OpenState
    next_change_at: datetime.datetime | None = Field(
        description="When it next closes or opens, with the place's UTC offset. "
        "Null if that is unknown or more than a month away."
    )


class OpeningPeriod(ApiModel):
    opens_at: str = Field(description="Local time, HH:MM")
    closes_at: str = Field(description="Local time, HH:MM; the end of the day is 24:00")


class OpeningDay(ApiModel):
    date: datetime.date
    weekday: int = Field(description="1 is Monday, 7 is Sunday")
    is_known: bool
    periods: list[OpeningPeriod] = Field(description="Empty on a known day: closed")

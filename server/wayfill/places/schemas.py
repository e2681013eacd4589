"""The response fields that campsites and club sites share."""

from pydantic import Field

from wayfill.opening_hours.schemas import OpeningDay, OpenStatus
from wayfill.schemas import ApiModel, Position


class PlaceSummary(Position):
    id: str
    city: str | None
    address: str | None
    hours: str | None = Field(description="In OpenStreetMap's opening_hours syntax")
    open_status: OpenStatus
    phone: str | None
    email: str | None
    website: str | None = Field(description="As published, so possibly without a scheme")


class PlaceDetail(ApiModel):
    weekly_hours: list[OpeningDay] | None = Field(description="Seven days, starting today")
    attributions: list[str]

"""Requests and responses of the charger endpoints."""

from datetime import datetime

from pydantic import Field

from wayfill.chargers.filters import ChargerFilters
from wayfill.chargers.vocabulary import ConnectorStatus, PaymentMethod, PlugType
from wayfill.opening_hours.schemas import OpeningDay, OpenStatus
from wayfill.pagination import NearbyQuery
from wayfill.places.nearby import CountedPage
from wayfill.schemas import ApiModel, Position, ShortText


class ChargerListQuery(NearbyQuery, ChargerFilters):
    pass


class ChargerOperatorQuery(Position):
    q: ShortText = Field(default="", description="Part of a name; empty lists nearby operators")


class Connector(ApiModel):
    plug_type: PlugType
    power_kw: float | None
    quantity: int
    status: ConnectorStatus


class ChargerAvailability(ApiModel):
    """Figures of the charge points that have a connector matching the request's filters."""

    max_power_kw: float | None
    point_count: int = Field(description="0 if no source lists the points")
    available_count: int | None = Field(description="Null if unknown or outdated")
    is_out_of_order: bool
    status_expires_at: datetime | None = Field(
        description="When a cached copy of the statuses becomes outdated; null if none is known"
    )


class ChargeStationSummary(ChargerAvailability):
    id: str
    title: str | None
    operator: str | None
    lat: float
    lng: float
    street: str | None
    address: str | None
    payment_methods: list[PaymentMethod]
    connectors: list[Connector] = Field(description="All connectors, whatever the filters")
    usage_cost: str | None


class ChargeStationListItem(ChargeStationSummary):
    distance_m: int


class ChargeStationPage(CountedPage[ChargeStationListItem]):
    pass


class ChargeStationDetail(ChargeStationSummary):
    opening_hours: str | None = Field(description="In OpenStreetMap's opening_hours syntax")
    open_status: OpenStatus
    weekly_hours: list[OpeningDay] | None = Field(description="Seven days, starting today")
    updated_at: datetime | None = Field(description="Null if no source states it")
    attributions: list[str]


class ChargerOperator(ApiModel):
    key: str
    name: str
    station_count: int = Field(description="Everywhere, not only nearby")


class ChargerOperatorList(ApiModel):
    items: list[ChargerOperator]

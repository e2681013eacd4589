"""Requests and responses of the charger endpoints."""

from datetime import datetime

from pydantic import Field

from wayfill.chargers.filters import ChargerFilters
from wayfill.chargers.vocabulary import ConnectorStatus, PaymentMethod, PlugType
from wayfill.pagination import NearbyQuery
from wayfill.schemas import ApiModel


class ChargerListQuery(NearbyQuery, ChargerFilters):
    pass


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


class ChargeStationSummary(ChargerAvailability):
    id: str
    title: str | None
    operator: str | None
    lat: float
    lng: float
    address: str | None
    payment_methods: list[PaymentMethod]
    connectors: list[Connector] = Field(description="All connectors, whatever the filters")
    usage_cost: str | None


class ChargeStationListItem(ChargeStationSummary):
    distance_m: int


class ChargeStationDetail(ChargeStationSummary):
    updated_at: datetime

"""The charger filters, shared by the list, the map and the stations along a route."""

from pydantic import Field
from sqlalchemy import ColumnElement, and_, cast, false, func, or_
from sqlalchemy.dialects.postgresql import TSQUERY

from wayfill.chargers.filter_tokens import build_token_query
from wayfill.chargers.models import ChargeStation, StoredConnector
from wayfill.chargers.operators import build_operator_key
from wayfill.chargers.vocabulary import PaymentMethod, PlugType
from wayfill.schemas import ApiModel, ShortText

MAX_POWER_KW = 4000
MAX_FILTER_VALUES = 100


class ChargerFilters(ApiModel):
    """A station must satisfy every filter that is set, with any one value of each list."""

    min_power_kw: float | None = Field(default=None, ge=0, le=MAX_POWER_KW)
    plug_type: list[PlugType] = Field(default=[], max_length=MAX_FILTER_VALUES)
    payment_method: list[PaymentMethod] = Field(default=[], max_length=MAX_FILTER_VALUES)
    operator: list[ShortText] = Field(default=[], max_length=MAX_FILTER_VALUES)

    @property
    def has_connector_filter(self) -> bool:
        return bool(self.plug_type or self.min_power_kw)

    @property
    def operator_keys(self) -> list[str]:
        return [build_operator_key(name) for name in self.operator]

    def matches_connector(self, connector: StoredConnector) -> bool:
        if self.plug_type and connector["plug_type"] not in self.plug_type:
            return False
        return (connector["power_kw"] or 0) >= (self.min_power_kw or 0)


def build_charger_conditions(filters: ChargerFilters) -> list[ColumnElement[bool]]:
    """Return the WHERE conditions on `ChargeStation` for `filters`."""
    query = build_token_query(
        filters.plug_type, filters.min_power_kw, filters.payment_method, filters.operator_keys
    )
    if not query:
        return []
    return [
        ChargeStation.filter_tokens.bool_op("@@")(cast(query, TSQUERY)),
        # Opaque to the planner, which would otherwise count each filter's selectivity twice.
        func.coalesce(and_(*build_exact_conditions(filters)), false()),
    ]


def build_exact_conditions(filters: ChargerFilters) -> list[ColumnElement[bool]]:
    """Return the rules themselves, without the tokens that let the index test them."""
    conditions: list[ColumnElement[bool]] = []
    if filters.has_connector_filter:
        # Power is tested per plug type, so one connector has to satisfy both filters.
        powers = [ChargeStation.plug_powers[plug.value] for plug in filters.plug_type or PlugType]
        conditions.append(or_(*(kw.as_float() >= (filters.min_power_kw or 0) for kw in powers)))
    if filters.payment_method:
        conditions.append(ChargeStation.payment_methods.overlap(filters.payment_method))
    if filters.operator:
        conditions.append(ChargeStation.operator_key.in_(filters.operator_keys))
    return conditions

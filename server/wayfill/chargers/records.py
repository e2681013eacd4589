"""The record that every charger parser yields."""

from collections import Counter
from collections.abc import Iterable
from datetime import datetime
from typing import NamedTuple

import orjson

from wayfill.chargers.filters import MAX_POWER_KW
from wayfill.chargers.models import StoredChargePoint, StoredConnector
from wayfill.chargers.operators import build_operator_key, find_operator_stem
from wayfill.chargers.vocabulary import ConnectorStatus, PaymentMethod, PlugType
from wayfill.feeds.errors import RecordError
from wayfill.feeds.fields import clean_text, parse_identifier, parse_number

MAX_POINT_QUANTITY = 1000


class ChargerRow(NamedTuple):
    """A row of the staging table. `build_charger_row` derives the keys."""

    id: str
    scope: str
    site_key: str | None
    hidden_reason: str | None
    name: str | None
    operator: str | None
    operator_key: str | None
    operator_stem: str | None
    street: str | None
    postcode: str | None
    city: str | None
    lat: float
    lng: float
    opening_hours: str | None
    usage_cost: str | None
    payment_methods: list[str]
    charge_points: str
    credit: str | None
    updated_at: datetime | None


def build_charger_row(
    *,
    record_id: str,
    position: tuple[float, float],
    name: object,
    operator: object,
    street: object,
    postcode: object,
    city: object,
    payment_methods: Iterable[PaymentMethod],
    charge_points: Iterable[StoredChargePoint],
    opening_hours: str | None = None,
    usage_cost: str | None = None,
    updated_at: datetime | None = None,
    hidden_reason: str | None = None,
    scope: str = "",
    site_key: str | None = None,
    credit: str | None = None,
) -> ChargerRow:
    """Clean the publisher's values and derive the operator's keys.

    `hidden_reason` marks a record that must not show, so that the import withdraws its station.
    `scope` is the part of a source that a file covers completely, such as one operator.
    Records of one source with the same `site_key` are devices of one site.
    `credit` is an attribution that the record's licence requires besides the source's.
    """
    operator_name = clean_text(operator, max_length=200)
    operator_key = build_operator_key(operator_name or "") or None
    lat, lng = position
    return ChargerRow(
        id=record_id,
        scope=scope,
        site_key=site_key,
        hidden_reason=hidden_reason,
        name=clean_text(name),
        operator=operator_name if operator_key else None,
        operator_key=operator_key,
        operator_stem=find_operator_stem(operator_key) if operator_key else None,
        street=clean_text(street),
        postcode=clean_text(postcode),
        city=clean_text(city),
        lat=lat,
        lng=lng,
        opening_hours=opening_hours,
        usage_cost=usage_cost,
        payment_methods=sorted({method.value for method in payment_methods}),
        charge_points=_encode_charge_points(charge_points),
        credit=credit,
        updated_at=updated_at,
    )


def _encode_charge_points(points: Iterable[StoredChargePoint]) -> str:
    """Encode `points` as JSON, with identical ones combined and in an order of their own."""
    quantities: Counter[bytes] = Counter()
    for point in points:
        quantities[orjson.dumps({**point, "quantity": 0})] += point["quantity"]
    combined = [{**orjson.loads(key), "quantity": n} for key, n in sorted(quantities.items())]
    return orjson.dumps(combined).decode()


def build_charge_point(
    connectors: list[StoredConnector],
    quantity: int = 1,
    status: ConnectorStatus = ConnectorStatus.UNKNOWN,
    reported_at: datetime | None = None,
) -> StoredChargePoint:
    """Return a charge point. A status without `reported_at` is dropped, as its age is unknown."""
    point = StoredChargePoint(connectors=connectors, quantity=quantity)
    if status is not ConnectorStatus.UNKNOWN and reported_at is not None:
        point["status"] = status
        point["status_timestamp"] = int(reported_at.timestamp())
    return point


def build_connector(plug_type: PlugType, power_kw: float | None) -> StoredConnector:
    """Return a connector. An implausible `power_kw` counts as unknown."""
    rounded_kw = round(power_kw or 0, 1)
    is_plausible = 0 < rounded_kw <= MAX_POWER_KW
    return StoredConnector(plug_type=plug_type, power_kw=rounded_kw if is_plausible else None)


def parse_optional_number(value: object) -> float | None:
    try:
        return parse_number(value, "value")
    except RecordError:
        return None


def parse_numeric_id(value: object, column: str) -> str:
    """Return a publisher's id without the ".0" that data tools append to whole numbers."""
    return parse_identifier(value, column).removesuffix(".0")


def parse_quantity(value: object) -> int:
    """Return a number of points; 1 if `value` is missing or implausible."""
    quantity = int(parse_optional_number(value) or 1)
    return quantity if 1 <= quantity <= MAX_POINT_QUANTITY else 1

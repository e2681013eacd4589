"""Open Charge Map: points of interest, after the reference data that compact records need."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from functools import partial
from typing import BinaryIO

from wayfill.chargers.models import StoredChargePoint
from wayfill.chargers.parsers.json_fields import get_object, get_objects, get_utc_time
from wayfill.chargers.records import (
    ChargerRow,
    build_charge_point,
    build_charger_row,
    build_connector,
    parse_numeric_id,
    parse_optional_number,
    parse_quantity,
)
from wayfill.chargers.vocabulary import ConnectorStatus, PaymentMethod, PlugType
from wayfill.feeds.errors import FileFormatError
from wayfill.feeds.fields import clean_text, parse_position
from wayfill.feeds.readers.json import JsonObject, read_json_objects, read_json_outline
from wayfill.feeds.records import ParsedItem, parse_or_reject

PLUG_TYPES = {
    33: PlugType.CCS,
    **dict.fromkeys((25, 1036), PlugType.TYPE_2),
    2: PlugType.CHADEMO,
    **dict.fromkeys((8, 27, 30), PlugType.TESLA),
    1: PlugType.TYPE_1,
    **dict.fromkeys((26, 36), PlugType.TYPE_3),
    **dict.fromkeys((4, 16, 17, 18, 34, 35), PlugType.CEE),
    **dict.fromkeys((3, 13, 23, 28, 1037), PlugType.DOMESTIC),
}
STATUSES = {
    10: ConnectorStatus.AVAILABLE,
    20: ConnectorStatus.OCCUPIED,
    30: ConnectorStatus.OUT_OF_ORDER,
    100: ConnectorStatus.OUT_OF_ORDER,
}
PLANNED_OR_REMOVED_STATUS_IDS = {150, 200, 210}
PUBLISHED_SUBMISSION_IDS = {100, 200}
RESTRICTED_USAGE_ID = 2
MEMBERSHIP_USAGE_ID = 4
CONTRIBUTORS_PROVIDER_ID = 1
# "(Unknown Operator)", "(Private Residence/Individual)" and "(Business Owner at Location)".
UNNAMED_OPERATOR_IDS = {1, 44, 45}
FREE_OF_CHARGE_TEXTS = {"free", "gratis", "gratuit", "gratuito", "kostenlos", "kostenfrei"}


@dataclass
class ReferenceData:
    operators: dict[int, JsonObject] = field(default_factory=dict)
    providers: dict[int, JsonObject] = field(default_factory=dict)


def parse_ocm(streams: Iterator[BinaryIO]) -> Iterator[ParsedItem]:
    reference = ReferenceData()
    for stream in streams:
        outline = read_json_outline(stream)
        if outline and "ConnectionTypes" in outline:
            reference = ReferenceData(
                operators=_index_by_id(stream, "Operators.item"),
                providers=_index_by_id(stream, "DataProviders.item"),
            )
            continue
        for poi in read_json_objects(stream, "item" if outline is None else ""):
            locator = f"point of interest {_get_id(poi, 'ID')}"
            yield from parse_or_reject(partial(_parse_poi, reference), poi, locator)


def _index_by_id(stream: BinaryIO, prefix: str) -> dict[int, JsonObject]:
    return {_get_id(entry, "ID"): entry for entry in read_json_objects(stream, prefix)}


def _get_id(record: JsonObject, key: str) -> int:
    """Return a numeric id. 0 is the format's value for unknown."""
    return int(parse_optional_number(record.get(key)) or 0)


def _get_reference_id(record: JsonObject, name: str) -> int:
    """Read `<name>ID`, or the id of the object `<name>` that verbose records embed."""
    return _get_id(record, f"{name}ID") or _get_id(get_object(record, name), "ID")


def _parse_poi(reference: ReferenceData, poi: JsonObject) -> Iterator[ChargerRow]:
    address = get_object(poi, "AddressInfo")
    connections = get_objects(poi, "Connections")
    existing_connections = [
        connection for connection in connections if not _is_planned_or_removed(connection)
    ]
    yield build_charger_row(
        record_id=parse_numeric_id(poi.get("ID"), "ID"),
        scope=str(_get_reference_id(address, "Country")),
        position=parse_position(address.get("Latitude"), address.get("Longitude")),
        hidden_reason=_find_hidden_reason(poi, connections),
        name=address.get("Title"),
        operator=_find_operator(reference, poi),
        street=address.get("AddressLine1"),
        postcode=address.get("Postcode"),
        city=address.get("Town"),
        usage_cost=None if _is_free_of_charge(poi) else clean_text(poi.get("UsageCost")),
        payment_methods=_find_payment_methods(poi),
        charge_points=[_parse_connection(poi, connection) for connection in existing_connections],
        credit=_find_credit(reference, poi),
        updated_at=get_utc_time(poi, "DateLastStatusUpdate") or get_utc_time(poi, "DateCreated"),
    )


def _is_planned_or_removed(record: JsonObject) -> bool:
    return _get_reference_id(record, "StatusType") in PLANNED_OR_REMOVED_STATUS_IDS


def _find_hidden_reason(poi: JsonObject, connections: list[JsonObject]) -> str | None:
    submission_id = _get_id(poi, "SubmissionStatusTypeID")
    submission_id = submission_id or _get_reference_id(poi, "SubmissionStatus")
    if submission_id and submission_id not in PUBLISHED_SUBMISSION_IDS:
        return "not published"
    has_no_connection_left = bool(connections) and all(map(_is_planned_or_removed, connections))
    if _is_planned_or_removed(poi) or has_no_connection_left:
        return "planned or removed"
    return "not public" if _get_reference_id(poi, "UsageType") == RESTRICTED_USAGE_ID else None


def _find_operator(reference: ReferenceData, poi: JsonObject) -> object:
    embedded = get_object(poi, "OperatorInfo")
    operator_id = _get_id(poi, "OperatorID") or _get_id(embedded, "ID")
    if operator_id == 0 or operator_id in UNNAMED_OPERATOR_IDS:
        return None
    if not embedded and not reference.operators:
        raise FileFormatError("the records are compact, so the reference data file must come first")
    return (embedded or reference.operators.get(operator_id, {})).get("Title")


def _is_free_of_charge(poi: JsonObject) -> bool:
    return (clean_text(poi.get("UsageCost")) or "").lower() in FREE_OF_CHARGE_TEXTS


def _find_payment_methods(poi: JsonObject) -> Iterator[PaymentMethod]:
    if _get_reference_id(poi, "UsageType") == MEMBERSHIP_USAGE_ID:
        yield PaymentMethod.RFID_CARD
    if _is_free_of_charge(poi):
        yield PaymentMethod.FREE


def _find_credit(reference: ReferenceData, poi: JsonObject) -> str | None:
    """Return the name and licence of a third party that provided the record."""
    provider_id = _get_reference_id(poi, "DataProvider")
    if provider_id == CONTRIBUTORS_PROVIDER_ID:
        return None
    provider = get_object(poi, "DataProvider") or reference.providers.get(provider_id, {})
    parts = (clean_text(provider.get(key)) for key in ("Title", "License"))
    return ": ".join(filter(None, parts)) or None


def _parse_connection(poi: JsonObject, connection: JsonObject) -> StoredChargePoint:
    plug_type = PLUG_TYPES.get(_get_reference_id(connection, "ConnectionType"), PlugType.OTHER)
    site_status = STATUSES.get(_get_reference_id(poi, "StatusType"))
    status = STATUSES.get(_get_reference_id(connection, "StatusType"), ConnectorStatus.UNKNOWN)
    return build_charge_point(
        [build_connector(plug_type, parse_optional_number(connection.get("PowerKW")))],
        quantity=parse_quantity(connection.get("Quantity")),
        status=site_status if site_status is ConnectorStatus.OUT_OF_ORDER else status,
        reported_at=get_utc_time(poi, "DateLastStatusUpdate"),
    )

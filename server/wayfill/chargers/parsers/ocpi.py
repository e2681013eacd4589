"""OCPI 2.2.1 locations: a response envelope, a bare array, an `items` page or one location."""

import hashlib
import re
from collections.abc import Iterator
from itertools import chain
from typing import BinaryIO

from wayfill.chargers.models import StoredChargePoint, StoredConnector
from wayfill.chargers.parsers.json_fields import get_object, get_objects, get_utc_time
from wayfill.chargers.parsers.weekly_hours import format_weekly_hours
from wayfill.chargers.records import (
    ChargerRow,
    build_charge_point,
    build_charger_row,
    build_connector,
    parse_optional_number,
)
from wayfill.chargers.vocabulary import ConnectorStatus, PaymentMethod, PlugType
from wayfill.feeds.errors import FileFormatError, RecordError
from wayfill.feeds.fields import clean_text, parse_position
from wayfill.feeds.readers.json import JsonObject, read_json_objects, read_json_outline
from wayfill.feeds.records import ParsedItem, parse_or_reject
from wayfill.opening_hours.expressions import ALWAYS_OPEN

SUCCESS_STATUS_CODES = range(1000, 2000)
HIDDEN_STATUSES = {"PLANNED", "REMOVED"}
STATUSES = {
    "AVAILABLE": ConnectorStatus.AVAILABLE,
    "BLOCKED": ConnectorStatus.OCCUPIED,
    "CHARGING": ConnectorStatus.OCCUPIED,
    "RESERVED": ConnectorStatus.OCCUPIED,
    "INOPERATIVE": ConnectorStatus.OUT_OF_ORDER,
    "OUTOFORDER": ConnectorStatus.OUT_OF_ORDER,
}
# The first prefix of the `standard` that matches decides.
PLUG_TYPES_BY_PREFIX = {
    "IEC_62196_T2_COMBO": PlugType.CCS,
    "IEC_62196_T2": PlugType.TYPE_2,
    "TYPE 2": PlugType.TYPE_2,
    "CHADEMO": PlugType.CHADEMO,
    "TESLA": PlugType.TESLA,
    "IEC_62196_T1_COMBO": PlugType.OTHER,
    "IEC_62196_T1": PlugType.TYPE_1,
    "IEC_62196_T3": PlugType.TYPE_3,
    "IEC_60309": PlugType.CEE,
    "DOMESTIC": PlugType.DOMESTIC,
}
PAYMENT_METHODS = {
    "CREDIT_CARD_PAYABLE": PaymentMethod.CREDIT_CARD,
    "DEBIT_CARD_PAYABLE": PaymentMethod.DEBIT_CARD,
    "RFID_READER": PaymentMethod.RFID_CARD,
    "REMOTE_START_STOP_CAPABLE": PaymentMethod.APP,
}
PHASE_COUNTS = {"DC": 1, "AC_1_PHASE": 1, "AC_2_PHASE": 2, "AC_2_PHASE_SPLIT": 2, "AC_3_PHASE": 3}
MAX_LINE_TO_NEUTRAL_VOLTAGE = 300
# A smaller `max_electric_power` is a placeholder, or in kilowatts against the protocol.
MIN_POWER_W = 1000
WEEKDAY_INDEXES = {float(weekday): weekday - 1 for weekday in range(1, 8)}

_URL_SAFE_ID = re.compile(r"[\w.*-]{1,80}", re.ASCII)


def parse_ocpi(streams: Iterator[BinaryIO]) -> Iterator[ParsedItem]:
    for stream in streams:
        locations = read_json_objects(stream, _find_locations_prefix(stream))
        for number, location in enumerate(locations, start=1):
            locator = f"location {clean_text(str(location.get('id') or f'#{number}'))}"
            yield from parse_or_reject(_parse_location, location, locator)


def count_locations(stream: BinaryIO) -> int:
    return sum(1 for _ in read_json_objects(stream, _find_locations_prefix(stream)))


def _find_locations_prefix(stream: BinaryIO) -> str:
    outline = read_json_outline(stream)
    if outline is None:
        return "item"
    status_code = parse_optional_number(outline.get("status_code"))
    if status_code is not None and int(status_code) not in SUCCESS_STATUS_CODES:
        raise FileFormatError(f"the response has the OCPI error status_code {status_code:g}")
    for key in ("data", "items"):
        if key in outline:
            return f"{key}.item" if outline[key] == [] else key
    if "coordinates" in outline and "uid" not in outline:
        return ""
    if "last_updated" in outline:
        raise FileFormatError(
            "the file is the body of an OCPI push update (PUT or PATCH); expected whole locations"
        )
    raise FileFormatError("expected OCPI locations: an array, or an object with data or items")


def _parse_location(location: JsonObject) -> Iterator[ChargerRow]:
    coordinates = get_object(location, "coordinates")
    all_evses = get_objects(location, "evses")
    evses = [evse for evse in all_evses if _get_token(evse, "status") not in HIDDEN_STATUSES]
    party = "".join(_get_token(location, key) for key in ("country_code", "party_id"))
    times = [get_utc_time(part, "last_updated") for part in (location, *all_evses)]
    yield build_charger_row(
        record_id=_build_record_id(party, location.get("id")),
        scope=party,
        position=parse_position(coordinates.get("latitude"), coordinates.get("longitude")),
        hidden_reason=_find_hidden_reason(location, evses),
        name=location.get("name"),
        operator=_find_operator(location),
        street=location.get("address"),
        postcode=location.get("postal_code"),
        city=location.get("city"),
        opening_hours=_format_opening_times(get_object(location, "opening_times")),
        payment_methods=chain.from_iterable(map(_read_payment_methods, evses)),
        charge_points=map(_parse_evse, evses),
        updated_at=max(filter(None, times), default=None),
    )


def _get_token(record: JsonObject, key: str) -> str:
    """Return an enum value, which publishers write in either case and with stray spaces."""
    return (clean_text(record.get(key)) or "").upper()


def _build_record_id(party: str, location_id: object) -> str:
    if not isinstance(location_id, str | int) or not str(location_id).strip():
        raise RecordError("id is missing", location_id, "id")
    record_id = f"{party}-{str(location_id).strip()}".removeprefix("-")
    if _URL_SAFE_ID.fullmatch(record_id):
        return record_id
    # OCPI allows any printable character in an id, but ours are segments of a URL path.
    return hashlib.sha256(record_id.encode(errors="replace")).hexdigest()[:24]


def _find_hidden_reason(location: JsonObject, evses: list[JsonObject]) -> str | None:
    if str(location.get("publish")).lower() == "false":
        return "not published"
    return None if evses else "planned or removed"


def _find_operator(location: JsonObject) -> str | None:
    names = (get_object(location, key).get("name") for key in ("operator", "suboperator", "owner"))
    return next(filter(None, map(clean_text, names)), None)


def _format_opening_times(times: JsonObject) -> str | None:
    if times.get("twentyfourseven") is True:
        return ALWAYS_OPEN
    return format_weekly_hours(
        (
            WEEKDAY_INDEXES.get(parse_optional_number(hours.get("weekday")) or 0),
            f"{hours.get('period_begin')}-{hours.get('period_end')}",
        )
        for hours in get_objects(times, "regular_hours")
    )


def _read_payment_methods(evse: JsonObject) -> list[PaymentMethod]:
    capabilities = evse.get("capabilities")
    names = map(str, capabilities) if isinstance(capabilities, list) else []
    return list(filter(None, (PAYMENT_METHODS.get(name.strip().upper()) for name in names)))


def _parse_evse(evse: JsonObject) -> StoredChargePoint:
    return build_charge_point(
        [_parse_connector(connector) for connector in get_objects(evse, "connectors")],
        status=STATUSES.get(_get_token(evse, "status"), ConnectorStatus.UNKNOWN),
        reported_at=get_utc_time(evse, "last_updated"),
    )


def _parse_connector(connector: JsonObject) -> StoredConnector:
    standard = _get_token(connector, "standard")
    plug_type = next(
        (plug for prefix, plug in PLUG_TYPES_BY_PREFIX.items() if standard.startswith(prefix)),
        PlugType.OTHER,
    )
    power_w = parse_optional_number(connector.get("max_electric_power")) or 0
    if power_w < MIN_POWER_W:
        power_w = _compute_power_w(connector)
    return build_connector(plug_type, power_w / 1000)


def _compute_power_w(connector: JsonObject) -> float:
    """Return voltage x current x phases, or 0 if one of them is missing."""
    # OCPI 2.1.1 names the fields without "max_".
    voltage = parse_optional_number(connector.get("max_voltage", connector.get("voltage"))) or 0
    current = parse_optional_number(connector.get("max_amperage", connector.get("amperage"))) or 0
    phase_count = PHASE_COUNTS.get(_get_token(connector, "power_type"), 0)
    # The protocol asks for the line-to-neutral voltage, but many send line-to-line (400 V).
    if phase_count == 3 and voltage > MAX_LINE_TO_NEUTRAL_VOLTAGE:
        voltage /= 3**0.5
    power_w = voltage * current * phase_count
    # 3 x 230 V x 32 A is 22.08 kW, which is sold as 22 kW.
    return round(power_w, -3) if power_w >= 10_000 else power_w

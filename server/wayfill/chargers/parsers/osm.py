"""OpenStreetMap's `amenity=charging_station`."""

import re
from collections.abc import Iterator, Mapping

from wayfill.chargers.models import StoredChargePoint, StoredConnector
from wayfill.chargers.records import (
    ChargerRow,
    build_charge_point,
    build_charger_row,
    build_connector,
    parse_quantity,
)
from wayfill.chargers.vocabulary import PaymentMethod, PlugType
from wayfill.feeds.fields import clean_text
from wayfill.osm.features import OsmFeature

PLUG_TYPES = {
    "type2_combo": PlugType.CCS,
    "tesla_supercharger_ccs": PlugType.CCS,
    "type2": PlugType.TYPE_2,
    "type2_cable": PlugType.TYPE_2,
    "chademo": PlugType.CHADEMO,
    "tesla_supercharger": PlugType.TESLA,
    "tesla_destination": PlugType.TESLA,
    "type1": PlugType.TYPE_1,
    "type1_cable": PlugType.TYPE_1,
    **dict.fromkeys(("type3", "type3a", "type3c"), PlugType.TYPE_3),
    **dict.fromkeys(("cee_blue", "cee_red_16a", "cee_red_32a", "cee_red_63a"), PlugType.CEE),
    **dict.fromkeys(
        ("schuko", "typee", "bs1363", "sev1011_t13", "sev1011_t23", "domestic"), PlugType.DOMESTIC
    ),
}
PAYMENT_METHODS = {
    "payment:credit_cards": PaymentMethod.CREDIT_CARD,
    "payment:visa": PaymentMethod.CREDIT_CARD,
    "payment:mastercard": PaymentMethod.CREDIT_CARD,
    "payment:debit_cards": PaymentMethod.DEBIT_CARD,
    "payment:maestro": PaymentMethod.DEBIT_CARD,
    "payment:girocard": PaymentMethod.DEBIT_CARD,
    "payment:membership_card": PaymentMethod.RFID_CARD,
    "authentication:membership_card": PaymentMethod.RFID_CARD,
    "authentication:nfc": PaymentMethod.RFID_CARD,
    "payment:app": PaymentMethod.APP,
    "payment:qr_code": PaymentMethod.APP,
    "authentication:app": PaymentMethod.APP,
    "authentication:plug_and_charge": PaymentMethod.PLUG_AND_CHARGE,
    "payment:cash": PaymentMethod.CASH,
    "payment:coins": PaymentMethod.CASH,
}
LIFECYCLE_KEYS = ("construction", "proposed", "planned", "disused", "abandoned")
CLOSED_ACCESS_VALUES = {"no", "private", "employees"}
KILOWATTS_PER_UNIT = {"w": 0.001, "kw": 1, "kva": 1, "mw": 1000, "": 1}

_POWER = re.compile(r"(\d{1,7}(?:[.,]\d+)?) *([a-z]*)")


def parse_osm_charger(feature: OsmFeature) -> Iterator[ChargerRow]:
    tags = feature.tags
    yield build_charger_row(
        record_id=feature.id,
        position=feature.get_position(),
        hidden_reason=_find_hidden_reason(tags),
        name=tags.get("name"),
        operator=tags.get("operator") or tags.get("brand") or tags.get("network"),
        street=f"{tags['addr:street']} {tags.get('addr:housenumber', '')}"
        if "addr:street" in tags
        else None,
        postcode=tags.get("addr:postcode"),
        city=tags.get("addr:city"),
        opening_hours=clean_text(tags.get("opening_hours")),
        usage_cost=clean_text(tags.get("charge")),
        payment_methods=_find_payment_methods(tags),
        charge_points=_parse_points(tags),
    )


def _find_hidden_reason(tags: Mapping[str, str]) -> str | None:
    if any(tags.get(key, "no") != "no" for key in LIFECYCLE_KEYS):
        return "planned or removed"
    if tags.get("access") in CLOSED_ACCESS_VALUES:
        return "not public"
    car_access = tags.get("motorcar") or tags.get("motor_vehicle") or tags.get("car")
    is_for_bicycles = tags.get("bicycle") in {"yes", "designated"}
    has_car_socket = any(
        f"socket:{name}" in tags for name, plug in PLUG_TYPES.items() if plug != PlugType.DOMESTIC
    )
    if car_access == "no" or (is_for_bicycles and car_access is None and not has_car_socket):
        return "not for cars"
    return None


def _find_payment_methods(tags: Mapping[str, str]) -> Iterator[PaymentMethod]:
    yield from (method for key, method in PAYMENT_METHODS.items() if tags.get(key) == "yes")
    if tags.get("fee") == "no":
        yield PaymentMethod.FREE


def _parse_points(tags: Mapping[str, str]) -> list[StoredChargePoint]:
    socket_names = [
        name for name in PLUG_TYPES if tags.get(f"socket:{name}", "no") not in {"no", "0"}
    ]
    # The station's output is that of a socket only if there is no other kind of socket.
    default_output = tags.get("charging_station:output", "") if len(socket_names) == 1 else ""
    points = [
        build_charge_point(
            [_parse_connector(name, tags.get(f"socket:{name}:output", default_output))],
            quantity=parse_quantity(tags[f"socket:{name}"]),
        )
        for name in socket_names
    ]
    if not points and "capacity" in tags:
        return [build_charge_point([], quantity=parse_quantity(tags["capacity"]))]
    return points


def _parse_connector(socket_name: str, output: str) -> StoredConnector:
    """Take the highest of the values in `output`, such as "11 kW;22 kW"."""
    powers = [
        float(number.replace(",", ".")) * KILOWATTS_PER_UNIT[unit]
        for number, unit in _POWER.findall(output.lower())
        if unit in KILOWATTS_PER_UNIT
    ]
    return build_connector(PLUG_TYPES[socket_name], max(powers, default=None))

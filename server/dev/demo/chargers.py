"""Chargers: an OCPI feed whose statuses depend on the time, and a community list with tariffs."""

import json
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from random import Random

from sqlalchemy import Connection

from dev.demo.extract import DemoPlace, load_demo_region
from dev.demo.importing import import_demo_text

STATUS_INTERVAL_S = 900
STATUS_WEIGHTS = {"AVAILABLE": 66, "CHARGING": 31, "OUTOFORDER": 3}
# The OCPI standard and the Open Charge Map id of each plug.
PLUG_CODES = {
    "CCS": ("IEC_62196_T2_COMBO", 33),
    "Type 2": ("IEC_62196_T2", 25),
    "CHAdeMO": ("CHADEMO", 2),
    "Schuko": ("DOMESTIC_F", 28),
}
CARDS = ("CREDIT_CARD_PAYABLE", "DEBIT_CARD_PAYABLE")
RFID_AND_APP = ("RFID_READER", "REMOTE_START_STOP_CAPABLE")
DAYTIME_HOURS = [
    {"weekday": weekday, "period_begin": "07:00", "period_end": "22:00"} for weekday in range(1, 7)
]

type Point = Mapping[str, float]
"""Power in kW by plug."""


@dataclass(frozen=True)
class SiteKind:
    operator: str
    venues: tuple[str, ...]
    points: tuple[Point, ...]
    capabilities: tuple[str, ...]
    tariff: str
    is_always_open: bool = True
    has_live_status: bool = True


HUB = SiteKind("Voltara", ("Ladepark",), ({"CCS": 300},) * 4, CARDS + RFID_AND_APP, "0.69 €/kWh")
MIXED_HUB = SiteKind(
    "Amperia",
    ("Schnellladen", "Autohof"),
    ({"CCS": 150}, {"CCS": 150, "CHAdeMO": 50}, {"Type 2": 22}),
    CARDS + RFID_AND_APP,
    "DC 0.64 €/kWh, AC 0.49 €/kWh",
)
SHOP = SiteKind(
    "Markt Mobil",
    ("Supermarkt", "Baumarkt"),
    ({"CCS": 50, "CHAdeMO": 50}, {"Type 2": 43}),
    RFID_AND_APP,
    "0.44 €/kWh",
    is_always_open=False,
)
KERBSIDE = SiteKind(
    "Seestrom",
    ("Rathaus", "Bahnhof", "Marktplatz", "Schule"),
    ({"Type 2": 22},) * 2,
    RFID_AND_APP,
    "0.45 €/kWh",
)
CAR_PARK = SiteKind(
    "Parkstrom Bodensee", ("Parkhaus",), ({"Type 2": 11},) * 6, ("RFID_READER",), "0.42 €/kWh"
)
GUEST_HOUSE = SiteKind(
    "Gastladen",
    ("Hotel", "Gasthof"),
    ({"Type 2": 11}, {"Schuko": 2.3}),
    (),
    "Free",
    has_live_status=False,
)
TOWN_KINDS = (KERBSIDE, MIXED_HUB, CAR_PARK, SHOP, HUB, GUEST_HOUSE, KERBSIDE)


@dataclass(frozen=True)
class DemoSite:
    number: int
    name: str
    place: DemoPlace
    kind: SiteKind


@cache
def list_sites() -> list[DemoSite]:
    region = load_demo_region()
    places = region.sample_addresses(14, "chargers", "Konstanz")
    others = region.sample_addresses(200, "chargers")
    places += [place for place in others if place.tags["addr:city"] != "Konstanz"][:80]
    kinds = [TOWN_KINDS[index % len(TOWN_KINDS)] for index in range(len(places))]
    motorway_places = [place for place in region.fuel_stations if "addr:city" not in place.tags]
    return [
        DemoSite(number, _build_name(number, place, kind), place, kind)
        for number, (place, kind) in enumerate(
            [*zip(places, kinds, strict=True), *((place, HUB) for place in motorway_places)], 1
        )
    ]


def load_charger_statuses(connection: Connection, now: datetime) -> None:
    locations = [_build_location(site, now) for site in list_sites() if site.kind.has_live_status]
    import_demo_text(connection, "ocpi", json.dumps({"data": locations}), now)


def load_charger_listings(connection: Connection, now: datetime) -> None:
    import_demo_text(connection, "ocm", json.dumps(list(map(_build_poi, list_sites()))), now)


def _build_name(number: int, place: DemoPlace, kind: SiteKind) -> str:
    venue = kind.venues[number // len(TOWN_KINDS) % len(kind.venues)]
    return f"{venue} {place.tags['addr:street']}"


def _format_street(place: DemoPlace) -> str:
    return f"{place.tags['addr:street']} {place.tags.get('addr:housenumber', '')}".strip()


def _build_location(site: DemoSite, now: datetime) -> dict[str, object]:
    return {
        "id": str(site.number),
        "name": site.name,
        "address": _format_street(site.place),
        "postal_code": site.place.tags.get("addr:postcode"),
        "city": site.place.tags.get("addr:city"),
        "coordinates": {"latitude": site.place.lat, "longitude": site.place.lng},
        "operator": {"name": site.kind.operator},
        "opening_times": {
            "twentyfourseven": site.kind.is_always_open,
            "regular_hours": [] if site.kind.is_always_open else DAYTIME_HOURS,
        },
        "evses": [_build_evse(site, index, now) for index in range(len(site.kind.points))],
    }


def _build_evse(site: DemoSite, index: int, now: datetime) -> dict[str, object]:
    # Each point has its own phase, so that a few change at every import.
    phase_s = Random(f"phase {site.number} {index}").randrange(STATUS_INTERVAL_S)
    changed_at = int(now.timestamp()) - (int(now.timestamp()) - phase_s) % STATUS_INTERVAL_S
    random = Random(f"status {site.number} {index} {changed_at}")
    return {
        "status": random.choices(list(STATUS_WEIGHTS), list(STATUS_WEIGHTS.values()))[0],
        "last_updated": datetime.fromtimestamp(changed_at, now.tzinfo).isoformat(),
        "capabilities": site.kind.capabilities,
        "connectors": [
            {"standard": PLUG_CODES[plug][0], "max_electric_power": power_kw * 1000}
            for plug, power_kw in site.kind.points[index].items()
        ],
    }


def _build_poi(site: DemoSite) -> dict[str, object]:
    return {
        "ID": site.number,
        "OperatorInfo": {"ID": 1000, "Title": site.kind.operator},
        "UsageCost": site.kind.tariff,
        "AddressInfo": {
            "Title": site.name,
            "AddressLine1": _format_street(site.place),
            "Postcode": site.place.tags.get("addr:postcode"),
            "Town": site.place.tags.get("addr:city"),
            "Latitude": site.place.lat,
            "Longitude": site.place.lng,
        },
        "Connections": [
            {"ConnectionTypeID": PLUG_CODES[plug][1], "PowerKW": power_kw}
            for point in site.kind.points
            for plug, power_kw in point.items()
        ],
    }

"""Incidents and flow readings that are current whenever they are loaded.

The trip from Konstanz to Singen passes roadworks, a jam and an accident, in this order.
"""

from collections.abc import Iterator
from datetime import datetime, timedelta

from sqlalchemy import Connection

from dev.demo import datex
from dev.demo.extract import load_demo_region
from dev.demo.importing import import_demo_text
from dev.demo.region.geometry import LatLng

FLOW_ROADS = ("B 33", "B 33n", "B 31", "L 220", "L 221", "13", "14", "A7", "A1", "A 96", "B 30")
POINTS_PER_SITE = 20
FREE_FLOW_SPEED_KMH = 80
SLOW_SPEED_KMH = 42
# Every n-th site of these roads is slow.
SLOW_SITE_INTERVALS = {"B 33": 7, "B 33n": 5, "13": 6, "L 221": 3, "A7": 4}


def format_section(road: str, start: LatLng, end: LatLng) -> str:
    return datex.format_line(load_demo_region().get_road_section(road, start, end), road)


def generate_situations(now: datetime) -> Iterator[str]:
    hour = now.replace(minute=0, second=0, microsecond=0)
    yield datex.format_situation(
        "roadworks",
        "MaintenanceWorks",
        format_section("B 33", (47.684, 9.152), (47.691, 9.138)) + datex.BOTH_DIRECTIONS,
        starts_at=hour - timedelta(days=9),
        ends_at=hour + timedelta(days=26),
        comments={
            "en": "Resurfacing, lanes narrowed in both directions",
            "de": "Fahrbahnerneuerung, verengte Fahrstreifen in beiden Richtungen",
        },
    )
    yield datex.format_situation(
        "jam",
        "AbnormalTraffic",
        format_section("B 33", (47.703, 9.108), (47.713, 9.083)),
        details=datex.QUEUING_TRAFFIC,
        starts_at=hour - timedelta(minutes=25),
        delay_s=240,
        comments={
            "en": "Queue before Allensbach, towards Singen",
            "de": "Stau vor Allensbach in Richtung Singen",
        },
    )
    yield datex.format_situation(
        "accident",
        "Accident",
        format_section("B 33", (47.755, 8.885), (47.757, 8.872)),
        starts_at=hour - timedelta(minutes=10),
        delay_s=120,
    )
    yield datex.format_situation(
        "closure",
        datex.CLOSURE_TYPE,
        format_section("L 219", (47.692, 9.182), (47.701, 9.179)) + datex.BOTH_DIRECTIONS,
        details=datex.ROAD_CLOSED,
        starts_at=hour - timedelta(days=1),
        ends_at=hour + timedelta(days=2),
        comments={
            "en": "Bridge repairs between Konstanz and Litzelstetten",
            "de": "Brückenarbeiten zwischen Konstanz und Litzelstetten",
        },
    )
    yield datex.format_situation(
        "announced-roadworks",
        "ConstructionWorks",
        format_section("A7", (47.640, 9.122), (47.628, 9.110)),
        starts_at=hour + timedelta(days=3),
        ends_at=hour + timedelta(days=12),
    )


def generate_sites() -> Iterator[tuple[str, str, float]]:
    """Yield the id, the location and the speed of each site."""
    for road in FLOW_ROADS:
        for direction, line in enumerate(load_demo_region().road_lines[road]):
            for number, start in enumerate(range(0, len(line) - 1, POINTS_PER_SITE), start=1):
                is_slow = road in SLOW_SITE_INTERVALS and number % SLOW_SITE_INTERVALS[road] == 0
                location = datex.format_line(line[start : start + POINTS_PER_SITE + 1])
                speed_kmh = SLOW_SPEED_KMH if is_slow else FREE_FLOW_SPEED_KMH
                yield f"{road}/{direction}/{number}", location, speed_kmh


def load_traffic(connection: Connection, now: datetime) -> None:
    sites = list(generate_sites())
    publications = {
        "SituationPublication": generate_situations(now),
        "MeasurementSiteTablePublication": (
            datex.format_site(site_id, location) for site_id, location, _ in sites
        ),
        "MeasuredDataPublication": (
            datex.format_speed_reading(site_id, speed_kmh, now, FREE_FLOW_SPEED_KMH)
            for site_id, _, speed_kmh in sites
        ),
    }
    for type_name, records in publications.items():
        document = datex.format_publication(type_name, records, now)
        import_demo_text(connection, "datex", document, now)

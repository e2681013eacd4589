"""A position's time zone, and the country whose public holidays apply in it."""

from functools import cache
from importlib.resources import files

import tzfpy


def find_time_zone(lat: float, lng: float) -> str:
    """Return the IANA time zone name. The first call loads the zone polygons."""
    return tzfpy.get_tz(lng, lat) or "UTC"


def get_zone_country(time_zone: str) -> str | None:
    return _load_zone_countries().get(time_zone)


@cache
def _load_zone_countries() -> dict[str, str]:
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines()
    rows = (line.split("\t") for line in lines if not line.startswith("#"))
    return {zone: country_code for country_code, _, zone, *_ in rows}

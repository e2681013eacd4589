"""Parses OpenStreetMap's height and weight limits."""

import re
from collections.abc import Mapping
from typing import NamedTuple

METRES_PER_INCH = 0.0254
INCHES_PER_FOOT = 12
METRES_PER_UNIT = {"": 1.0, "m": 1.0, "cm": 0.01, "ft": METRES_PER_INCH * INCHES_PER_FOOT}
TONNES_PER_UNIT = {"": 1.0, "t": 1.0, "kg": 0.001, "st": 0.907185, "lbs": 0.000453592}
QUANTITY_PATTERN = re.compile(r"(\d{1,6}(?:[.,]\d+)?) ?([a-z]*)")
FEET_AND_INCHES_PATTERN = re.compile(r"(\d{1,2})' ?(?:(\d{1,2})\")?")


class Limits(NamedTuple):
    max_height_m: float | None
    max_weight_t: float | None


def parse_limits(tags: Mapping[str, str]) -> Limits:
    """Values without a number, such as "default" and "none", set no limit."""
    heights_m = [parse_height_m(tags.get(key, "")) for key in ("maxheight", "maxheight:physical")]
    return Limits(
        max_height_m=min(filter(None, heights_m), default=None),
        max_weight_t=parse_quantity(tags.get("maxweight", ""), TONNES_PER_UNIT),
    )


def parse_height_m(value: str) -> float | None:
    if match := FEET_AND_INCHES_PATTERN.fullmatch(value):
        inches = int(match[1]) * INCHES_PER_FOOT + int(match[2] or 0)
        return round(inches * METRES_PER_INCH, 2)
    return parse_quantity(value, METRES_PER_UNIT)


def parse_quantity(value: str, unit_factors: Mapping[str, float]) -> float | None:
    match = QUANTITY_PATTERN.fullmatch(value.strip().lower())
    if match is None or match[2] not in unit_factors:
        return None
    return round(float(match[1].replace(",", ".")) * unit_factors[match[2]], 2) or None

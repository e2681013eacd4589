"""Recognizes pasted coordinates: decimal degrees, degrees with minutes and seconds, map links."""

import re

from wayfill.schemas import Position

_DECIMAL_PATTERNS = (
    re.compile(r"^\(?\s*([-+]?\d+\.\d+)°?\s*[,;/\s]\s*([-+]?\d+\.\d+)°?\s*\)?$"),
    re.compile(r"^\(?\s*([-+]?\d+,\d+)°?(?:[,;]?\s+|;)([-+]?\d+,\d+)°?\s*\)?$"),
    re.compile(r"^(?:geo:|https?://\S*?[@=])(-?\d+\.\d+)(?:,|%2C)(-?\d+\.\d+)", re.IGNORECASE),
)
_NUMBER = r"\d+(?:[.,]\d+)?"
_ANGLE = rf"({_NUMBER})(?:\s*°\s*(?:({_NUMBER})\s*'\s*(?:({_NUMBER})\s*(?:\"|''))?)?)?"
# O is east in German and west in the Romance languages, so it is not accepted.
_HEMISPHERE_LAST = re.compile(rf"{_ANGLE}\s*([NS])[,;\s]*{_ANGLE}\s*([EW])")
_HEMISPHERE_FIRST = re.compile(rf"([NS])\s*{_ANGLE}[,;\s]*([EW])\s*{_ANGLE}")
_ASCII_SYMBOLS = str.maketrans("\u2212\u2032\u2019\u2033\u201d\u00ba", "-''\"\"°")


def parse_coordinates(text: str) -> Position | None:
    degrees = _parse_degrees(text.strip().translate(_ASCII_SYMBOLS))
    if degrees is None or abs(degrees[0]) > 90 or abs(degrees[1]) > 180:
        return None
    return Position(lat=degrees[0], lng=degrees[1])


def _parse_degrees(text: str) -> tuple[float, float] | None:
    for pattern in _DECIMAL_PATTERNS:
        if match := pattern.match(text):
            return _parse_number(match[1]), _parse_number(match[2])
    if match := _HEMISPHERE_LAST.fullmatch(text.upper()):
        return _parse_angle(*match.group(4, 1, 2, 3)), _parse_angle(*match.group(8, 5, 6, 7))
    if match := _HEMISPHERE_FIRST.fullmatch(text.upper()):
        return _parse_angle(*match.group(1, 2, 3, 4)), _parse_angle(*match.group(5, 6, 7, 8))
    return None


def _parse_angle(hemisphere: str, degrees: str, minutes: str | None, seconds: str | None) -> float:
    angle = _parse_number(degrees) + _parse_number(minutes) / 60 + _parse_number(seconds) / 3600
    return -angle if hemisphere in "SW" else angle


def _parse_number(text: str | None) -> float:
    return float(text.replace(",", ".")) if text else 0

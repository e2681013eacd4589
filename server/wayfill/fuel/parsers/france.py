"""`fuel-fr`: the XML snapshot of prix-carburants.gouv.fr."""

from collections.abc import Iterator
from typing import BinaryIO
from zoneinfo import ZoneInfo

from wayfill.feeds.errors import RecordError
from wayfill.feeds.fields import parse_identifier, parse_iso_time, parse_position
from wayfill.feeds.readers.xml import XmlElement, read_xml_elements
from wayfill.feeds.records import ParsedItem, Rejection, parse_or_reject
from wayfill.fuel.enums import FuelType
from wayfill.fuel.records import build_price, build_station
from wayfill.opening_hours.expressions import ALWAYS_OPEN, build_weekly_expression, format_period
from wayfill.schemas import BoundingBox

TIME_ZONE = ZoneInfo("Europe/Paris")
BOUNDS = BoundingBox(west=-5.3, south=41.2, east=9.7, north=51.2)
UNITS_PER_DEGREE = 100_000
FUEL_TYPES = {
    "E10": FuelType.E10,
    "SP95": FuelType.E5,
    "Gazole": FuelType.DIESEL,
    "GPLc": FuelType.LPG,
}


def parse_french_feed(streams: Iterator[BinaryIO]) -> Iterator[ParsedItem]:
    for stream in streams:
        for element in read_xml_elements(stream, ["pdv_liste"], ["pdv"]):
            yield from parse_or_reject(_parse_station, element, f"line {element.sourceline}")


def _parse_station(element: XmlElement) -> Iterator[ParsedItem]:
    station_id = parse_identifier(element.get("id"), "id")
    price_elements = list(element.iterchildren("prix"))
    last_report = max((_get_time_text(price, "maj") for price in price_elements), default="")
    # Some closures are never ended; a later price shows that the station has reopened.
    if any(
        _is_ongoing(closure) and _get_time_text(closure, "debut") >= last_report
        for closure in element.iterchildren("fermeture")
    ):
        raise RecordError("station is closed")
    yield build_station(
        station_id,
        parse_position(element.get("latitude"), element.get("longitude"), BOUNDS, UNITS_PER_DEGREE),
        street=element.findtext("adresse"),
        postcode=element.get("cp"),
        city=element.findtext("ville"),
        opening_hours=_convert_hours(element.find("horaires")),
    )
    shortage_starts = {
        shortage.get("nom"): _get_time_text(shortage, "debut")
        for shortage in element.iterchildren("rupture")
        if _is_ongoing(shortage)
    }
    for price in price_elements:
        fuel_name = price.get("nom", "")
        is_sold_out = _get_time_text(price, "maj") < shortage_starts.get(fuel_name, "")
        if fuel_name in FUEL_TYPES and not is_sold_out:
            yield _parse_price(station_id, FUEL_TYPES[fuel_name], price)


def _get_time_text(element: XmlElement, attribute: str) -> str:
    """Return a local time in a form that sorts chronologically; "" if it is missing."""
    return element.get(attribute, "").replace("T", " ")


def _is_ongoing(element: XmlElement) -> bool:
    return bool(element.get("debut")) and not element.get("fin")


def _parse_price(station_id: str, fuel_type: FuelType, element: XmlElement) -> ParsedItem:
    try:
        updated_at = parse_iso_time(element.get("maj", ""), "maj", TIME_ZONE)
    except RecordError as error:
        return Rejection.from_error(error, f"line {element.sourceline}")
    value = element.get("valeur", "")
    # Archives give thousandths of a euro.
    is_thousandths = value.isdecimal() and len(value) in (3, 4)
    euros = int(value) / 1000 if is_thousandths else value
    return build_price(station_id, fuel_type, euros, updated_at)


def _convert_hours(hours: XmlElement | None) -> str | None:
    if hours is None:
        return None
    if hours.get("automate-24-24") == "1":
        return ALWAYS_OPEN
    try:
        return build_weekly_expression(
            {
                int(day.get("id", "")) - 1: _convert_day(day)
                for day in hours.iterchildren("jour")
                if day.get("ferme") != "1"
            }
        )
    except ValueError:
        return None


def _convert_day(day: XmlElement) -> list[str]:
    periods = [
        format_period(period.get("ouverture", ""), period.get("fermeture", ""))
        for period in day.iterchildren("horaire")
    ]
    # The reporting form's default value stands for hours that were not entered.
    if not periods or "01:00-01:00" in periods:
        raise ValueError("the day is open, but its hours are not given")
    return periods

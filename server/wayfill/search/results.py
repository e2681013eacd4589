"""Builds the API's results from index rows."""

from dataclasses import dataclass

from wayfill.geometry import measure_distance_m
from wayfill.schemas import Position
from wayfill.search.schemas import SearchCategory, SearchKind, SearchResult

NUMBER_FIRST_COUNTRIES = {
    "AU", "CA", "FR", "GB", "GG", "GI", "IE", "IM", "JE", "LU", "MC", "MT", "NZ", "US",
}  # fmt: skip
# Generalised outlines cut off parts of the coast.
MAX_COUNTRY_DISTANCE_DEGREES = 0.02


@dataclass(frozen=True, slots=True)
class IndexRow:
    """An entry. A street with `house_number` has the postcode and position of that address."""

    target_id: str
    kind: str
    category: str | None
    names: list[str]
    street: str | None
    town: str | None
    postcode: str | None
    lat: float
    lng: float
    house_number: str | None
    country: str | None
    """Looked up only for a row with `house_number`."""


def select_address_country(house_number: str) -> str:
    """Return the SQL for the country of the row `entry`, unless the SQL `house_number` is null."""
    point = "ST_Point(entry.lng, entry.lat, 4326)"
    return f"""CASE WHEN {house_number} IS NOT NULL THEN (
        SELECT code FROM country_parts
        WHERE ST_DWithin(geometry, {point}, {MAX_COUNTRY_DISTANCE_DEGREES})
        ORDER BY ST_Distance(geometry, {point}), is_exact DESC LIMIT 1
    ) END"""


def build_result(row: IndexRow, origin: Position | None) -> SearchResult:
    result_id, kind, name = row.target_id, SearchKind(row.kind), row.names[0]
    street = row.street and _add_house_number(row.street, row)
    if kind is SearchKind.STREET and row.house_number:
        result_id = f"{row.target_id}/{row.house_number}"
        kind, name = SearchKind.ADDRESS, _add_house_number(name, row)
    town = row.town if row.town != name else None
    return SearchResult(
        id=result_id,
        kind=kind,
        category=SearchCategory(row.category) if row.category else None,
        label=_join_parts(", ", name, town),
        name=name,
        detail=_join_parts(", ", street, _join_parts(" ", row.postcode, town)) or None,
        lat=row.lat,
        lng=row.lng,
        distance_m=_get_distance_m(origin, row.lat, row.lng),
    )


def build_coordinates_result(
    position: Position, detail: str | None, origin: Position | None
) -> SearchResult:
    name = f"{position.lat:.5f}, {position.lng:.5f}"
    return SearchResult(
        id=f"geo:{position.lat:.5f},{position.lng:.5f}",
        kind=SearchKind.COORDINATES,
        category=None,
        label=name,
        name=name,
        detail=detail,
        lat=position.lat,
        lng=position.lng,
        distance_m=_get_distance_m(origin, position.lat, position.lng),
    )


def _add_house_number(street: str, row: IndexRow) -> str:
    if row.country in NUMBER_FIRST_COUNTRIES:
        return _join_parts(" ", row.house_number, street)
    return _join_parts(" ", street, row.house_number)


def _get_distance_m(origin: Position | None, lat: float, lng: float) -> int | None:
    return round(measure_distance_m(origin.lat, origin.lng, lat, lng)) if origin else None


def _join_parts(separator: str, *parts: str | None) -> str:
    return separator.join(part for part in parts if part)

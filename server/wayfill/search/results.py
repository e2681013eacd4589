"""Builds the API's results from index rows."""

from dataclasses import dataclass

from wayfill.geometry import measure_distance_m
from wayfill.schemas import Position
from wayfill.search.schemas import SearchCategory, SearchKind, SearchResult


@dataclass(frozen=True, slots=True)
class IndexRow:
    """An entry. With `house_number`, the postcode and position are those of that address."""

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


def build_result(row: IndexRow, origin: Position | None) -> SearchResult:
    result_id, kind, name = row.target_id, SearchKind(row.kind), row.names[0]
    if row.house_number:
        result_id = f"{row.target_id}/{row.house_number}"
        kind, name = SearchKind.ADDRESS, f"{name} {row.house_number}"
    town = row.town if row.town != name else None
    return SearchResult(
        id=result_id,
        kind=kind,
        category=SearchCategory(row.category) if row.category else None,
        label=_join_parts(", ", name, town),
        name=name,
        detail=_join_parts(", ", row.street, _join_parts(" ", row.postcode, town)) or None,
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


def _get_distance_m(origin: Position | None, lat: float, lng: float) -> int | None:
    return round(measure_distance_m(origin.lat, origin.lng, lat, lng)) if origin else None


def _join_parts(separator: str, *parts: str | None) -> str:
    return separator.join(part for part in parts if part)

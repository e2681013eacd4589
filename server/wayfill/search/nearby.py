"""Lookups by position: reverse geocoding and sights."""

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.schemas import Position
from wayfill.search.results import IndexRow, build_result, select_address_country
from wayfill.search.schemas import SearchResult, SightsQuery

MAX_ADDRESS_DISTANCE_M = 50
MAX_STREET_DISTANCE_M = 150
MAX_TOWN_DISTANCE_M = 15_000

_POINT = "CAST(ST_Point(:lng, :lat, 4326) AS geography)"
_NAME_COLUMNS = "target_id, kind, category, names, street, town"
_ENTRY_COLUMNS = f"""
    {_NAME_COLUMNS}, postcode, lat, lng, house_number, {select_address_country("house_number")}
"""
_SELECT_ENTRIES = f"SELECT {_ENTRY_COLUMNS} FROM search_entries AS entry"

# Append runs its branches in order and stops at the first row.
_FIND_NEAREST = text(f"""
    (
        SELECT {_NAME_COLUMNS}, coalesce(address.postcode, entry.postcode),
               address.lat, address.lng, address.house_number,
               {select_address_country("address.house_number")}
        FROM search_addresses AS address JOIN search_entries AS entry ON entry.id = entry_id
        WHERE ST_DWithin(location, {_POINT}, {MAX_ADDRESS_DISTANCE_M}, false)
        ORDER BY ST_Distance(location, {_POINT}, false) LIMIT 1
    ) UNION ALL (
        {_SELECT_ENTRIES}
        WHERE kind = 'STREET' AND ST_DWithin(shape, {_POINT}, {MAX_STREET_DISTANCE_M}, false)
        ORDER BY ST_Distance(shape, {_POINT}, false) LIMIT 1
    ) UNION ALL (
        {_SELECT_ENTRIES}
        WHERE kind = 'TOWN' AND ST_DWithin(shape, {_POINT}, {MAX_TOWN_DISTANCE_M}, false)
        ORDER BY ST_Distance(shape, {_POINT}, false) LIMIT 1
    )
    LIMIT 1
""")

_FIND_SIGHTS = text(f"""
    WITH sights AS (
        SELECT DISTINCT ON (names[1]) *, ST_Distance(shape, {_POINT}, false) AS distance_m
        FROM search_entries
        WHERE kind = 'SIGHT' AND ST_DWithin(shape, {_POINT}, :radius_m, false)
        ORDER BY names[1], importance DESC, distance_m
    ), best AS (
        SELECT * FROM sights ORDER BY importance - 0.3 * distance_m / :radius_m DESC LIMIT :limit
    )
    SELECT {_ENTRY_COLUMNS} FROM best AS entry ORDER BY distance_m
""")


async def reverse_geocode(connection: AsyncConnection, position: Position) -> SearchResult | None:
    """Return the nearest address, else street, else town, each within its distance limit."""
    row = (await connection.execute(_FIND_NEAREST, position.model_dump())).first()
    return build_result(IndexRow(*row), position) if row else None


async def find_sights(connection: AsyncConnection, query: SightsQuery) -> list[SearchResult]:
    """Return the most notable sights within the radius, nearest first."""
    parameters = {
        "lat": query.lat,
        "lng": query.lng,
        "radius_m": query.radius_km * 1000,
        "limit": query.limit,
    }
    rows = await connection.execute(_FIND_SIGHTS, parameters)
    return [build_result(IndexRow(*row), query) for row in rows]

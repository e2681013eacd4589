"""Road distances to stations and back, from Valhalla's matrix API."""

import asyncio
from collections.abc import Sequence

from wayfill.best_value.ranking import Offer
from wayfill.routing.valhalla.client import ValhallaClient
from wayfill.schemas import Position

type Location = dict[str, float]


async def fetch_distances_km(
    client: ValhallaClient, sources: list[Location], targets: list[Location]
) -> list[float | None]:
    """Return the matrix in row-major order, with None for an unreachable pair."""
    request = {
        "sources": sources,
        "targets": targets,
        "costing": "auto",
        # A fare or toll is not part of the computed cost, and would cancel the saving.
        "costing_options": {"auto": {"exclude_ferries": True, "exclude_tolls": True}},
        "verbose": False,
    }
    response = await client.post_json("sources_to_targets", request)
    return [distance for row in response["sources_to_targets"]["distances"] for distance in row]


async def fetch_round_trips_m(
    client: ValhallaClient, origin: Position, offers: Sequence[Offer]
) -> list[float | None]:
    origins = [{"lat": origin.lat, "lon": origin.lng}]
    stations = [{"lat": offer.lat, "lon": offer.lng} for offer in offers]
    outbound_km, return_km = await asyncio.gather(
        fetch_distances_km(client, origins, stations), fetch_distances_km(client, stations, origins)
    )
    return [
        None if outbound is None or inbound is None else (outbound + inbound) * 1000
        for outbound, inbound in zip(outbound_km, return_km, strict=True)
    ]

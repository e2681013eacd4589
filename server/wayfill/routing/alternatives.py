"""Asks the engine, concurrently, for the routes that could win a label or be an alternative."""

import asyncio
from dataclasses import replace
from itertools import chain

import numpy as np

from wayfill.routing.geometry import measure_distances_m
from wayfill.routing.route import Route, join_legs
from wayfill.routing.valhalla import messages_pb2 as messages
from wayfill.routing.valhalla.client import ValhallaClient
from wayfill.routing.valhalla.query import EngineQuery, Objective

ALTERNATE_COUNT = 2
OPTIONAL_SEARCH_TIMEOUT_SHARE = 0.4


async def fetch_alternatives(
    client: ValhallaClient, query: EngineQuery, timeout_s: float
) -> list[Route]:
    """Return distinct routes, the engine's best by time first, or nothing if there is no route."""
    objectives = [Objective.DISTANCE]
    if query.costing in (messages.AUTO, messages.MOTORCYCLE):
        objectives.append(Objective.ENERGY)
    fastest_routes, *other_routes = await asyncio.gather(
        fetch_fastest_routes(client, query),
        *(
            fetch_optional_routes(client, replace(query, objective=each), timeout_s)
            for each in objectives
        ),
    )
    routes_by_path: dict[bytes, Route] = {}
    for route in chain(fastest_routes, *other_routes):
        routes_by_path.setdefault(route.coordinates.tobytes(), route)
    return list(routes_by_path.values())


async def fetch_optional_routes(
    client: ValhallaClient, query: EngineQuery, timeout_s: float
) -> list[Route]:
    """A search that shuns motorways can be slow on a long trip, and must not fail the request."""
    try:
        async with asyncio.timeout(timeout_s * OPTIONAL_SEARCH_TIMEOUT_SHARE):
            return await client.fetch_routes(query)
    except TimeoutError:
        return []


async def fetch_fastest_routes(client: ValhallaClient, query: EngineQuery) -> list[Route]:
    """The engine has no alternates for a trip with stops, so its longest leg is varied."""
    if len(query.stops) == 2:
        return await client.fetch_routes(replace(query, alternate_count=ALTERNATE_COUNT))
    stops = np.array([stop.position for stop in query.stops])
    leg_index = int(measure_distances_m(stops[:-1], stops[1:]).argmax())
    leg_query = replace(query, stops=query.stops[leg_index : leg_index + 2])
    routes, leg_routes = await asyncio.gather(
        client.fetch_routes(query), fetch_fastest_routes(client, leg_query)
    )
    return routes + [
        join_legs([*route.legs[:leg_index], *leg_route.legs, *route.legs[leg_index + 1 :]])
        for route in routes
        for leg_route in leg_routes[1:]
    ]

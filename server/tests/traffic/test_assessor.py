"""What one request's assessor remembers between its rounds."""

import asyncio

import numpy as np

from tests.support.traffic import format_closure, format_endpoints
from wayfill.database import create_api_engine
from wayfill.routing.route import SEGMENT_DTYPE, Leg, join_legs
from wayfill.routing.traffic.assessor import TrafficAssessor

# Its middle lies 380 m east of the straight line between its ends.
WINDING_ROAD = [(47.000, 9.000), (47.005, 9.005), (47.015, 9.005), (47.020, 9.000)]


def build_route(positions):
    segment_count = len(positions) - 1
    segments = np.zeros(segment_count, SEGMENT_DTYPE)
    durations_s = np.full(segment_count, 60.0)
    return join_legs([Leg(np.array(positions)[:, ::-1], segments, durations_s, [], [])])


async def assess_in_rounds(database_url, now, routes):
    assessor, database = TrafficAssessor(now), create_api_engine(database_url, pool_size=1)
    try:
        async with database.connect() as connection:
            return [(await assessor.assess_routes(connection, [route]))[0] for route in routes]
    finally:
        await database.dispose()


def test_later_route_that_joins_between_the_endpoints_is_closed(database_url, clock, publish):
    publish(format_closure(format_endpoints(WINDING_ROAD[0], WINDING_ROAD[-1])))
    routes = [build_route(WINDING_ROAD), build_route(WINDING_ROAD[1:3])]

    _, later_effects = asyncio.run(assess_in_rounds(database_url, clock(), routes))

    assert later_effects.closed_mask.all()

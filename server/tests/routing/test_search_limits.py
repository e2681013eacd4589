"""A continental trip can exhaust the time, the attempts or the blocked points of a request."""

import pytest

from dev.demo import landmarks
from tests.support.routing import calculate_routes, list_country_codes, list_notice_codes
from wayfill.routing import exclusions, finder
from wayfill.routing.errors import EngineTimeoutError
from wayfill.routing.roads import queries
from wayfill.routing.valhalla.client import ValhallaClient


@pytest.fixture
def time_out_tightened_queries(monkeypatch):
    fetch_routes = ValhallaClient.fetch_routes

    async def fetch_untightened_routes(client, query):
        if query.blocked_points:
            raise EngineTimeoutError(client.timeout_s)
        return await fetch_routes(client, query)

    monkeypatch.setattr(ValhallaClient, "fetch_routes", fetch_untightened_routes)


@pytest.mark.usefixtures("time_out_tightened_queries")
def test_a_timeout_returns_the_route_found_so_far_with_a_notice(demo_client):
    result = calculate_routes(
        demo_client, landmarks.AUSTRIAN_VIGNETTE_TRIP, avoidVignettes=True, singleOption=True
    )

    assert list_notice_codes(result) == ["VIGNETTES_NOT_AVOIDED"]


@pytest.mark.parametrize(
    ("module", "limit_name", "limit"),
    [(exclusions, "MAX_BLOCKED_POINT_COUNT", 0), (finder, "MIN_REMAINING_ATTEMPT_COUNT", 10**9)],
)
def test_vignettes_are_still_avoided_when_a_limit_is_reached(
    demo_client, monkeypatch, module, limit_name, limit
):
    monkeypatch.setattr(module, limit_name, limit)

    result = calculate_routes(
        demo_client, landmarks.AUSTRIAN_VIGNETTE_TRIP, avoidVignettes=True, singleOption=True
    )

    assert (result["options"][0]["tolls"], result["notices"]) == ([], [])


def test_crossings_beyond_the_limit_are_blocked_once_a_route_uses_them(demo_client, monkeypatch):
    monkeypatch.setattr(queries, "MAX_CROSSING_COUNT", 0)

    result = calculate_routes(demo_client, landmarks.TRANSIT_COUNTRY_TRIP, avoidCountries=["CH"])

    assert not any("CH" in list_country_codes(option) for option in result["options"])

import pytest

from tests.support.api_client import FakeClock
from tests.support.routing import load_database, start_routing_client


@pytest.fixture(scope="session")
def demo_client(demo_extract_path, demo_valhalla_url):
    """An API on the demo region's roads, borders and stations, without prices. Read-only."""
    clock = FakeClock()
    with (
        load_database([("osm", demo_extract_path)], clock()) as database_url,
        start_routing_client(database_url, demo_valhalla_url, clock) as client,
    ):
        yield client

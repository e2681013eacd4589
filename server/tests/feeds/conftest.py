import pytest

from tests.support.feed_server import run_feed_server


@pytest.fixture
def feed_server():
    with run_feed_server() as server:
        yield server

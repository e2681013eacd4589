from datetime import UTC, datetime, timedelta

from fastapi.testclient import TestClient

from wayfill.application import create_app
from wayfill.basemap.google import GoogleBasemap
from wayfill.settings import ApiSettings

# Nothing listens on this loopback port, so connections to it are refused at once.
CLOSED_PORT = 1
UNREACHABLE_URL = f"http://127.0.0.1:{CLOSED_PORT}"


class FakeClock:
    def __init__(self, now=datetime(2027, 1, 12, 10, 0, tzinfo=UTC)):
        self.now = now

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


def create_test_client(database_url, clock, basemap=None, **overrides):
    """Return a client of the real application. Enter it to start the application."""
    defaults = {"valhalla_url": UNREACHABLE_URL, "secret_key": "test-secret-key-" * 3}
    settings = ApiSettings(database_url=database_url, **(defaults | overrides))
    basemap = basemap or GoogleBasemap("test-key", clock, UNREACHABLE_URL)
    return TestClient(create_app(settings, basemap, clock))

import time
from contextlib import contextmanager

from sqlalchemy import text

WAIT_TIMEOUT_S = 20
WORLD = {"west": -180, "south": -90, "east": 180, "north": 90}
LISTENER_FILTER = "datname = current_database() AND query LIKE 'LISTEN %' AND state = 'idle'"


def wait_until(is_satisfied):
    deadline = time.monotonic() + WAIT_TIMEOUT_S
    while not is_satisfied():
        assert time.monotonic() < deadline, f"condition not met within {WAIT_TIMEOUT_S} s"
        time.sleep(0.01)


def terminate_listeners(engine):
    with engine.connect() as connection:
        connection.execute(
            text(f"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE {LISTENER_FILTER}")
        )


@contextmanager
def watch_area(client, area=WORLD):
    """Yield a /live WebSocket once the server listens and has registered `area`."""
    hub = client.app.state.live_hub
    wait_until(lambda: hub.is_listening)
    with client.websocket_connect("/live") as websocket:
        websocket.send_json({"type": "watch", "area": area})
        wait_until(lambda: any(subscription.area for subscription in hub.subscriptions))
        yield websocket
        # Leaving the block cancels the handler, which races with its reaction to the close frame.
        websocket.close()
        wait_until(lambda: not hub.subscriptions)

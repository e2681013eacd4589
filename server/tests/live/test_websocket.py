from sqlalchemy import func, select

from tests.support.live import terminate_listeners, watch_area
from wayfill.live.events import CHANNEL, PlaceChange, publish_place_changes


def publish_change(connection, station_id):
    publish_place_changes(connection, "fuel", [PlaceChange(station_id, 47.5, 9.5)])


def test_change_reaches_the_clients_of_two_api_instances(start_client, engine):
    with watch_area(start_client()) as first, watch_area(start_client()) as second:
        with engine.begin() as connection:
            publish_change(connection, "a")

        expected = {"type": "placesChanged", "layer": "fuel", "ids": ["a"]}
        assert first.receive_json() == expected
        assert second.receive_json() == expected


def test_rolled_back_change_is_not_announced(client, engine):
    with watch_area(client) as websocket, engine.connect() as connection:
        publish_change(connection, "rolled-back")
        connection.rollback()
        publish_change(connection, "committed")
        connection.commit()

        assert websocket.receive_json()["ids"] == ["committed"]


def test_unknown_event_does_not_stop_the_listener(client, engine):
    with watch_area(client) as websocket:
        with engine.begin() as connection:
            connection.execute(select(func.pg_notify(CHANNEL, '{"layer": "unknown"}')))
            publish_change(connection, "a")

        assert websocket.receive_json()["ids"] == ["a"]


def test_changes_past_the_notify_payload_limit_all_arrive(client, engine):
    changes = [PlaceChange(f"{index:0100}", 47.5, 9.5) for index in range(200)]
    received_ids = set()
    with watch_area(client) as websocket:
        with engine.begin() as connection:
            publish_place_changes(connection, "chargers", changes)
        while len(received_ids) < len(changes):
            received_ids.update(websocket.receive_json()["ids"])

    assert received_ids == {change.id for change in changes}


def test_clients_refresh_after_the_listener_reconnects(client, engine):
    with watch_area(client) as websocket:
        terminate_listeners(engine)

        assert websocket.receive_json() == {"type": "refresh"}


def test_invalid_message_closes_the_socket(client):
    with watch_area(client) as websocket:
        websocket.send_text("not json")

        assert websocket.receive()["code"] == 1007

import json
import logging

from wayfill.observability.logs import JsonFormatter


def test_request_log_names_the_route_but_not_the_position(client, caplog):
    with caplog.at_level(logging.INFO, logger="wayfill.observability"):
        client.get("/basemap/tiles/3/8604/5723", params={"lat": "47.6633"})

    line = JsonFormatter().format(caplog.records[-1])
    assert json.loads(line)["route"] == "/basemap/tiles/{zoom}/{x}/{y}"
    assert "8604/5723" not in line
    assert "47.6633" not in line


def test_metrics_count_requests_by_route(client):
    client.get("/health")

    expected = 'wayfill_request_duration_seconds_count{method="GET",route="/health",status="200"}'
    assert expected in client.get("/metrics").text

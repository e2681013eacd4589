"""Builders of traffic reports, and readers of the traffic endpoints."""

from dev.demo import datex

POSITION = (47.66, 9.17)
POINT = datex.format_point(POSITION)
EUROPE_BBOX = "-30,27,45,72"


def format_accident(record_id="accident", location=POINT, **options):
    return datex.format_situation(record_id, "Accident", location, **options)


def format_closure(location=POINT, record_id="closure", details="", **options):
    details = datex.ROAD_CLOSED + details
    return datex.format_situation(
        record_id, datex.CLOSURE_TYPE, location, details=details, **options
    )


def format_jam(location, delay_s=None, record_id="jam"):
    return datex.format_situation(
        record_id, "AbnormalTraffic", location, details=datex.QUEUING_TRAFFIC, delay_s=delay_s
    )


def format_endpoints(start, end):
    """A TPEG location, which lists its end first and has no points in between."""
    return datex.format_element(
        "tpegLinearLocation",
        f"<to>{datex.format_position(end)}</to><from>{datex.format_position(start)}</from>",
    )


def list_incidents(client, position=POSITION, **parameters):
    response = client.get("/traffic", params={"lat": position[0], "lng": position[1], **parameters})
    assert response.status_code == 200, response.text
    return response.json()["items"]


def get_traffic_map(client):
    response = client.get("/traffic/map", params={"bbox": EUROPE_BBOX})
    assert response.status_code == 200, response.text
    return response.json()


def list_flow_levels(client):
    return [line["level"] for line in get_traffic_map(client)["flow"]]

from sqlalchemy import insert

from tests.support.chargers import NOW
from tests.support.fuel import format_node
from wayfill.camping.models import CampsiteRating

KONSTANZ = {"lat": 47.66, "lng": 9.17}


def format_campsite_node(node_id, tourism="camp_site", **tags):
    """Return a node that lies 111 m north of KONSTANZ per unit of `node_id`."""
    lat = KONSTANZ["lat"] + node_id / 1000
    return format_node(node_id, lat, KONSTANZ["lng"], {"tourism": tourism, **tags})


def insert_ratings(engine, ratings_by_id):
    rows = [
        {"campsite_id": campsite_id, "rating": rating, "updated_at": NOW}
        for campsite_id, rating in ratings_by_id.items()
    ]
    with engine.begin() as connection:
        connection.execute(insert(CampsiteRating), rows)


def list_campsites(client, **parameters):
    return client.get("/camping", params=KONSTANZ | parameters).raise_for_status().json()["items"]

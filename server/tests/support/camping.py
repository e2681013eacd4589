from tests.support.fuel import format_node

KONSTANZ = {"lat": 47.66, "lng": 9.17}


def format_campsite_node(node_id, tourism="camp_site", **tags):
    """Return a node that lies 111 m north of KONSTANZ per unit of `node_id`."""
    lat = KONSTANZ["lat"] + node_id / 1000
    return format_node(node_id, lat, KONSTANZ["lng"], {"tourism": tourism, **tags})


def import_ratings(feed_importer, ratings_by_id):
    lines = [f"{campsite_id},{rating}" for campsite_id, rating in ratings_by_id.items()]
    feed_importer.import_documents("campsite-ratings", "\n".join(["campsite_id,rating", *lines]))


def list_campsites(client, **parameters):
    return client.get("/camping", params=KONSTANZ | parameters).raise_for_status().json()["items"]

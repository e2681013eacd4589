"""Small fuel feeds and extracts, and readers of what they imported."""

import csv
import io
from xml.sax.saxutils import quoteattr

from sqlalchemy import select

from wayfill.fuel.models import FuelPrice, FuelPriceChange, FuelStation

ORIGIN = {"lat": 48.05, "lng": 9.05}
METRES_PER_DEGREE = 111_195
FRESH_TIME = "2027-01-12T09:00:00+00:00"
PRICE_LIST_COLUMNS = [
    *("station_id", "name", "operator", "street", "lat", "lng", "opening_hours"),
    *("fuel_type", "price", "updated_at"),
]


def get_lat(north_m):
    return round(ORIGIN["lat"] + north_m / METRES_PER_DEGREE, 7)


def build_row(station_id, price=1.7, north_m=0, **cells):
    """One row of a `fuel-csv` price list, `north_m` metres north of ORIGIN."""
    defaults = {"lat": get_lat(north_m), "lng": ORIGIN["lng"], "fuel_type": "E10"}
    return {"station_id": station_id, "price": price, "updated_at": FRESH_TIME} | defaults | cells


def format_price_list(*rows):
    output = io.StringIO()
    writer = csv.DictWriter(output, PRICE_LIST_COLUMNS, lineterminator="\n")
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue()


def import_rows(feed_importer, *rows, source="club", **options):
    document = format_price_list(*rows)
    return feed_importer.import_documents("fuel-csv", document, source=source, **options)


def format_tags(tags):
    return "".join(f"<tag k={quoteattr(key)} v={quoteattr(value)}/>" for key, value in tags.items())


def format_node(node_id, lat, lng, tags=None):
    return f'<node id="{node_id}" lat="{lat}" lon="{lng}">{format_tags(tags or {})}</node>'


def format_fuel_node(node_id, north_m=0, **tags):
    return format_node(node_id, get_lat(north_m), ORIGIN["lng"], {"amenity": "fuel", **tags})


def import_extract(feed_importer, *elements, file_name="region.osm", **options):
    path = feed_importer.directory / file_name
    path.write_text(f'<osm version="0.6">{"".join(elements)}</osm>', encoding="utf-8")
    return feed_importer.import_paths("osm", path, **options)


def read_stations(engine):
    with engine.connect() as connection:
        return {row.id: row for row in connection.execute(select(FuelStation))}


def read_prices(engine, station_id):
    query = select(FuelPrice.fuel_type, FuelPrice.price).where(FuelPrice.station_id == station_id)
    with engine.connect() as connection:
        return dict(connection.execute(query).all())


def read_history(engine, station_id, fuel_type="E10"):
    query = (
        select(FuelPriceChange.price)
        .where(FuelPriceChange.station_id == station_id, FuelPriceChange.fuel_type == fuel_type)
        .order_by(FuelPriceChange.changed_at)
    )
    with engine.connect() as connection:
        return connection.scalars(query).all()


def list_stations(client, **parameters):
    response = client.get("/fuel", params=ORIGIN | parameters)
    assert response.status_code == 200, response.text
    return response.json()


def list_ids(client, **parameters):
    """The listed ids without their source prefix."""
    return [item["id"].split(":")[1] for item in list_stations(client, **parameters)["items"]]

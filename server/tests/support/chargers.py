"""Builds charger feeds and imports them."""

import json
from datetime import UTC, datetime

from wayfill.feeds.context import ImportOptions
from wayfill.feeds.importer import import_feed

NOW = datetime(2027, 1, 12, 10, 0, tzinfo=UTC)
RECENT = "2027-01-12T09:55:00Z"
LAT, LNG = 48.0, 9.0
METRE = 1 / 111_195
"""Degrees of latitude."""

OCPI_STANDARDS = {"CCS": "IEC_62196_T2_COMBO", "TYPE_2": "IEC_62196_T2", "CHADEMO": "CHADEMO"}

BNETZA_DEFAULTS = {
    "Ladeeinrichtungs-ID": "1",
    "Betreiber": "Voltara GmbH",
    "Status": "In Betrieb",
    "Straße": "Mühlweg",
    "Hausnummer": "3",
    "Postleitzahl": "01067",
    "Ort": "Dresden",
    "Breitengrad": "48,0",
    "Längengrad": "9,0",
    "Bezahlsysteme": "RFID-Karte",
    "Steckertypen1": "AC Typ 2 Steckdose",
    "Nennleistung Stecker1": "22",
}


def build_evse(*connectors, status="AVAILABLE", **fields):
    """`connectors` are `(plug type, power in kW or None)` pairs."""
    return {
        "status": status,
        "last_updated": RECENT,
        "connectors": [
            {"standard": OCPI_STANDARDS[plug_type], "max_electric_power": kw and kw * 1000}
            for plug_type, kw in connectors or [("CCS", 150)]
        ],
        **fields,
    }


def build_location(location_id, *evses, lat=LAT, lng=LNG, operator="Voltara", **fields):
    return {
        "id": location_id,
        "name": location_id,
        "coordinates": {"latitude": str(lat), "longitude": str(lng)},
        "operator": operator and {"name": operator},
        "evses": list(evses) or [build_evse()],
        "last_updated": RECENT,
        **fields,
    }


def build_poi(poi_id, *, lat=LAT, lng=LNG, operator="Voltara", **fields):
    return {
        "ID": poi_id,
        "OperatorInfo": operator and {"ID": 500, "Title": operator},
        "AddressInfo": {"Title": f"POI {poi_id}", "Latitude": lat, "Longitude": lng},
        "Connections": [{"ConnectionTypeID": 25, "PowerKW": 22, "Quantity": 2}],
        **fields,
    }


def build_register_csv(*rows):
    """Each row is a dict of the cells that differ from `BNETZA_DEFAULTS`."""
    columns = list(dict.fromkeys(name for row in (BNETZA_DEFAULTS, *rows) for name in row))
    lines = [
        columns,
        *([(BNETZA_DEFAULTS | row).get(name, "") for name in columns] for row in rows),
    ]
    return "".join(";".join(f'"{cell}"' for cell in line) + "\r\n" for line in lines)


class FeedImporter:
    def __init__(self, engine, directory):
        self.engine = engine
        self.directory = directory

    def import_paths(self, format_name, *paths, **options):
        with self.engine.begin() as connection:
            return import_feed(
                connection, format_name, paths, ImportOptions(**{"now": NOW, **options})
            )

    def import_documents(self, format_name, *documents, **options):
        """Import strings as they are, and other values as JSON."""
        paths = [self.directory / f"feed-{index}" for index in range(len(documents))]
        for path, document in zip(paths, documents, strict=True):
            text = document if isinstance(document, str) else json.dumps(document)
            path.write_text(text, encoding="utf-8")
        return self.import_paths(format_name, *paths, **options)

    def import_locations(self, *locations, **options):
        return self.import_documents("ocpi", locations, **options)

    def import_pois(self, *pois, **options):
        return self.import_documents("ocm", pois, **options)


def list_stations(client, **parameters):
    response = client.get("/chargers", params={"lat": LAT, "lng": LNG, **parameters})
    assert response.status_code == 200, response.text
    return response.json()["items"]


def list_station_ids(client, **parameters):
    return [station["id"] for station in list_stations(client, **parameters)]


def list_connectors(station):
    return [tuple(connector.values()) for connector in station["connectors"]]

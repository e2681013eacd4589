import pytest

from dev.demo import datex


@pytest.fixture
def publish(feed_importer, clock):
    """A function that imports DATEX II records as one publication, at the clock's time."""

    def import_records(*records, type_name="SituationPublication", publisher="demo"):
        document = datex.format_publication(type_name, records, clock(), publisher)
        return feed_importer.import_documents("datex", document, now=clock())

    return import_records


@pytest.fixture
def publish_speed(publish, clock):
    def import_reading(location, speed_kmh, free_flow_speed_kmh=None):
        publish(datex.format_site("site", location), type_name="MeasurementSiteTablePublication")
        reading = datex.format_speed_reading("site", speed_kmh, clock(), free_flow_speed_kmh)
        publish(reading, type_name="MeasuredDataPublication")

    return import_reading

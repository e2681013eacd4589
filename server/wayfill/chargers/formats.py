"""The charger import formats."""

from wayfill.chargers.merging import CHARGERS_TARGET
from wayfill.chargers.parsers.bnetza import parse_bnetza
from wayfill.chargers.parsers.ocm import parse_ocm
from wayfill.chargers.parsers.ocpi import parse_ocpi
from wayfill.chargers.parsers.ocpi_paging import find_next_ocpi_page
from wayfill.chargers.parsers.osm import parse_osm_charger
from wayfill.feeds.formats import FeedFormat
from wayfill.osm.features import OsmStep

CHARGER_FORMATS = (
    FeedFormat(
        name="ocpi",
        attribution="Charge point operator (OCPI)",
        parse=parse_ocpi,
        targets=(CHARGERS_TARGET,),
        max_bytes=2 * 1024**3,
        find_next_page=find_next_ocpi_page,
    ),
    FeedFormat(
        name="ocm",
        attribution="Open Charge Map contributors (CC BY 4.0)",
        parse=parse_ocm,
        targets=(CHARGERS_TARGET,),
        max_bytes=2 * 1024**3,
    ),
    FeedFormat(
        name="bnetza",
        attribution="Bundesnetzagentur.de (CC BY 4.0)",
        parse=parse_bnetza,
        targets=(CHARGERS_TARGET,),
    ),
)

CHARGERS_OSM_STEP = OsmStep(
    tags={"amenity": {"charging_station"}}, parse=parse_osm_charger, target=CHARGERS_TARGET
)

"""`wayfill import osm`: every domain's step, run in one pass and one transaction."""

import re
from collections.abc import Iterator

from wayfill.borders.importing import BORDERS_OSM_STEP
from wayfill.camping.importing import CAMPING_OSM_STEP
from wayfill.chargers.formats import CHARGERS_OSM_STEP
from wayfill.feeds.files import FeedFiles
from wayfill.feeds.formats import FeedFormat
from wayfill.feeds.records import ParsedItem
from wayfill.fuel.formats import FUEL_OSM_STEP
from wayfill.osm.features import OsmStep
from wayfill.osm.reader import parse_extract
from wayfill.routing.roads.importing import ROADS_OSM_STEP
from wayfill.search.osm_merge import SEARCH_OSM_STEP

OSM_STEPS: tuple[OsmStep, ...] = (
    BORDERS_OSM_STEP,
    FUEL_OSM_STEP,
    CHARGERS_OSM_STEP,
    CAMPING_OSM_STEP,
    ROADS_OSM_STEP,
    SEARCH_OSM_STEP,
)


def parse_extracts(files: FeedFiles) -> Iterator[ParsedItem]:
    for path in files.iterate_paths():
        yield from parse_extract(path, OSM_STEPS)


def derive_extract_source(file_name: str) -> str:
    """Name one source per region: `andorra-latest.osm.pbf` gives `osm-andorra`."""
    region = re.sub(r"[^a-z0-9]+", "-", file_name.lower().partition(".")[0])
    region = re.sub(r"-(latest|\d{4,8}|\d{4}-\d\d(-\d\d)?)$", "", region)
    return f"osm-{region}"[:40]


OSM_FORMAT = FeedFormat(
    name="osm",
    attribution="© OpenStreetMap contributors",
    parse=parse_extracts,
    targets=tuple(step.target for step in OSM_STEPS),
    max_bytes=100 * 1024**3,
    derive_source=derive_extract_source,
)

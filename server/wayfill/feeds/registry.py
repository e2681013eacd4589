"""Every import format and post-import step."""

from wayfill.borders.importing import BORDERS_FORMAT
from wayfill.chargers.formats import CHARGER_FORMATS
from wayfill.feeds.errors import FeedError
from wayfill.feeds.formats import FeedFormat, ImportStep
from wayfill.fuel.formats import FUEL_FORMATS
from wayfill.osm.formats import OSM_FORMAT
from wayfill.pins.grid_refresh import refresh_imported_grids
from wayfill.routing.roads.importing import rebuild_border_crossings
from wayfill.search.linked_places import index_linked_places
from wayfill.traffic.formats import TRAFFIC_FORMATS
from wayfill.uploads.formats.campsite_ratings import CAMPSITE_RATINGS_FORMAT
from wayfill.uploads.formats.club_sites import CLUB_SITES_FORMAT
from wayfill.uploads.formats.members import MEMBERS_FORMAT
from wayfill.uploads.formats.toll_tariffs import TOLL_TARIFFS_FORMAT

FORMATS: tuple[FeedFormat, ...] = (
    OSM_FORMAT,
    BORDERS_FORMAT,
    *FUEL_FORMATS,
    *CHARGER_FORMATS,
    CLUB_SITES_FORMAT,
    CAMPSITE_RATINGS_FORMAT,
    MEMBERS_FORMAT,
    TOLL_TARIFFS_FORMAT,
    *TRAFFIC_FORMATS,
)

POST_IMPORT_STEPS: tuple[ImportStep, ...] = (
    refresh_imported_grids,
    index_linked_places,
    rebuild_border_crossings,
)
"""Rebuild derived data after the merges. Each step checks `context.target_names`."""


def get_format(name: str) -> FeedFormat:
    for feed_format in FORMATS:
        if feed_format.name == name:
            return feed_format
    known_names = ", ".join(feed_format.name for feed_format in FORMATS)
    raise FeedError(f"unknown format {name!r}; expected one of {known_names}")

"""The fuel formats of the import pipeline."""

from dataclasses import replace
from functools import partial

from wayfill.feeds.formats import FeedFormat, ImportTarget
from wayfill.fuel.merging.benefits import check_benefits, merge_benefits
from wayfill.fuel.merging.feed import merge_feed
from wayfill.fuel.merging.price_list import check_price_list
from wayfill.fuel.merging.stations import merge_stations
from wayfill.fuel.parsers.club import parse_benefit_list, parse_price_list
from wayfill.fuel.parsers.france import parse_french_feed
from wayfill.fuel.parsers.germany import parse_german_feed
from wayfill.fuel.parsers.italy import parse_italian_feed
from wayfill.fuel.parsers.osm import parse_osm_station
from wayfill.fuel.parsers.spain import parse_spanish_feed
from wayfill.fuel.records import STAGED_BENEFITS, STAGED_PRICES, STAGED_STATIONS
from wayfill.osm.features import OsmStep

FUEL_TARGET_NAME = "fuel"

_FEED_TABLES = (STAGED_STATIONS, STAGED_PRICES)
_SNAPSHOT = ImportTarget(FUEL_TARGET_NAME, _FEED_TABLES, partial(merge_feed, is_change_log=False))
_CHANGE_LOG = ImportTarget(FUEL_TARGET_NAME, _FEED_TABLES, partial(merge_feed, is_change_log=True))

FUEL_FORMATS = (
    FeedFormat(
        name="fuel-es",
        attribution="Ministerio para la Transición Ecológica y el Reto Demográfico",
        parse=parse_spanish_feed,
        targets=(_SNAPSHOT,),
    ),
    FeedFormat(
        name="fuel-fr",
        attribution="prix-carburants.gouv.fr, Licence Ouverte 2.0",
        parse=parse_french_feed,
        targets=(_SNAPSHOT,),
    ),
    FeedFormat(
        name="fuel-it",
        attribution="Ministero delle Imprese e del Made in Italy, IODL 2.0",
        parse=parse_italian_feed,
        targets=(_SNAPSHOT,),
        file_roles=("stations", "prices"),
    ),
    FeedFormat(
        name="fuel-de",
        attribution="Tankerkönig, Markttransparenzstelle für Kraftstoffe",
        parse=parse_german_feed,
        targets=(_CHANGE_LOG,),
        file_roles=("stations", "prices"),
    ),
    FeedFormat(
        name="fuel-csv",
        attribution="",
        parse=parse_price_list,
        targets=(replace(_SNAPSHOT, check=check_price_list),),
    ),
    FeedFormat(
        name="fuel-benefits",
        attribution="",
        parse=parse_benefit_list,
        targets=(
            ImportTarget(FUEL_TARGET_NAME, (STAGED_BENEFITS,), merge_benefits, check_benefits),
        ),
    ),
)

FUEL_OSM_STEP = OsmStep(
    tags={"amenity": {"fuel"}},
    parse=parse_osm_station,
    target=ImportTarget(FUEL_TARGET_NAME, (STAGED_STATIONS,), partial(merge_stations, is_osm=True)),
)

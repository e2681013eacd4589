"""The traffic import formats."""

from wayfill.feeds.formats import FeedFormat, ImportTarget
from wayfill.traffic.autobahn import parse_autobahn
from wayfill.traffic.datex.parser import parse_datex
from wayfill.traffic.merge import merge_flow, merge_incidents
from wayfill.traffic.records import (
    STAGED_INCIDENTS,
    STAGED_PUBLICATIONS,
    STAGED_READINGS,
    STAGED_SITES,
)

INCIDENTS_TARGET = ImportTarget(
    "traffic incidents", (STAGED_PUBLICATIONS, STAGED_INCIDENTS), merge_incidents
)
FLOW_TARGET = ImportTarget("traffic flow", (STAGED_SITES, STAGED_READINGS), merge_flow)

TRAFFIC_FORMATS = (
    FeedFormat(
        name="datex",
        attribution="Road operators (DATEX II)",
        parse=parse_datex,
        targets=(INCIDENTS_TARGET, FLOW_TARGET),
    ),
    FeedFormat(
        name="autobahn",
        attribution="Die Autobahn GmbH des Bundes",
        parse=parse_autobahn,
        targets=(INCIDENTS_TARGET,),
    ),
)

"""Imports every domain's models, so that `metadata` describes the whole database."""

import wayfill.borders.models
import wayfill.chargers.models
import wayfill.feeds.models
import wayfill.fuel.models
import wayfill.pins.models
import wayfill.rate_limits.models
import wayfill.routing.roads.models
import wayfill.search.models
import wayfill.tolls.models  # noqa: F401
from wayfill.database import Base

metadata = Base.metadata

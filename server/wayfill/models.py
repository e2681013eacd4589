"""Imports every domain's models, so that `metadata` describes the whole database."""

import wayfill.auth.models
import wayfill.borders.models
import wayfill.camping.models
import wayfill.chargers.models
import wayfill.club_sites.models
import wayfill.feedback.models
import wayfill.feeds.models
import wayfill.fuel.models
import wayfill.members.models
import wayfill.pins.models
import wayfill.rate_limits.models
import wayfill.routing.roads.models
import wayfill.search.models
import wayfill.sync.models
import wayfill.tolls.models
import wayfill.traffic.models
import wayfill.uploads.models  # noqa: F401
from wayfill.database import Base

metadata = Base.metadata

"""Every router of the API."""

from wayfill.auth.router import router as auth_router
from wayfill.basemap.router import router as basemap_router
from wayfill.best_value.router import router as best_value_router
from wayfill.camping.router import router as camping_router
from wayfill.chargers.router import router as chargers_router
from wayfill.club_sites.router import router as club_sites_router
from wayfill.coverage.router import router as coverage_router
from wayfill.feedback.router import router as feedback_router
from wayfill.fuel.router import router as fuel_router
from wayfill.health.router import router as health_router
from wayfill.live.router import router as live_router
from wayfill.members.router import router as members_router
from wayfill.observability.router import router as observability_router
from wayfill.pins.router import router as pins_router
from wayfill.plans.router import router as plans_router
from wayfill.price_history.router import router as price_history_router
from wayfill.routing.router import router as routing_router
from wayfill.search.router import router as search_router
from wayfill.sync.router import router as sync_router
from wayfill.traffic.router import router as traffic_router
from wayfill.uploads.router import router as uploads_router

# Probes and scrapers call these, so no rate limit applies.
MONITORING_ROUTERS = [health_router, observability_router]

ROUTERS = [
    auth_router,
    basemap_router,
    best_value_router,
    camping_router,
    chargers_router,
    club_sites_router,
    coverage_router,
    feedback_router,
    fuel_router,
    live_router,
    price_history_router,
    members_router,
    pins_router,
    plans_router,
    routing_router,
    search_router,
    sync_router,
    traffic_router,
    uploads_router,
]

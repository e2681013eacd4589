"""What loads the demo data. Each step takes a connection and the current time."""

from dev.demo.chargers import load_charger_listings, load_charger_statuses
from dev.demo.club import load_campsite_ratings, load_club_sites
from dev.demo.fuel import load_fuel_benefits, load_fuel_history, load_fuel_prices
from dev.demo.importing import load_extract
from dev.demo.members import load_members
from dev.demo.traffic import load_traffic

INITIAL_STEPS = (
    load_extract,
    load_fuel_benefits,
    load_fuel_history,
    load_charger_listings,
    load_club_sites,
    load_campsite_ratings,
)
"""Run once per database, in this order."""

STARTUP_STEPS = (load_fuel_prices, load_members, load_charger_statuses, load_traffic)
"""Run at every start, for data that is relative to the current time. Keep them fast."""

PERIODIC_STEPS = (load_fuel_prices, load_charger_statuses, load_traffic)
"""Run repeatedly while `npm run dev` runs, and never during tests."""

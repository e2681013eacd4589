"""Positions in the demo region, and trips between them whose routes have a known property."""

from dataclasses import dataclass

from dev.demo.region.geometry import LatLng, unproject
from dev.demo.region.towns import TOWNS

# Central Konstanz, which is also the browser preview's simulated position.
DEFAULT_POSITION: LatLng = (47.6633, 9.1753)


@dataclass(frozen=True)
class Trip:
    start: LatLng
    destination: LatLng


def get_town_position(name: str) -> LatLng:
    """Return the position of the town's place node. region/towns.csv lists the names."""
    centre = TOWNS[name].centre
    return unproject(centre.x, centre.y)


def _build_trip(start_town: str, destination_town: str) -> Trip:
    return Trip(get_town_position(start_town), get_town_position(destination_town))


# Each fastest route uses the named feature, and a slower route avoids it.
FERRY_TRIP = Trip(DEFAULT_POSITION, get_town_position("Friedrichshafen"))
TOLL_ROAD_TRIP = _build_trip("Dornbirn", "Schwarzenberg")  # L 48, Bödele-Mautstraße.
AUSTRIAN_VIGNETTE_TRIP = _build_trip("Wangen im Allgäu", "Hohenems")  # A14.
SWISS_VIGNETTE_TRIP = _build_trip("Wil", "St. Margrethen")  # A1.
TUNNEL_TRIP = AUSTRIAN_VIGNETTE_TRIP  # Pfändertunnel.
LOW_BRIDGE_TRIP = _build_trip("Überlingen", "Salem")  # L 207, maxheight 2.8 m.
WEIGHT_LIMIT_TRIP = _build_trip("Tettnang", "Neukirch")  # L 333, maxweight 2.8 t.
# From Germany to Austria. The fastest route passes through Switzerland.
TRANSIT_COUNTRY_TRIP = Trip(DEFAULT_POSITION, get_town_position("Dornbirn"))
# The fastest route is not the shortest, and a third route avoids the motorway.
DISTINCT_OPTIONS_TRIP = _build_trip("Singen", "Überlingen")

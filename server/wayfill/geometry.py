"""Spherical geometry on single positions."""

from math import asin, atan2, cos, degrees, radians, sin, sqrt

EARTH_RADIUS_M = 6_371_008.8


def measure_distance_m(from_lat: float, from_lng: float, to_lat: float, to_lng: float) -> float:
    haversine = (
        sin(radians(to_lat - from_lat) / 2) ** 2
        + cos(radians(from_lat)) * cos(radians(to_lat)) * sin(radians(to_lng - from_lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(haversine)))


def project_position(
    lat: float, lng: float, distance_m: float, bearing_deg: float
) -> tuple[float, float]:
    """Return the `(lat, lng)` that lies `distance_m` away on the great circle of `bearing_deg`."""
    angle = distance_m / EARTH_RADIUS_M
    north, east = sin(angle) * cos(radians(bearing_deg)), sin(angle) * sin(radians(bearing_deg))
    # Unit vector components in the plane of the starting meridian; unlike asin, exact at a pole.
    polar = cos(angle) * sin(radians(lat)) + north * cos(radians(lat))
    equatorial = cos(angle) * cos(radians(lat)) - north * sin(radians(lat))
    to_lng = lng + degrees(atan2(east, equatorial))
    return degrees(atan2(polar, sqrt(equatorial**2 + east**2))), (to_lng + 180) % 360 - 180

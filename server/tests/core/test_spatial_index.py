import pytest
from sqlalchemy import column, func, select

from wayfill.spatial_index import build_box_condition, build_geography_point

# ST_Project measures on the spheroid, which differs from the sphere by up to 0.6%.
SPHEROID_FACTOR = 0.99


def list_matches(engine, lat, lng, radius_m, distance_m):
    """Test the condition on 72 positions that lie `distance_m` around the centre."""
    bearing = func.generate_series(0, 355, 5).column_valued("bearing")
    location = func.ST_Project(
        build_geography_point(lat, lng), float(distance_m), func.radians(bearing)
    )
    ring = select(location.label("location")).subquery()
    condition = build_box_condition(column("location"), lat, lng, radius_m)
    with engine.connect() as connection:
        return connection.scalars(select(condition).select_from(ring)).all()


@pytest.mark.parametrize("radius_m", [0.001, 50, 200_000, 3_000_000])
@pytest.mark.parametrize(("lat", "lng"), [(48, 9), (0, 0), (90, 0), (-89.9, 40), (10, 180)])
def test_the_box_contains_the_circle(session_engine, lat, lng, radius_m):
    for fraction in (0.01, SPHEROID_FACTOR):
        assert all(list_matches(session_engine, lat, lng, radius_m, radius_m * fraction))


def test_the_box_excludes_distant_positions(session_engine):
    assert not any(list_matches(session_engine, 48, 9, 10_000, 25_000))

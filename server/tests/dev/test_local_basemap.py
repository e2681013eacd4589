from shapely import LineString, Point, box

from dev.basemap.extraction import build_sea_polygons


def test_sea_lies_right_of_the_coastline():
    northbound_coast = LineString([(0, 0), (1, 1), (1, 2), (2, 3)])

    (sea,) = build_sea_polygons([northbound_coast])

    assert sea.contains(Point(1.5, 1))
    assert not sea.contains(Point(0.5, 2))


def test_sea_surrounds_an_island():
    anticlockwise_coast = LineString(box(0, 0, 1, 1).exterior.coords)

    (sea,) = build_sea_polygons([anticlockwise_coast])

    assert sea.contains(Point(1.5, 0.5))
    assert not sea.contains(Point(0.5, 0.5))

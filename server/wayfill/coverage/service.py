"""Describes the loaded data."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.coverage.schemas import Coverage
from wayfill.feeds.models import DataSource
from wayfill.schemas import BoundingBox, Position


async def load_coverage(connection: AsyncConnection) -> Coverage:
    """Bounds and centre are those of the OSM extracts, where routing works, if there are any."""
    sources = (await connection.execute(select(DataSource).order_by(DataSource.name))).all()
    located = [source for source in sources if source.center_lat is not None]
    regions = [source for source in located if source.format == "osm"] or located

    bounds = center = None
    if regions:
        bounds = BoundingBox(
            west=min(region.west for region in regions),
            south=min(region.south for region in regions),
            east=max(region.east for region in regions),
            north=max(region.north for region in regions),
        )
        largest = max(regions, key=lambda region: sum(region.imported_counts.values()))
        center = Position(lat=largest.center_lat, lng=largest.center_lng)
    return Coverage(
        bounds=bounds,
        center=center,
        is_demo=any(source.is_demo for source in sources),
        attributions=sorted({source.attribution for source in sources if source.attribution}),
    )

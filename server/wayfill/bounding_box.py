"""The `bbox` query parameter."""

from typing import Annotated

from fastapi import Depends, Query

from wayfill.errors import InvalidParameterError
from wayfill.schemas import BoundingBox


def parse_bounding_box(bbox: str) -> BoundingBox:
    try:
        west, south, east, north = map(float, bbox.split(","))
        return BoundingBox(west=west, south=south, east=east, north=north)
    except ValueError:
        raise InvalidParameterError("bbox", "expected west,south,east,north in degrees") from None


async def read_bounding_box(
    bbox: Annotated[str, Query(description="west,south,east,north in degrees")],
) -> BoundingBox:
    return parse_bounding_box(bbox)


BoundingBoxQuery = Annotated[BoundingBox, Depends(read_bounding_box)]

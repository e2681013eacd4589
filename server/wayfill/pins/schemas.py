from pydantic import Field

from wayfill.pins.layers.fuel import FuelPin
from wayfill.pins.registry import LayerFilters, LayerName, Pin
from wayfill.schemas import ApiModel, Position


class PinQuery(LayerFilters):
    layer: LayerName
    bbox: str = Field(description="west,south,east,north in degrees")
    zoom: float = Field(ge=0, le=24, description="MapLibre's zoom level, for 512-point tiles")


class Cluster(Position):
    """The places of one grid cell, at their mean position."""

    count: int


class MapPins(ApiModel):
    """At most one of `pins` and `clusters` has entries."""

    pins: list[Pin]
    clusters: list[Cluster]
    cheapest: FuelPin | None = Field(
        description="The station in `bbox` with the lowest price that is not stale. "
        "Null if more than 2,000 stations are in view."
    )

from wayfill.schemas import ApiModel, BoundingBox, Position


class Coverage(ApiModel):
    bounds: BoundingBox | None
    """Null while nothing is loaded."""
    center: Position | None
    is_demo: bool
    attributions: list[str]

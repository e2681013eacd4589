from datetime import date
from enum import StrEnum

from pydantic import Field

from wayfill.schemas import ApiModel


class TollKind(StrEnum):
    DISTANCE = "DISTANCE"
    SECTION = "SECTION"
    VIGNETTE = "VIGNETTE"
    FERRY = "FERRY"


class TollItem(ApiModel):
    """One estimated charge on a route."""

    kind: TollKind
    country: str | None
    name: str | None = Field(description="The name of a section, if the tariffs list it")
    distance_m: int = Field(description="The distance driven on the roads that this item covers")
    price: float | None = Field(description="EUR; null if no tariff is known")
    is_owned: bool = Field(description="A vignette that the driver already has; its price is 0")
    validity_days: int | None = Field(description="How long the priced vignette is valid")
    tariff_date: date | None

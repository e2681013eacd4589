from enum import StrEnum
from typing import Self

from pydantic import Field, model_validator

from wayfill.schemas import ApiModel, Latitude, Longitude, Position, ShortText

MAX_RESULT_COUNT = 30


class SearchKind(StrEnum):
    TOWN = "TOWN"
    STREET = "STREET"
    ADDRESS = "ADDRESS"
    COORDINATES = "COORDINATES"
    SIGHT = "SIGHT"
    AMENITY = "AMENITY"
    FUEL = "FUEL"
    CHARGER = "CHARGER"
    CAMPSITE = "CAMPSITE"
    CLUB_SITE = "CLUB_SITE"


class SearchCategory(StrEnum):
    """Subdivides the kinds SIGHT and AMENITY."""

    ATTRACTION = "ATTRACTION"
    CASTLE = "CASTLE"
    MONUMENT = "MONUMENT"
    MUSEUM = "MUSEUM"
    PARK = "PARK"
    PLACE_OF_WORSHIP = "PLACE_OF_WORSHIP"
    VIEWPOINT = "VIEWPOINT"
    AIRPORT = "AIRPORT"
    FERRY_TERMINAL = "FERRY_TERMINAL"
    HOSPITAL = "HOSPITAL"
    HOTEL = "HOTEL"
    PARKING = "PARKING"
    RAILWAY_STATION = "RAILWAY_STATION"
    RESTAURANT = "RESTAURANT"
    SHOP = "SHOP"
    VENUE = "VENUE"


class SearchQuery(ApiModel):
    q: ShortText
    lat: Latitude | None = None
    lng: Longitude | None = None
    limit: int = Field(default=15, ge=1, le=MAX_RESULT_COUNT)

    @model_validator(mode="after")
    def check_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self

    def get_position(self) -> Position | None:
        if self.lat is None or self.lng is None:
            return None
        return Position(lat=self.lat, lng=self.lng)


class SightsQuery(Position):
    radius_km: float = Field(default=2, gt=0, le=10)
    limit: int = Field(default=5, ge=1, le=MAX_RESULT_COUNT)


class SearchResult(Position):
    id: str = Field(description="For FUEL, CHARGER, CAMPSITE and CLUB_SITE, the id of the place.")
    kind: SearchKind
    category: SearchCategory | None
    label: str = Field(description="One line that identifies the result: name and town.")
    name: str
    detail: str | None = Field(
        description="Street, postcode and town, as far as `name` lacks them."
    )
    distance_m: int | None


class SearchResults(ApiModel):
    items: list[SearchResult]


class ReverseGeocodingResult(ApiModel):
    item: SearchResult | None

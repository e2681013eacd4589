"""Requests and responses of the camping endpoints."""

from pydantic import Field

from wayfill.camping.enums import CampsiteKind, Facility
from wayfill.camping.models import MAX_RATING
from wayfill.pagination import NearbyQuery
from wayfill.places.nearby import CountedPage
from wayfill.places.schemas import PlaceDetail, PlaceSummary
from wayfill.schemas import ApiModel


class CampingFilters(ApiModel):
    """The filters that the list and the map share."""

    kind: list[CampsiteKind] = Field(default=[], max_length=100)
    min_rating: float | None = Field(
        default=None, ge=0, le=MAX_RATING, description="Inclusive; an unrated site never matches"
    )
    facility: list[Facility] = Field(default=[], max_length=100, description="All must match")


class CampingListQuery(NearbyQuery, CampingFilters):
    pass


class CampsiteSummary(PlaceSummary):
    name: str | None
    kind: CampsiteKind
    rating: float | None = Field(description="The club's, from 0 to 5; null if not rated")
    facilities: list[Facility]
    country: str | None = Field(description="ISO 3166-1 alpha-2")
    pitch_count: int | None
    is_free: bool | None


class CampsiteListItem(CampsiteSummary):
    distance_m: int


class CampsitePage(CountedPage[CampsiteListItem]):
    pass


class CampsiteDetail(CampsiteSummary, PlaceDetail):
    pass

"""Requests and responses of the club site endpoints."""

from datetime import datetime

from pydantic import Field

from wayfill.club_sites.enums import ClubSiteKind
from wayfill.pagination import NearbyQuery
from wayfill.places.nearby import CountedPage
from wayfill.places.schemas import PlaceDetail, PlaceSummary
from wayfill.schemas import ApiModel


class ClubSiteFilters(ApiModel):
    """The filters that the list and the map share."""

    kind: list[ClubSiteKind] = Field(default=[], max_length=100, description="Any may match")


class ClubSiteListQuery(NearbyQuery, ClubSiteFilters):
    pass


class ClubSiteSummary(PlaceSummary):
    name: str
    kind: ClubSiteKind
    updated_at: datetime


class ClubSiteListItem(ClubSiteSummary):
    distance_m: int


class ClubSitePage(CountedPage[ClubSiteListItem]):
    pass


class ClubSiteDetail(ClubSiteSummary, PlaceDetail):
    pass

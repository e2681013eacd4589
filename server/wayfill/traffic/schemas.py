"""The requests and responses of the traffic endpoints."""

from datetime import datetime

from pydantic import Field

from wayfill.pagination import MAX_PAGE_SIZE, NearbyQuery, Page
from wayfill.schemas import ApiModel, Language, Latitude, Longitude, ShortText
from wayfill.traffic.vocabulary import FlowLevel, IncidentKind


class IncidentQuery(NearbyQuery):
    """Takes `lat` and `lng`, or `id`, or both to get the distances of those incidents."""

    lat: Latitude | None = None  # type: ignore[assignment]
    lng: Longitude | None = None  # type: ignore[assignment]
    id: list[ShortText] = Field(default=[], max_length=MAX_PAGE_SIZE)
    language: Language = "en"


class TrafficIncident(ApiModel):
    id: str
    kind: IncidentKind
    title: str = Field(description="What happened, in the requested language")
    road: str | None
    description: str = Field(description="The publisher's text, otherwise made of title and road")
    is_description_generated: bool
    lat: float
    lng: float
    starts_at: datetime | None = Field(description="Of the current period, else of the next one")
    ends_at: datetime | None
    delay_s: int | None = Field(description="As reported; on a route, what it adds to that route")


class NearbyIncident(TrafficIncident):
    distance_m: int | None = Field(description="Null in a request without a position")


class IncidentPage(Page[NearbyIncident]):
    pass


class FlowLine(ApiModel):
    level: FlowLevel
    coordinates: list[list[float]] = Field(
        description="[lng, lat] in the direction of travel. A detector has a single position."
    )


class TrafficMap(ApiModel):
    incidents: list[TrafficIncident] = Field(description="The most severe first")
    flow: list[FlowLine] = Field(description="Roads without a current reading are absent")

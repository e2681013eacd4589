"""Traffic on a route."""

from pydantic import Field

from wayfill.routing.schemas.guidance import PolylineSpan
from wayfill.schemas import ApiModel, Language
from wayfill.traffic.schemas import TrafficIncident
from wayfill.traffic.vocabulary import FlowLevel

MAX_POLYLINE_LENGTH = 800_000
MAX_SECTION_COUNT = 20_000
MAX_SECTION_DURATION_S = 7 * 24 * 3600


class RoadSection(ApiModel):
    """A stretch of uniform road. It starts where the previous one ends."""

    end_index: int = Field(ge=1, le=MAX_POLYLINE_LENGTH)
    duration_s: float = Field(ge=0, le=MAX_SECTION_DURATION_S, description="Without traffic")
    is_ramp: bool


class FlowSpan(PolylineSpan):
    level: FlowLevel
    delay_s: float


class RouteIncident(TrafficIncident):
    distance_along_m: int = Field(description="Where the route meets the incident")
    length_m: int = Field(description="How far the route runs through it; 0 for a point")
    is_blocking: bool = Field(description="The road is closed when the route gets there")


class RouteTraffic(ApiModel):
    traffic_delay_s: int
    incidents: list[RouteIncident] = Field(description="In route order")
    flow: list[FlowSpan] = Field(description="Stretches without data have no span")


class RouteTrafficRequest(ApiModel):
    """An option that is being driven, with the fields as the calculation returned them."""

    polyline: str = Field(max_length=MAX_POLYLINE_LENGTH, pattern=r"^[?-~]*[?-^]$")
    sections: list[RoadSection] = Field(min_length=1, max_length=MAX_SECTION_COUNT)
    distance_along_m: float = Field(default=0, ge=0, description="The vehicle's progress")
    language: Language = "en"

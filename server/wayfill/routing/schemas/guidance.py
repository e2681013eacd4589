"""What turn-by-turn guidance needs. Indexes refer to the points of the option's polyline."""

from enum import StrEnum
from typing import Literal

from pydantic import Field

from wayfill.schemas import ApiModel


class ManeuverType(StrEnum):
    DEPART = "DEPART"
    ARRIVE = "ARRIVE"
    ARRIVE_LEFT = "ARRIVE_LEFT"
    ARRIVE_RIGHT = "ARRIVE_RIGHT"
    CONTINUE = "CONTINUE"
    SLIGHT_LEFT = "SLIGHT_LEFT"
    LEFT = "LEFT"
    SHARP_LEFT = "SHARP_LEFT"
    UTURN_LEFT = "UTURN_LEFT"
    SLIGHT_RIGHT = "SLIGHT_RIGHT"
    RIGHT = "RIGHT"
    SHARP_RIGHT = "SHARP_RIGHT"
    UTURN_RIGHT = "UTURN_RIGHT"
    RAMP_STRAIGHT = "RAMP_STRAIGHT"
    RAMP_LEFT = "RAMP_LEFT"
    RAMP_RIGHT = "RAMP_RIGHT"
    EXIT_LEFT = "EXIT_LEFT"
    EXIT_RIGHT = "EXIT_RIGHT"
    KEEP_STRAIGHT = "KEEP_STRAIGHT"
    KEEP_LEFT = "KEEP_LEFT"
    KEEP_RIGHT = "KEEP_RIGHT"
    MERGE = "MERGE"
    MERGE_LEFT = "MERGE_LEFT"
    MERGE_RIGHT = "MERGE_RIGHT"
    ROUNDABOUT_ENTER = "ROUNDABOUT_ENTER"
    ROUNDABOUT_EXIT = "ROUNDABOUT_EXIT"
    FERRY_ENTER = "FERRY_ENTER"
    FERRY_EXIT = "FERRY_EXIT"
    STAIRS = "STAIRS"
    ELEVATOR = "ELEVATOR"


class LaneDirection(StrEnum):
    UTURN = "UTURN"
    SHARP_LEFT = "SHARP_LEFT"
    LEFT = "LEFT"
    SLIGHT_LEFT = "SLIGHT_LEFT"
    STRAIGHT = "STRAIGHT"
    SLIGHT_RIGHT = "SLIGHT_RIGHT"
    RIGHT = "RIGHT"
    SHARP_RIGHT = "SHARP_RIGHT"


class Lane(ApiModel):
    directions: list[LaneDirection] = Field(min_length=1)
    active_direction: LaneDirection | None = Field(
        description="The arrow to follow, or null if this lane does not lead to the maneuver"
    )


class Signpost(ApiModel):
    exit_number: str | None
    roads: list[str]
    destinations: list[str]


class Roundabout(ApiModel):
    exit_number: int
    turn_degrees: int = Field(
        description="Exit direction relative to the approach: 0 straight, 90 right, 270 left"
    )
    is_clockwise: bool


class Maneuver(ApiModel):
    """A maneuver at `polylineIndex`. Distance and duration run from there to the next one."""

    type: ManeuverType
    instruction: str
    lat: float
    lng: float
    polyline_index: int
    leg_index: int
    distance_m: int
    duration_s: int
    street_names: list[str]
    signpost: Signpost | None
    roundabout: Roundabout | None = Field(description="Set on both the entry and the exit")
    lanes: list[Lane] = Field(description="The lanes before the maneuver, from left to right")
    spoken_alert: str = Field(description="To speak ahead of the maneuver; names no distance")
    spoken_instruction: str = Field(description="To speak at the maneuver; names no distance")
    spoken_follow_up: str | None = Field(
        description="To speak after the maneuver: how far to continue, in the requested units"
    )


class PolylineSpan(ApiModel):
    start_index: int
    end_index: int


class RouteLeg(PolylineSpan):
    """The way from one stop to the next. Its steps run from DEPART to an ARRIVE type."""

    distance_m: int
    duration_s: int


class SpeedLimitSpan(PolylineSpan):
    limit_kmh: int | Literal["UNLIMITED"]

"""The kinds of incident, the events behind them, and the levels of flow."""

from enum import StrEnum

MIN_FREE_SPEED_RATIO = 0.7
MIN_SLOW_SPEED_RATIO = 0.35
MAX_JAMMED_SPEED_KMH = 20


class IncidentKind(StrEnum):
    """Ordered from the most to the least severe."""

    CLOSURE = "CLOSURE"
    ACCIDENT = "ACCIDENT"
    JAM = "JAM"
    ROADWORKS = "ROADWORKS"
    OTHER = "OTHER"


class IncidentEvent(StrEnum):
    """What happened. event_names.json names each event in every language."""

    ROAD_CLOSED = "ROAD_CLOSED"
    RAMP_CLOSED = "RAMP_CLOSED"
    ACCIDENT = "ACCIDENT"
    STATIONARY_TRAFFIC = "STATIONARY_TRAFFIC"
    QUEUING_TRAFFIC = "QUEUING_TRAFFIC"
    SLOW_TRAFFIC = "SLOW_TRAFFIC"
    HEAVY_TRAFFIC = "HEAVY_TRAFFIC"
    ROADWORKS = "ROADWORKS"
    LANE_CLOSED = "LANE_CLOSED"
    VEHICLE_RESTRICTION = "VEHICLE_RESTRICTION"
    VEHICLE_ON_ROAD = "VEHICLE_ON_ROAD"
    OBSTRUCTION = "OBSTRUCTION"
    WEATHER = "WEATHER"
    ROAD_CONDITION = "ROAD_CONDITION"
    SPEED_LIMIT = "SPEED_LIMIT"
    DIVERSION = "DIVERSION"
    PUBLIC_EVENT = "PUBLIC_EVENT"
    OTHER = "OTHER"


class FlowLevel(StrEnum):
    """Ordered from the least to the most severe."""

    FREE = "FREE"
    SLOW = "SLOW"
    JAMMED = "JAMMED"
    CLOSED = "CLOSED"


JAM_SPEEDS_KMH = {
    IncidentEvent.STATIONARY_TRAFFIC: 8.0,
    IncidentEvent.QUEUING_TRAFFIC: 15.0,
    IncidentEvent.SLOW_TRAFFIC: 30.0,
    IncidentEvent.HEAVY_TRAFFIC: 50.0,
}
"""The speed that is assumed for a jam whose report states neither speed nor delay."""

EVENT_KINDS = {
    IncidentEvent.ROAD_CLOSED: IncidentKind.CLOSURE,
    IncidentEvent.RAMP_CLOSED: IncidentKind.CLOSURE,
    IncidentEvent.ACCIDENT: IncidentKind.ACCIDENT,
    IncidentEvent.ROADWORKS: IncidentKind.ROADWORKS,
    **dict.fromkeys(JAM_SPEEDS_KMH, IncidentKind.JAM),
}


def get_event_kind(event: IncidentEvent) -> IncidentKind:
    return EVENT_KINDS.get(event, IncidentKind.OTHER)


def classify_speed_ratio(ratio: float) -> FlowLevel:
    """`ratio` is the current speed divided by the free-flow speed."""
    if ratio >= MIN_FREE_SPEED_RATIO:
        return FlowLevel.FREE
    return FlowLevel.SLOW if ratio >= MIN_SLOW_SPEED_RATIO else FlowLevel.JAMMED


def classify_jam(speed_kmh: float) -> FlowLevel:
    return FlowLevel.JAMMED if speed_kmh <= MAX_JAMMED_SPEED_KMH else FlowLevel.SLOW

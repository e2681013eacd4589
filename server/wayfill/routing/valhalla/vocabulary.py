"""Maps Valhalla's numeric codes to the API's vocabulary."""

from wayfill.routing.schemas.guidance import LaneDirection, ManeuverType

UNKNOWN_SPEED_LIMIT = 0
UNLIMITED_SPEED_LIMIT = 255

# DirectionsLeg.Maneuver.Type in Valhalla's directions.proto.
MANEUVER_TYPES = {
    1: ManeuverType.DEPART,
    2: ManeuverType.DEPART,
    3: ManeuverType.DEPART,
    4: ManeuverType.ARRIVE,
    5: ManeuverType.ARRIVE_RIGHT,
    6: ManeuverType.ARRIVE_LEFT,
    9: ManeuverType.SLIGHT_RIGHT,
    10: ManeuverType.RIGHT,
    11: ManeuverType.SHARP_RIGHT,
    12: ManeuverType.UTURN_RIGHT,
    13: ManeuverType.UTURN_LEFT,
    14: ManeuverType.SHARP_LEFT,
    15: ManeuverType.LEFT,
    16: ManeuverType.SLIGHT_LEFT,
    17: ManeuverType.RAMP_STRAIGHT,
    18: ManeuverType.RAMP_RIGHT,
    19: ManeuverType.RAMP_LEFT,
    20: ManeuverType.EXIT_RIGHT,
    21: ManeuverType.EXIT_LEFT,
    22: ManeuverType.KEEP_STRAIGHT,
    23: ManeuverType.KEEP_RIGHT,
    24: ManeuverType.KEEP_LEFT,
    25: ManeuverType.MERGE,
    26: ManeuverType.ROUNDABOUT_ENTER,
    27: ManeuverType.ROUNDABOUT_EXIT,
    28: ManeuverType.FERRY_ENTER,
    29: ManeuverType.FERRY_EXIT,
    37: ManeuverType.MERGE_RIGHT,
    38: ManeuverType.MERGE_LEFT,
    39: ManeuverType.ELEVATOR,
    40: ManeuverType.STAIRS,
    41: ManeuverType.STAIRS,
}

# The kTurnLane bits in Valhalla's baldr/turnlanes.h, ordered from left to right.
LANE_DIRECTION_BITS = {
    LaneDirection.UTURN: 1 << 8,
    LaneDirection.SHARP_LEFT: 1 << 2,
    LaneDirection.LEFT: 1 << 3,
    LaneDirection.SLIGHT_LEFT: 1 << 4,
    LaneDirection.STRAIGHT: 1 << 1,
    LaneDirection.SLIGHT_RIGHT: 1 << 5,
    LaneDirection.RIGHT: 1 << 6,
    LaneDirection.SHARP_RIGHT: 1 << 7,
}


def get_maneuver_type(code: int) -> ManeuverType:
    """Codes without a change of direction (new name, building entrance) mean CONTINUE."""
    return MANEUVER_TYPES.get(code, ManeuverType.CONTINUE)


def get_lane_directions(bit_mask: int) -> list[LaneDirection]:
    """A lane without a turn arrow, merging lanes included, leads straight on."""
    directions = [direction for direction, bit in LANE_DIRECTION_BITS.items() if bit_mask & bit]
    return directions or [LaneDirection.STRAIGHT]

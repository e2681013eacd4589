"""Builds steps, legs and spans for turn-by-turn guidance."""

from itertools import pairwise

from wayfill.routing.countries import CountryArray
from wayfill.routing.geometry import find_run_boundaries, find_spans
from wayfill.routing.route import Leg, Route
from wayfill.routing.schemas.guidance import (
    Lane,
    Maneuver,
    ManeuverType,
    PolylineSpan,
    Roundabout,
    RouteLeg,
    Signpost,
    SpeedLimitSpan,
)
from wayfill.routing.valhalla import messages_pb2 as messages
from wayfill.routing.valhalla.vocabulary import (
    UNKNOWN_SPEED_LIMIT,
    UNLIMITED_SPEED_LIMIT,
    get_lane_directions,
    get_maneuver_type,
)

# The graph's own driving side is "left" wherever its extract lacks a complete country boundary.
LEFT_HAND_TRAFFIC_COUNTRIES = {
    "AG", "AI", "AU", "BB", "BD", "BM", "BN", "BS", "BT", "BW", "CY", "DM", "FJ", "FK", "GB", "GD",
    "GG", "GY", "HK", "ID", "IE", "IM", "IN", "JE", "JM", "JP", "KE", "KI", "KN", "KY", "LC", "LK",
    "LS", "MO", "MS", "MT", "MU", "MV", "MW", "MY", "MZ", "NA", "NP", "NR", "NZ", "PG", "PK", "SB",
    "SC", "SG", "SR", "SZ", "TC", "TH", "TL", "TO", "TT", "TV", "TZ", "UG", "VC", "VG", "VI", "WS",
    "ZA", "ZM", "ZW",
}  # fmt: skip
# Valhalla's spoken texts of these types contain the length of the step.
TYPES_WITH_SPOKEN_LENGTH = (ManeuverType.DEPART, ManeuverType.CONTINUE)


def build_legs(route: Route) -> list[RouteLeg]:
    return [
        RouteLeg(
            start_index=start,
            end_index=end,
            distance_m=round(route.distances_m[end]) - round(route.distances_m[start]),
            duration_s=round(route.times_s[end]) - round(route.times_s[start]),
        )
        for start, end in pairwise(route.stop_indexes)
    ]


def build_tunnel_spans(route: Route) -> list[PolylineSpan]:
    return [
        PolylineSpan(start_index=start, end_index=end)
        for start, end in find_spans(route.segments["is_tunnel"])
    ]


def build_speed_limit_spans(route: Route) -> list[SpeedLimitSpan]:
    limits_kmh = route.segments["speed_limit_kmh"]
    boundaries = find_run_boundaries(limits_kmh)
    runs = zip(pairwise(boundaries.tolist()), limits_kmh[boundaries[:-1]].tolist(), strict=True)
    return [
        SpeedLimitSpan(
            start_index=start,
            end_index=end,
            limit_kmh="UNLIMITED" if limit_kmh == UNLIMITED_SPEED_LIMIT else limit_kmh,
        )
        for (start, end), limit_kmh in runs
        if limit_kmh != UNKNOWN_SPEED_LIMIT
    ]


def build_steps(route: Route, countries: CountryArray) -> list[Maneuver]:
    steps: list[Maneuver] = []
    for leg_index, leg in enumerate(route.legs):
        for maneuver in leg.maneuvers:
            step = build_step(route, leg_index, maneuver)
            if step.type is ManeuverType.ROUNDABOUT_ENTER:
                step.roundabout = build_roundabout(leg, maneuver, countries[step.polyline_index])
            elif step.type is ManeuverType.ROUNDABOUT_EXIT:
                step.roundabout = steps[-1].roundabout
            steps.append(step)
    return steps


def build_step(route: Route, leg_index: int, maneuver: messages.Maneuver) -> Maneuver:
    start = route.stop_indexes[leg_index] + maneuver.begin_shape_index
    end = route.stop_indexes[leg_index] + maneuver.end_shape_index
    maneuver_type = get_maneuver_type(maneuver.type)
    spoken_alert, spoken_instruction = select_spoken_texts(maneuver, maneuver_type)
    street_names = maneuver.begin_street_name or maneuver.street_name
    return Maneuver(
        type=maneuver_type,
        instruction=maneuver.text_instruction,
        lng=route.coordinates.item(start, 0),
        lat=route.coordinates.item(start, 1),
        polyline_index=start,
        leg_index=leg_index,
        distance_m=round(route.distances_m.item(end)) - round(route.distances_m.item(start)),
        duration_s=round(route.times_s.item(end)) - round(route.times_s.item(start)),
        street_names=[name.value for name in street_names],
        signpost=build_signpost(maneuver.sign) if maneuver.HasField("sign") else None,
        roundabout=None,
        lanes=build_lanes(route.legs[leg_index], maneuver),
        spoken_alert=spoken_alert,
        spoken_instruction=spoken_instruction,
        spoken_follow_up=maneuver.verbal_post_transition_instruction or None,
    )


def select_spoken_texts(
    maneuver: messages.Maneuver, maneuver_type: ManeuverType
) -> tuple[str, str]:
    """Return the alert and the instruction, both free of distances and of the next maneuver."""
    written_text = maneuver.text_instruction.replace("/", ", ")
    alert = maneuver.verbal_transition_alert_instruction or written_text
    if maneuver.verbal_multi_cue or maneuver_type in TYPES_WITH_SPOKEN_LENGTH:
        return alert, alert
    return alert, maneuver.verbal_pre_transition_instruction or alert


def build_signpost(sign: messages.Sign) -> Signpost | None:
    exit_number = sign.exit_numbers[0].value if sign.exit_numbers else None
    roads = [text.value for text in sign.exit_onto_streets or sign.guide_onto_streets]
    destinations = [
        text.value for text in sign.exit_toward_locations or sign.guide_toward_locations
    ]
    if not (exit_number or roads or destinations):
        return None
    return Signpost(exit_number=exit_number, roads=roads, destinations=destinations)


def build_lanes(leg: Leg, maneuver: messages.Maneuver) -> list[Lane]:
    """Return the approach's lanes, or none if the data does not single out any of them."""
    if maneuver.begin_path_index == 0:
        return []
    turn_lanes = leg.nodes[maneuver.begin_path_index - 1].edge.turn_lanes
    if len(turn_lanes) < 2 or all(lane.state == messages.TurnLane.INVALID for lane in turn_lanes):
        return []
    return [
        Lane(
            directions=get_lane_directions(lane.directions_mask),
            active_direction=None
            if lane.state == messages.TurnLane.INVALID
            else get_lane_directions(lane.active_direction)[0],
        )
        for lane in turn_lanes
    ]


def build_roundabout(leg: Leg, entry: messages.Maneuver, country: str) -> Roundabout | None:
    """Describe the roundabout that `entry` enters, unless the leg starts or ends inside it."""
    exit_edge = leg.nodes[entry.end_path_index].edge
    is_left_before_stop = entry.end_path_index < len(leg.nodes) - 1
    if not (entry.roundabout_exit_count and entry.begin_path_index and is_left_before_stop):
        return None
    approach_edge = leg.nodes[entry.begin_path_index - 1].edge
    return Roundabout(
        exit_number=entry.roundabout_exit_count,
        turn_degrees=(exit_edge.begin_heading - approach_edge.end_heading) % 360,
        is_clockwise=country in LEFT_HAND_TRAFFIC_COUNTRIES,
    )

"""Converts Valhalla's legs to arrays."""

import numpy as np

from wayfill.routing.geometry import FloatArray, IndexArray, decode_polyline, measure_distances_m
from wayfill.routing.route import SEGMENT_DTYPE, Leg
from wayfill.routing.valhalla import messages_pb2 as messages

MIN_SEGMENT_LENGTH_M = 1e-3


def parse_leg(trip_leg: messages.TripLeg, directions_leg: messages.DirectionsLeg) -> Leg:
    coordinates = decode_polyline(trip_leg.shape)
    nodes = list(trip_leg.node)
    edges = [node.edge for node in nodes[:-1]]
    edge_attributes = np.array(
        [
            (
                edge.id,
                edge.way_id,
                edge.road_class,
                edge.use,
                edge.toll,
                edge.tunnel,
                edge.bridge,
                edge.speed_limit,
            )
            for edge in edges
        ],
        SEGMENT_DTYPE,
    )
    segment_counts = np.diff([0, *(edge.end_shape_index for edge in edges)])
    edge_indexes = np.repeat(np.arange(len(edges)), segment_counts)
    edge_durations_s = np.diff([node.cost.elapsed_cost.seconds for node in nodes])
    return Leg(
        coordinates=coordinates,
        segments=edge_attributes[edge_indexes],
        segment_durations_s=distribute_durations(edge_durations_s, edge_indexes, coordinates),
        nodes=nodes,
        maneuvers=directions_leg.maneuver,
    )


def distribute_durations(
    edge_durations_s: FloatArray, edge_indexes: IndexArray, coordinates: FloatArray
) -> FloatArray:
    """Divide each edge's duration among its segments in proportion to their lengths."""
    lengths_m = measure_distances_m(coordinates[:-1], coordinates[1:]) + MIN_SEGMENT_LENGTH_M
    edge_lengths_m = np.bincount(edge_indexes, lengths_m)
    return np.asarray(edge_durations_s[edge_indexes] * lengths_m / edge_lengths_m[edge_indexes])

"""Searches around the closures and jams that the routes found so far run into.

The engine knows no traffic. Sending it only what lies on promising routes means that incidents
elsewhere cost nothing, and that each round of closures and jams costs another search.
"""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import pairwise

import numpy as np

from wayfill.routing.candidate import Candidate
from wayfill.routing.errors import EngineTimeoutError
from wayfill.routing.finder import CandidateFinder
from wayfill.routing.geometry import (
    FloatArray,
    Mask,
    compute_bearings,
    find_run_boundaries,
    find_spans,
)
from wayfill.routing.route import Route
from wayfill.routing.valhalla.query import BlockedDirection, CostFactorLine, EngineQuery

MAX_ROUND_COUNT = 6
MIN_JAM_SAVING_S = 120
MIN_OPEN_OPTION_COUNT = 2
CLOSURE_COST_FACTOR = 200
# Closed lengths that differ by less than this count as equal, and the faster route wins.
CLOSED_LENGTH_RESOLUTION_M = 100


async def add_detours(
    finder: CandidateFinder, query: EngineQuery, candidates: Sequence[Candidate]
) -> list[Candidate]:
    """Return the best of `candidates` and of the detours around their closures and jams."""
    found, latest = list(candidates), candidates
    penalised_edge_ids: set[int] = set()
    may_block = True
    for _ in range(MAX_ROUND_COUNT):
        usable = select_usable(found)
        if not any(_is_promising(candidate, usable) for candidate in latest):
            break
        next_query = _add_traffic(query, latest, penalised_edge_ids, may_block=may_block)
        if next_query == query:
            break
        open_count = sum(not each.traffic.closed_mask.any() for each in found)
        needs_options = open_count < min(MIN_OPEN_OPTION_COUNT, len(found))
        round_finder = finder if needs_options else replace(finder, is_fastest_only=True)
        try:
            latest = await round_finder.find_candidates(next_query)
            if not latest and next_query.blocked_directions:
                # A closure cuts off a stop. Penalties still steer around the other closures.
                may_block = False
                next_query = replace(next_query, blocked_directions=frozenset())
                latest = await round_finder.find_candidates(next_query)
        except EngineTimeoutError:
            # The routes found so far are valid, and they report their delays and closures.
            break
        query = next_query
        found += latest
    return select_usable(found)


def select_usable(candidates: Sequence[Candidate]) -> list[Candidate]:
    """An open road matters more than the avoid rules, and those more than a jam."""

    def rank_candidate(candidate: Candidate) -> tuple[float, int]:
        closed_units = np.ceil(candidate.traffic.closed_length_m / CLOSED_LENGTH_RESOLUTION_M)
        return closed_units, len(candidate.violations)

    ranks = list(map(rank_candidate, candidates))
    usable = [each for each, rank in zip(candidates, ranks, strict=True) if rank == min(ranks)]
    if any(min(ranks)):
        return [min(usable, key=lambda candidate: candidate.route.duration_s)]
    return usable


def _is_promising(candidate: Candidate, usable: Sequence[Candidate]) -> bool:
    """Whether a detour around the traffic on `candidate` could beat the `usable` ones."""
    best_duration_s = min(each.route.duration_s for each in usable)
    max_saving_s = best_duration_s - candidate.traffic.free_flow_route.duration_s
    if candidate.traffic.closed_mask.any():
        return max_saving_s > 0 or usable[0].traffic.closed_length_m > 0
    return max_saving_s >= MIN_JAM_SAVING_S


def _add_traffic(
    query: EngineQuery,
    candidates: Sequence[Candidate],
    penalised_edge_ids: set[int],
    *,
    may_block: bool,
) -> EngineQuery:
    """Adds to `penalised_edge_ids`, since the engine would sum two penalties of one edge."""
    lines, blocked_directions = list(query.cost_factor_lines), set(query.blocked_directions)
    for candidate in candidates:
        route, closed_mask = candidate.traffic.free_flow_route, candidate.traffic.closed_mask
        if may_block:
            blocked_directions.update(_list_blocked_directions(route, closed_mask))
        penalties_s = candidate.traffic.segment_delays_s + np.where(
            closed_mask, route.segment_durations_s * CLOSURE_COST_FACTOR, 0
        )
        edge_ids = route.segments["edge_id"]
        penalties_s[np.isin(edge_ids, list(penalised_edge_ids))] = 0
        penalised_edge_ids.update(edge_ids[penalties_s > 0].tolist())
        lines += _list_cost_factor_lines(route, penalties_s)
    return replace(
        query, cost_factor_lines=tuple(lines), blocked_directions=frozenset(blocked_directions)
    )


def _list_blocked_directions(route: Route, closed_mask: Mask) -> Iterator[BlockedDirection]:
    """Block each closed edge at its longest closed segment."""
    segments = np.flatnonzero(closed_mask & (route.segment_lengths_m > 0))
    segments = segments[np.argsort(-route.segment_lengths_m[segments])]
    segments = segments[np.unique(route.segments["edge_id"][segments], return_index=True)[1]]
    bearings = compute_bearings(route.coordinates[segments], route.coordinates[segments + 1])
    for (lng, lat), bearing in zip(route.midpoints[segments].tolist(), bearings, strict=True):
        yield BlockedDirection((lng, lat), round(bearing) % 360)


def _list_cost_factor_lines(route: Route, penalties_s: FloatArray) -> Iterator[CostFactorLine]:
    """The engine walks each line edge by edge, so lines cover whole edges and cross no stop."""
    for leg_start, leg_end in pairwise(route.stop_indexes):
        boundaries = leg_start + find_run_boundaries(route.segments["edge_id"][leg_start:leg_end])
        edge_penalties_s = np.add.reduceat(penalties_s[:leg_end], boundaries[:-1])
        for first_edge, end_edge in find_spans(edge_penalties_s > 0):
            start, end = boundaries[first_edge], boundaries[end_edge]
            duration_s = max(route.times_s[end] - route.times_s[start], 1)
            yield CostFactorLine(
                tuple(map(tuple, route.coordinates[start : end + 1].tolist())),
                factor=1 + float(edge_penalties_s[first_edge:end_edge].sum() / duration_s),
            )

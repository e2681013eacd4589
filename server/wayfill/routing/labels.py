"""Chooses the options to return, and labels them."""

from collections.abc import Callable, Sequence
from math import isclose

import numpy as np

from wayfill.routing.candidate import Candidate
from wayfill.routing.route import Route
from wayfill.routing.schemas.response import RouteLabel

MAX_OPTION_COUNT = 3
# Routes merge when their differing parts are short. Those parts may be longer if the routes are
# equivalent in distance and duration, as two ways around a city block are.
MAX_DUPLICATE_DIFFERENCE_SHARE = 0.05
MAX_EQUIVALENT_DIFFERENCE_SHARE = 0.25
EQUIVALENCE_TOLERANCE = 0.02
MAX_DUPLICATE_DIFFERENCE_M = 5000
MAX_ALTERNATIVE_DURATION_RATIO = 1.5

LABEL_METRICS: dict[RouteLabel, Callable[[Candidate], float]] = {
    RouteLabel.FASTEST: lambda candidate: candidate.route.duration_s,
    RouteLabel.SHORTEST: lambda candidate: candidate.route.distance_m,
    RouteLabel.ECO: lambda candidate: candidate.energy_score,
}


def select_options(candidates: Sequence[Candidate]) -> list[Candidate]:
    """Return the best candidate by each label, then reasonable alternatives, fastest first."""
    distinct = merge_duplicates(candidates)
    options = {min(distinct, key=metric) for metric in LABEL_METRICS.values()}
    max_duration_s = distinct[0].route.duration_s * MAX_ALTERNATIVE_DURATION_RATIO
    for candidate in distinct:
        if len(options) < MAX_OPTION_COUNT and candidate.route.duration_s <= max_duration_s:
            options.add(candidate)
    return [candidate for candidate in distinct if candidate in options]


def assign_labels(options: Sequence[Candidate]) -> list[list[RouteLabel]]:
    """Return each option's labels. Of equal options, the first gets the label."""
    winners = {label: min(options, key=metric) for label, metric in LABEL_METRICS.items()}
    return [[label for label, winner in winners.items() if winner is option] for option in options]


def merge_duplicates(candidates: Sequence[Candidate]) -> list[Candidate]:
    """Keep the fastest of each group of duplicates, ordered by duration."""
    distinct: list[Candidate] = []
    for candidate in sorted(candidates, key=LABEL_METRICS[RouteLabel.FASTEST]):
        if not any(is_duplicate(candidate, kept) for kept in distinct):
            distinct.append(candidate)
    return distinct


def is_duplicate(first: Candidate, second: Candidate) -> bool:
    """A short detour that saves a whole toll is an option of its own."""
    first_tolls, second_tolls = (
        {(charge.item.kind, charge.item.country) for charge in each.charges if charge.is_payable}
        for each in (first, second)
    )
    return first_tolls == second_tolls and is_same_path(first.route, second.route)


def is_same_path(first: Route, second: Route) -> bool:
    is_equivalent = isclose(
        first.distance_m, second.distance_m, rel_tol=EQUIVALENCE_TOLERANCE
    ) and isclose(first.duration_s, second.duration_s, rel_tol=EQUIVALENCE_TOLERANCE)
    share = MAX_EQUIVALENT_DIFFERENCE_SHARE if is_equivalent else MAX_DUPLICATE_DIFFERENCE_SHARE
    tolerance_m = min(first.distance_m * share, MAX_DUPLICATE_DIFFERENCE_M)
    return (
        measure_unshared_length_m(first, second) <= tolerance_m
        and measure_unshared_length_m(second, first) <= tolerance_m
    )


def measure_unshared_length_m(route: Route, other: Route) -> float:
    other_edge_ids = other.sorted_edge_ids
    edge_ids = route.segments["edge_id"]
    indexes = np.searchsorted(other_edge_ids, edge_ids).clip(max=len(other_edge_ids) - 1)
    return route.measure_length_m(other_edge_ids[indexes] != edge_ids)

"""Text search: exact prefixes first, then typos, then without one of the words."""

from collections.abc import Iterable

from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.geometry import measure_distance_m
from wayfill.schemas import Position
from wayfill.search.candidates import find_candidates
from wayfill.search.coordinates import parse_coordinates
from wayfill.search.nearby import reverse_geocode
from wayfill.search.ranking import RankedCandidate, rank_candidates
from wayfill.search.results import build_coordinates_result, build_result
from wayfill.search.schemas import SearchQuery, SearchResult
from wayfill.search.tokens import (
    MIN_CORRECTED_PREFIX_LENGTH,
    add_corrections,
    count_tokens_before_country,
    parse_tokens,
)

MAX_SCORE_GAP = 0.75
DUPLICATE_DISTANCE_M = 200
MIN_WORD_COUNT_TO_SKIP = 2


async def search_places(connection: AsyncConnection, query: SearchQuery) -> list[SearchResult]:
    origin = query.get_position()
    if position := parse_coordinates(query.q):
        nearest = await reverse_geocode(connection, position)
        return [build_coordinates_result(position, nearest.label if nearest else None, origin)]
    ranked = await _find_ranked_candidates(connection, query.q, origin)
    results = (
        build_result(item.candidate, origin)
        for item in ranked
        if item.score >= ranked[0].score - MAX_SCORE_GAP
    )
    return _take_distinct_results(results, query.limit)


async def _find_ranked_candidates(
    connection: AsyncConnection, query_text: str, origin: Position | None
) -> list[RankedCandidate]:
    tokens = parse_tokens(query_text)
    if not tokens:
        return []
    candidates = await find_candidates(connection, tokens, origin)
    ranked = rank_candidates(candidates, tokens)
    is_short = sum(len(token.prefix) for token in tokens) < MIN_CORRECTED_PREFIX_LENGTH
    if ranked and (ranked[0].is_exact or is_short):
        return ranked

    tokens = await add_corrections(connection, tokens)
    if any(token.corrections for token in tokens):
        candidates += await find_candidates(connection, tokens, origin)
    address_tokens = tokens[: count_tokens_before_country(query_text)] or tokens
    if len(address_tokens) < len(tokens):
        candidates += await find_candidates(connection, address_tokens, origin)
    word_count = sum(not token.is_number for token in address_tokens)
    if not candidates and word_count >= MIN_WORD_COUNT_TO_SKIP and len(address_tokens) > 2:
        candidates = await find_candidates(connection, address_tokens, origin, may_skip_word=True)
    distinct_candidates = {candidate.target_id: candidate for candidate in candidates}
    return rank_candidates(list(distinct_candidates.values()), tokens)


def _take_distinct_results(results: Iterable[SearchResult], limit: int) -> list[SearchResult]:
    """Drop repetitions, which come from overlapping extracts and from objects mapped twice."""
    distinct: list[SearchResult] = []
    for result in results:
        if not any(_is_duplicate(result, other) for other in distinct):
            distinct.append(result)
        if len(distinct) == limit:
            break
    return distinct


def _is_duplicate(first: SearchResult, second: SearchResult) -> bool:
    if (first.kind, first.name) != (second.kind, second.name):
        return False
    distance_m = measure_distance_m(first.lat, first.lng, second.lat, second.lng)
    return first.id == second.id or distance_m < DUPLICATE_DISTANCE_M

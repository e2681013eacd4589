"""Fetches a bounded number of entries that match the tokens, whatever the size of the index."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from string import ascii_lowercase

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.schemas import Position
from wayfill.search import keys
from wayfill.search.normalization import expand_street_type
from wayfill.search.results import IndexRow, select_address_country
from wayfill.search.tokens import Token

MAX_SCANNED_PER_SCOPE = 300
MAX_CANDIDATES_PER_SCOPE = 25
# A scope with this many matches fills the result list, so no wider one is searched.
SUFFICIENT_MATCH_COUNT = 10
# Shorter input matches a large share of the index; it finds only nearby and major entries.
MIN_UNSCOPED_LENGTH = 4
DISTANCE_WEIGHT = 0.055
IMPORTANCE_WEIGHT = 0.45


def _select_best(query: str, condition: str = "true") -> str:
    """Return the SQL for the most prominent matches of the tsquery `query`, if `condition` holds.

    The CTE is materialized so that LIMIT cannot make a sequential scan look cheap to the planner.
    """
    return f"""(
        WITH matches AS MATERIALIZED (
            SELECT id, importance, lat, lng FROM search_entries
            WHERE keys @@ (SELECT {query}) AND {condition}
        )
        SELECT id, {IMPORTANCE_WEIGHT} * importance - {DISTANCE_WEIGHT} * coalesce(
            ln(1 + 111.2 * sqrt((lat - :lat) ^ 2 + ((lng - :lng) * cosd(:lat)) ^ 2) / 2), 0
        ) AS prominence
        FROM (SELECT * FROM matches LIMIT {MAX_SCANNED_PER_SCOPE}) AS scanned
        ORDER BY prominence DESC, id LIMIT {MAX_CANDIDATES_PER_SCOPE}
    )"""


def _select_best_within(cells_parameter: str, condition: str) -> str:
    cells = f"(SELECT CAST(CAST(:{cells_parameter} AS text) AS tsquery))"
    return _select_best(
        f"CAST(expression AS tsquery) && {cells}", f"{cells} IS NOT NULL AND {condition}"
    )


_NEEDS_REGION = f"(SELECT count(*) FROM local_matches) < {SUFFICIENT_MATCH_COUNT}"
_NEEDS_EVERYWHERE = f"""
    (SELECT CAST(:allows_unscoped AS boolean)) AND {_NEEDS_REGION}
    AND (SELECT count(*) FROM region_matches) < {SUFFICIENT_MATCH_COUNT}
"""

# Parameters are read through subqueries. Their values then cannot change the estimated cost, so
# PostgreSQL reuses one plan; planning takes longer than execution.
_FIND_CANDIDATES = text(f"""
    WITH candidates AS (
        SELECT best.* FROM unnest((SELECT CAST(:fixed_scopes AS text[]))) AS scope,
        LATERAL {_select_best("CAST(scope AS tsquery)")} AS best
        UNION
        SELECT best.* FROM unnest((SELECT CAST(:expressions AS text[]))) AS expression,
        LATERAL (
            WITH local_matches AS {_select_best_within("local_cells", "true")},
                 region_matches AS {_select_best_within("region_cells", _NEEDS_REGION)}
            TABLE local_matches UNION ALL TABLE region_matches
            UNION ALL {_select_best("CAST(expression AS tsquery)", _NEEDS_EVERYWHERE)}
        ) AS best
    )
    SELECT target_id, kind, category, names, street, town,
           coalesce(address.postcode, entry.postcode) AS postcode,
           coalesce(address.lat, entry.lat) AS lat, coalesce(address.lng, entry.lng) AS lng,
           coalesce(address.house_number, entry.house_number),
           {select_address_country("coalesce(address.house_number, entry.house_number)")},
           address.number_key, context_words, prominence
    FROM candidates
    -- LIMIT keeps the planner from hashing the whole table.
    CROSS JOIN LATERAL (SELECT * FROM search_entries WHERE id = candidates.id LIMIT 1) AS entry
    LEFT JOIN LATERAL (
        SELECT * FROM search_addresses
        WHERE entry.kind = 'STREET' AND entry_id = entry.id
          AND number_key = ANY(CAST((SELECT CAST(:number_keys AS text[])) AS text[]))
        ORDER BY array_position(CAST(:number_keys AS text[]), number_key) LIMIT 1
    ) AS address ON true
""")


@dataclass(frozen=True, slots=True)
class Candidate(IndexRow):
    number_key: str | None
    context_words: list[str]
    prominence: float
    """The part of the score that importance and distance contribute."""


async def find_candidates(
    connection: AsyncConnection,
    tokens: Sequence[Token],
    position: Position | None,
    *,
    may_skip_word: bool = False,
) -> list[Candidate]:
    """Return entries that match all tokens but a house number and, if allowed, one more token."""
    expressions = [_match_all(tokens), _match_all_but_number(tokens)]
    if may_skip_word:
        expressions = [_join_any(map(_match_all_but_number, _list_omissions(tokens, tokens)))]
    expressions = list(dict.fromkeys(expressions))
    local_keys = _list_cell_keys(position, keys.LOCAL_CELL_DEGREES)
    region_keys = _list_cell_keys(position, keys.REGION_CELL_DEGREES)
    prominent_keys = [[keys.MAJOR_KEY]]
    if position:
        prominent_keys.append(list(map(keys.build_notable_key, region_keys)))
    rows = await connection.execute(
        _FIND_CANDIDATES,
        {
            "fixed_scopes": [
                _match_full_name(tokens),
                *(
                    f"{expression} & {_match_any_key(scope_keys)}"
                    for expression in expressions
                    for scope_keys in prominent_keys
                ),
            ],
            "expressions": expressions,
            "local_cells": _match_any_key(local_keys) if position else None,
            "region_cells": _match_any_key(region_keys) if position else None,
            "allows_unscoped": sum(len(token.prefix) for token in tokens) >= MIN_UNSCOPED_LENGTH,
            "lat": position.lat if position else None,
            "lng": position.lng if position else None,
            "number_keys": _list_number_keys(tokens),
        },
    )
    return [Candidate(*row) for row in rows]


def _list_cell_keys(position: Position | None, cell_size: float) -> list[str]:
    if position is None:
        return []
    return keys.list_surrounding_cell_keys(position.lat, position.lng, cell_size)


def _match_any_key(index_keys: Iterable[str]) -> str:
    return _join_any(map(_quote_key, index_keys))


def _match_full_name(tokens: Sequence[Token]) -> str:
    words = (expand_street_type(token.prefix) for token in tokens)
    return _quote_key(keys.build_full_name_key(words))


def _match_all(tokens: Sequence[Token]) -> str:
    """Require every token in the name or the context, and at least one in the name."""
    terms: list[str] = []
    all_name_keys: list[str] = []
    for token in tokens:
        prefixes = sorted(token.full_words | token.corrections)
        name_keys = [_quote_key(keys.build_name_key(prefix)) for prefix in prefixes]
        context_keys = [_quote_key(keys.build_context_key(prefix)) for prefix in prefixes]
        terms.append(_join_any(name_keys + context_keys))
        all_name_keys += name_keys
    return f"({' & '.join([*terms, _join_any(all_name_keys)])})"


def _match_all_but_number(tokens: Sequence[Token]) -> str:
    numbers = [token for token in tokens if token.is_number]
    if not numbers or len(numbers) == len(tokens):
        return _match_all(tokens)
    return _join_any(map(_match_all, _list_omissions(tokens, numbers)))


def _list_omissions(tokens: Sequence[Token], omitted: Sequence[Token]) -> list[list[Token]]:
    return [[token for token in tokens if token is not skipped] for skipped in omitted]


def _list_number_keys(tokens: Sequence[Token]) -> list[str]:
    """Return the typed numbers, then their neighbours by suffix: 26b gives 26, 26a, 26c."""
    numbers = sorted((token.typed for token in tokens if token.is_number), key=len)
    bases = [number.rstrip(ascii_lowercase) for number in numbers]
    return numbers + [base + suffix for base in bases for suffix in ("", "a", "b", "c")]


def _join_any(expressions: Iterable[str]) -> str:
    return f"({' | '.join(dict.fromkeys(expressions))})"


def _quote_key(key: str) -> str:
    # Keys are built from normalized words, which contain no quote or backslash.
    return f"'{key}'"

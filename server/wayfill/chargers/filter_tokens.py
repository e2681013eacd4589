"""Tokens that let the spatial index skip stations that a filter excludes.

`charge_stations.filter_tokens` is the second column of the GiST index on `location`. A
nearest-neighbour scan tests it inside the index, so a selective filter causes no table reads for
the stations that it excludes. Power is rounded down to `POWER_STEPS_KW`, so the token test passes
a superset of the matching stations.
"""

from collections.abc import Iterable, Sequence

from wayfill.chargers.vocabulary import PaymentMethod, PlugType

POWER_STEPS_KW = (0, 11, 22, 43, 50, 100, 150, 200, 300, 350)

FILTER_TOKENS_SQL = f"""
    array_to_tsvector(array_remove(
        ARRAY(
            SELECT plug.key || ':' || step
            FROM jsonb_each(plug_powers) AS plug, unnest(ARRAY{list(POWER_STEPS_KW)}) AS step
            WHERE plug.value::float >= step
        ) || payment_methods || ('operator:' || operator_key),
        NULL
    ))
"""
"""Computes the tokens from the columns `plug_powers`, `payment_methods` and `operator_key`."""


def build_token_query(
    plug_types: Sequence[PlugType],
    min_power_kw: float | None,
    payment_methods: Sequence[PaymentMethod],
    operator_keys: Sequence[str],
) -> str:
    """Return the `tsquery` text for the filters, or "" if none is set."""
    groups = [
        _join_alternatives(f"operator:{key}" for key in operator_keys),
        _join_alternatives(payment_methods),
    ]
    if plug_types or min_power_kw:
        step = max(step for step in POWER_STEPS_KW if step <= (min_power_kw or 0))
        groups.append(_join_alternatives(f"{plug}:{step}" for plug in plug_types or PlugType))
    return " & ".join(f"({group})" for group in groups if group)


def _join_alternatives(tokens: Iterable[str]) -> str:
    # Tokens need no escaping: they are enum values and operator keys, which are alphanumeric.
    return " | ".join(f"'{token}'" for token in tokens)

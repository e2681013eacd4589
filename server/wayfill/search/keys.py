"""The lexemes of the text index.

Every prefix of every word is a lexeme of its own, and so are the entry's grid cells. A lookup is
then an intersection of posting lists, which GIN evaluates at the cost of the shortest one.
"""

from collections.abc import Iterable, Iterator
from math import floor

MAX_PREFIX_LENGTH = 14
LOCAL_CELL_DEGREES = 0.04
REGION_CELL_DEGREES = 0.4
MAJOR_KEY = "^major"
MIN_MAJOR_IMPORTANCE = 0.6
MIN_NOTABLE_IMPORTANCE = 0.3


def build_name_key(prefix: str) -> str:
    return prefix[:MAX_PREFIX_LENGTH]


def build_context_key(prefix: str) -> str:
    return f"@{prefix[:MAX_PREFIX_LENGTH]}"


def build_full_name_key(words: Iterable[str]) -> str:
    return f"={'_'.join(sorted(words))[:100]}"


def build_cell_key(lat: float, lng: float, cell_size: float) -> str:
    return f"#{cell_size}_{floor(lat / cell_size)}_{floor(lng / cell_size)}"


def build_notable_key(region_cell_key: str) -> str:
    return f"^{region_cell_key}"


def list_surrounding_cell_keys(lat: float, lng: float, cell_size: float) -> list[str]:
    offsets = (-cell_size, 0, cell_size)
    return [
        build_cell_key(lat + lat_offset, lng + lng_offset, cell_size)
        for lat_offset in offsets
        for lng_offset in offsets
    ]


def build_entry_keys(
    spellings: Iterable[tuple[str, ...]],
    context_words: Iterable[str],
    position: tuple[float, float],
    importance: float,
) -> list[str]:
    region_key = build_cell_key(*position, REGION_CELL_DEGREES)
    keys = {build_cell_key(*position, LOCAL_CELL_DEGREES), region_key}
    if importance >= MIN_NOTABLE_IMPORTANCE:
        keys.add(build_notable_key(region_key))
    if importance >= MIN_MAJOR_IMPORTANCE:
        keys.add(MAJOR_KEY)
    for words in spellings:
        keys.add(build_full_name_key(words))
        keys.update(map(build_name_key, _iterate_prefixes(words)))
    keys.update(map(build_context_key, _iterate_prefixes(context_words)))
    return list(keys)


def _iterate_prefixes(words: Iterable[str]) -> Iterator[str]:
    for word in words:
        for length in range(1, min(len(word), MAX_PREFIX_LENGTH) + 1):
            yield word[:length]

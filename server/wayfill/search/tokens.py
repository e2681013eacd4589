"""The words of a query, and the corrections of their typos."""

import re
import unicodedata
from dataclasses import dataclass, replace
from string import ascii_lowercase

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from wayfill.search.normalization import (
    ABBREVIATIONS,
    expand_street_type,
    fold_umlauts,
    split_words,
)

MAX_TOKEN_COUNT = 10
MIN_CORRECTED_LENGTH = 3
# A shorter prefix with a typo matches too many words to mean any of them.
MIN_CORRECTED_PREFIX_LENGTH = 5
MAX_CORRECTED_LENGTH = 30
NUMBER_SUFFIX_WORDS = ("bis", "ter")

_POSTCODE_COUNTRY_PREFIX = re.compile(r"\b[A-Z]{1,2}-(?=\d{4,5}\b)")

_FIND_KNOWN_EDITS = text("""
    SELECT edit FROM unnest(CAST(:edits AS text[])) AS edit,
    LATERAL (
        SELECT word FROM search_words WHERE word >= edit COLLATE "C" ORDER BY word LIMIT 1
    ) AS next_word
    WHERE word = edit COLLATE "C"
       OR (length(edit) >= :min_prefix_length AND starts_with(word, edit))
""")


@dataclass(frozen=True)
class Token:
    typed: str
    prefix: str
    full_words: frozenset[str]
    """The words that count as an exact match: `prefix` and its unabbreviated forms."""
    corrections: frozenset[str] = frozenset()

    @property
    def is_number(self) -> bool:
        return self.typed[0].isdigit()


def parse_tokens(query_text: str) -> list[Token]:
    words: list[str] = []
    for word in split_words(_remove_noise(query_text)):
        is_suffix = (len(word) == 1 and word.isalpha()) or word in NUMBER_SUFFIX_WORDS
        if is_suffix and words and words[-1].isdigit():
            words[-1] += word
        else:
            words.append(word)
    return [_build_token(word) for word in words[:MAX_TOKEN_COUNT]]


def _remove_noise(query_text: str) -> str:
    """Remove the "CH-" of "CH-8001", and emoji, which would be transliterated to their names."""
    characters = (" " if unicodedata.category(each) == "So" else each for each in query_text)
    return _POSTCODE_COUNTRY_PREFIX.sub("", "".join(characters))


def count_tokens_before_country(query_text: str) -> int:
    """Count the tokens before the last part of "street, town, country"; 0 for other text."""
    head, _, last_part = query_text.rpartition(",")
    is_postal_address = "," in head and not any(map(str.isdigit, last_part))
    return len(parse_tokens(head)) if is_postal_address else 0


def _build_token(typed: str) -> Token:
    prefix = fold_umlauts(typed)
    full_words = {prefix, expand_street_type(prefix), *ABBREVIATIONS.get(prefix, ())}
    return Token(typed, prefix, frozenset(full_words))


async def add_corrections(connection: AsyncConnection, tokens: list[Token]) -> list[Token]:
    """Attach to each token the indexed words and prefixes that are one typo away."""
    edits_by_token = [_list_edits(token) for token in tokens]
    all_edits = sorted(set().union(*edits_by_token))
    if not all_edits:
        return tokens
    parameters = {"edits": all_edits, "min_prefix_length": MIN_CORRECTED_PREFIX_LENGTH}
    known_edits = frozenset(await connection.scalars(_FIND_KNOWN_EDITS, parameters))
    return [
        replace(token, corrections=known_edits & edits)
        for token, edits in zip(tokens, edits_by_token, strict=True)
    ]


def _list_edits(token: Token) -> set[str]:
    """Return all results of one deletion, transposition, substitution or insertion."""
    word = token.typed
    if token.is_number or not MIN_CORRECTED_LENGTH <= len(word) <= MAX_CORRECTED_LENGTH:
        return set()
    edits: list[str] = []
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        edits += [head + tail[1:], head + tail[1:2] + tail[:1] + tail[2:]]
        edits += [head + letter + tail[1:] for letter in ascii_lowercase]
        edits += [head + letter + tail for letter in ascii_lowercase]
    return set(fold_umlauts(" ".join(edits)).split()) - {token.prefix}

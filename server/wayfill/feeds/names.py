"""Normalises the names of operators, places and streets, which feeds spell in many ways."""

import re
from functools import lru_cache

from anyascii import anyascii

from wayfill.feeds.fields import clean_text

MAX_ACRONYM_LENGTH = 3

_PARTICLES = frozenset(
    "am an au aux da de dei del della der des di du el et im la las le les los sur und y".split()  # noqa: SIM905
)
_WORD = re.compile(r"\w+(?:\.\w\b)*")


@lru_cache(maxsize=4096)
def get_operator_key(name: str) -> str:
    """Return what all spellings share: "REPSOL" and "Repsol" both give "repsol"."""
    return re.sub(r"[^a-z0-9]", "", anyascii(name).lower())


def tidy_name(value: object) -> str | None:
    """Clean `value`, and give text in all capitals the usual capitalisation."""
    name = clean_text(value)
    if name is None or len(name) <= MAX_ACRONYM_LENGTH:
        return name
    # Unicode classes the ordinal indicators of "Nº" and "1ª" as lower case.
    if not name.replace("º", "").replace("ª", "").isupper():
        return name
    name = _WORD.sub(lambda match: _tidy_word(match[0]), name)
    return name[0].upper() + name[1:]


@lru_cache(maxsize=16384)
def _tidy_word(word: str) -> str:
    if word.lower() in _PARTICLES:
        return word.lower()
    is_abbreviation = len(word) <= 2 or not re.search("[AEIOUY]", anyascii(word))
    return word if is_abbreviation or not word.isalpha() else word.capitalize()

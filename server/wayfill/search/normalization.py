"""Turns names and typed text into comparable words. Index and query share these rules."""

import re
from functools import lru_cache

from anyascii import anyascii

MAX_WORD_LENGTH = 40

# German street types are written both attached ("Eschnerstrasse") and apart ("Eschner Strasse").
STREET_TYPES = ("strasse", "gasse", "gass", "weg", "platz", "allee", "ring", "damm", "ufer")

# Abbreviations that are prefixes of the full word ("av", "pl") need no entry.
ABBREVIATIONS = {
    "avda": ("avenida", "avinguda"),
    "bd": ("boulevard",),
    "blvd": ("boulevard",),
    "ctra": ("carretera",),
    "dr": ("doktor", "doctor"),
    "doktor": ("dr",),
    "hbf": ("hauptbahnhof",),
    "pza": ("plaza", "piazza"),
    "rd": ("road",),
    "saint": ("st",),
    "sankt": ("st",),
    "st": ("sankt", "saint", "sant", "street"),
}

_WORD = re.compile(r"\d+(?:[-/]\d+)?(?:[a-z](?![a-z]))?|[a-z]+")
_UMLAUT_SPELLING = re.compile(r"(?<=[aou])e+")
_ATTACHED_STREET_TYPE = re.compile(rf"(.{{2,}}?)({'|'.join(STREET_TYPES)})")


def split_words(text: str) -> list[str]:
    """Return the lowercase ASCII words and numbers of `text`, before `fold_umlauts`."""
    return [word[:MAX_WORD_LENGTH] for word in _WORD.findall(anyascii(text).lower())]


def fold_umlauts(text: str) -> str:
    """Map "zuerich" to "zurich", which is also the transliteration of "Zürich"."""
    return _UMLAUT_SPELLING.sub("", text)


def expand_street_type(word: str) -> str:
    return f"{word}asse" if word.endswith("str") else word


def normalize_words(text: str) -> list[str]:
    return [expand_street_type(fold_umlauts(word)) for word in split_words(text)]


@lru_cache(maxsize=50_000)
def list_spellings(name: str) -> tuple[tuple[str, ...], ...]:
    """Return the words of `name`: as written, street types detached, attached, and no hyphen."""
    words = normalize_words(name)
    detached: list[str] = []
    attached: list[str] = []
    for word in words:
        match = _ATTACHED_STREET_TYPE.fullmatch(word)
        detached.extend(match.groups() if match else [word])
        if attached and word in STREET_TYPES:
            attached[-1] += word
        else:
            attached.append(word)
    joined = normalize_words(name.replace("-", "")) if name.count("-") == 1 else words
    return tuple(dict.fromkeys(map(tuple, (words, detached, attached, joined)))) if words else ()


def build_number_key(house_number: str) -> str:
    """Map "26 A" and "26a" to the same key."""
    return "".join(split_words(house_number))[:MAX_WORD_LENGTH]

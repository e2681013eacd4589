"""Normalises operator names, which every source spells differently."""

import re
from functools import lru_cache

from anyascii import anyascii

LEGAL_FORM_WORDS = frozenset({
    "ab", "ag", "aps", "as", "bv", "co", "eg", "ev", "gbr", "gmbh", "inc", "kg", "kgaa", "lda",
    "ltd", "mbh", "nv", "ohg", "oy", "sa", "sarl", "sas", "se", "sl", "spa", "srl", "ug", "und",
})  # fmt: skip

# Words that unrelated operators have in common.
GENERIC_WORDS = frozenset({
    "autohaus", "bad", "charge", "charging", "city", "comune", "de", "der", "di", "die", "e",
    "energie", "energy", "gemeinde", "gemeindewerke", "hotel", "of", "stadt", "stadtwerk",
    "stadtwerke", "the", "ville",
})  # fmt: skip


@lru_cache(maxsize=4096)
def build_operator_key(name: str) -> str:
    """Return `name` in lower-case ASCII words, without a legal form or a parenthesised remark."""
    ascii_name = re.sub(r"[.']|(?<=\S)\s*\(.*?\)", "", anyascii(name).lower())
    words = re.findall(r"[a-z0-9]+", ascii_name)
    while len(words) > 1 and words[-1] in LEGAL_FORM_WORDS:
        words.pop()
    return " ".join(words)


def find_operator_stem(operator_key: str) -> str:
    """Return the first distinctive word: "enbw" for both "enbw" and "enbw mobility"."""
    return next((word for word in operator_key.split() if word not in GENERIC_WORDS), operator_key)

"""Scores how well a candidate's text matches the tokens."""

from collections.abc import Sequence
from dataclasses import dataclass
from string import ascii_lowercase

from wayfill.search.candidates import Candidate
from wayfill.search.normalization import expand_street_type, list_spellings
from wayfill.search.tokens import Token

EXACT_QUALITY = 1.0
TYPO_QUALITY = 0.7
TYPO_PREFIX_QUALITY = 0.4
SIMILAR_NUMBER_QUALITY = 0.6
UNMATCHED_QUALITY = -0.5
NAME_COVERAGE_WEIGHT = 0.4
ALTERNATIVE_NAME_PENALTY = 0.03


@dataclass(frozen=True)
class RankedCandidate:
    candidate: Candidate
    score: float
    is_exact: bool
    """Whether every token is a whole word of the candidate, and its whole name was typed."""


def rank_candidates(candidates: list[Candidate], tokens: Sequence[Token]) -> list[RankedCandidate]:
    ranked = [
        max(scores, key=lambda item: item.score)
        for candidate in candidates
        if (scores := _score_spellings(candidate, tokens))
    ]
    return sorted(ranked, key=lambda item: (-item.score, item.candidate.target_id))


def _score_spellings(candidate: Candidate, tokens: Sequence[Token]) -> list[RankedCandidate]:
    context_qualities = [
        max((_compare_word(token, word) for word in candidate.context_words), default=0)
        for token in tokens
    ]
    return [
        _score_spelling(candidate, words, tokens, context_qualities, is_alternative=index > 0)
        for index, name in enumerate(candidate.names)
        for words in list_spellings(name)
    ]


def _score_spelling(
    candidate: Candidate,
    name_words: Sequence[str],
    tokens: Sequence[Token],
    context_qualities: list[float],
    *,
    is_alternative: bool,
) -> RankedCandidate:
    name_qualities, coverage = _match_name(name_words, tokens)
    qualities = list(map(max, name_qualities, context_qualities))
    for index, token in enumerate(tokens):
        number_quality = _compare_house_number(token, candidate.number_key)
        if number_quality > qualities[index]:
            qualities[index] = number_quality
            break
    token_score = sum(quality or UNMATCHED_QUALITY for quality in qualities) / len(tokens)
    score = token_score + NAME_COVERAGE_WEIGHT * coverage + candidate.prominence
    if is_alternative:
        score -= ALTERNATIVE_NAME_PENALTY
    is_exact = min(qualities) == EXACT_QUALITY and coverage == 1
    return RankedCandidate(candidate, score, is_exact)


def _match_name(name_words: Sequence[str], tokens: Sequence[Token]) -> tuple[list[float], float]:
    """Pair tokens with words, best first. Return each token's quality and the name's coverage."""
    pairs = [
        (quality, token_index, word_index)
        for token_index, token in enumerate(tokens)
        for word_index, word in enumerate(name_words)
        if (quality := _compare_word(token, word))
    ]
    token_qualities = [0.0] * len(tokens)
    word_qualities = [0.0] * len(name_words)
    for quality, token_index, word_index in sorted(pairs, key=lambda pair: -pair[0]):
        if not token_qualities[token_index] and not word_qualities[word_index]:
            token_qualities[token_index] = word_qualities[word_index] = quality
    covered_length = sum(
        quality * len(word) for quality, word in zip(word_qualities, name_words, strict=True)
    )
    return token_qualities, covered_length / sum(map(len, name_words))


def _compare_word(token: Token, word: str) -> float:
    if word in token.full_words:
        return EXACT_QUALITY
    if word.startswith(token.prefix):
        typed_share = len(token.prefix) / len(word)
        # A house number is often a prefix of the postcode, so a partial number counts little.
        return 0.3 * typed_share if token.is_number else 0.7 + 0.2 * typed_share
    if word in token.corrections:
        return TYPO_QUALITY
    matches = [prefix for prefix in token.corrections if word.startswith(prefix)]
    if not matches:
        return 0
    return TYPO_QUALITY if word in map(expand_street_type, matches) else TYPO_PREFIX_QUALITY


def _compare_house_number(token: Token, number_key: str | None) -> float:
    if number_key is None or not token.is_number:
        return 0
    if token.typed == number_key:
        return EXACT_QUALITY
    is_similar = token.typed.rstrip(ascii_lowercase) == number_key.rstrip(ascii_lowercase)
    return SIMILAR_NUMBER_QUALITY if is_similar else 0

"""Pairs the typed words with the words of one candidate."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import NamedTuple

from geocoding.search.query import Token


@dataclass
class Alignment:
    matched_indexes: set[int] = field(default_factory=set)
    unmatched_count: int = 0
    typo_count: int = 0
    is_reordered: bool = False
    is_partial: bool = False


class Pairing(NamedTuple):
    """Two tokens can spell one word ("mc allister"), and one token two words ("delong")."""

    word_index: int
    word_count: int = 1
    token_count: int = 1
    is_partial: bool = False
    is_typo: bool = False


def align_tokens(tokens: Sequence[Token], words: Sequence[str]) -> Alignment:
    alignment = Alignment()
    next_index = 0
    while tokens:
        indexes = [
            index
            for index in (*range(next_index, len(words)), *range(next_index))
            if index not in alignment.matched_indexes
        ]
        pairing = _find_pairing(tokens, words, indexes)
        if pairing is None:
            alignment.unmatched_count += 1
            tokens = tokens[1:]
            continue
        alignment.is_reordered |= pairing.word_index < next_index
        alignment.is_partial |= pairing.is_partial
        alignment.typo_count += pairing.is_typo
        next_index = pairing.word_index + pairing.word_count
        alignment.matched_indexes.update(range(pairing.word_index, next_index))
        tokens = tokens[pairing.token_count :]
    return alignment


def _find_pairing(
    tokens: Sequence[Token], words: Sequence[str], indexes: list[int]
) -> Pairing | None:
    """Return the best pairing of the first of `tokens` with one of `words` at `indexes`."""
    token = tokens[0]
    for index in indexes:
        if words[index] in token.forms:
            return Pairing(index)
        if token.is_start_of(words[index]):
            return Pairing(index, is_partial=True)
        if words[index][0] == token.text[0] and (pairing := _pair_compound(tokens, words, index)):
            return pairing
    for index in indexes:
        if token.is_typo_of(words[index]):
            return Pairing(index, is_typo=True)
    return None


def _pair_compound(tokens: Sequence[Token], words: Sequence[str], index: int) -> Pairing | None:
    token, word = tokens[0], words[index]
    if word.isdigit():
        return None
    two_words = "".join(words[index : index + 2])
    if token.text == two_words or token.is_start_of(two_words):
        return Pairing(index, word_count=2, is_partial=token.text != two_words)
    for next_token in tokens[1:2]:
        for ending in (word.removeprefix(form) for form in token.forms if word.startswith(form)):
            if ending in next_token.forms or next_token.is_start_of(ending):
                return Pairing(index, token_count=2, is_partial=ending not in next_token.forms)
    return None

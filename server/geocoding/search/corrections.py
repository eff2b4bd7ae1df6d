"""Finds the indexed words that a mistyped word can stand for."""

from string import ascii_lowercase

from django.contrib.postgres.search import TrigramDistance
from django.db.models import BooleanField
from django.db.models.expressions import RawSQL

from geocoding.models import VocabularyWord
from geocoding.search.query import (
    MIN_LENGTH_FOR_TWO_TYPOS,
    SearchQuery,
    Token,
    build_street_prefixes,
)

MAX_CORRECTED_LENGTH = 30
MAX_SIMILAR_WORD_COUNT = 5


def build_corrected_street_prefixes(query: SearchQuery) -> set[str]:
    """Return the key prefixes that result from correcting the word that starts the key."""
    if query.key_index == len(query.name_tokens):
        return set()
    tokens = list(query.name_tokens)
    token = tokens[query.key_index]
    # "West Wood" can be Westwood, and "5ht" can be 5th.
    joined_word = "".join(token.word for token in tokens[: query.key_index + 1])
    digits = token.text.rstrip(ascii_lowercase)
    prefixes: set[str] = set()
    for word in {*find_corrections(token.text), *token.corrections, joined_word, digits} - {""}:
        tokens[query.key_index] = Token(word)
        prefixes |= build_street_prefixes(tokens)
    return prefixes


def find_corrections(word: str) -> list[str]:
    if not word.isalpha() or len(word) > MAX_CORRECTED_LENGTH:
        return []
    words = VocabularyWord.objects.values_list("word", flat=True)
    # Trigrams miss most typos in short words: "mian" and "main" share one of five.
    corrections = list(words.filter(_build_membership_condition(_generate_edits(word))))
    if corrections or len(word) < MIN_LENGTH_FOR_TWO_TYPOS:
        return corrections
    similar_words = words.filter(word__trigram_similar=word).order_by(TrigramDistance("word", word))
    return list(similar_words[:MAX_SIMILAR_WORD_COUNT])


def _build_membership_condition(words: set[str]) -> RawSQL:
    """Equals `word__in=words`, with one parameter in place of hundreds for the ORM to compile."""
    return RawSQL("word = ANY(string_to_array(%s, ' '))", [" ".join(words)], BooleanField())


def _generate_edits(word: str) -> set[str]:
    """Return every string within one deletion, swap, replacement or insertion of `word`."""
    edits = set()
    for index in range(len(word) + 1):
        start, end = word[:index], word[index:]
        edits.add(start + end[1:])
        edits.add(start + end[1:2] + end[:1] + end[2:])
        for letter in ascii_lowercase:
            edits.add(start + letter + end[1:])
            edits.add(start + letter + end)
    return edits

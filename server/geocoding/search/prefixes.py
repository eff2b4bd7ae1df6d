"""Chooses the key prefixes under which the matches of a query can be stored."""

from collections.abc import Sequence
from string import ascii_lowercase

from django.db.models import Q

from geocoding.models import Street
from geocoding.search.query import MIN_LENGTH_FOR_PARTIAL_TYPO, SearchQuery, Token
from geocoding.spatial import filter_within_radius, order_by_distance
from geocoding.text.spelling import STANDARD_SPELLINGS
from geocoding.text.words import (
    GENERIC_WORDS,
    build_generic_key,
    count_leading_generic_words,
    join_words,
)
from geocoding.vocabulary import find_corrections

NEARBY_STREET_RADIUS_METERS = 20_000
MAX_NEARBY_STREET_COUNT = 40


def build_street_prefixes(tokens: Sequence[Token]) -> set[str]:
    """Return the prefixes of the street keys that can match `tokens`."""
    words = [token.word for token in tokens]
    key_index = count_leading_generic_words(words)
    # In "north st burlington" and "avenue d brooklyn", the generic words are the whole name.
    prefixes = {build_generic_key(words[:key_index])}
    if key_index > 1:
        prefixes.add(join_words(words[:2]))
    if tokens:
        prefixes |= build_token_prefixes(tokens[min(key_index, len(tokens) - 1)])
    return prefixes - {""}


def build_token_prefixes(token: Token) -> set[str]:
    prefixes = {join_words([word]) for word in (token.word, *token.completions)}
    if not token.is_partial:
        return prefixes
    return {token.text} | {prefix for prefix in prefixes if not prefix.startswith(token.text)}


def find_corrected_prefixes(query: SearchQuery) -> set[str]:
    """Return the key prefixes that result from correcting the word that starts the key."""
    if query.key_index == len(query.name_tokens):
        return set()
    tokens = list(query.name_tokens)
    token = tokens[query.key_index]
    # "West Wood" can be Westwood, and "5ht" can be 5th.
    joined_word = "".join(token.word for token in tokens[: query.key_index + 1])
    digits = token.text.rstrip(ascii_lowercase)
    # The vocabulary holds whole words, so it cannot correct an unfinished one, as in "710 ashbr".
    is_unfinished = token.is_partial and len(token.text) >= MIN_LENGTH_FOR_PARTIAL_TYPO
    prefixes = {token.text[:-2]} if is_unfinished else set()
    for word in {*find_corrections(token.text), *token.corrections, joined_word, digits} - {""}:
        tokens[query.key_index] = Token(word)
        prefixes |= build_street_prefixes(tokens)
    return prefixes


def find_nearby_prefixes(query: SearchQuery) -> set[str]:
    """Return the keys of streets near the map, if the text ends before a key, as in "12 sou"."""
    if query.center is None or not _may_end_before_key(query):
        return set()
    condition = Q()
    if query.tokens:
        token = query.tokens[0]
        condition = Q(street_name__istartswith=token.text)
        for word, spelling in STANDARD_SPELLINGS.items():
            if word == token.word or (word in GENERIC_WORDS and token.is_start_of(word)):
                condition |= Q(street_name__startswith=f"{spelling} ")
    streets = filter_within_radius(
        Street.objects.filter(condition), query.center, NEARBY_STREET_RADIUS_METERS
    )
    keys = order_by_distance(streets, query.center).values_list("name_key", flat=True)
    return set(keys[:MAX_NEARBY_STREET_COUNT])


def _may_end_before_key(query: SearchQuery) -> bool:
    if query.key_index == len(query.tokens):
        return True
    return any(map(query.tokens[query.key_index].is_start_of, GENERIC_WORDS))

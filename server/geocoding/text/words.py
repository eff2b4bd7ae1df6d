"""Reduces names to canonical words, and builds the keys by which the index is searched."""

import re
import string
import unicodedata
from collections.abc import Iterable, Sequence
from functools import lru_cache

from django.contrib.humanize.templatetags.humanize import ordinal

from geocoding.text.abbreviations import (
    ACRONYMS,
    CANONICAL_WORDS,
    DIRECTIONALS,
    ORDINALS,
    OTHER_WORDS,
    STREET_TYPES,
    TENS,
)
from geocoding.text.states import STATE_NAMES

NAME_CACHE_SIZE = 20_000

# Words that people omit or vary at the start of a name: "N Main St", "VT Route 100".
GENERIC_WORDS = frozenset(
    {*DIRECTIONALS, *STREET_TYPES, *string.ascii_lowercase}
    | {"county", "route", "state", "the", "us"}
    | {code.lower() for code in STATE_NAMES} - {"al", "de", "la"}
)

NUMBER_PATTERN = re.compile(r"0*([0-9]+)(?:st|nd|rd?|th?)?")
COMPOUND_ORDINAL_PATTERN = re.compile(rf"\b({'|'.join(TENS)})[ -]?({'|'.join(ORDINALS)})\b")
# "State Route 9", "Vermont Route 9" and "SR 9" are all "Route 9".
STATE_ROUTE_PATTERN = re.compile(
    rf"\b(?:(?:state|{'|'.join(STATE_NAMES.values())}) (?:route|rte?|highway|hwy)|sr)(?=\W+[0-9])"
)
# Apostrophes, combining accents, and the period inside "u.s" or "n.w".
IGNORED_CHARACTER_PATTERN = re.compile(r"['`\u2018\u2019\u0300-\u036f]|(?<=\b[a-z])\.(?=[a-z]\b)")
# The second alternative separates the directional of a grid street, as in "100s".
WORD_PATTERN = re.compile(r"[0-9]/[0-9]|[0-9]+(?=[nsew]\b)|[a-z0-9]+")


def replace_compound_ordinals(text: str) -> str:
    """Replace "twenty-first" with "21st" in lowercase `text`."""
    return COMPOUND_ORDINAL_PATTERN.sub(
        lambda match: str(ordinal(TENS[match[1]] + ORDINALS[match[2]])), text
    )


def split_words(text: str) -> list[str]:
    """Return the lowercase ASCII words of `text`."""
    folded_text = IGNORED_CHARACTER_PATTERN.sub("", unicodedata.normalize("NFKD", text).lower())
    folded_text = STATE_ROUTE_PATTERN.sub("route", replace_compound_ordinals(folded_text))
    words = WORD_PATTERN.findall(folded_text)
    return [part for word in words for part in ACRONYMS.get(word, word).split()]


def get_canonical_word(word: str) -> str:
    """Return "avenue" for "ave", and "3" for "third" or "03rd"."""
    if number := NUMBER_PATTERN.fullmatch(word):
        return number[1]
    return CANONICAL_WORDS.get(word, word)


@lru_cache(NAME_CACHE_SIZE)
def split_canonical_words(name: str) -> tuple[str, ...]:
    return tuple(get_canonical_word(word) for word in split_words(name))


def join_words(words: Iterable[str]) -> str:
    """Join `words` into a key in which "De Long" equals "Delong", and 1 is no prefix of 10."""
    return "".join(f"{word}." if word.isdigit() else word for word in words)


def count_leading_generic_words(words: Sequence[str]) -> int:
    indexes = (index for index, word in enumerate(words) if word not in GENERIC_WORDS)
    return next(indexes, len(words))


def build_generic_key(words: Sequence[str]) -> str:
    """Return the first street type in `words` with the word before it, or "" without one."""
    for index in range(1, len(words)):
        if words[index] in STREET_TYPES:
            return join_words(words[index - 1 : index + 1])
    return ""


@lru_cache(NAME_CACHE_SIZE)
def build_street_key(street_name: str) -> str:
    """Return "mainstreet" for "N Main St": the key starts at the first distinctive word."""
    words = split_canonical_words(street_name)
    distinctive_key = join_words(words[count_leading_generic_words(words) :])
    return distinctive_key or build_generic_key(words) or join_words(words)


def build_street_keys(street_name: str) -> set[str]:
    """Return one key for each distinctive word, so that "king" finds Martin Luther King Dr."""
    words = split_canonical_words(street_name)
    return {build_street_key(street_name)} | {
        join_words(words[index:])
        for index, word in enumerate(words)
        if word not in GENERIC_WORDS and word not in OTHER_WORDS
    }


def build_name_key(name: str) -> str:
    """Return a key that is equal for all spellings of `name`, a city or a street line."""
    return join_words(split_canonical_words(name))

"""The standard spelling in which street and city names are stored and shown."""

import re
import unicodedata
from functools import lru_cache

from django.contrib.humanize.templatetags.humanize import ordinal

from geocoding.text.abbreviations import DIRECTIONALS, OTHER_WORDS, STREET_TYPES
from geocoding.text.states import STATE_NAMES
from geocoding.text.words import NAME_CACHE_SIZE, get_canonical_word, replace_compound_ordinals

STANDARD_SPELLINGS = (
    {word: word.capitalize() for word in OTHER_WORDS}
    | {word: spellings.split()[0].capitalize() for word, spellings in STREET_TYPES.items()}
    | {word: spellings.split()[0].upper() for word, spellings in DIRECTIONALS.items()}
)
ROUTE_WORDS = {"highway", "road", "route"}
ROUTE_OWNERS = {"FM", "SR", "US", *STATE_NAMES}
TRAILING_MODIFIERS = {*DIRECTIONALS, "extension"}

INITIALS_PERIOD_PATTERN = re.compile(r"(?<=\b[a-z])\.(?=[a-z]\b)")
NAME_WORD_PATTERN = re.compile(r"[^\W_]+(?:['/-][^\W_]+)*|&")
ROUTE_NUMBER_PATTERN = re.compile(r"[a-z]{2}-\d+[a-z]?|\d+[a-z]")
CAPITAL_LETTER_PATTERN = re.compile(r"(?:^|(?<=-)|(?<=^mc)|(?<=^[od]'))\w")


@lru_cache(NAME_CACHE_SIZE)
def standardize_street_name(street_name: str) -> str:
    """Return "N 3rd St" for "NORTH THIRD STREET" and "n. 03rd st"."""
    words = _split_name(street_name)
    if not words:
        return ""
    canonical_words = [get_canonical_word(word) for word in words]
    spelled_words = [_capitalize_word(word) for word in words]
    type_index = _find_type_index(canonical_words)

    for index in range(max(type_index, 1), len(words)):
        spelled_words[index] = STANDARD_SPELLINGS.get(canonical_words[index], spelled_words[index])

    has_type = canonical_words[type_index] in STREET_TYPES
    base_words = canonical_words[: type_index if has_type else type_index + 1]
    if len(base_words) > 1:
        # In "South Park", the directional is the name.
        if base_words[0] in DIRECTIONALS and (len(words) > 2 or base_words[1] not in OTHER_WORDS):
            spelled_words[0] = STANDARD_SPELLINGS[base_words[0]]
        elif base_words[0] == "street":
            spelled_words[0] = "St"

    is_route = not ROUTE_WORDS.isdisjoint(base_words)
    for index, next_word in enumerate(base_words[1:]):
        if words[index].upper() in ROUTE_OWNERS and (
            next_word in ROUTE_WORDS or next_word.isdigit()
        ):
            spelled_words[index] = words[index].upper()
    if has_type and base_words and base_words[-1].isdecimal() and not is_route:
        spelled_words[type_index - 1] = str(ordinal(base_words[-1]))
    return _join_name(spelled_words)


@lru_cache(NAME_CACHE_SIZE)
def standardize_city(city: str) -> str:
    return _join_name([_capitalize_word(word) for word in _split_name(city)])


def _split_name(name: str) -> list[str]:
    text = unicodedata.normalize("NFKC", name).lower().replace("\u2019", "'")
    text = INITIALS_PERIOD_PATTERN.sub("", text)
    return NAME_WORD_PATTERN.findall(replace_compound_ordinals(text))


def _join_name(words: list[str]) -> str:
    name = " ".join(words)
    return name[:1].upper() + name[1:]


def _capitalize_word(word: str) -> str:
    if word in {"and", "of", "the"}:
        return word
    if ROUTE_NUMBER_PATTERN.fullmatch(word):
        return word.upper()
    return CAPITAL_LETTER_PATTERN.sub(lambda match: match[0].upper(), word)


def _find_type_index(canonical_words: list[str]) -> int:
    """Return the index of the last word that is not a modifier, as "St" in "Main St Ext N"."""
    index = len(canonical_words) - 1
    while index > 0 and canonical_words[index] in TRAILING_MODIFIERS:
        index -= 1
    return index

"""Scores one candidate against a query."""

import math
from dataclasses import dataclass

from geocoding.results import GeoResult
from geocoding.search.alignment import Alignment, align_tokens
from geocoding.search.query import SearchQuery, Token
from geocoding.spatial import compute_distance_meters
from geocoding.text.abbreviations import DIRECTIONALS, STREET_TYPES
from geocoding.text.house_numbers import split_house_number
from geocoding.text.states import STATE_NAMES
from geocoding.text.words import split_canonical_words

# Costs are on the scale of `_compute_distance_cost`: 1 equals ten times the distance.
OMITTED_WORD_COST = 0.5
OTHER_NUMBER_COST = 0.2
PARTIAL_WORD_COST = 0.2
UNTYPED_WORD_COST = 0.02
DISTANCE_SCALE_METERS = 10_000
# Once the user has named a city or ZIP code, the map's position only breaks ties.
NAMED_LOCALITY_DISTANCE_WEIGHT = 0.01


@dataclass
class Match:
    result: GeoResult
    cost: float
    # Typed words that the candidate lacks.
    unmatched_count: int = 0
    typo_count: int = 0
    # Words of the candidate that the user skipped, such as "N" in "385 main st".
    omitted_count: int = 0
    is_unfinished: bool = False
    has_locality: bool = False
    distance_meters: float = 0

    @property
    def error_counts(self) -> tuple[int, int]:
        return self.unmatched_count, self.typo_count


def match_candidates(query: SearchQuery, candidates: list[GeoResult]) -> list[Match]:
    return [match for candidate in candidates if (match := match_candidate(query, candidate))]


def match_candidate(query: SearchQuery, candidate: GeoResult) -> Match | None:
    """Return how well `candidate` matches `query`, or None if the user cannot have meant it."""
    tokens = _match_house_number(query, candidate)
    if tokens is None:
        return None
    street_words = split_canonical_words(candidate.street_name)
    city_words = split_canonical_words(candidate.city)
    state_words = f"{candidate.region.lower()} {STATE_NAMES.get(candidate.region, '')}".split()
    words = [*street_words, *city_words, *state_words, *candidate.postcode.split()]
    alignment = align_tokens(tokens, words)
    name_words = street_words or city_words
    if tokens and not _is_name_matched(name_words, alignment):
        return None

    matched_indexes = alignment.matched_indexes
    city_indexes = range(len(street_words), len(street_words) + len(city_words))
    has_city = not matched_indexes.isdisjoint(city_indexes)
    expected_indexes = range(city_indexes.stop if has_city else len(street_words))
    missing_indexes = set(expected_indexes) - matched_indexes
    last_index = max(matched_indexes, default=0)
    omitted_count = sum(index < last_index for index in missing_indexes)
    has_locality = has_city or candidate.postcode == (query.parsed.postcode or None)
    distance_meters = compute_distance_meters(query.center, candidate) if query.center else 0
    distance_weight = NAMED_LOCALITY_DISTANCE_WEIGHT if street_words and has_locality else 1
    is_other_number = len(tokens) == len(query.tokens) and _is_other_number(query, candidate)
    return Match(
        result=candidate,
        unmatched_count=alignment.unmatched_count,
        typo_count=alignment.typo_count + alignment.is_reordered,
        omitted_count=omitted_count,
        is_unfinished=alignment.is_partial or bool(missing_indexes),
        has_locality=has_locality,
        distance_meters=distance_meters,
        cost=OMITTED_WORD_COST * omitted_count
        + UNTYPED_WORD_COST * len(missing_indexes)
        + PARTIAL_WORD_COST * alignment.is_partial
        + OTHER_NUMBER_COST * is_other_number
        + distance_weight * _compute_distance_cost(distance_meters),
    )


def _match_house_number(query: SearchQuery, candidate: GeoResult) -> list[Token] | None:
    """Return the tokens after the candidate's house number, or None if the suffixes conflict."""
    typed_number = query.parsed.number
    if typed_number is None:
        return query.tokens
    number, _ = split_house_number(candidate.number.lower())
    if typed_number.suffix:
        return query.tokens if number is None or number.suffix == typed_number.suffix else None
    # "83 a main st" has its suffix as a separate word.
    has_separate_suffix = number and query.tokens and query.tokens[0].text == number.suffix
    return query.tokens[1:] if has_separate_suffix else query.tokens


def _is_other_number(query: SearchQuery, candidate: GeoResult) -> bool:
    typed_number = query.parsed.number
    return typed_number is not None and candidate.number not in {"", typed_number.text}


def _is_name_matched(name_words: tuple[str, ...], alignment: Alignment) -> bool:
    missing_words = [
        word for index, word in enumerate(name_words) if index not in alignment.matched_indexes
    ]
    # On a grid, "E 100 S" and "S 100 E" are different streets.
    if alignment.is_reordered and sum(word in DIRECTIONALS for word in name_words) > 1:
        return False
    if alignment.unmatched_count and missing_words:
        # Only the street type may be wrong, as in "Ashbury Ave" for Ashbury St.
        return alignment.unmatched_count == len(missing_words) == 1 < len(name_words) and (
            missing_words[0] in STREET_TYPES
        )
    return len(missing_words) < len(name_words)


def _compute_distance_cost(distance_meters: float) -> float:
    return math.log10(1 + distance_meters / DISTANCE_SCALE_METERS)

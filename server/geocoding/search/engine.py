"""Answers a search: exact matches if any exist, else corrected ones, else approximate ones."""

from geocoding.results import GeoResult, ResultType
from geocoding.search.localities import (
    build_city_result,
    find_postcodes,
    find_trailing_cities,
    match_cities,
    match_corrected_cities,
    match_state_cities,
)
from geocoding.search.matching import Match
from geocoding.search.prefixes import (
    build_street_prefixes,
    find_corrected_prefixes,
    find_nearby_prefixes,
)
from geocoding.search.query import SearchQuery
from geocoding.search.streets import is_in_typed_locality, match_streets
from geocoding.spatial import Point
from geocoding.text.words import build_name_key

MAX_RESULT_COUNT = 8


def search_index(*, text: str, center: Point | None) -> list[GeoResult]:
    """Return the best results for `text`, preferring those near `center`."""
    query = SearchQuery(text, center)
    results = _find_results(query)[:MAX_RESULT_COUNT]
    return [result._replace(unit=query.parsed.unit) for result in results]


def _find_results(query: SearchQuery) -> list[GeoResult]:
    if query.parsed.postcode and not query.name_tokens:
        return find_postcodes(query.parsed.postcode, MAX_RESULT_COUNT)
    matches = _find_matches(query)
    if any(match.unmatched_count == 0 for match in matches):
        return _rank_matches(matches)

    cities = find_trailing_cities(query)
    local_matches = [
        match
        for match in matches
        if match.result.street_name and is_in_typed_locality(match, query, cities)
    ]
    return (
        _rank_matches(local_matches)
        or _find_typed_postcodes(query)
        or [build_city_result(city) for city in cities]
        or _rank_matches([match for match in matches if not match.result.street_name])
    )


def _find_matches(query: SearchQuery) -> list[Match]:
    can_be_city = query.parsed.number is None and bool(query.tokens)
    prefixes = build_street_prefixes(query.name_tokens)
    if query.parsed.number:
        prefixes |= find_nearby_prefixes(query)
    matches = match_streets(query, prefixes)
    if can_be_city:
        matches += match_cities(query) + match_state_cities(query)
    # A corrected search cannot improve on an address with one typo.
    if any(match.error_counts <= (0, 1 if match.result.number else 0) for match in matches):
        return matches

    if corrected_prefixes := find_corrected_prefixes(query) - prefixes:
        matches += match_streets(query, corrected_prefixes, max_typo_count=1)
    if can_be_city:
        matches += match_corrected_cities(query)
    return matches


def _find_typed_postcodes(query: SearchQuery) -> list[GeoResult]:
    # A number on its own can be the start of a ZIP code.
    number = None if query.tokens else query.parsed.number
    prefix = number.text if number else query.parsed.postcode
    return find_postcodes(prefix, MAX_RESULT_COUNT) if prefix else []


def _rank_matches(matches: list[Match]) -> list[GeoResult]:
    if not matches:
        return []
    fewest_errors = min(match.error_counts for match in matches)
    matches = [match for match in matches if match.error_counts == fewest_errors]
    matches.sort(key=lambda match: match.cost)
    return _remove_duplicates(
        [match.result for match in matches if _is_alternative(match, matches[0])]
    )


def _is_alternative(match: Match, best_match: Match) -> bool:
    result_types = (best_match.result.result_type, match.result.result_type)
    if result_types == (ResultType.ADDRESS, ResultType.STREET):
        return False
    if result_types == (ResultType.STREET, ResultType.ADDRESS):
        # Maple St without a number 10 must not offer 10 Maple Hill St.
        return match.omitted_count <= best_match.omitted_count
    return match.omitted_count <= best_match.omitted_count + 1


def _remove_duplicates(results: list[GeoResult]) -> list[GeoResult]:
    """Keep a street once per city, and an address once per ZIP code, imported if possible."""
    unique_results: dict[tuple[str, ...], GeoResult] = {}
    for result in results:
        postcode = result.postcode if result.number else ""
        street_key = build_name_key(result.street_name)
        identity = (result.number, street_key, result.city, result.region, postcode)
        if identity not in unique_results or unique_results[identity].property_id:
            unique_results[identity] = result
    return list(unique_results.values())

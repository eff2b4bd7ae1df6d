"""Answers a search: exact matches if any exist, else corrected ones, else approximate ones."""

from geocoding.results import GeoResult, ResultType
from geocoding.search.corrections import build_corrected_street_prefixes
from geocoding.search.localities import (
    build_city_result,
    find_postcodes,
    find_trailing_cities,
    match_cities,
    match_corrected_cities,
)
from geocoding.search.matching import Match
from geocoding.search.query import SearchQuery, build_street_prefixes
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
    matches = match_streets(query, prefixes)
    if can_be_city:
        matches += match_cities(query)
    if any(match.is_exact for match in matches):
        return matches

    if corrected_prefixes := build_corrected_street_prefixes(query) - prefixes:
        matches += match_streets(query, corrected_prefixes)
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
    best_match = matches[0]
    if best_match.result.result_type == ResultType.STREET:
        # Maple St without a number 10 must not offer 10 Maple Hill St.
        matches = [
            match
            for match in matches
            if not match.result.number or match.omitted_count <= best_match.omitted_count
        ]
    return _remove_duplicates([match.result for match in matches])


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

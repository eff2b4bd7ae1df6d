"""Searches addresses and streets, with further queries only while the answer is in doubt."""

from geocoding.models import City
from geocoding.search.candidates import (
    find_address_candidates,
    find_street_candidates,
)
from geocoding.search.matching import Match, match_candidates
from geocoding.search.query import SearchQuery
from geocoding.spatial import compute_distance_meters
from geocoding.text.words import build_street_key

NEARBY_METERS = 50_000
CITY_RADIUS_METERS = 5_000
MIN_STREET_PREFIX_LENGTH = 3
MISSING_NUMBER_COST = 0.3


def match_streets(query: SearchQuery, prefixes: set[str], max_typo_count: int = 0) -> list[Match]:
    """Return the addresses, and the streets without the typed number, that `prefixes` lead to."""
    addresses = match_candidates(query, find_address_candidates(query, prefixes))
    if any(match.typo_count <= max_typo_count and _is_conclusive(match) for match in addresses):
        return addresses

    is_key_unfinished = len(query.tokens) <= query.key_index + 1
    selective_prefixes = [
        prefix for prefix in prefixes if not is_key_unfinished or _is_selective(prefix)
    ]
    streets = match_candidates(query, find_street_candidates(query, selective_prefixes))
    if query.parsed.number is None:
        return streets

    # Addresses are stored under one key, but a street can have been found by a later word.
    street_keys = {build_street_key(match.result.street_name) for match in streets}
    unread_keys = [key for key in street_keys if not key.startswith(tuple(prefixes))]
    addresses += match_candidates(query, find_address_candidates(query, unread_keys))

    numbered_streets = {_get_street_identity(match) for match in addresses}
    streets = [match for match in streets if _get_street_identity(match) not in numbered_streets]
    for match in streets:
        match.cost += MISSING_NUMBER_COST
    return addresses + streets


def is_in_typed_locality(match: Match, query: SearchQuery, cities: list[City]) -> bool:
    """Whether a street with unmatched words can be in `cities`, which the query ends with.

    A mailing address often names another city than the index does, as Woodside for Queens.
    """
    result = match.result
    if result.postcode == query.parsed.postcode:
        return True
    if query.parsed.region not in {"", result.region}:
        return False
    if not cities:
        return match.has_locality or not query.parsed.postcode
    return any(
        result.city == city.city
        or result.postcode in city.postcodes
        or compute_distance_meters(result, city) <= CITY_RADIUS_METERS
        for city in cities
    )


def _is_selective(prefix: str) -> bool:
    """Whether `prefix` matches a small part of all streets. A whole number ends with a period."""
    return len(prefix) >= MIN_STREET_PREFIX_LENGTH or prefix.endswith(".")


def _is_conclusive(match: Match) -> bool:
    """Whether no street without the typed number can be a better answer than this address."""
    is_in_expected_area = match.has_locality or match.distance_meters <= NEARBY_METERS
    return match.unmatched_count == match.omitted_count == 0 and is_in_expected_area


def _get_street_identity(match: Match) -> tuple[str, str, str]:
    return match.result.street_name, match.result.city, match.result.region

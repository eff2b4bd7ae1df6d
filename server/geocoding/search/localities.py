"""Searches cities and ZIP codes."""

import math

from django.db.models import Q

from geocoding.models import City, Postcode
from geocoding.results import GeoResult
from geocoding.search.matching import Match, match_candidate
from geocoding.search.prefixes import build_token_prefixes
from geocoding.search.query import SearchQuery
from geocoding.text.abbreviations import STREET_TYPES
from geocoding.text.states import STATE_CODES
from geocoding.text.words import join_words
from geocoding.vocabulary import find_corrections

MAX_CITY_COUNT = 40
# A city with this population ranks like a street at the same distance.
STREET_EQUIVALENT_POPULATION = 100
# Ranks the small towns for which the bundled data has no population.
DEFAULT_POPULATION = 1_000
UNFINISHED_CITY_COST = 0.8
STATE_CITY_COST = 0.3
STATE_CITY_COUNT = 3


def match_cities(query: SearchQuery) -> list[Match]:
    *first_words, _ = [token.word for token in query.tokens]
    # The last words can be a state, complete or not.
    keys = [join_words(first_words[: index + 1]) for index in range(len(first_words))]
    condition = Q(name_key__in=keys)
    for prefix in build_token_prefixes(query.tokens[-1]):
        condition |= Q(name_key__startswith=join_words(first_words) + prefix)
    return _match_filtered_cities(query, condition)


def match_state_cities(query: SearchQuery) -> list[Match]:
    """Return the largest cities of the state whose name is the whole query."""
    region = STATE_CODES.get(" ".join(token.text for token in query.tokens))
    if region is None or query.tokens[0].text == region.lower():
        return []
    cities = City.objects.filter(region=region).order_by("-population")[:STATE_CITY_COUNT]
    return [Match(build_city_result(city), STATE_CITY_COST) for city in cities]


def match_corrected_cities(query: SearchQuery) -> list[Match]:
    keys = find_corrections(join_words(token.word for token in query.name_tokens))
    return _match_filtered_cities(query, Q(name_key__in=keys))


def find_trailing_cities(query: SearchQuery) -> list[City]:
    """Return the cities with the longest name that ends the query, most populous first."""
    words = [token.word for token in query.name_tokens]
    # Towns such as Lane and Plaza must not be taken for the end of a street line.
    keys = {join_words(words[index:]) for index in range(1, len(words))} - STREET_TYPES.keys()
    cities = City.objects.filter(name_key__in=keys).order_by("-population")
    if query.parsed.region:
        cities = cities.filter(region=query.parsed.region)
    longest_key = max((city.name_key for city in cities), key=len, default="")
    return [city for city in cities if city.name_key == longest_key]


def find_postcodes(prefix: str, limit: int) -> list[GeoResult]:
    postcodes = Postcode.objects.filter(code__startswith=prefix).order_by("code")[:limit]
    return [
        GeoResult(*row) for row in postcodes.values_list("city", "region", "lat", "lng", "code")
    ]


def build_city_result(city: City) -> GeoResult:
    return GeoResult(city.city, city.region, city.lat, city.lng)


def _match_filtered_cities(query: SearchQuery, condition: Q) -> list[Match]:
    cities = (
        City.objects.filter(condition)
        .alias(is_in_region=Q(region=query.parsed.region or query.tokens[-1].text.upper()))
        .order_by("-is_in_region", "-population", "name_key")
        .values_list("population", "city", "region", "lat", "lng")
    )
    matches = []
    for population, city, region, lat, lng in cities[:MAX_CITY_COUNT]:
        if match := match_candidate(query, GeoResult(city, region, lat, lng)):
            match.cost -= math.log10(
                (population or DEFAULT_POPULATION) / STREET_EQUIVALENT_POPULATION
            )
            match.cost += UNFINISHED_CITY_COST * match.is_unfinished
            matches.append(match)
    return matches

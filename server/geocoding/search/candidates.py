"""Reads the few streets and addresses that are worth comparing with a query."""

from collections.abc import Collection

from django.db import connection

from geocoding.models import Address, Street
from geocoding.results import GeoResult
from geocoding.search.prefixes import build_token_prefixes
from geocoding.search.query import SearchQuery
from geocoding.spatial import Point
from geocoding.text.spelling import STANDARD_SPELLINGS
from geocoding.text.words import join_words

MAX_CANDIDATE_COUNT = 24
COUNTRY_CENTER = Point(39.8, -98.6)

# The ORM would combine the prefixes with OR, which PostgreSQL answers from the table. A lateral
# join gives one index-only range scan for each prefix. `relevance` only selects the candidates:
# `matching` ranks them.
CANDIDATES_SQL = """
    SELECT city, region, lat, lng, postcode, street_name, number, property_id
    FROM unnest(%(prefixes)s::text[]) AS prefix, LATERAL (
        SELECT city, region, lat, lng, postcode, street_name, {number} AS number, property_id,
            4 * (postcode = %(postcode)s)::int
            + 3 * (name_key ^@ ANY(%(two_word_prefixes)s::text[]))::int
            + 2 * (strpos(%(later_words)s, ' ' || lower(city) || ' ') > 0)::int
            + (strpos(%(later_words)s, ' ' || lower(left(city, 4))) > 0)::int
            + (split_part(street_name, ' ', 1) = %(first_word)s)::int
            + (region = %(region)s)::int AS relevance,
            point(lng, lat) <-> point(%(lng)s, %(lat)s) AS distance
        FROM {table}
        WHERE {number_condition} AND name_key >= prefix AND name_key < prefix || '~'
        ORDER BY relevance DESC, distance
        LIMIT %(limit)s
    ) AS candidate
    ORDER BY relevance DESC, distance
    LIMIT %(limit)s
"""
ADDRESSES_SQL = CANDIDATES_SQL.format(
    table=Address._meta.db_table, number="number", number_condition="number_key = %(number_key)s"
)
STREETS_SQL = CANDIDATES_SQL.format(
    table=Street._meta.db_table, number="''", number_condition="TRUE"
)


def find_address_candidates(query: SearchQuery, prefixes: Collection[str]) -> list[GeoResult]:
    return _fetch_candidates(ADDRESSES_SQL, query, prefixes) if query.parsed.number else []


def find_street_candidates(query: SearchQuery, prefixes: Collection[str]) -> list[GeoResult]:
    return _fetch_candidates(STREETS_SQL, query, prefixes)


def _fetch_candidates(sql: str, query: SearchQuery, prefixes: Collection[str]) -> list[GeoResult]:
    if not prefixes:
        return []
    center = query.center or COUNTRY_CENTER
    parameters = {
        "prefixes": list(prefixes),
        "number_key": query.parsed.number and query.parsed.number.key,
        "two_word_prefixes": _build_two_word_prefixes(query),
        "first_word": STANDARD_SPELLINGS.get(query.tokens[0].word, "") if query.tokens else "",
        "later_words": _join_later_words(query),
        "postcode": query.parsed.postcode,
        "region": query.parsed.region,
        "lat": center.lat,
        "lng": center.lng,
        "limit": MAX_CANDIDATE_COUNT,
    }
    with connection.cursor() as cursor:
        cursor.execute(sql, parameters)
        return [GeoResult(*row) for row in cursor.fetchall()]


def _build_two_word_prefixes(query: SearchQuery) -> list[str]:
    key_tokens = query.tokens[query.key_index :]
    if len(key_tokens) < 2:
        return []
    first_word = join_words([key_tokens[0].word])
    return [first_word + prefix for prefix in build_token_prefixes(key_tokens[1])]


def _join_later_words(query: SearchQuery) -> str:
    """Return the words that can name a city, both as typed and in canonical form."""
    tokens = query.tokens[1:]
    typed_words = " ".join(token.text for token in tokens)
    # Before another word, the canonical "street" can stand for the "Saint" of a city's name.
    canonical_words = " ".join(token.word for token in tokens).replace("street ", "saint ")
    return f" {typed_words} {canonical_words} "

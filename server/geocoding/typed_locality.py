"""Separates the street from the city in a typed address, with the index as the authority."""

from geocoding.models import City, Postcode
from geocoding.results import GeoResult
from geocoding.reverse import find_nearest_locality
from geocoding.spatial import HasCoordinates, Point, compute_distance_meters
from geocoding.text.abbreviations import STREET_TYPES
from geocoding.text.parsing import ParsedAddress
from geocoding.text.words import GENERIC_WORDS, build_name_key

TYPED_LOCALITY_RADIUS_METERS = 60_000


def split_locality(parsed: ParsedAddress, point: Point) -> tuple[str, GeoResult]:
    """Return the street's text, and the typed locality if it is near `point`, else the nearest."""
    locality = _find_postcode_locality(parsed.postcode, point)
    street_text, comma, _ = parsed.names.partition(",")
    words = parsed.names.replace(",", " ").split()
    if comma:
        start_indexes = list(range(len(street_text.split()), len(words)))
    else:
        start_indexes = [
            index
            for index in range(1, len(words))
            if parsed.region or (index > 1 and _can_end_street(words[index - 1]))
        ]
    indexes_by_key = {build_name_key(" ".join(words[index:])): index for index in start_indexes}

    localities_by_key = _find_city_localities(list(indexes_by_key), parsed.region, locality)
    for key, index in indexes_by_key.items():
        if key in localities_by_key:
            return street_text if comma else " ".join(words[:index]), localities_by_key[key]
    return street_text if comma else _remove_unknown_locality(parsed), locality


def _find_postcode_locality(code: str, point: Point) -> GeoResult:
    postcode = Postcode.objects.filter(code=code).first() if code else None
    if postcode and _is_nearby(postcode, point):
        return GeoResult(postcode.city, postcode.region, *point, postcode=postcode.code)
    return find_nearest_locality(point) or GeoResult("", "", *point)


def _find_city_localities(
    keys: list[str], region: str, locality: GeoResult
) -> dict[str, GeoResult]:
    """Map each key that names a city to `locality`, with that city's name if it is nearby."""
    localities_by_key = {build_name_key(locality.city): locality}
    for city in City.objects.filter(name_key__in=keys, region=region or locality.region):
        is_nearby = city.region == locality.region and _is_nearby(city, locality)
        city_locality = locality._replace(city=city.city) if is_nearby else locality
        localities_by_key.setdefault(city.name_key, city_locality)
    return localities_by_key


def _is_nearby(start: HasCoordinates, end: HasCoordinates) -> bool:
    return compute_distance_meters(start, end) <= TYPED_LOCALITY_RADIUS_METERS


def _can_end_street(word: str) -> bool:
    return word.isdigit() or build_name_key(word) in GENERIC_WORDS


def _remove_unknown_locality(parsed: ParsedAddress) -> str:
    """Return "elm st" for "elm st smallville ks", and "george washington" unchanged."""
    if not parsed.region and not parsed.postcode:
        return parsed.names
    words = parsed.names.split()
    has_type = False
    for index, word in enumerate(words):
        if has_type and not _can_end_street(word):
            return " ".join(words[:index])
        has_type |= index > 0 and build_name_key(word) in STREET_TYPES
    is_state = has_type or parsed.postcode or parsed.state_text == parsed.region.lower()
    return parsed.names if is_state else f"{parsed.names} {parsed.state_text}"

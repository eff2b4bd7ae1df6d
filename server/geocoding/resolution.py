"""Turns the address that a user typed for a home into the form that a property stores."""

from dataclasses import dataclass

from rest_framework.exceptions import ValidationError

from geocoding.models import Address, City, Postcode
from geocoding.results import ADDRESS_COLUMNS, GeoResult
from geocoding.reverse import find_nearest_locality
from geocoding.spatial import Point, compute_distance_meters, filter_within_radius
from geocoding.text.house_numbers import HouseNumber
from geocoding.text.parsing import ParsedAddress, parse_address
from geocoding.text.spelling import standardize_street_name
from geocoding.text.units import standardize_unit
from geocoding.text.words import GENERIC_WORDS, build_name_key, split_canonical_words

MAX_ADDRESS_LENGTH = 200
MAX_UNIT_LENGTH = 20
INDEXED_ADDRESS_RADIUS_METERS = 500
TYPED_LOCALITY_RADIUS_METERS = 60_000
# About 11 m, so that a property does not reveal where its creator stood.
COORDINATE_DECIMAL_PLACES = 4


@dataclass(frozen=True)
class ResolvedAddress:
    address: str
    unit: str
    city: str
    region: str
    postcode: str
    lat: float
    lng: float
    place_ref: str | None


def resolve_address(*, address: str, unit: str = "", lat: float, lng: float) -> ResolvedAddress:
    """Standardize `address`, with the index's values if it holds that address near the point."""
    point = Point(round(lat, COORDINATE_DECIMAL_PLACES), round(lng, COORDINATE_DECIMAL_PLACES))
    parsed = parse_address(address)
    locality = _find_locality(parsed, point)
    street_text, typed_city = _split_city(parsed, locality)
    street_name = standardize_street_name(street_text)
    indexed_address = parsed.number and _find_indexed_address(parsed.number, street_name, point)
    result = indexed_address or locality._replace(
        number=parsed.number.text if parsed.number else "",
        street_name=street_name,
        city=typed_city.city,
        region=typed_city.region,
    )
    unit = standardize_unit(unit) or parsed.unit
    if not build_name_key(street_name):
        raise ValidationError({"address": "The address has no street name."}, "street_required")
    _validate_length("address", result.address, MAX_ADDRESS_LENGTH)
    _validate_length("unit", unit, MAX_UNIT_LENGTH)
    return ResolvedAddress(
        address=result.address,
        unit=unit,
        city=result.city,
        region=result.region,
        postcode=result.postcode,
        lat=result.lat,
        lng=result.lng,
        place_ref=result.place_ref if indexed_address else None,
    )


def _find_locality(parsed: ParsedAddress, point: Point) -> GeoResult:
    """Return the locality of the typed ZIP code if it is near `point`, else the nearest one."""
    postcode = Postcode.objects.filter(code=parsed.postcode).first() if parsed.postcode else None
    if postcode and compute_distance_meters(postcode, point) <= TYPED_LOCALITY_RADIUS_METERS:
        return GeoResult(postcode.city, postcode.region, *point, postcode=postcode.code)
    return find_nearest_locality(point) or GeoResult("", "", *point)


def _split_city(parsed: ParsedAddress, locality: GeoResult) -> tuple[str, City | GeoResult]:
    """Return the street's text, and the nearby city that follows it or else `locality`."""
    street_text, comma, _ = parsed.names.partition(",")
    words = parsed.names.replace(",", " ").split()
    # A street has at least a name and a type, unless a comma ends it: "George Washington".
    first_index = len(street_text.split()) if comma else 2
    indexes_by_key = {
        build_name_key(" ".join(words[index:])): index for index in range(first_index, len(words))
    }
    cities: list[City | GeoResult] = [locality, *City.objects.filter(name_key__in=indexes_by_key)]
    for key, index in indexes_by_key.items():
        for city in cities:
            is_nearby = compute_distance_meters(city, locality) <= TYPED_LOCALITY_RADIUS_METERS
            if is_nearby and build_name_key(city.city) == key:
                if comma:
                    return street_text, city
                if parsed.region or _ends_street(words[index - 1]):
                    return " ".join(words[:index]), city
    return street_text, locality


def _ends_street(word: str) -> bool:
    return word.isdigit() or GENERIC_WORDS.issuperset(split_canonical_words(word))


def _find_indexed_address(number: HouseNumber, street_name: str, point: Point) -> GeoResult | None:
    addresses = Address.objects.filter(number_key=number.key, property_id=None)
    nearby_addresses = filter_within_radius(addresses, point, INDEXED_ADDRESS_RADIUS_METERS)
    candidates = [GeoResult(*row) for row in nearby_addresses.values_list(*ADDRESS_COLUMNS)]
    candidates.sort(key=lambda candidate: compute_distance_meters(candidate, point))

    typed_key = _build_line_key(number.text, street_name)
    for candidate in candidates:
        if _build_line_key(candidate.number, candidate.street_name) == typed_key:
            return candidate
    completions = [
        candidate
        for candidate in candidates
        if candidate.number == number.text and _is_shortened(street_name, candidate.street_name)
    ]
    return completions[0] if len(completions) == 1 else None


def _build_line_key(number: str, street_name: str) -> str:
    """Return a key that is also equal for "83A" and "83 A", and for "52-22" and "5222"."""
    return number.lower().replace("-", "") + build_name_key(street_name)


def _is_shortened(typed_name: str, street_name: str) -> bool:
    """Whether `typed_name` is `street_name` without some generic words: "Main" for "N Main St"."""
    typed_words = split_canonical_words(typed_name)
    return typed_words == tuple(
        word
        for word in split_canonical_words(street_name)
        if word in typed_words or word not in GENERIC_WORDS
    )


def _validate_length(field_name: str, value: str, max_length: int) -> None:
    if len(value) > max_length:
        message = f"Ensure the standard spelling has no more than {max_length} characters."
        raise ValidationError({field_name: message}, "max_length")

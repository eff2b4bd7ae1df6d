"""Turns the address that a user typed for a home into the form that a property stores."""

from dataclasses import dataclass

from django.db.models import Q
from rest_framework.exceptions import ValidationError

from geocoding.models import Address
from geocoding.results import ADDRESS_COLUMNS, GeoResult
from geocoding.spatial import HasCoordinates, Point, compute_distance_meters, filter_within_radius
from geocoding.text.house_numbers import HouseNumber
from geocoding.text.parsing import parse_address
from geocoding.text.spelling import standardize_street_name
from geocoding.text.units import standardize_unit
from geocoding.text.words import (
    GENERIC_WORDS,
    build_name_key,
    build_street_key,
    split_canonical_words,
)
from geocoding.typed_locality import split_locality

MAX_ADDRESS_LENGTH = 200
MAX_UNIT_LENGTH = 20
KEY_PREFIX_LENGTH = 3
# The point can be a phone's position, taken after its user has left the address.
SAME_CITY_RADIUS_METERS = 5000
NEARBY_RADIUS_METERS = 500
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
    street_text, locality = split_locality(parsed, point)
    street_name = standardize_street_name(street_text)
    if not build_name_key(street_name):
        raise ValidationError({"address": "The address has no street name."}, "street_required")

    indexed_address = parsed.number and _find_indexed_address(parsed.number, street_name, locality)
    number_text = parsed.number.text if parsed.number else ""
    result = indexed_address or locality._replace(number=number_text, street_name=street_name)
    unit = standardize_unit(unit) or parsed.unit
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


def _find_indexed_address(
    number: HouseNumber, street_name: str, locality: GeoResult
) -> GeoResult | None:
    """Return an exact match nearby or in the city of `locality`, else the one nearby completion."""
    candidates = _list_candidates(number, street_name, locality)
    nearby_candidates = [
        candidate
        for candidate in candidates
        if compute_distance_meters(candidate, locality) <= NEARBY_RADIUS_METERS
    ]

    typed_key = _build_line_key(number.text, street_name)
    for candidate in candidates:
        is_exact = _build_line_key(candidate.number, candidate.street_name) == typed_key
        if is_exact and (candidate in nearby_candidates or candidate.city == locality.city):
            return candidate
    completions = [
        candidate
        for candidate in nearby_candidates
        if candidate.number == number.text and _is_shortened(street_name, candidate.street_name)
    ]
    return completions[0] if len(completions) == 1 else None


def _list_candidates(
    number: HouseNumber, street_name: str, point: HasCoordinates
) -> list[GeoResult]:
    # Spellings of one street, such as "O Farrell" and "O'Farrell St", share one of these prefixes.
    addresses = Address.objects.filter(
        Q(name_key__startswith=build_street_key(street_name)[:KEY_PREFIX_LENGTH])
        | Q(name_key__startswith=build_name_key(street_name)[:KEY_PREFIX_LENGTH]),
        number_key=number.key,
        property_id=None,
    )
    addresses = filter_within_radius(addresses, point, SAME_CITY_RADIUS_METERS)
    candidates = [GeoResult(*row) for row in addresses.values_list(*ADDRESS_COLUMNS)]
    return sorted(candidates, key=lambda candidate: compute_distance_meters(candidate, point))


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

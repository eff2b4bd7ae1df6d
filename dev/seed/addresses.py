"""Fictional house numbers along the preview map's streets, which have none of their own."""

import math
from typing import NamedTuple

from geocoding.models import Address
from geocoding.services import AddressRow, add_imported_addresses
from geocoding.spatial import METERS_PER_DEGREE, Point
from geocoding.text.words import build_street_key

SETBACK_METERS = 20


class StreetSegment(NamedTuple):
    """A straight stretch of a street. Even numbers lie on the left, looking from `start`."""

    numbers: range
    start: Point
    end: Point


SEGMENTS_BY_STREET = {
    street_name: StreetSegment(range(*numbers), Point(*start), Point(*end))
    for street_name, numbers, start, end in [
        ("Ashbury St", (600, 800), (37.77002, -122.44695), (37.76722, -122.44639)),
        ("Belvedere St", (1, 200), (37.76967, -122.44966), (37.76687, -122.44910)),
        ("Carl St", (1, 200), (37.76608, -122.44784), (37.76545, -122.45278)),
        ("Central Ave", (1, 300), (37.76897, -122.44336), (37.77231, -122.44404)),
        ("Clayton St", (400, 800), (37.77168, -122.44897), (37.76701, -122.44803)),
        ("Cole St", (600, 900), (37.76953, -122.45073), (37.76580, -122.44998)),
        ("Delmar St", (1, 100), (37.76919, -122.44594), (37.76732, -122.44556)),
        ("Downey St", (1, 200), (37.76898, -122.44758), (37.76520, -122.44683)),
        ("Frederick St", (100, 500), (37.76742, -122.44475), (37.76638, -122.45297)),
        ("Haight St", (1200, 1900), (37.77061, -122.44228), (37.76921, -122.45327)),
        ("Hayes St", (1800, 2200), (37.77395, -122.44613), (37.77311, -122.45264)),
        ("Masonic Ave", (1000, 1400), (37.77209, -122.44574), (37.76742, -122.44475)),
        ("Page St", (1300, 2000), (37.77156, -122.44228), (37.77017, -122.45327)),
        ("Shrader St", (400, 800), (37.77099, -122.45221), (37.76659, -122.45132)),
        ("Waller St", (1200, 1700), (37.76952, -122.44328), (37.76826, -122.45325)),
    ]
}


def seed_addresses() -> None:
    """Index the fictional addresses, unless real ones were imported."""
    if Address.objects.exists():
        return
    add_imported_addresses(
        rows=[
            _build_row(number, street_name)
            for street_name, segment in SEGMENTS_BY_STREET.items()
            for number in segment.numbers
        ]
    )


def locate_address(number: int, street_name: str) -> Point:
    numbers, start, end = SEGMENTS_BY_STREET[street_name]
    fraction = numbers.index(number) / len(numbers)
    lng_scale = math.cos(math.radians(start.lat))
    heading = math.atan2(end.lat - start.lat, (end.lng - start.lng) * lng_scale)
    setback = SETBACK_METERS / METERS_PER_DEGREE * (-1 if number % 2 else 1)
    return Point(
        lat=start.lat + fraction * (end.lat - start.lat) + setback * math.cos(heading),
        lng=start.lng + fraction * (end.lng - start.lng) - setback * math.sin(heading) / lng_scale,
    )


def _build_row(number: int, street_name: str) -> AddressRow:
    point = locate_address(number, street_name)
    return AddressRow(
        number_key=str(number),
        number=str(number),
        name_key=build_street_key(street_name),
        street_name=street_name,
        city="San Francisco",
        region="CA",
        postcode="94117",
        lat=round(point.lat, 6),
        lng=round(point.lng, 6),
    )

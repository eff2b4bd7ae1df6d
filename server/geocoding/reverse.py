"""Finds what the index holds at a point."""

from geocoding.models import Address, Postcode
from geocoding.results import ADDRESS_COLUMNS, GeoResult
from geocoding.spatial import Point, filter_within_radius, order_by_distance

ADDRESS_RADIUS_METERS = 50
LOCALITY_RADIUS_METERS = 500
MAX_ADDRESS_COUNT = 5


def reverse_geocode(point: Point) -> list[GeoResult]:
    """Return the addresses at `point`, nearest first, or else its city, state and ZIP code."""
    if addresses := find_nearest_addresses(point, ADDRESS_RADIUS_METERS):
        return addresses
    locality = find_nearest_locality(point)
    return [locality] if locality else []


def find_nearest_addresses(point: Point, radius_meters: float) -> list[GeoResult]:
    addresses = filter_within_radius(Address.objects.all(), point, radius_meters)
    rows = order_by_distance(addresses, point).values_list(*ADDRESS_COLUMNS)[:MAX_ADDRESS_COUNT]
    results_by_address: dict[str, GeoResult] = {}
    for row in rows:
        result = GeoResult(*row)
        results_by_address.setdefault(result.address, result)
    return list(results_by_address.values())


def find_nearest_locality(point: Point) -> GeoResult | None:
    # A neighbor's ZIP code is right more often than that of the nearest ZIP code centroid.
    if neighbors := find_nearest_addresses(point, LOCALITY_RADIUS_METERS):
        neighbor = neighbors[0]
        return GeoResult(neighbor.city, neighbor.region, *point, postcode=neighbor.postcode)
    postcode = order_by_distance(Postcode.objects.filter(has_street_delivery=True), point).first()
    if postcode is None:
        return None
    return GeoResult(postcode.city, postcode.region, *point, postcode=postcode.code)

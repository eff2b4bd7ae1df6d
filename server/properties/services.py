from dataclasses import asdict

from django.db import connection, transaction

from accounts.models import User
from geocoding.resolution import resolve_address
from geocoding.spatial import filter_within_radius, order_by_distance
from geocoding.text.words import build_name_key
from properties.models import Property

SAME_ADDRESS_RADIUS_METERS = 150


@transaction.atomic
def get_or_create_property(
    *, user: User, address: str, unit: str = "", lat: float, lng: float
) -> Property:
    """Return the property with this street line and unit near the point, creating it if needed."""
    resolved = resolve_address(address=address, unit=unit, lat=lat, lng=lng)
    address_key = build_name_key(resolved.address)
    _lock_address(address_key)

    same_unit = Property.objects.filter(unit=resolved.unit)
    candidates = filter_within_radius(same_unit, resolved, SAME_ADDRESS_RADIUS_METERS)
    for candidate in order_by_distance(candidates, resolved):
        if build_name_key(candidate.address) == address_key:
            return candidate
    return Property.objects.create(created_by=user, **asdict(resolved))


def _lock_address(address_key: str) -> None:
    # A unique constraint cannot express a radius, and a new property has no parent row to lock.
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext(%s))", [f"property:{address_key}"])

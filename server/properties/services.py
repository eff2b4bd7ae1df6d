from dataclasses import asdict

from django.db import transaction

from accounts.models import User
from core.locks import lock_key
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
    # A unique constraint cannot express a radius.
    lock_key(f"property:{address_key}")

    same_unit = Property.objects.filter(unit=resolved.unit)
    candidates = filter_within_radius(same_unit, resolved, SAME_ADDRESS_RADIUS_METERS)
    for candidate in order_by_distance(candidates, resolved):
        if build_name_key(candidate.address) == address_key:
            return candidate
    return Property.objects.create(created_by=user, **asdict(resolved))

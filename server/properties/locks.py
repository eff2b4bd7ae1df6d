from uuid import UUID

from django.shortcuts import get_object_or_404

from properties.models import Property


def lock_property(property_id: UUID) -> Property:
    """Serialize writes to a property's claims and reviews until the transaction ends."""
    return get_object_or_404(Property.objects.select_for_update(no_key=True), id=property_id)

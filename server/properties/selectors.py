from django.db import models
from django.db.models import Count, Q, QuerySet

from accounts.models import User
from geocoding.spatial import HasCoordinates, filter_within_radius, order_by_distance
from properties.models import IS_REVIEWED, Property

DUPLICATE_RADIUS_METERS = 15
MAX_DUPLICATE_COUNT = 20
RANKING_RADIUS_METERS = 1609.344


class PropertyOrder(models.TextChoices):
    DISTANCE = "distance"
    SCORE = "score"


def find_duplicate_properties(*, viewer: User, point: HasCoordinates) -> QuerySet[Property]:
    """Return the properties at `point` that have a published review or a visit by `viewer`."""
    visited_properties = Property.objects.filter(visits__user=viewer)
    visible_properties = Property.objects.filter(IS_REVIEWED | Q(pk__in=visited_properties))
    duplicates = filter_within_radius(visible_properties, point, DUPLICATE_RADIUS_METERS)
    return order_by_distance(duplicates, point)[:MAX_DUPLICATE_COUNT]


def list_nearby_properties(*, center: HasCoordinates, order: str) -> QuerySet[Property]:
    """Return all reviewed properties by distance, or those within a mile by score."""
    if order == PropertyOrder.SCORE:
        return _list_ranked_properties(center).order_by("-avg_score", "-review_count", "id")
    return order_by_distance(Property.objects.filter(IS_REVIEWED), center)


def get_public_rank(ranked_property: Property) -> dict[str, int] | None:
    """Return the rank among the reviewed properties within a mile. Equal scores share a rank."""
    if ranked_property.avg_score is None:
        return None
    return _list_ranked_properties(ranked_property).aggregate(
        rank=Count("avg_score", filter=Q(avg_score__gt=ranked_property.avg_score)) + 1,
        property_count=Count("*"),
    )


def _list_ranked_properties(center: HasCoordinates) -> QuerySet[Property]:
    return filter_within_radius(Property.objects.filter(IS_REVIEWED), center, RANKING_RADIUS_METERS)

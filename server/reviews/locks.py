from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from properties.locks import lock_property
from reviews.models import Review


def lock_review(reviews: QuerySet[Review], review_id: UUID) -> Review:
    """Lock one of `reviews` and its property. Every writer locks the property first."""
    locked_property = lock_property(get_object_or_404(reviews, id=review_id).property_id)
    review = get_object_or_404(reviews.select_for_update(of=["self"]), id=review_id)
    review.property = locked_property
    return review

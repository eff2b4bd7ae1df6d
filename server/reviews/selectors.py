from uuid import UUID

from django.db.models import Case, F, OuterRef, QuerySet, When
from django.shortcuts import get_object_or_404

from accounts.models import User
from core.expressions import build_count_subquery
from listings.models import ClaimStatus, ListingClaim
from reviews.models import Concern, Review


def get_visible_review(*, viewer: User, review_id: UUID) -> Review:
    return get_object_or_404(Review.objects.filter_visible(viewer).prefetch_details(), id=review_id)


def list_unanswered_concerns(*, agent: User) -> QuerySet[Concern]:
    """Return the unanswered concerns of every property on which `agent` has an approved claim."""
    approved_claims = agent.claims.filter(status=ClaimStatus.APPROVED)
    return (
        _list_visible_unanswered_concerns(agent)
        .filter(review__property__in=approved_claims.values("property"))
        .annotate(created_at=F("review__created_at"))
        .select_related("review__property", "review__author")
    )


def list_listings(*, agent: User) -> QuerySet[ListingClaim]:
    """Return `agent`'s unreleased claims, each annotated with `unanswered_count`."""
    concerns = _list_visible_unanswered_concerns(agent).filter(
        review__property=OuterRef("property")
    )
    concern_count = build_count_subquery(concerns)
    return (
        agent.claims.exclude(status=ClaimStatus.RELEASED)
        .annotate(
            unanswered_count=Case(When(status=ClaimStatus.APPROVED, then=concern_count), default=0)
        )
        .select_related("property")
    )


def _list_visible_unanswered_concerns(viewer: User) -> QuerySet[Concern]:
    reviews = Review.objects.filter_visible(viewer).filter_published()
    return Concern.objects.filter(answer=None, review__in=reviews)

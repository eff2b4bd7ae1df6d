from uuid import UUID

from django.db.models import Exists, F, OuterRef, Prefetch, Q, QuerySet
from django.utils import timezone

from accounts.models import User
from listings.models import ClaimStatus
from reviews.models import ReviewStatus
from sharing.models import ShareLink, TargetType
from visits.models import Visit

# The lookup from a link to the row that the API's `targetId` names.
TARGET_ID_LOOKUPS: dict[str, str] = {
    TargetType.VISIT: "visits",
    TargetType.SHORTLIST: "visits",
    TargetType.SELLER_REPORT: "claim__property",
    TargetType.REVIEW: "review",
    TargetType.PROPERTY: "property",
    TargetType.AGENT: "agent",
}


def list_live_links() -> QuerySet[ShareLink]:
    """Return the links that open now. Every page and photo request is checked against this."""
    is_unexpired = Q(expires_at__isnull=True) | Q(expires_at__gt=timezone.now())
    has_current_claim = Q(
        claim__status=ClaimStatus.APPROVED,
        # Reopening a claim resets its `created_at`, so the links of its earlier listing stay ended.
        claim__created_at__lte=F("created_at"),
        created_by__agent_profile__verified=True,
    )
    has_available_target = (
        Q(Exists(Visit.objects.filter(share_links=OuterRef("pk"))))
        | has_current_claim
        | Q(review__status=ReviewStatus.PUBLISHED)
        | Q(property__isnull=False)
        | Q(agent__is_active=True, agent__agent_profile__isnull=False)
    )
    return ShareLink.objects.filter(
        is_unexpired, has_available_target, revoked=False, created_by__is_active=True
    )


def list_own_links(
    *, user: User, target_type: str | None = None, target_id: UUID | None = None
) -> QuerySet[ShareLink]:
    """Return the live links of `user`. `target_id` applies only together with `target_type`."""
    links = list_live_links().filter(created_by=user)
    if target_type:
        links = links.filter(target_type=target_type)
    if target_type and target_id:
        links = links.filter(**{TARGET_ID_LOOKUPS[target_type]: target_id})
    return links.select_related(
        "claim__property", "review__property", "property", "agent"
    ).prefetch_related(Prefetch("visits", Visit.objects.select_related("property")))

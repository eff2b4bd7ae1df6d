from collections.abc import Collection
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.locks import lock_user
from accounts.models import User
from listings.selectors import get_approved_claim
from properties.models import Property
from reviews.models import Review
from sharing.models import PRIVATE_TARGET_TYPES, VISIT_TARGET_TYPES, ShareLink, TargetType
from sharing.selectors import list_own_links
from visits.models import Visit

PRIVATE_LINK_LIFETIME = timedelta(days=90)
# A recipient must not be sent a link that is about to expire.
MIN_REMAINING_LIFETIME_FOR_REUSE = timedelta(days=30)
DEFAULT_DISPLAY_OPTIONS = {
    "shows_photos_and_scores": True,
    "shows_listing_attributes": True,
    "shows_notes": False,
}


@transaction.atomic
def create_share_link(
    *,
    user: User,
    target_type: str,
    target_id: UUID | None = None,
    visit_ids: Collection[UUID] = (),
    **display_options: bool,
) -> ShareLink:
    """Return a link to the target, reusing a live one that shows exactly the same.

    A shortlist takes `visit_ids`, and every other type `target_id`. `display_options` are the
    `shows_*` fields of ShareLink.
    """
    # Concurrent identical requests wait here, and then find the first one's link.
    lock_user(user.id)

    fields: dict[str, Any]
    if target_type in VISIT_TARGET_TYPES:
        visits = _get_own_visits(user, [target_id] if target_id else visit_ids)
        fields = {**DEFAULT_DISPLAY_OPTIONS, **display_options}
    else:
        visits = set()
        fields = _get_target_relation(user, target_type, target_id)

    now = timezone.now()
    reusable_links = (
        list_own_links(user=user, target_type=target_type, target_id=target_id)
        .filter(**fields)
        .exclude(expires_at__lt=now + MIN_REMAINING_LIFETIME_FOR_REUSE)
    )
    for link in reusable_links:
        if set(link.visits.all()) == visits:
            return link

    link = ShareLink.objects.create(
        created_by=user,
        target_type=target_type,
        expires_at=now + PRIVATE_LINK_LIFETIME if target_type in PRIVATE_TARGET_TYPES else None,
        **fields,
    )
    link.visits.add(*visits)
    return link


def revoke_share_link(*, user: User, token: str) -> None:
    if not user.share_links.filter(token=token).update(revoked=True):
        raise Http404


def _get_own_visits(user: User, visit_ids: Collection[UUID]) -> set[Visit]:
    visits = set(user.visits.filter(pk__in=visit_ids))
    if len(visits) < len(set(visit_ids)):
        raise Http404
    return visits


def _get_target_relation(user: User, target_type: str, target_id: UUID | None) -> dict[str, Any]:
    """Return the ShareLink foreign key for the target. Raise Http404 if `user` cannot share it."""
    match target_type:
        case TargetType.SELLER_REPORT:
            return {"claim": get_approved_claim(user=user, property_id=target_id)}
        case TargetType.REVIEW:
            return {"review": get_object_or_404(Review.objects.filter_published(), pk=target_id)}
        case TargetType.AGENT:
            agents = User.objects.filter(is_active=True, agent_profile__isnull=False)
            return {"agent": get_object_or_404(agents, pk=target_id)}
        case _:
            return {"property": get_object_or_404(Property, pk=target_id)}

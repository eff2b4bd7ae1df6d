from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import User
from accounts.notifications import enqueue_notification_mail
from accounts.permissions import require_verified_agent
from core.errors import ConflictError
from listings.models import ClaimStatus, ListingClaim
from live_updates.events import EventType, publish_event
from properties.locks import lock_property


@transaction.atomic
def create_claim(*, agent: User, property_id: UUID) -> ListingClaim:
    """Open a claim, or return `agent`'s pending or approved one."""
    require_verified_agent(agent)
    claim, _ = agent.claims.get_or_create(property=lock_property(property_id))
    if claim.status in {ClaimStatus.REJECTED, ClaimStatus.RELEASED}:
        claim.status = ClaimStatus.PENDING
        claim.created_at = timezone.now()
        claim.save(update_fields=["status", "created_at"])
    publish_event(event_type=EventType.LISTINGS, user_ids=[agent.id])
    return claim


@transaction.atomic
def approve_claim(*, claim: ListingClaim) -> None:
    claim = _lock_claim(claim)
    if claim.status != ClaimStatus.PENDING:
        raise ConflictError("claim_decided", f"The claim is already {claim.status}.")
    require_verified_agent(claim.agent)
    if claim.property.claims.filter(status=ClaimStatus.APPROVED).exists():
        raise ConflictError("listing_claimed", "The property already has an approved claim.")
    _set_status(claim, ClaimStatus.APPROVED)
    _enqueue_decision_mail(claim)


@transaction.atomic
def reject_claim(*, claim: ListingClaim) -> None:
    """Reject a pending claim, or revoke an approved one."""
    claim = _lock_claim(claim)
    if claim.status not in {ClaimStatus.PENDING, ClaimStatus.APPROVED}:
        raise ConflictError("claim_decided", f"The claim is already {claim.status}.")
    _set_status(claim, ClaimStatus.REJECTED)
    _enqueue_decision_mail(claim)


@transaction.atomic
def release_claim(*, agent: User, claim_id: UUID) -> None:
    claim = _lock_claim(get_object_or_404(agent.claims, id=claim_id))
    _set_status(claim, ClaimStatus.RELEASED)


def _lock_claim(claim: ListingClaim) -> ListingClaim:
    lock_property(claim.property_id)
    return get_object_or_404(ListingClaim, id=claim.id)


def _set_status(claim: ListingClaim, status: ClaimStatus) -> None:
    claim.status = status
    claim.save(update_fields=["status"])
    publish_event(event_type=EventType.LISTINGS, user_ids=[claim.agent_id])
    # The status also decides `can_answer` on every review of the property.
    publish_event(event_type=EventType.REVIEWS, user_ids=[claim.agent_id])


def _enqueue_decision_mail(claim: ListingClaim) -> None:
    enqueue_notification_mail(
        user=claim.agent,
        subject=f"Your listing claim was {claim.status}",
        template_name=f"listings/mail/claim_{claim.status}.txt",
        context={"claim": claim, "contact_email": settings.CONTACT_EMAIL},
    )

from uuid import UUID

from django.shortcuts import get_object_or_404

from accounts.models import AgentProfile, User
from listings.models import ClaimStatus, ListingClaim


def has_approved_claim(*, user: User, property_id: UUID) -> bool:
    return user.claims.filter(property=property_id, status=ClaimStatus.APPROVED).exists()


def get_approved_claim(*, user: User, property_id: UUID | None) -> ListingClaim:
    """Return `user`'s approved claim, or raise Http404. It grants nothing while unverified."""
    return get_object_or_404(
        user.claims.select_related("property"),
        property=property_id,
        status=ClaimStatus.APPROVED,
        agent__agent_profile__verified=True,
    )


def find_listing_agent(*, property_id: UUID) -> AgentProfile | None:
    return (
        AgentProfile.objects.select_related("user")
        .filter(
            user__is_active=True,
            user__claims__property=property_id,
            user__claims__status=ClaimStatus.APPROVED,
        )
        .first()
    )


def find_unreleased_claim(*, user: User, property_id: UUID) -> ListingClaim | None:
    return user.claims.filter(property=property_id).exclude(status=ClaimStatus.RELEASED).first()

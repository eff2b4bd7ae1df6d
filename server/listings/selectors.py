from uuid import UUID

from django.shortcuts import get_object_or_404

from accounts.models import AgentProfile, User
from listings.models import ClaimStatus, ListingClaim
from properties.models import Property


def is_verified_agent(user: User) -> bool:
    return hasattr(user, "agent_profile") and user.agent_profile.verified


def has_approved_claim(*, user: User, property_id: UUID) -> bool:
    return user.claims.filter(property=property_id, status=ClaimStatus.APPROVED).exists()


def is_listing_agent(*, user: User, property_id: UUID) -> bool:
    """Return whether `user` may act for the listing: a claim grants nothing while unverified."""
    return is_verified_agent(user) and has_approved_claim(user=user, property_id=property_id)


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


def lock_property(property_id: UUID) -> Property:
    """Serialize writes to a property's claims and reviews until the transaction ends."""
    return get_object_or_404(Property.objects.select_for_update(no_key=True), id=property_id)

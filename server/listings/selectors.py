from uuid import UUID

from accounts.models import AgentProfile, User
from listings.models import ClaimStatus, ListingClaim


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

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.http import Http404
from django.utils import timezone
from django.utils.crypto import get_random_string

from accounts.models import User
from core.errors import ConflictError
from live_updates.events import EventType, publish_event
from partnerships.models import INVITATION_CODE_LENGTH, PartnerInvitation, Partnership
from partnerships.selectors import get_invitation, get_partnership

INVITATION_LIFETIME = timedelta(hours=48)
# Omits the characters that people confuse: 0 and O, 1, I and L.
INVITATION_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


@transaction.atomic
def create_invitation(*, inviter: User) -> PartnerInvitation:
    """Create an invitation, in place of any earlier one by `inviter`."""
    _lock_users_without_partner([inviter.id])
    invitation, _ = PartnerInvitation.objects.update_or_create(
        inviter=inviter,
        defaults={
            "code": get_random_string(INVITATION_CODE_LENGTH, INVITATION_ALPHABET),
            "expires_at": timezone.now() + INVITATION_LIFETIME,
        },
    )
    return invitation


def cancel_invitation(*, inviter: User) -> None:
    PartnerInvitation.objects.filter(inviter=inviter).delete()


@transaction.atomic
def accept_invitation(*, invitee: User, code: str) -> None:
    inviter = get_invitation(invitee=invitee, code=code).inviter
    user_ids = [inviter.id, invitee.id]
    _lock_users_without_partner(user_ids)
    PartnerInvitation.objects.filter(inviter__in=user_ids).delete()
    Partnership.objects.create(user=inviter, partner=invitee)
    Partnership.objects.create(user=invitee, partner=inviter)
    publish_event(event_type=EventType.PARTNERSHIP, user_ids=user_ids)


@transaction.atomic
def end_partnership(*, user: User) -> None:
    partnerships = Partnership.objects.filter(Q(user=user) | Q(partner=user))
    user_ids = list(partnerships.values_list("user_id", flat=True))
    partnerships.delete()
    publish_event(event_type=EventType.PARTNERSHIP, user_ids=user_ids)


def reveal_scores(*, user: User, property_id: UUID) -> None:
    partnership = get_partnership(user=user)
    if not partnership.partner.visits.filter(property_id=property_id).exists():
        raise Http404
    partnership.revealed_properties.add(property_id)


def _lock_users_without_partner(user_ids: list[UUID]) -> None:
    # Ordered, so that two users who accept each other's codes cannot deadlock.
    list(User.objects.filter(id__in=user_ids).order_by("id").select_for_update(no_key=True))
    if Partnership.objects.filter(user__in=user_ids).exists():
        raise ConflictError("partner_exists", "A user can have only one partner.")

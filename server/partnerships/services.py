from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.crypto import get_random_string

from accounts.locks import lock_user
from accounts.models import User
from core.errors import ConflictError
from live_updates.events import EventType, publish_event
from partnerships.models import INVITATION_CODE_LENGTH, PartnerInvitation, Partnership
from partnerships.selectors import get_invitation
from properties.models import Property

INVITATION_LIFETIME = timedelta(hours=48)
# Omits the characters that people confuse: 0 and O, 1, I and L.
INVITATION_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


@transaction.atomic
def create_invitation(*, inviter: User) -> PartnerInvitation:
    """Create an invitation, in place of any earlier one by `inviter`."""
    lock_user(inviter.id)
    _refuse_existing_partnership([inviter.id])
    invitation, _ = PartnerInvitation.objects.update_or_create(
        inviter=inviter,
        defaults={
            "code": get_random_string(INVITATION_CODE_LENGTH, INVITATION_ALPHABET),
            "expires_at": timezone.now() + INVITATION_LIFETIME,
        },
    )
    return invitation


@transaction.atomic
def cancel_invitation(*, inviter: User) -> None:
    lock_user(inviter.id)
    PartnerInvitation.objects.filter(inviter=inviter).delete()


@transaction.atomic
def accept_invitation(*, invitee: User, code: str) -> None:
    inviter_id = get_invitation(invitee=invitee, code=code).inviter_id
    # Sorted, so that two users who accept each other's codes cannot deadlock.
    user_ids = sorted([inviter_id, invitee.id])
    for user_id in user_ids:
        lock_user(user_id)
    # Read again under the lock, since the code may have just been used, replaced or canceled.
    inviter = get_invitation(invitee=invitee, code=code).inviter
    _refuse_existing_partnership(user_ids)
    PartnerInvitation.objects.filter(inviter__in=user_ids).delete()
    Partnership.objects.create(user=inviter, partner=invitee)
    Partnership.objects.create(user=invitee, partner=inviter)
    publish_event(event_type=EventType.PARTNERSHIP, user_ids=user_ids)


@transaction.atomic
def end_partnership(*, user: User) -> None:
    partnerships = Partnership.objects.filter(Q(user=user) | Q(partner=user))
    user_ids = list(partnerships.order_by("id").select_for_update().values_list("user", flat=True))
    partnerships.delete()
    publish_event(event_type=EventType.PARTNERSHIP, user_ids=user_ids)


@transaction.atomic
def reveal_scores(*, user: User, property_id: UUID) -> None:
    partnership = get_object_or_404(Partnership.objects.select_for_update(), user=user)
    visited_properties = Property.objects.filter(visits__user=partnership.partner_id).distinct()
    partnership.revealed_properties.add(get_object_or_404(visited_properties, id=property_id))


def _refuse_existing_partnership(user_ids: list[UUID]) -> None:
    if Partnership.objects.filter(user__in=user_ids).exists():
        raise ConflictError("partner_exists", "A user can have only one partner.")

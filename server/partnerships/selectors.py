import re

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.models import User
from partnerships.models import PartnerInvitation, Partnership
from visits.models import Photo, Visit
from visits.selectors import list_own_visits


def find_partner(*, user: User) -> User | None:
    return User.objects.filter(partnership__partner=user).first()


def get_partnership(*, user: User) -> Partnership:
    return get_object_or_404(Partnership.objects.select_related("partner"), user=user)


def list_partner_visits(*, user: User) -> QuerySet[Visit]:
    """Return the partner's visits, each annotated with `is_score_hidden` for `user`."""
    partnership = get_partnership(user=user)
    own_scored_visits = user.visits.filter(
        property=OuterRef("property"), computed_score__isnull=False
    )
    revealed_properties = partnership.revealed_properties.filter(pk=OuterRef("property"))
    is_scored = Q(computed_score__isnull=False)
    return _list_shared_visits(partnership.partner).annotate(
        is_score_hidden=is_scored & ~Exists(own_scored_visits) & ~Exists(revealed_properties)
    )


def list_partner_photos(*, user: User) -> QuerySet[Photo]:
    return Photo.objects.filter(visit__in=_list_shared_visits(get_partnership(user=user).partner))


def list_live_invitations() -> QuerySet[PartnerInvitation]:
    return PartnerInvitation.objects.filter(expires_at__gt=timezone.now(), inviter__is_active=True)


def get_invitation(*, invitee: User, code: str) -> PartnerInvitation:
    """Return the live invitation for `code`, which may have any case and separators."""
    normalized_code = re.sub(r"[^0-9A-Z]", "", code.upper())
    invitation = list_live_invitations().filter(code=normalized_code).first()
    if invitation is None:
        raise ValidationError({"code": "No live invitation has this code."}, "invitation_invalid")
    if invitation.inviter_id == invitee.id:
        raise ValidationError({"code": "The inviter cannot use this code."}, "own_invitation")
    return invitation


def _list_shared_visits(partner: User) -> QuerySet[Visit]:
    """A suspended `partner` shares nothing, because they cannot end the partnership."""
    return list_own_visits(user=partner) if partner.is_active else Visit.objects.none()

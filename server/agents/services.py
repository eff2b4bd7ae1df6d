"""Every write locks the follower's user row first, then agent profiles in primary key order."""

from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.shortcuts import get_object_or_404

from accounts.locks import lock_user
from accounts.models import AgentProfile, User
from agents.models import Follow
from core.errors import ForbiddenError
from live_updates.events import EventType, publish_event


@transaction.atomic
def follow_agent(*, follower: User, agent_id: UUID) -> None:
    """Make `follower` follow `agent_id`. A repeated call changes nothing."""
    if agent_id == follower.pk:
        raise ForbiddenError("cannot_follow_self", "agentId is the caller's own id.")
    lock_user(follower.id)
    profiles = AgentProfile.objects.filter(pk=agent_id)
    get_object_or_404(profiles.select_for_update(of=["self"]), user__is_active=True)
    _, is_new = Follow.objects.get_or_create(follower=follower, agent_id=agent_id)
    if is_new:
        profiles.update(follower_count=F("follower_count") + 1)
        publish_event(event_type=EventType.FEED, user_ids=[follower.pk])


@transaction.atomic
def unfollow_agent(*, follower: User, agent_id: UUID) -> None:
    lock_user(follower.id)
    _delete_follows(follower, [agent_id])
    publish_event(event_type=EventType.FEED, user_ids=[follower.pk])


@transaction.atomic
def remove_follows(*, user: User) -> None:
    """Unfollow every agent. Call it in the transaction that then deletes `user`."""
    lock_user(user.id)
    # The user's own profile joins the ordered lock because the deletion will need it.
    _delete_follows(user, [user.pk, *user.follows.values_list("agent_id", flat=True)])


def _delete_follows(follower: User, agent_ids: list[UUID]) -> None:
    list(AgentProfile.objects.filter(pk__in=agent_ids).order_by("pk").select_for_update())
    follows = follower.follows.filter(agent__in=agent_ids)
    AgentProfile.objects.filter(pk__in=follows.values("agent")).update(
        follower_count=F("follower_count") - 1
    )
    follows.delete()

from typing import Any

from django.db import transaction
from rest_framework.exceptions import ValidationError

from accounts.locks import lock_user
from accounts.models import AgentProfile, Role, User
from core.errors import ForbiddenError

REQUIRED_AGENT_FIELDS = ("licence_number", "brokerage", "region")
# A number identifies a license only together with the state that issued it.
LICENCE_FIELDS = ("licence_number", "region")


@transaction.atomic
def update_account(
    *, user: User, agent_profile: dict[str, Any] | None = None, **user_changes: Any
) -> User:
    """Apply `user_changes`, and create or edit the agent profile from `agent_profile`."""
    lock_user(user.id)
    if agent_profile is not None:
        _save_agent_profile(user, agent_profile)
    if (
        user_changes.get("role") == Role.AGENT
        and not AgentProfile.objects.filter(user=user).exists()
    ):
        raise ForbiddenError("agent_required", "role=agent requires an agent profile.")
    users = User.objects.filter(id=user.id)
    users.update(**user_changes)
    return users.select_related("agent_profile").get()


def _save_agent_profile(user: User, changes: dict[str, Any]) -> None:
    profiles = AgentProfile.objects.filter(user=user)
    profile = profiles.select_for_update(no_key=True).first()
    if profile is None:
        _create_agent_profile(user, changes)
        return
    is_licence_edited = any(
        changes[name] != getattr(profile, name) for name in LICENCE_FIELDS if name in changes
    )
    profiles.update(
        **changes,
        verified=profile.verified and not is_licence_edited,
        is_licence_rejected=profile.is_licence_rejected and not is_licence_edited,
    )


def _create_agent_profile(user: User, fields: dict[str, Any]) -> None:
    errors = {
        name: "A new agent profile requires this field."
        for name in REQUIRED_AGENT_FIELDS
        if name not in fields
    }
    if errors:
        raise ValidationError({"agent_profile": errors}, "required")
    AgentProfile.objects.create(user=user, **fields)

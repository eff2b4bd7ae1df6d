from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import transaction

from accounts.locks import lock_user
from accounts.models import AgentProfile, CodePurpose, Role, User
from accounts.public_names import GUEST_NAME
from accounts.quotas import DailyQuota
from accounts.services.codes import build_code_error, redeem_code
from accounts.tokens import Credentials, issue_credentials, start_session
from core.errors import ConflictError


@transaction.atomic
def create_guest(*, client_ip: str) -> Credentials:
    DailyQuota(
        name="guest_session_limit", subject=client_ip, limit=settings.GUEST_SESSIONS_PER_IP_PER_DAY
    ).consume()
    return start_session(user=User.objects.create(display_name=GUEST_NAME, role=Role.GUEST))


def register_user(*, email: str, code: str, **details: Any) -> Credentials:
    redeem_code(email=email, purpose=CodePurpose.REGISTRATION, code=code)
    with transaction.atomic():
        user = User()
        _save_full_account(user, email=email, **details)
        return start_session(user=user)


def upgrade_guest(
    *, guest: User, session_id: UUID, email: str, code: str, **details: Any
) -> Credentials:
    """Keep the user row, and the session too, so that a lost response signs nobody out."""
    _require_guest(guest)
    redeem_code(email=email, purpose=CodePurpose.REGISTRATION, code=code)
    with transaction.atomic():
        user = lock_user(guest.id)
        _require_guest(user)
        _save_full_account(user, email=email, **details)
        return issue_credentials(user.device_sessions.get(id=session_id))


def _require_guest(user: User) -> None:
    if not user.is_guest:
        raise ConflictError("already_upgraded", "The user already has a full account.")


def _save_full_account(
    user: User,
    *,
    email: str,
    password: str,
    display_name: str,
    role: str,
    agent_profile: dict[str, Any] | None = None,
) -> None:
    # The code stored for a registered address is never mailed, so it can only have been guessed.
    if User.objects.filter(email=email).exists():
        raise build_code_error("code_incorrect")
    user.email = email
    user.display_name = display_name
    user.role = role
    user.set_password(password)
    user.save()
    if agent_profile is not None:
        AgentProfile.objects.create(user=user, **agent_profile)

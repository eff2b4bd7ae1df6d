"""Device sessions and the tokens that name them."""

from dataclasses import dataclass
from datetime import timedelta

from django.db.models import Q
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from accounts.models import DeviceSession, Role, User
from core.errors import UnauthorizedError

SESSION_ID_CLAIM = "sid"
SESSION_IDLE_TIMEOUT = timedelta(days=180)


@dataclass(frozen=True)
class Credentials:
    access: str
    refresh: str
    user: User


def start_session(*, user: User) -> Credentials:
    return issue_credentials(DeviceSession.objects.create(user=user))


def issue_credentials(session: DeviceSession) -> Credentials:
    refresh_token = RefreshToken.for_user(session.user)
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    return Credentials(
        access=_issue_access_token(session), refresh=str(refresh_token), user=session.user
    )


def renew_access_token(*, refresh: str) -> str:
    """Issue an access token. `refresh` is not rotated, so a lost response signs nobody out."""
    sessions = DeviceSession.objects.filter(id=_read_session_id(refresh), user__is_active=True)
    session = sessions.exclude(build_idle_session_filter()).select_related("user").first()
    if session is None:
        raise UnauthorizedError("session_ended", "The device session has ended.")
    sessions.update(last_used_at=timezone.now())
    return _issue_access_token(session)


def end_session(*, refresh: str) -> None:
    DeviceSession.objects.filter(id=_read_session_id(refresh)).delete()


def build_idle_session_filter() -> Q:
    """A guest has no way to sign in again, so a guest's session is never idle."""
    return Q(last_used_at__lte=timezone.now() - SESSION_IDLE_TIMEOUT) & ~Q(user__role=Role.GUEST)


def _issue_access_token(session: DeviceSession) -> str:
    access_token = AccessToken.for_user(session.user)
    access_token[SESSION_ID_CLAIM] = str(session.id)
    access_token["role"] = session.user.role
    return str(access_token)


def _read_session_id(refresh: str) -> str:
    try:
        return RefreshToken(refresh)[SESSION_ID_CLAIM]  # type: ignore[arg-type]
    except TokenError as error:
        raise UnauthorizedError("token_invalid", "The refresh token is invalid.") from error

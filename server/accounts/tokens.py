from dataclasses import dataclass

from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from accounts.models import DeviceSession, User
from core.errors import UnauthorizedError

SESSION_ID_CLAIM = "sid"


@dataclass(frozen=True)
class Credentials:
    access: str
    refresh: str
    user: User


def start_session(*, user: User) -> Credentials:
    session = DeviceSession.objects.create(user=user)
    refresh_token = RefreshToken.for_user(user)
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    return Credentials(access=issue_access_token(session), refresh=str(refresh_token), user=user)


def issue_access_token(session: DeviceSession) -> str:
    access_token = AccessToken.for_user(session.user)
    access_token[SESSION_ID_CLAIM] = str(session.id)
    access_token["role"] = session.user.role
    return str(access_token)


def renew_access_token(*, refresh: str) -> str:
    try:
        session_id = RefreshToken(refresh)[SESSION_ID_CLAIM]  # type: ignore[arg-type]
        session = DeviceSession.objects.select_related("user").get(
            id=session_id, user__is_active=True
        )
    except (TokenError, DeviceSession.DoesNotExist) as error:
        raise UnauthorizedError("session_ended", "The device session has ended.") from error
    session.last_used_at = timezone.now()
    session.save(update_fields=["last_used_at"])
    return issue_access_token(session)

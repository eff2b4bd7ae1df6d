from dataclasses import dataclass

from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from accounts.models import DeviceSession, User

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

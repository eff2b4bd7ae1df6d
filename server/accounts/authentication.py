from typing import cast
from uuid import UUID

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import ExpiredTokenError, TokenError
from rest_framework_simplejwt.tokens import AccessToken, Token

from accounts.models import User
from accounts.tokens import SESSION_ID_CLAIM


class DeviceSessionAuthentication(JWTAuthentication):
    """Accepts an access token only while its DeviceSession exists and its user is active."""

    def get_validated_token(self, raw_token: bytes) -> Token:
        try:
            return AccessToken(raw_token)  # type: ignore[arg-type]
        except ExpiredTokenError as error:
            raise AuthenticationFailed("The access token has expired.", "token_expired") from error
        except TokenError as error:
            raise AuthenticationFailed("The access token is invalid.", "token_invalid") from error

    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        try:
            return User.objects.select_related("agent_profile").get(
                device_sessions=validated_token[SESSION_ID_CLAIM], is_active=True
            )
        except User.DoesNotExist as error:
            raise AuthenticationFailed("The device session has ended.", "session_ended") from error


class DeviceSessionScheme(SimpleJWTScheme):
    """Describes DeviceSessionAuthentication in the OpenAPI file."""

    target_class = "accounts.authentication.DeviceSessionAuthentication"


def get_request_user(request: Request) -> User:
    """Return the user of a `request` that has passed the IsAuthenticated permission."""
    return cast(User, request.user)


def get_request_session_id(request: Request) -> UUID:
    return UUID(cast(Token, request.auth)[SESSION_ID_CLAIM])

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_session_id, get_request_user
from accounts.quotas import get_client_ip
from accounts.serializers import (
    AccessTokenSerializer,
    CodeInputSerializer,
    CredentialsSerializer,
    LoginInputSerializer,
    NewPasswordInputSerializer,
    RefreshTokenSerializer,
    RegistrationInputSerializer,
)
from accounts.services.codes import send_code
from accounts.services.passwords import authenticate_user, reset_password
from accounts.services.registration import create_guest, register_user, upgrade_guest
from accounts.throttles import EmailThrottle
from accounts.tokens import end_session, renew_access_token
from core.throttles import ClientIpThrottle
from core.validation import validate_body

AUTH_THROTTLE_CLASSES = [ClientIpThrottle, EmailThrottle]


class PublicView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]
    throttle_classes = AUTH_THROTTLE_CLASSES


class GuestView(PublicView):
    @extend_schema(request=None, responses={201: CredentialsSerializer})
    def post(self, request: Request) -> Response:
        credentials = create_guest(client_ip=get_client_ip(request))
        return Response(CredentialsSerializer(credentials).data, status=201)


class CodeView(PublicView):
    throttle_scope = "code"

    @extend_schema(request=CodeInputSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        send_code(**validate_body(request, CodeInputSerializer))
        return Response(status=204)


class RegisterView(PublicView):
    throttle_scope = "login"

    @extend_schema(request=RegistrationInputSerializer, responses={201: CredentialsSerializer})
    def post(self, request: Request) -> Response:
        credentials = register_user(**validate_body(request, RegistrationInputSerializer))
        return Response(CredentialsSerializer(credentials).data, status=201)


class UpgradeView(APIView):
    throttle_classes = AUTH_THROTTLE_CLASSES
    throttle_scope = "login"

    @extend_schema(request=RegistrationInputSerializer, responses=CredentialsSerializer)
    def post(self, request: Request) -> Response:
        credentials = upgrade_guest(
            guest=get_request_user(request),
            session_id=get_request_session_id(request),
            **validate_body(request, RegistrationInputSerializer),
        )
        return Response(CredentialsSerializer(credentials).data)


class LoginView(PublicView):
    throttle_scope = "login"

    @extend_schema(request=LoginInputSerializer, responses=CredentialsSerializer)
    def post(self, request: Request) -> Response:
        credentials = authenticate_user(**validate_body(request, LoginInputSerializer))
        return Response(CredentialsSerializer(credentials).data)


class PasswordResetView(PublicView):
    throttle_scope = "login"

    @extend_schema(request=NewPasswordInputSerializer, responses=CredentialsSerializer)
    def post(self, request: Request) -> Response:
        credentials = reset_password(**validate_body(request, NewPasswordInputSerializer))
        return Response(CredentialsSerializer(credentials).data)


class RefreshView(PublicView):
    @extend_schema(request=RefreshTokenSerializer, responses=AccessTokenSerializer)
    def post(self, request: Request) -> Response:
        access_token = renew_access_token(**validate_body(request, RefreshTokenSerializer))
        return Response({"access": access_token})


class LogoutView(PublicView):
    @extend_schema(request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        end_session(**validate_body(request, RefreshTokenSerializer))
        return Response(status=204)

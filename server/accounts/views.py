from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.models import Role, User
from accounts.serializers import (
    AccessTokenSerializer,
    AccountSerializer,
    CredentialsSerializer,
    RefreshTokenSerializer,
)
from accounts.tokens import renew_access_token, start_session
from core.validation import validate_body


class PublicView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]


class GuestView(PublicView):
    @extend_schema(request=None, responses={201: CredentialsSerializer})
    def post(self, request: Request) -> Response:
        guest = User.objects.create(display_name="Guest", role=Role.GUEST)
        return Response(CredentialsSerializer(start_session(user=guest)).data, status=201)


class RefreshView(PublicView):
    @extend_schema(request=RefreshTokenSerializer, responses=AccessTokenSerializer)
    def post(self, request: Request) -> Response:
        access_token = renew_access_token(**validate_body(request, RefreshTokenSerializer))
        return Response({"access": access_token})


class AccountView(APIView):
    @extend_schema(responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(get_request_user(request)).data)

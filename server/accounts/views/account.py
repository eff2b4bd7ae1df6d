from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.permissions import HasFullAccount
from accounts.serializers import AccountChangesSerializer, AccountSerializer, ContactSerializer
from accounts.services.profiles import update_account
from core.validation import validate_body


class AccountView(APIView):
    def get_permissions(self) -> list[BasePermission]:
        return [HasFullAccount() if self.request.method == "PATCH" else IsAuthenticated()]

    @extend_schema(responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(get_request_user(request)).data)

    @extend_schema(request=AccountChangesSerializer, responses=AccountSerializer)
    def patch(self, request: Request) -> Response:
        user = update_account(
            user=get_request_user(request), **validate_body(request, AccountChangesSerializer)
        )
        return Response(AccountSerializer(user).data)


class ContactView(APIView):
    @extend_schema(responses=ContactSerializer)
    def get(self, request: Request) -> Response:
        return Response({"email": settings.CONTACT_EMAIL})

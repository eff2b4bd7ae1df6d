from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.permissions import HasFullAccount
from core.pagination import DefaultPagination
from core.validation import validate_body, validate_query
from partnerships.selectors import (
    find_partner,
    get_invitation,
    list_live_invitations,
    list_partner_photos,
    list_partner_visits,
)
from partnerships.serializers import (
    InvitationCodeSerializer,
    PartnerInvitationSerializer,
    PartnerSerializer,
    PartnershipSerializer,
    PartnerVisitSerializer,
    ScoreRevealSerializer,
)
from partnerships.services import (
    accept_invitation,
    cancel_invitation,
    create_invitation,
    end_partnership,
    reveal_scores,
)
from visits.models import Visit
from visits.photo_files import build_photo_response
from visits.serializers import PhotoQuerySerializer


class PartnershipView(APIView):
    permission_classes = [HasFullAccount]

    @extend_schema(responses=PartnershipSerializer)
    def get(self, request: Request) -> Response:
        user = get_request_user(request)
        partnership = {
            "partner": find_partner(user=user),
            "invitation": list_live_invitations().filter(inviter=user).first(),
        }
        return Response(PartnershipSerializer(partnership).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        end_partnership(user=get_request_user(request))
        return Response(status=204)


class InvitationView(APIView):
    permission_classes = [HasFullAccount]

    @extend_schema(request=None, responses={201: PartnerInvitationSerializer})
    def post(self, request: Request) -> Response:
        invitation = create_invitation(inviter=get_request_user(request))
        return Response(PartnerInvitationSerializer(invitation).data, status=201)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        cancel_invitation(inviter=get_request_user(request))
        return Response(status=204)


class InvitationPreviewView(APIView):
    """Names the inviter. The code is in the body, which keeps it out of access logs."""

    permission_classes = [HasFullAccount]
    throttle_scope = "invitation_code"

    @extend_schema(request=InvitationCodeSerializer, responses=PartnerSerializer)
    def post(self, request: Request) -> Response:
        fields = validate_body(request, InvitationCodeSerializer)
        invitation = get_invitation(invitee=get_request_user(request), **fields)
        return Response(PartnerSerializer(invitation.inviter).data)


class InvitationAcceptanceView(APIView):
    permission_classes = [HasFullAccount]
    throttle_scope = "invitation_code"

    @extend_schema(request=InvitationCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        fields = validate_body(request, InvitationCodeSerializer)
        accept_invitation(invitee=get_request_user(request), **fields)
        return Response(status=204)


class PartnerVisitPagination(DefaultPagination):
    page_size = 50
    ordering = ("id",)


class PartnerVisitListView(ListAPIView):
    permission_classes = [HasFullAccount]
    pagination_class = PartnerVisitPagination
    serializer_class = PartnerVisitSerializer

    def get_queryset(self) -> QuerySet[Visit]:
        return list_partner_visits(user=get_request_user(self.request))


class PartnerPhotoView(APIView):
    permission_classes = [HasFullAccount]
    throttle_scope = "photo"

    @extend_schema(
        parameters=[PhotoQuerySerializer], responses={(200, "image/jpeg"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, photo_id: UUID) -> HttpResponse:
        query = validate_query(request, PhotoQuerySerializer)
        photo = get_object_or_404(list_partner_photos(user=get_request_user(request)), id=photo_id)
        return build_photo_response(photo, **query)


class ScoreRevealView(APIView):
    permission_classes = [HasFullAccount]

    @extend_schema(request=ScoreRevealSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        fields = validate_body(request, ScoreRevealSerializer)
        reveal_scores(user=get_request_user(request), **fields)
        return Response(status=204)

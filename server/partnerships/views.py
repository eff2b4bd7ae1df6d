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
from core.pagination import NewestFirstPagination
from core.validation import validate_body, validate_query
from partnerships import selectors, serializers, services
from visits.models import Visit
from visits.photo_files import build_photo_response
from visits.serializers import PhotoQuerySerializer


class PartnershipView(APIView):
    permission_classes = [HasFullAccount]

    @extend_schema(responses=serializers.PartnershipSerializer)
    def get(self, request: Request) -> Response:
        user = get_request_user(request)
        partnership = {
            "partner": selectors.find_partner(user=user),
            "invitation": selectors.list_live_invitations().filter(inviter=user).first(),
        }
        return Response(serializers.PartnershipSerializer(partnership).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        services.end_partnership(user=get_request_user(request))
        return Response(status=204)


class InvitationView(APIView):
    permission_classes = [HasFullAccount]

    @extend_schema(request=None, responses={201: serializers.PartnerInvitationSerializer})
    def post(self, request: Request) -> Response:
        invitation = services.create_invitation(inviter=get_request_user(request))
        return Response(serializers.PartnerInvitationSerializer(invitation).data, status=201)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        services.cancel_invitation(inviter=get_request_user(request))
        return Response(status=204)


class InvitationPreviewView(APIView):
    """Names the inviter. The code is in the body, which keeps it out of access logs."""

    permission_classes = [HasFullAccount]
    throttle_scope = "invitation_code"

    @extend_schema(
        request=serializers.InvitationCodeSerializer, responses=serializers.PartnerSerializer
    )
    def post(self, request: Request) -> Response:
        body = validate_body(request, serializers.InvitationCodeSerializer)
        invitation = selectors.get_invitation(invitee=get_request_user(request), **body)
        return Response(serializers.PartnerSerializer(invitation.inviter).data)


class InvitationAcceptanceView(APIView):
    permission_classes = [HasFullAccount]
    throttle_scope = "invitation_code"

    @extend_schema(request=serializers.InvitationCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        body = validate_body(request, serializers.InvitationCodeSerializer)
        services.accept_invitation(invitee=get_request_user(request), **body)
        return Response(status=204)


class PartnerVisitPagination(NewestFirstPagination):
    page_size = 50
    ordering = ("id",)


class PartnerVisitListView(ListAPIView):
    permission_classes = [HasFullAccount]
    pagination_class = PartnerVisitPagination
    serializer_class = serializers.PartnerVisitSerializer

    def get_queryset(self) -> QuerySet[Visit]:
        return selectors.list_partner_visits(user=get_request_user(self.request))


class PartnerPhotoView(APIView):
    permission_classes = [HasFullAccount]
    throttle_scope = "photos"

    @extend_schema(
        parameters=[PhotoQuerySerializer], responses={(200, "image/jpeg"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, photo_id: UUID) -> HttpResponse:
        query = validate_query(request, PhotoQuerySerializer)
        photo = get_object_or_404(
            selectors.list_partner_photos(user=get_request_user(request)), id=photo_id
        )
        return build_photo_response(photo, **query)


class ScoreRevealView(APIView):
    permission_classes = [HasFullAccount]

    @extend_schema(request=serializers.ScoreRevealSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        body = validate_body(request, serializers.ScoreRevealSerializer)
        services.reveal_scores(user=get_request_user(request), **body)
        return Response(status=204)

"""The listing agent's side of reviews."""

from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.permissions import IsAgent
from core.pagination import DefaultPagination
from core.validation import validate_body
from listings.models import ListingClaim
from reviews.input_serializers import ConcernAnswerSerializer
from reviews.models import Concern
from reviews.selectors import list_listings, list_unanswered_concerns
from reviews.serializers import ListingSerializer, ReviewSerializer, UnansweredConcernSerializer
from reviews.services import answer_concern
from reviews.views.reviews import build_review_response


class ListingListView(ListAPIView):
    permission_classes = [IsAgent]
    serializer_class = ListingSerializer

    def get_queryset(self) -> QuerySet[ListingClaim]:
        return list_listings(agent=get_request_user(self.request))


class ConcernPagination(DefaultPagination):
    ordering = ("-created_at", "review_id", "index")


class UnansweredConcernListView(ListAPIView):
    permission_classes = [IsAgent]
    serializer_class = UnansweredConcernSerializer
    pagination_class = ConcernPagination

    def get_queryset(self) -> QuerySet[Concern]:
        return list_unanswered_concerns(agent=get_request_user(self.request))


class ConcernAnswerView(APIView):
    @extend_schema(request=ConcernAnswerSerializer, responses=ReviewSerializer)
    def post(self, request: Request, concern_id: UUID) -> Response:
        concern = answer_concern(
            agent=get_request_user(request),
            concern_id=concern_id,
            **validate_body(request, ConcernAnswerSerializer),
        )
        return build_review_response(request, concern.review_id)

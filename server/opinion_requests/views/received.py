"""The agent's side of opinion requests."""

from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.models import AgentProfile
from accounts.permissions import IsAgent
from core.keyset_pagination import KeysetPagination
from core.validation import validate_body, validate_query
from opinion_requests.models import OpinionRequest
from opinion_requests.selectors import list_inbox_requests
from opinion_requests.serializers import (
    InboxQuerySerializer,
    OpinionInputSerializer,
    ReceivedRequestSerializer,
)
from opinion_requests.services import answer_request, decline_request


def get_request_agent(request: Request) -> AgentProfile:
    return get_request_user(request).agent_profile


class InboxPagination(KeysetPagination):
    # A cursor over `created_at` would give the agent the request's time of day.
    ordering = ("-created_on", "-is_direct", "-id")


@extend_schema(parameters=[InboxQuerySerializer])
class InboxView(ListAPIView):
    permission_classes = [IsAgent]
    serializer_class = ReceivedRequestSerializer
    pagination_class = InboxPagination

    def get_queryset(self) -> QuerySet[OpinionRequest]:
        query = validate_query(self.request, InboxQuerySerializer)
        return list_inbox_requests(agent=get_request_agent(self.request), **query)


class RequestAnswerView(APIView):
    permission_classes = [IsAgent]

    @extend_schema(request=OpinionInputSerializer, responses=ReceivedRequestSerializer)
    def post(self, request: Request, request_id: UUID) -> Response:
        fields = validate_body(request, OpinionInputSerializer)
        opinion_request = answer_request(
            agent=get_request_agent(request), request_id=request_id, **fields
        )
        return Response(ReceivedRequestSerializer(opinion_request).data)


class RequestDeclineView(APIView):
    permission_classes = [IsAgent]

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, request_id: UUID) -> Response:
        decline_request(agent=get_request_agent(request), request_id=request_id)
        return Response(status=204)

"""The buyer's side of opinion requests."""

from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.models import AgentProfile
from accounts.permissions import HasFullAccount
from agents.pagination import AgentPagination
from agents.selectors import search_agents
from agents.serializers import AgentSerializer
from core.validation import validate_body, validate_query
from opinion_requests.models import OpinionRequest
from opinion_requests.selectors import (
    count_requests,
    get_request_options,
    list_available_agents,
    list_sent_requests,
)
from opinion_requests.serializers import (
    AvailableAgentQuerySerializer,
    QuestionInputSerializer,
    RequestCountsSerializer,
    RequestOptionsQuerySerializer,
    RequestOptionsSerializer,
    SentRequestSerializer,
)
from opinion_requests.services import create_request, mark_reply_read, withdraw_request
from properties.models import Property


class SentRequestListView(ListAPIView):
    permission_classes = [HasFullAccount]
    serializer_class = SentRequestSerializer

    def get_queryset(self) -> QuerySet[OpinionRequest]:
        return list_sent_requests(buyer=get_request_user(self.request))

    @extend_schema(request=QuestionInputSerializer, responses={201: SentRequestSerializer})
    def post(self, request: Request) -> Response:
        fields = validate_body(request, QuestionInputSerializer)
        opinion_request = create_request(buyer=get_request_user(request), **fields)
        return Response(SentRequestSerializer(opinion_request).data, status=201)


class SentRequestDetailView(APIView):
    permission_classes = [HasFullAccount]

    @extend_schema(responses=SentRequestSerializer)
    def get(self, request: Request, request_id: UUID) -> Response:
        sent_requests = list_sent_requests(buyer=get_request_user(request))
        opinion_request = get_object_or_404(sent_requests, pk=request_id)
        return Response(SentRequestSerializer(opinion_request).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, request_id: UUID) -> Response:
        withdraw_request(buyer=get_request_user(request), request_id=request_id)
        return Response(status=204)


class ReplyReadView(APIView):
    permission_classes = [HasFullAccount]

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, request_id: UUID) -> Response:
        mark_reply_read(buyer=get_request_user(request), request_id=request_id)
        return Response(status=204)


class RequestCountsView(APIView):
    permission_classes = [HasFullAccount]

    @extend_schema(responses=RequestCountsSerializer)
    def get(self, request: Request) -> Response:
        counts = count_requests(user=get_request_user(request))
        return Response(RequestCountsSerializer(counts).data)


class RequestOptionsView(APIView):
    permission_classes = [HasFullAccount]

    @extend_schema(parameters=[RequestOptionsQuerySerializer], responses=RequestOptionsSerializer)
    def get(self, request: Request) -> Response:
        query = validate_query(request, RequestOptionsQuerySerializer)
        options = get_request_options(buyer=get_request_user(request), **query)
        return Response(RequestOptionsSerializer(options).data)


@extend_schema(parameters=[AvailableAgentQuerySerializer])
class AvailableAgentListView(ListAPIView):
    permission_classes = [HasFullAccount]
    serializer_class = AgentSerializer
    pagination_class = AgentPagination
    throttle_scope = "search"

    def get_queryset(self) -> QuerySet[AgentProfile]:
        query = validate_query(self.request, AvailableAgentQuerySerializer)
        agents = list_available_agents(
            buyer=get_request_user(self.request),
            target_property=get_object_or_404(Property, pk=query["property_id"]),
        )
        return search_agents(query["q"]).filter(pk__in=agents)

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView, RetrieveAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.models import AgentProfile
from agents.pagination import AgentPagination
from agents.selectors import list_agent_reviews, list_agents, search_agents, suggest_agents
from agents.serializers import AgentSerializer, AgentSuggestionsSerializer, DirectoryQuerySerializer
from core.validation import validate_query
from reviews.models import Review
from reviews.serializers import ReviewSerializer


@extend_schema(parameters=[DirectoryQuerySerializer])
class AgentListView(ListAPIView):
    serializer_class = AgentSerializer
    pagination_class = AgentPagination
    throttle_scope = "search"

    def get_queryset(self) -> QuerySet[AgentProfile]:
        query = validate_query(self.request, DirectoryQuerySerializer)
        agents = search_agents(query["q"])
        if query["only_followed"]:
            return agents.filter(user__followers__follower=get_request_user(self.request))
        return agents


class AgentSuggestionsView(APIView):
    @extend_schema(responses=AgentSuggestionsSerializer)
    def get(self, request: Request) -> Response:
        agents = suggest_agents(viewer=get_request_user(request))
        return Response(AgentSuggestionsSerializer({"results": agents}).data)


class AgentDetailView(RetrieveAPIView):
    serializer_class = AgentSerializer
    queryset = list_agents()
    lookup_url_kwarg = "agent_id"


class AgentReviewListView(ListAPIView):
    serializer_class = ReviewSerializer

    def get_queryset(self) -> QuerySet[Review]:
        viewer = get_request_user(self.request)
        return list_agent_reviews(viewer=viewer, agent_id=self.kwargs["agent_id"])

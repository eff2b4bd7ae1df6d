from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.permissions import IsAgent
from agents.pagination import MostReadPagination
from agents.serializers import AgentStatsSerializer, ReviewStatsSerializer
from agents.stats import compute_stats
from reviews.models import Review


class StatsView(APIView):
    permission_classes = [IsAgent]

    @extend_schema(responses=AgentStatsSerializer)
    def get(self, request: Request) -> Response:
        return Response(AgentStatsSerializer(compute_stats(agent=get_request_user(request))).data)


class ReviewStatsListView(ListAPIView):
    permission_classes = [IsAgent]
    serializer_class = ReviewStatsSerializer
    pagination_class = MostReadPagination

    def get_queryset(self) -> QuerySet[Review]:
        # A join would read the property of every review before sorting, not only of one page.
        return get_request_user(self.request).reviews.prefetch_related("property")

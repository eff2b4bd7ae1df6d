from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.models import User
from accounts.permissions import HasFullAccount
from agents.serializers import FollowInputSerializer, FollowsSerializer
from agents.services import follow_agent, unfollow_agent
from core.validation import validate_body


def build_follows_response(follower: User, status: int = 200) -> Response:
    agent_ids = follower.follows.filter(agent__is_active=True).values_list("agent_id", flat=True)
    return Response(FollowsSerializer({"agent_ids": agent_ids}).data, status=status)


class FollowListView(APIView):
    permission_classes = [HasFullAccount]

    @extend_schema(responses=FollowsSerializer)
    def get(self, request: Request) -> Response:
        return build_follows_response(get_request_user(request))

    @extend_schema(request=FollowInputSerializer, responses={201: FollowsSerializer})
    def post(self, request: Request) -> Response:
        follower = get_request_user(request)
        follow_agent(follower=follower, **validate_body(request, FollowInputSerializer))
        return build_follows_response(follower, status=201)


class FollowDetailView(APIView):
    permission_classes = [HasFullAccount]

    @extend_schema(responses={204: None})
    def delete(self, request: Request, agent_id: UUID) -> Response:
        unfollow_agent(follower=get_request_user(request), agent_id=agent_id)
        return Response(status=204)

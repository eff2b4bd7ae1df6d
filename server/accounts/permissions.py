from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.models import User
from core.errors import ForbiddenError


class HasFullAccount(BasePermission):
    code = "account_required"
    message = "This operation is not available to a guest."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.user, User) and not request.user.is_guest


class IsAgent(BasePermission):
    code = "agent_required"
    message = "This operation requires an agent profile."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.user, User) and request.user.is_agent


def require_verified_agent(user: User) -> None:
    if not user.is_verified_agent:
        raise ForbiddenError("agent_unverified", "The agent's license is not verified.")

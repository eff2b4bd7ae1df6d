from typing import Any

from rest_framework.request import Request

from accounts.authentication import get_request_user
from agents.feed import FEED_ORDERING, list_feed_reviews
from core.keyset_pagination import KeysetPagination
from reviews.models import Review


class AgentPagination(KeysetPagination):
    ordering = ("-verified", "-follower_count", "-pk")


class MostReadPagination(KeysetPagination):
    ordering = ("-read_count", "-created_at", "-id")


class FeedPagination(KeysetPagination):
    ordering = FEED_ORDERING

    def fetch_rows(self, queryset: Any, request: Request, limit: int) -> list[Review]:
        return list_feed_reviews(follower=get_request_user(request), reviews=queryset, limit=limit)

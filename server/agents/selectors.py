from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

from accounts.models import AgentProfile, User
from core.expressions import build_count_subquery
from geocoding.text.states import STATE_NAMES
from reviews.models import Review

SUGGESTION_COUNT = 5


def list_agents() -> QuerySet[AgentProfile]:
    """Return the profiles of active agents, each with its `user` and `review_count`."""
    return (
        AgentProfile.objects.filter(user__is_active=True)
        .select_related("user")
        .annotate(review_count=build_count_subquery(_list_reviews_of_outer_agent()))
    )


def _list_reviews_of_outer_agent() -> QuerySet[Review]:
    return Review.objects.filter_published().filter(author=OuterRef("pk"))


def search_agents(search_text: str) -> QuerySet[AgentProfile]:
    """Return the agents whose name, brokerage, license or state has each word of `search_text`."""
    words = search_text.lower().replace(",", " ").split()
    return list_agents().filter(*map(_build_word_filter, words))


def _build_word_filter(word: str) -> Q:
    regions = [code for code, name in STATE_NAMES.items() if word in (code.lower(), *name.split())]
    return (
        Q(user__display_name__unaccent__icontains=word)
        | Q(brokerage__unaccent__icontains=word)
        | Q(licence_number__icontains=word)
        | Q(region__in=regions)
    )


def suggest_agents(*, viewer: User) -> QuerySet[AgentProfile]:
    """Return agents for `viewer` to follow, first those in states where they have visited homes."""
    return (
        list_agents()
        .filter(Exists(_list_reviews_of_outer_agent()))
        .exclude(user=viewer)
        .exclude(user__in=viewer.follows.values("agent"))
        .exclude(user__received_blocks__blocker=viewer)
        .alias(is_nearby=Q(region__in=viewer.visits.values("property__region")))
        .order_by("-is_nearby", "-verified", "-follower_count", "-pk")[:SUGGESTION_COUNT]
    )


def list_agent_reviews(*, viewer: User, agent_id: UUID) -> QuerySet[Review]:
    """Return the published reviews by `agent_id`, or none if that user is not an agent."""
    reviews = Review.objects.filter_visible(viewer).filter_published()
    return reviews.filter(author__agent_profile=agent_id).prefetch_details()

"""Reads one page of a feed in time that does not grow with the number of reviews."""

import heapq
from itertools import chain

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Field, Func, OuterRef, Q, Subquery

from accounts.models import User
from reviews.models import Review, ReviewQuerySet

FEED_ORDERING = ("-created_at", "-id")


def list_feed_reviews(*, follower: User, reviews: ReviewQuerySet, limit: int) -> list[Review]:
    """Return the newest `limit` of `reviews` whose authors `follower` follows and has not blocked.

    They can come only from the `limit` agents with the newest reviews, and from the newest `limit`
    reviews of each. Both steps read only the index published_reviews_by_author.
    """
    follows = follower.follows.exclude(
        Q(agent__in=follower.blocks.values("author"))
        | Q(agent__in=User.objects.filter(is_active=False))
    )
    agent_reviews = reviews.filter(author=OuterRef("agent")).order_by(*FEED_ORDERING)
    sort_key = Func("created_at", "id", function="ROW", output_field=Field())
    newest_sort_key = Subquery(agent_reviews.values(sort_key=sort_key)[:1])
    leading_follows = follows.order_by(newest_sort_key.desc(nulls_last=True))

    newest_times = ArraySubquery(agent_reviews.values("created_at")[:limit])
    times_by_agent = dict(leading_follows.values_list("agent", newest_times)[:limit])
    page_times = heapq.nlargest(limit, chain(*times_by_agent.values()))
    if not page_times:
        return []

    page = reviews.filter(author__in=list(times_by_agent), created_at__gte=page_times[-1])
    return list(page.order_by(*FEED_ORDERING).prefetch_details()[:limit])

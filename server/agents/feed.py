"""Reads one page of a feed in time that does not grow with the number of reviews."""

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Field, Func, OuterRef, QuerySet, Subquery, UUIDField

from accounts.models import User
from reviews.models import Review

FEED_ORDERING = ("-created_at", "-id")


def list_feed_reviews(*, follower: User, reviews: QuerySet[Review], limit: int) -> list[Review]:
    """Return the newest `limit` of `reviews` whose authors `follower` follows and has not blocked.

    They can come only from the `limit` agents with the newest reviews, and from the newest `limit`
    reviews of each. Both steps read only the index published_reviews_by_author.
    """
    blocked_authors = follower.blocks.values("author")
    follows = follower.follows.filter(agent__is_active=True).exclude(agent__in=blocked_authors)
    agent_reviews = reviews.filter(author=OuterRef("agent")).order_by(*FEED_ORDERING)

    sort_key = Func("created_at", "id", function="ROW", output_field=Field())
    newest_sort_key = Subquery(agent_reviews.values(sort_key=sort_key)[:1])
    leading_follows = follows.order_by(newest_sort_key.desc(nulls_last=True))[:limit]

    newest_ids = ArraySubquery(agent_reviews.values("id")[:limit])
    candidate_ids = follower.follows.filter(pk__in=leading_follows).values(
        review_id=Func(newest_ids, function="UNNEST", output_field=UUIDField())
    )

    page = Review.objects.filter(pk__in=candidate_ids).order_by(*FEED_ORDERING)[:limit]
    return list(Review.objects.filter(pk__in=page).order_by(*FEED_ORDERING).prefetch_details())

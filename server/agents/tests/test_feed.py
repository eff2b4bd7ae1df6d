from datetime import UTC, datetime, timedelta
from itertools import cycle

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import AgentFactory, BuyerFactory, GuestFactory
from agents.services import follow_agent
from reviews.models import Review
from reviews.tests.factories import ConcernFactory, ReviewFactory

pytestmark = pytest.mark.django_db

START_TIME = datetime(2026, 1, 1, tzinfo=UTC)


def create_followed_agent(follower):
    agent = AgentFactory()
    follow_agent(follower=follower, agent_id=agent.id)
    return agent


def create_followed_agents(follower, agent_count):
    return [create_followed_agent(follower) for _ in range(agent_count)]


def create_interleaved_reviews(authors, review_count, interval):
    for index, author in zip(range(review_count), cycle(authors)):
        ReviewFactory(author=author, created_at=START_TIME + index * interval)


def list_feed_ids(viewer):
    """Return the review ids of every page."""
    client, review_ids, cursor = create_client(viewer), [], ""
    while cursor is not None:
        page = client.get("/feed", {"cursor": cursor}).json()
        review_ids += [review["id"] for review in page["results"]]
        cursor = page["next"]
    return review_ids


def test_newest_review_comes_first(buyer):
    older_review = ReviewFactory(author=create_followed_agent(buyer))
    newer_review = ReviewFactory(author=create_followed_agent(buyer))

    assert list_feed_ids(buyer) == [str(newer_review.id), str(older_review.id)]


def test_agent_followed_by_another_user_is_omitted(buyer):
    ReviewFactory(author=create_followed_agent(BuyerFactory()))

    assert list_feed_ids(buyer) == []


def test_hidden_review_is_omitted(buyer):
    ReviewFactory(author=create_followed_agent(buyer), status="hidden")

    assert list_feed_ids(buyer) == []


def test_blocked_agent_is_omitted(buyer):
    review = ReviewFactory(author=create_followed_agent(buyer))
    buyer.blocks.create(author=review.author)

    assert list_feed_ids(buyer) == []


def test_suspended_agent_is_omitted(buyer):
    agent = ReviewFactory(author=create_followed_agent(buyer)).author
    agent.is_active = False
    agent.save()

    assert list_feed_ids(buyer) == []


def test_agents_without_reviews_do_not_displace_one_with_a_review(buyer):
    agents = create_followed_agents(buyer, 25)
    review = ReviewFactory(author=agents[-1])

    assert list_feed_ids(buyer) == [str(review.id)]


@pytest.mark.parametrize(
    ("agent_count", "interval"),
    [(1, timedelta(hours=1)), (30, timedelta(microseconds=1)), (30, timedelta(0))],
    ids=["one agent", "more agents than a page", "equal timestamps"],
)
def test_pages_equal_a_plain_sort(buyer, agent_count, interval):
    create_interleaved_reviews(create_followed_agents(buyer, agent_count), 45, interval)

    review_ids = list_feed_ids(buyer)

    assert review_ids == [str(row.id) for row in Review.objects.order_by("-created_at", "-id")]


def test_guest_has_no_feed():
    assert create_client(GuestFactory()).get("/feed").status_code == 403


def test_query_count_is_constant(buyer, django_assert_num_queries):
    ConcernFactory.create_batch(3, review__author=create_followed_agent(buyer))
    ConcernFactory.create_batch(3, review__author=create_followed_agent(buyer))
    client = create_client(buyer)

    with django_assert_num_queries(4):
        client.get("/feed")

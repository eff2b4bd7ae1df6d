import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import AgentFactory, BuyerFactory
from agents.services import follow_agent
from core.tests.responses import get_refusal
from reviews.tests.factories import ReviewFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def agent(time_machine):
    time_machine.move_to("2026-03-14T23:30:00Z")
    return AgentFactory()


def get_stats(agent):
    return create_client(agent).get("/stats").json()


def test_total_sums_only_the_agents_reviews(agent):
    ReviewFactory(author=agent, read_count=12)
    ReviewFactory(author=agent, read_count=30)
    ReviewFactory(read_count=500)

    assert get_stats(agent)["totalReadCount"] == 42


def test_total_is_zero_without_reviews(agent):
    assert get_stats(agent)["totalReadCount"] == 0


def test_stats_hold_the_follower_count(agent):
    follow_agent(follower=BuyerFactory(), agent_id=agent.id)

    assert get_stats(agent)["followerCount"] == 1


def test_daily_reads_span_the_last_14_utc_days(agent):
    days = [entry["day"] for entry in get_stats(agent)["dailyReads"]]

    assert (len(days), days[0], days[-1]) == (14, "2026-03-01", "2026-03-14")


def test_daily_reads_count_the_agents_reads_by_day(agent):
    first_review, second_review = ReviewFactory.create_batch(2, author=agent)
    first_review.reads.create(day="2026-02-28", reader_key="a")
    first_review.reads.create(day="2026-03-01", reader_key="a")
    first_review.reads.create(day="2026-03-14", reader_key="a")
    second_review.reads.create(day="2026-03-14", reader_key="a")
    ReviewFactory().reads.create(day="2026-03-14", reader_key="a")

    read_counts = [entry["readCount"] for entry in get_stats(agent)["dailyReads"]]

    assert read_counts == [1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2]


def test_own_reviews_are_listed_most_read_first(agent):
    ReviewFactory(author=agent, read_count=30)
    ReviewFactory(author=agent, read_count=12)
    ReviewFactory(read_count=500)

    response = create_client(agent).get("/stats/reviews")

    assert [review["readCount"] for review in response.json()["results"]] == [30, 12]


@pytest.mark.parametrize("path", ["/stats", "/stats/reviews"])
def test_buyer_has_no_stats(path):
    response = create_client(BuyerFactory()).get(path)

    assert get_refusal(response) == (403, "agent_required")


@pytest.mark.parametrize("path", ["/stats", "/stats/reviews"])
def test_query_count_is_constant(agent, path, django_assert_num_queries):
    ReviewFactory.create_batch(5, author=agent)
    client = create_client(agent)

    with django_assert_num_queries(3):
        client.get(path)

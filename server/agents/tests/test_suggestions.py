import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import AgentFactory, BuyerFactory
from agents.services import follow_agent
from reviews.tests.factories import ReviewFactory
from visits.tests.factories import VisitFactory

pytestmark = pytest.mark.django_db


def list_suggested_names(viewer):
    response = create_client(viewer).get("/agents/suggestions")
    return [agent["displayName"] for agent in response.json()["results"]]


def test_agents_in_a_visited_state_come_first():
    ReviewFactory(author__display_name="Dana", author__agent_profile__follower_count=200)
    ReviewFactory(author__display_name="Theo", author__agent_profile__region="TX")
    visit = VisitFactory(property__region="TX")

    assert list_suggested_names(visit.user) == ["Theo", "Dana"]


def test_agent_without_reviews_is_not_suggested():
    AgentFactory()

    assert list_suggested_names(BuyerFactory()) == []


def test_followed_agent_is_not_suggested():
    buyer = BuyerFactory()
    follow_agent(follower=buyer, agent_id=ReviewFactory().author_id)

    assert list_suggested_names(buyer) == []


def test_blocked_agent_is_not_suggested():
    buyer = BuyerFactory()
    buyer.blocks.create(author=ReviewFactory().author)

    assert list_suggested_names(buyer) == []


def test_agent_is_not_suggested_to_self():
    assert list_suggested_names(ReviewFactory().author) == []


def test_query_count_is_constant(django_assert_num_queries):
    ReviewFactory.create_batch(4)
    client = create_client(BuyerFactory())

    with django_assert_num_queries(2):
        client.get("/agents/suggestions")

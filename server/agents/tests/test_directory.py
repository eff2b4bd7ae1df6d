import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import AgentFactory, BuyerFactory
from agents.services import follow_agent
from core.tests.responses import get_field_error_codes
from reviews.tests.factories import ConcernFactory, ReviewFactory

pytestmark = pytest.mark.django_db


def list_names(response):
    return [agent["displayName"] for agent in response.json()["results"]]


def test_profile_holds_only_public_fields(guest_client):
    agent = AgentFactory(display_name="Dana Reyes", agent_profile__licence_number="DRE 1")
    ReviewFactory(author=agent)

    response = guest_client.get(f"/agents/{agent.id}")

    assert response.json() == {
        "id": str(agent.id),
        "displayName": "Dana Reyes",
        "brokerage": "Bayline Realty",
        "verified": True,
        "licenceNumber": "DRE 1",
        "region": "CA",
        "followerCount": 0,
        "reviewCount": 1,
    }


def test_review_count_omits_a_hidden_review(guest_client):
    review = ReviewFactory(status="hidden")

    response = guest_client.get(f"/agents/{review.author_id}")

    assert response.json()["reviewCount"] == 0


def test_buyer_has_no_profile(guest_client):
    assert guest_client.get(f"/agents/{BuyerFactory().id}").status_code == 404


def test_directory_omits_a_suspended_agent(guest_client):
    AgentFactory(is_active=False)

    assert list_names(guest_client.get("/agents")) == []


def test_directory_orders_by_verification_then_followers(guest_client):
    AgentFactory(
        display_name="Noor", agent_profile__follower_count=9, agent_profile__verified=False
    )
    AgentFactory(display_name="Theo", agent_profile__follower_count=1)
    AgentFactory(display_name="Dana", agent_profile__follower_count=5)

    assert list_names(guest_client.get("/agents")) == ["Dana", "Theo", "Noor"]


@pytest.mark.parametrize(
    "search_text",
    ["jos", "JOSE", " o'neil,  josé ", "O\u2019Neil", "fogline", "77123", "Texas", "jose tx"],
)
def test_search_finds_the_agent(guest_client, search_text):
    AgentFactory(display_name="Dana Reyes")
    AgentFactory(
        display_name="José O'Neil",
        agent_profile__brokerage="Fogline Homes",
        agent_profile__licence_number="TREC 77123",
        agent_profile__region="TX",
    )

    response = guest_client.get("/agents", {"q": search_text})

    assert list_names(response) == ["José O'Neil"]


@pytest.mark.parametrize("search_text", ["%", "dana@example.com"])
def test_search_matches_neither_wildcards_nor_email(guest_client, search_text):
    AgentFactory(email="dana@example.com")

    assert list_names(guest_client.get("/agents", {"q": search_text})) == []


def test_only_followed_omits_other_agents():
    buyer = BuyerFactory()
    follow_agent(follower=buyer, agent_id=AgentFactory(display_name="Dana").id)
    follow_agent(follower=BuyerFactory(), agent_id=AgentFactory().id)

    response = create_client(buyer).get("/agents", {"onlyFollowed": "true"})

    assert list_names(response) == ["Dana"]


def test_search_text_over_200_characters_is_refused(guest_client):
    response = guest_client.get("/agents", {"q": "a" * 201})

    assert get_field_error_codes(response) == {"q": "max_length"}


def test_pages_of_tied_agents_hold_each_agent_once(guest_client):
    AgentFactory.create_batch(23)

    first_page = guest_client.get("/agents")
    second_page = guest_client.get("/agents", {"cursor": first_page.json()["next"]})

    names = list_names(first_page) + list_names(second_page)
    assert (len(names), len(set(names)), second_page.json()["next"]) == (23, 23, None)


def test_invalid_cursor_returns_404(guest_client):
    assert guest_client.get("/agents", {"cursor": "invalid"}).status_code == 404


def test_directory_query_count_is_constant(guest_client, django_assert_num_queries):
    ReviewFactory.create_batch(5)

    with django_assert_num_queries(2):
        guest_client.get("/agents")


def test_profile_lists_only_the_agents_published_reviews(guest_client):
    review = ReviewFactory()
    ReviewFactory(author=review.author, status="hidden")
    ReviewFactory()

    response = guest_client.get(f"/agents/{review.author_id}/reviews")

    assert [row["id"] for row in response.json()["results"]] == [str(review.id)]


def test_buyers_reviews_cannot_be_listed_by_user_id(guest_client):
    review = ReviewFactory(author=BuyerFactory())

    response = guest_client.get(f"/agents/{review.author_id}/reviews")

    assert response.json()["results"] == []


def test_profile_reviews_query_count_is_constant(guest_client, django_assert_num_queries):
    agent = AgentFactory()
    ConcernFactory.create_batch(5, review__author=agent)

    with django_assert_num_queries(3):
        guest_client.get(f"/agents/{agent.id}/reviews")

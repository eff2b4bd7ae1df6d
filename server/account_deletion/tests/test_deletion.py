import pytest

from accounts.models import AgentProfile, User
from accounts.tests.clients import create_client
from accounts.tests.factories import AgentFactory, BuyerFactory, GuestFactory
from accounts.tokens import start_session
from agents.services import follow_agent
from core.tests.responses import get_refusal
from reviews.tests.factories import ReviewFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("user_factory", [BuyerFactory, AgentFactory, GuestFactory])
def test_any_user_can_delete_the_account(user_factory):
    response = create_client(user_factory()).delete("/account")

    assert (response.status_code, User.objects.count()) == (204, 0)


def test_deletion_ends_the_sessions_of_other_devices():
    user = BuyerFactory()
    refresh_token = start_session(user=user).refresh

    create_client(user).delete("/account")

    assert create_client().post("/auth/refresh", {"refresh": refresh_token}).status_code == 401


@pytest.mark.parametrize("user_factory", [AgentFactory, GuestFactory])
def test_review_stays_as_former_user(user_factory):
    review = ReviewFactory(author=user_factory())

    create_client(review.author).delete("/account")

    response = create_client(BuyerFactory()).get(f"/reviews/{review.id}")
    assert response.json()["author"]["displayName"] == "Former user"


def test_followed_agent_loses_one_follower():
    agent, buyer = AgentFactory(), BuyerFactory()
    follow_agent(follower=buyer, agent_id=agent.id)
    follow_agent(follower=BuyerFactory(), agent_id=agent.id)

    create_client(buyer).delete("/account")

    assert AgentProfile.objects.get(user=agent).follower_count == 1


def test_staff_account_is_refused():
    response = create_client(BuyerFactory(is_staff=True)).delete("/account")

    assert get_refusal(response) == (403, "staff_account")

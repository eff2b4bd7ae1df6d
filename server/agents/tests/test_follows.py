from functools import partial

import pytest

from accounts.models import AgentProfile
from accounts.tests.clients import create_client
from accounts.tests.factories import AgentFactory, BuyerFactory, GuestFactory
from agents.services import follow_agent, remove_follows
from core.tests.concurrency import run_concurrently
from core.tests.responses import get_refusal

pytestmark = pytest.mark.django_db


def post_follow(client, agent):
    return client.post("/follows", {"agentId": agent.id})


def delete_follow(client, agent):
    return client.delete(f"/follows/{agent.id}")


def create_follower_client(*agents):
    client = create_client(BuyerFactory())
    for agent in agents:
        post_follow(client, agent)
    return client


def get_follower_count(agent):
    return AgentProfile.objects.get(user=agent).follower_count


def test_follow_lists_the_agent():
    client, agent = create_client(BuyerFactory()), AgentFactory()

    post_follow(client, agent)

    assert client.get("/follows").json() == {"agentIds": [str(agent.id)]}


def test_query_count_is_constant(django_assert_num_queries):
    client = create_follower_client(*AgentFactory.create_batch(5))

    with django_assert_num_queries(2):
        client.get("/follows")


def test_repeated_follow_counts_once():
    client, agent = create_client(BuyerFactory()), AgentFactory()
    post_follow(client, agent)

    response = post_follow(client, agent)

    assert (response.status_code, get_follower_count(agent)) == (201, 1)


def test_unverified_agent_can_be_followed():
    agent = AgentFactory(agent_profile__verified=False)

    response = post_follow(create_client(BuyerFactory()), agent)

    assert response.status_code == 201


def test_guest_cannot_follow():
    response = post_follow(create_client(GuestFactory()), AgentFactory())

    assert get_refusal(response) == (403, "account_required")


def test_agent_cannot_follow_self():
    agent = AgentFactory()

    response = post_follow(create_client(agent), agent)

    assert get_refusal(response) == (403, "cannot_follow_self")


@pytest.mark.parametrize(
    "create_target",
    [BuyerFactory, partial(AgentFactory, is_active=False)],
    ids=["buyer", "suspended agent"],
)
def test_only_an_active_agent_can_be_followed(create_target):
    response = post_follow(create_client(BuyerFactory()), create_target())

    assert response.status_code == 404


def test_unfollow_decrements_the_count():
    client, agent = create_client(BuyerFactory()), AgentFactory()
    post_follow(client, agent)

    response = delete_follow(client, agent)

    assert (response.status_code, get_follower_count(agent)) == (204, 0)


def test_unfollow_by_a_non_follower_changes_nothing():
    agent = AgentFactory()
    follow_agent(follower=BuyerFactory(), agent_id=agent.id)

    delete_follow(create_client(BuyerFactory()), agent)

    assert get_follower_count(agent) == 1


def test_remove_follows_decrements_every_followed_agent():
    buyer, first_agent, second_agent = BuyerFactory(), AgentFactory(), AgentFactory()
    follow_agent(follower=buyer, agent_id=first_agent.id)
    follow_agent(follower=buyer, agent_id=second_agent.id)
    follow_agent(follower=BuyerFactory(), agent_id=second_agent.id)

    remove_follows(user=buyer)

    assert (get_follower_count(first_agent), get_follower_count(second_agent)) == (0, 1)


@pytest.mark.django_db(transaction=True)
def test_simultaneous_follows_and_unfollows_equal_a_recount():
    agent = AgentFactory()
    unfollows = [partial(delete_follow, create_follower_client(agent), agent) for _ in range(8)]
    follows = [partial(post_follow, create_client(BuyerFactory()), agent) for _ in range(12)]

    run_concurrently([*unfollows, *follows])

    assert get_follower_count(agent) == agent.followers.count() == 12


@pytest.mark.django_db(transaction=True)
def test_simultaneous_follows_by_one_user_count_once():
    buyer, agent = BuyerFactory(), AgentFactory()

    run_concurrently([partial(post_follow, create_client(buyer), agent) for _ in range(20)])

    assert get_follower_count(agent) == agent.followers.count() == 1

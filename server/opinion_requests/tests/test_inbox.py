import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import AgentFactory, BuyerFactory
from core.tests.responses import get_refusal
from listings.models import ClaimStatus
from listings.tests.factories import ListingClaimFactory
from opinion_requests.tests.calls import list_inbox_ids, post_answer
from opinion_requests.tests.factories import OpinionRequestFactory

pytestmark = pytest.mark.django_db


def test_request_to_any_agent_reaches_each_available_agent(agent):
    request = OpinionRequestFactory()

    assert list_inbox_ids(agent) == list_inbox_ids(AgentFactory()) == [str(request.id)]


def test_direct_request_reaches_only_the_chosen_agent(agent):
    request = OpinionRequestFactory(agent=agent.agent_profile)

    assert (list_inbox_ids(agent), list_inbox_ids(AgentFactory())) == ([str(request.id)], [])


def test_request_from_another_state_is_omitted(agent):
    OpinionRequestFactory(property__region="TX")

    assert list_inbox_ids(agent) == []


def test_own_request_is_omitted(agent):
    OpinionRequestFactory(buyer=agent)

    assert list_inbox_ids(agent) == []


def test_unverified_agent_sees_no_open_request():
    agent = AgentFactory(agent_profile__verified=False)
    OpinionRequestFactory()
    OpinionRequestFactory(agent=agent.agent_profile)

    assert list_inbox_ids(agent) == []


def test_paused_agent_keeps_only_direct_requests():
    agent = AgentFactory(agent_profile__accepts_requests=False)
    OpinionRequestFactory()
    direct_request = OpinionRequestFactory(agent=agent.agent_profile)

    assert list_inbox_ids(agent) == [str(direct_request.id)]


@pytest.mark.parametrize("status", ClaimStatus.values)
def test_claim_hides_the_propertys_requests(agent, status):
    request = OpinionRequestFactory(agent=agent.agent_profile)
    OpinionRequestFactory(property=request.property)

    ListingClaimFactory(agent=agent, property=request.property, status=status)

    assert list_inbox_ids(agent) == []


def test_answered_list_holds_only_own_answers(agent):
    request = OpinionRequestFactory()
    post_answer(agent, request)
    post_answer(AgentFactory(), OpinionRequestFactory())

    assert list_inbox_ids(agent, "answered") == [str(request.id)]


def test_counts_hold_the_open_requests(agent):
    OpinionRequestFactory.create_batch(2)
    post_answer(agent, OpinionRequestFactory())

    response = create_client(agent).get("/requests/counts")

    assert response.json() == {"openReceivedCount": 2, "unreadReplyCount": 0}


def test_buyer_has_no_inbox():
    response = create_client(BuyerFactory()).get("/requests/received")

    assert get_refusal(response) == (403, "agent_required")


def test_second_page_holds_the_remaining_requests(agent):
    OpinionRequestFactory.create_batch(19, agent=agent.agent_profile)
    OpinionRequestFactory.create_batch(4)
    client = create_client(agent)

    first_page = client.get("/requests/received").json()
    second_page = client.get("/requests/received", {"cursor": first_page["next"]}).json()

    request_ids = [row["id"] for row in first_page["results"] + second_page["results"]]
    assert (len(request_ids), len(set(request_ids))) == (23, 23)


def test_query_count_is_constant(agent, django_assert_num_queries):
    OpinionRequestFactory.create_batch(5)
    client = create_client(agent)

    with django_assert_num_queries(3):
        client.get("/requests/received")

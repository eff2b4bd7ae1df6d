from functools import partial

import pytest

from accounts.tests.factories import AgentFactory
from core.tests.concurrency import run_concurrently
from core.tests.responses import get_field_error_codes, get_refusal
from listings.tests.factories import ListingClaimFactory
from opinion_requests.tests.calls import get_thread, list_inbox_ids, post_answer, post_decline
from opinion_requests.tests.factories import OpinionRequestFactory

pytestmark = pytest.mark.django_db


def test_buyer_sees_the_answer_and_its_author(agent):
    request = OpinionRequestFactory()

    post_answer(agent, request, "It is fair.")

    thread = get_thread(request)
    assert (thread["status"], thread["answer"]) == ("answered", "It is fair.")
    assert thread["agent"]["displayName"] == "Dana Reyes"


def test_answer_removes_the_request_from_other_inboxes(agent):
    post_answer(AgentFactory(), OpinionRequestFactory())

    assert list_inbox_ids(agent) == []


def test_later_answer_returns_409(agent):
    request = OpinionRequestFactory()
    post_answer(AgentFactory(), request)

    response = post_answer(agent, request)

    assert get_refusal(response) == (409, "request_answered")


def test_retried_answer_succeeds(agent):
    request = OpinionRequestFactory()
    post_answer(agent, request)

    assert post_answer(agent, request).status_code == 200


def test_answer_over_2000_characters_is_refused(agent):
    response = post_answer(agent, OpinionRequestFactory(), "a" * 2001)

    assert get_field_error_codes(response) == {"answer": "max_length"}


@pytest.mark.django_db(transaction=True)
def test_one_of_simultaneous_answers_is_accepted():
    request = OpinionRequestFactory()
    agents = AgentFactory.create_batch(10)

    responses = run_concurrently([partial(post_answer, agent, request) for agent in agents])

    assert sorted(response.status_code for response in responses) == [200] + [409] * 9


@pytest.mark.parametrize("post_reply", [post_answer, post_decline])
def test_reply_to_another_agents_direct_request_returns_404(agent, post_reply):
    request = OpinionRequestFactory(agent=AgentFactory().agent_profile)

    assert post_reply(agent, request).status_code == 404


@pytest.mark.parametrize("post_reply", [post_answer, post_decline])
def test_reply_by_a_claimant_returns_404(post_reply):
    claim = ListingClaimFactory(status="released")
    request = OpinionRequestFactory(property=claim.property)

    assert post_reply(claim.agent, request).status_code == 404


def test_decline_closes_a_direct_request(agent):
    AgentFactory()
    request = OpinionRequestFactory(agent=agent.agent_profile)

    post_decline(agent, request)

    assert get_thread(request)["status"] == "declined"


def test_decline_hides_the_request_for_that_agent_only(agent):
    other_agent, request = AgentFactory(), OpinionRequestFactory()

    post_decline(agent, request)

    assert (list_inbox_ids(agent), list_inbox_ids(other_agent)) == ([], [str(request.id)])


@pytest.mark.django_db(transaction=True)
def test_request_is_declined_once_all_agents_have_declined():
    request = OpinionRequestFactory()
    agents = AgentFactory.create_batch(5)

    run_concurrently([partial(post_decline, agent, request) for agent in agents])

    assert get_thread(request)["status"] == "declined"

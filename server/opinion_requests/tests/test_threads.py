import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import AgentFactory, BuyerFactory
from core.tests.responses import get_refusal
from opinion_requests.models import OpinionRequest
from opinion_requests.tests.calls import (
    delete_request,
    get_thread,
    list_inbox_ids,
    post_answer,
    post_decline,
)
from opinion_requests.tests.factories import OpinionRequestFactory

pytestmark = pytest.mark.django_db


def get_unread_count(buyer):
    return create_client(buyer).get("/requests/counts").json()["unreadReplyCount"]


def test_list_holds_only_own_requests():
    request, _ = OpinionRequestFactory.create_batch(2)

    response = create_client(request.buyer).get("/requests")

    assert [row["id"] for row in response.json()["results"]] == [str(request.id)]


def test_list_query_count_is_constant(agent, django_assert_num_queries):
    buyer = BuyerFactory()
    OpinionRequestFactory.create_batch(5, buyer=buyer, agent=agent.agent_profile)
    client = create_client(buyer)

    with django_assert_num_queries(2):
        client.get("/requests")


def test_withdrawal_deletes_an_open_request():
    response = delete_request(OpinionRequestFactory())

    assert (response.status_code, OpinionRequest.objects.count()) == (204, 0)


def test_answered_request_cannot_be_withdrawn(agent):
    request = OpinionRequestFactory()
    post_answer(agent, request)

    assert get_refusal(delete_request(request)) == (409, "request_answered")


@pytest.mark.parametrize("post_reply", [post_answer, post_decline])
def test_reply_is_unread(agent, post_reply):
    request = OpinionRequestFactory()

    post_reply(agent, request)

    assert get_unread_count(request.buyer) == 1


def test_reading_a_reply_clears_the_count(agent):
    request = OpinionRequestFactory()
    post_answer(agent, request)

    create_client(request.buyer).post(f"/requests/{request.id}/read")

    assert get_unread_count(request.buyer) == 0


def test_answer_remains_after_its_author_is_deleted(agent):
    request = OpinionRequestFactory()
    post_answer(agent, request, "It is fair.")

    agent.delete()

    thread = get_thread(request)
    assert (thread["answer"], thread["agent"]) == ("It is fair.", None)


def test_direct_request_reaches_no_other_agent_after_its_agent_is_deleted(agent):
    OpinionRequestFactory(agent=agent.agent_profile)

    agent.delete()

    assert list_inbox_ids(AgentFactory()) == []


def test_deleting_the_buyer_deletes_the_request():
    OpinionRequestFactory().buyer.delete()

    assert OpinionRequest.objects.count() == 0

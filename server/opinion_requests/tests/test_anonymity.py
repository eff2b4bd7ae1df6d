from datetime import UTC, datetime

import pytest
from django.contrib import admin

from accounts.tests.clients import create_client
from opinion_requests.models import OpinionRequest
from opinion_requests.tests.calls import list_inbox_ids, post_answer
from opinion_requests.tests.factories import OpinionRequestFactory

pytestmark = pytest.mark.django_db

AGENT_FIELD_NAMES = {"id", "property", "question", "answer", "status", "isDirect", "createdOn"}


def test_inbox_row_holds_only_anonymous_fields(agent):
    OpinionRequestFactory()

    response = create_client(agent).get("/requests/received")

    assert set(response.json()["results"][0]) == AGENT_FIELD_NAMES


def test_answer_response_holds_only_anonymous_fields(agent):
    response = post_answer(agent, OpinionRequestFactory())

    assert set(response.json()) == AGENT_FIELD_NAMES


def test_rows_order_and_cursor_do_not_depend_on_the_time_of_day(agent, time_machine):
    time_machine.move_to("2026-03-14T18:00:00Z")
    OpinionRequestFactory.create_batch(21)
    client = create_client(agent)
    original_page = client.get("/requests/received").json()

    OpinionRequest.objects.update(created_at=datetime(2026, 3, 14, 7, 45, tzinfo=UTC))

    assert original_page["next"] is not None
    assert client.get("/requests/received").json() == original_page


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("DELETE", ""), ("POST", "/read")])
def test_chosen_agent_cannot_reach_the_buyers_thread(agent, method, suffix):
    request = OpinionRequestFactory(agent=agent.agent_profile)

    response = create_client(agent).generic(method, f"/requests/{request.id}{suffix}")

    assert response.status_code == 404


def test_blocking_a_review_author_does_not_reveal_their_request(agent):
    request = OpinionRequestFactory()

    agent.blocks.create(author=request.buyer)

    assert list_inbox_ids(agent) == [str(request.id)]


def test_admin_has_no_page_for_requests():
    assert not admin.site.is_registered(OpinionRequest)

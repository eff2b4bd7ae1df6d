from datetime import timedelta

import pytest
from django.utils import timezone

from core.tests.responses import get_refusal
from opinion_requests.models import OpinionRequest
from opinion_requests.tasks import expire_overdue_requests
from opinion_requests.tests.calls import (
    get_thread,
    list_inbox_ids,
    post_answer,
    post_decline,
    post_request,
)
from opinion_requests.tests.factories import OpinionRequestFactory

pytestmark = pytest.mark.django_db


def create_aged_request(age, **fields):
    return OpinionRequestFactory(created_at=timezone.now() - age, **fields)


@pytest.fixture
def overdue_request():
    return create_aged_request(timedelta(days=14))


@pytest.mark.parametrize(
    ("age", "expected_status"),
    [(timedelta(days=14, minutes=-1), "open"), (timedelta(days=14), "expired")],
)
def test_request_expires_at_14_days_without_the_task(age, expected_status):
    assert get_thread(create_aged_request(age))["status"] == expected_status


def test_overdue_request_leaves_the_inbox(agent, overdue_request):
    assert list_inbox_ids(agent) == []


@pytest.mark.parametrize("post_reply", [post_answer, post_decline])
def test_reply_to_an_overdue_request_returns_409(agent, overdue_request, post_reply):
    assert get_refusal(post_reply(agent, overdue_request)) == (409, "request_expired")


def test_overdue_request_does_not_block_a_new_one(agent, overdue_request):
    response = post_request(overdue_request.buyer, overdue_request.property)

    assert response.status_code == 201


def test_task_expires_only_overdue_open_requests():
    create_aged_request(timedelta(days=16), status="declined")
    create_aged_request(timedelta(days=15))
    create_aged_request(timedelta(days=13))

    expire_overdue_requests()

    statuses = OpinionRequest.objects.order_by("created_at").values_list("status", flat=True)
    assert list(statuses) == ["declined", "expired", "open"]

from collections import Counter

import pytest

from accounts.models import QuotaUsage
from accounts.tests.calls import fetch_account
from accounts.tests.clients import create_client
from core.tests.concurrency import run_concurrently
from core.tests.responses import get_refusal

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def allow_one_guest(settings):
    settings.GUEST_SESSIONS_PER_IP_PER_DAY = 1


def post_guest(**request_options):
    return create_client().post("/auth/guest", **request_options)


def test_guest_token_opens_an_anonymous_account():
    credentials = post_guest().json()

    account = fetch_account(credentials["access"]).json()

    assert (account["role"], account["isAnonymous"], account["email"]) == ("guest", True, None)


def test_guest_past_the_ip_limit_returns_429():
    post_guest()

    response = post_guest()

    assert get_refusal(response) == (429, "guest_session_limit")


def test_each_ip_address_has_its_own_limit():
    post_guest(REMOTE_ADDR="192.0.2.1")

    assert post_guest(REMOTE_ADDR="192.0.2.2").status_code == 201


def test_forwarded_header_does_not_change_the_client_ip():
    post_guest()

    assert post_guest(headers={"X-Forwarded-For": "192.0.2.9"}).status_code == 429


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(23, 429), (24, 201)])
def test_ip_limit_is_a_rolling_24_hours(advance_clock, elapsed_hours, expected_status):
    post_guest()

    advance_clock(hours=elapsed_hours)

    assert post_guest().status_code == expected_status


def test_ip_address_is_not_stored():
    post_guest(REMOTE_ADDR="192.0.2.1")

    assert "192.0.2.1" not in str(QuotaUsage.objects.values().get())


@pytest.mark.django_db(transaction=True)
def test_simultaneous_requests_do_not_exceed_the_ip_limit():
    responses = run_concurrently([post_guest] * 10)

    assert Counter(response.status_code for response in responses) == {201: 1, 429: 9}

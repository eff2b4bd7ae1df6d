from collections import Counter

import pytest

from accounts.models import VerificationCode
from accounts.tests.clients import create_client
from accounts.tests.factories import BuyerFactory
from accounts.tests.mailed_codes import (
    build_registration,
    build_wrong_code,
    read_code,
    request_code,
)
from core.tests.concurrency import run_concurrently
from core.tests.responses import get_field_error_codes, get_refusal

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def disable_throttles(settings):
    settings.THROTTLE_RATE_OVERRIDE = "1000/s"


def post_registration(registration):
    return create_client().post("/auth/register", registration)


def post_wrong_code(registration):
    return post_registration({**registration, "code": build_wrong_code(registration["code"])})


def record_failures(registration, failure_count):
    for _ in range(failure_count):
        post_wrong_code(registration)


@pytest.mark.parametrize("purpose", ["registration", "password_reset"])
@pytest.mark.parametrize("email", ["known@example.com", "unknown@example.com"])
def test_code_request_returns_204_for_any_address(email, purpose):
    BuyerFactory(email="known@example.com")

    assert request_code(email, purpose).status_code == 204


@pytest.mark.parametrize(
    ("email", "purpose", "expected_subject"),
    [
        ("known@example.com", "registration", "You already have a Porchnote account"),
        ("unknown@example.com", "password_reset", "No Porchnote account found"),
    ],
)
def test_mail_explains_why_it_holds_no_code(mailoutbox, email, purpose, expected_subject):
    BuyerFactory(email="known@example.com")

    request_code(email, purpose)

    assert (mailoutbox[0].subject, read_code()) == (expected_subject, None)


def test_wrong_code_reveals_no_account():
    BuyerFactory(email="known@example.com")

    known_response = post_registration(build_registration("known@example.com", code="000000"))
    unknown_response = post_wrong_code(build_registration("unknown@example.com"))

    assert known_response.json() == unknown_response.json()


def test_code_and_address_are_not_stored():
    request_code("robin@example.com")

    assert {read_code(), "robin@example.com"}.isdisjoint(
        VerificationCode.objects.values_list().get()
    )


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 201), (10, 400)])
def test_code_is_valid_for_ten_minutes(advance_clock, elapsed_minutes, expected_status):
    registration = build_registration()

    advance_clock(minutes=elapsed_minutes)

    assert post_registration(registration).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 201), (5, 400)])
def test_code_allows_five_attempts(failure_count, expected_status):
    registration = build_registration()

    record_failures(registration, failure_count)

    assert post_registration(registration).status_code == expected_status


def test_ten_failures_in_a_day_block_a_new_code():
    record_failures(build_registration(), 5)
    record_failures(build_registration(), 5)

    response = post_registration(build_registration())

    assert get_refusal(response) == (429, "code_failure_limit")


def test_code_does_not_confirm_another_address():
    registration = build_registration("robin@example.com")

    response = post_registration({**registration, "email": "other@example.com"})

    assert get_field_error_codes(response) == {"code": "code_expired"}


def test_twenty_first_code_in_a_day_returns_429():
    responses = [request_code("robin@example.com") for _ in range(21)]

    assert [response.status_code for response in responses[-2:]] == [204, 429]


@pytest.mark.django_db(transaction=True)
def test_simultaneous_attempts_share_the_limit_of_five():
    registration = build_registration()

    responses = run_concurrently([lambda: post_wrong_code(registration)] * 8)

    error_codes = Counter(get_field_error_codes(response)["code"] for response in responses)
    assert error_codes == {"code_incorrect": 5, "code_expired": 3}

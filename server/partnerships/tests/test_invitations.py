from functools import partial

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import BuyerFactory
from core.tests.concurrency import run_concurrently
from core.tests.responses import get_field_error_codes, get_refusal
from partnerships.tests.factories import create_partner

pytestmark = pytest.mark.django_db


@pytest.fixture
def inviter_client():
    return create_client(BuyerFactory(display_name="Alex"))


@pytest.fixture
def invitee_client():
    return create_client(BuyerFactory(display_name="Sam"))


@pytest.fixture
def code(inviter_client):
    return inviter_client.post("/partnership/invitation").json()["code"]


def accept_code(client, code):
    return client.post("/partnership/invitation/accept", {"code": code})


def test_preview_names_the_inviter(invitee_client, code):
    response = invitee_client.post("/partnership/invitation/preview", {"code": code})

    assert response.json() == {"displayName": "Alex"}


def test_preview_creates_no_partnership(invitee_client, code):
    invitee_client.post("/partnership/invitation/preview", {"code": code})

    assert invitee_client.get("/partnership").json()["partner"] is None


def test_accepting_links_both_buyers(inviter_client, invitee_client, code):
    accept_code(invitee_client, code)

    assert inviter_client.get("/partnership").json()["partner"] == {"displayName": "Sam"}
    assert invitee_client.get("/partnership").json()["partner"] == {"displayName": "Alex"}


def test_code_is_accepted_in_lower_case_with_separators(invitee_client, code):
    response = accept_code(invitee_client, f" {code[:4]}-{code[4:]}.".lower())

    assert response.status_code == 204


def test_code_works_only_once(invitee_client, code):
    accept_code(invitee_client, code)
    invitee_client.delete("/partnership")

    response = accept_code(invitee_client, code)

    assert get_field_error_codes(response) == {"code": "invitation_invalid"}


def test_code_expires_after_48_hours(code, advance_clock):
    advance_clock(hours=48)

    response = accept_code(create_client(BuyerFactory()), code)

    assert get_field_error_codes(response) == {"code": "invitation_invalid"}


def test_canceled_code_is_refused(inviter_client, invitee_client, code):
    inviter_client.delete("/partnership/invitation")

    response = accept_code(invitee_client, code)

    assert get_field_error_codes(response) == {"code": "invitation_invalid"}


def test_inviter_cannot_accept_their_own_code(inviter_client, code):
    response = accept_code(inviter_client, code)

    assert get_field_error_codes(response) == {"code": "own_invitation"}


def test_buyer_with_a_partner_cannot_accept(code):
    response = accept_code(create_client(create_partner(BuyerFactory())), code)

    assert get_refusal(response) == (409, "partner_exists")


@pytest.mark.django_db(transaction=True)
def test_one_of_simultaneous_acceptances_succeeds(code):
    clients = [create_client(buyer) for buyer in BuyerFactory.create_batch(5)]

    responses = run_concurrently([partial(accept_code, client, code) for client in clients])

    assert sorted(response.status_code for response in responses) == [204, 400, 400, 400, 400]

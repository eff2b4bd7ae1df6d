from functools import partial

import pytest

from accounts.tests.clients import create_staff_client
from core.tests.concurrency import run_concurrently
from listings.tests.factories import ListingClaimFactory
from properties.tests.factories import PropertyFactory

pytestmark = pytest.mark.django_db


def prepare_decision(claim, action):
    client = create_staff_client()
    return partial(client.post, f"/admin/listings/listingclaim/{claim.id}/actions/{action}/")


def decide_claim(claim, action):
    response = prepare_decision(claim, action)(follow=True)
    claim.refresh_from_db()
    return response


@pytest.mark.parametrize(
    ("status", "action", "expected_status"),
    [
        ("pending", "approve", "approved"),
        ("pending", "reject", "rejected"),
        ("approved", "reject", "rejected"),
        ("released", "approve", "released"),
    ],
)
def test_decision_sets_the_status(status, action, expected_status):
    claim = ListingClaimFactory(status=status)

    decide_claim(claim, action)

    assert claim.status == expected_status


def test_second_approval_for_a_property_is_refused():
    claim = ListingClaimFactory(property=ListingClaimFactory().property, status="pending")

    response = decide_claim(claim, "approve")

    assert "The property already has an approved claim." in response.text
    assert claim.status == "pending"


def test_claim_of_an_agent_who_lost_verification_stays_pending():
    claim = ListingClaimFactory(status="pending", agent__agent_profile__verified=False)

    decide_claim(claim, "approve")

    assert claim.status == "pending"


@pytest.mark.django_db(transaction=True)
def test_property_gets_one_of_20_simultaneous_approvals():
    target_property = PropertyFactory()
    claims = ListingClaimFactory.create_batch(20, property=target_property, status="pending")

    responses = run_concurrently([prepare_decision(claim, "approve") for claim in claims])

    assert {response.status_code for response in responses} == {302}
    assert target_property.claims.filter(status="approved").count() == 1


@pytest.mark.parametrize(
    ("action", "expected_text"),
    [
        ("approve", "You're now the listing agent of 9 O'Farrell St"),
        ("reject", "We couldn't confirm that you're the listing agent of 9 O'Farrell St"),
    ],
)
def test_decision_is_mailed_to_the_agent(mailoutbox, action, expected_text, run_commit_callbacks):
    claim = ListingClaimFactory(
        status="pending", agent__email="marcus@example.com", property__address="9 O'Farrell St"
    )

    with run_commit_callbacks():
        decide_claim(claim, action)

    [mail] = mailoutbox
    assert mail.to == ["marcus@example.com"]
    assert expected_text in mail.body


def test_agent_who_turned_off_mail_gets_none(mailoutbox, run_commit_callbacks):
    claim = ListingClaimFactory(status="pending", agent__wants_notification_mail=False)

    with run_commit_callbacks():
        decide_claim(claim, "approve")

    assert mailoutbox == []


def test_decision_notifies_the_agents_devices(sent_events, run_commit_callbacks):
    claim = ListingClaimFactory(status="pending")

    with run_commit_callbacks():
        decide_claim(claim, "approve")

    assert sent_events == [("listings", claim.agent_id), ("reviews", claim.agent_id)]

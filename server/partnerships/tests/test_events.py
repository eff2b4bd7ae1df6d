import pytest

from account_moderation.services import set_user_suspended
from partnerships.tests.factories import create_partner
from visits.tests.calls import build_mutation


def test_saved_visit_notifies_both_partners(buyer_client, buyer, sent_events, run_commit_callbacks):
    partner = create_partner(buyer)

    with run_commit_callbacks():
        buyer_client.post("/visits", build_mutation())

    assert sent_events == [
        ("visits", buyer.id),
        ("partnership", buyer.id),
        ("partnership", partner.id),
    ]


@pytest.mark.parametrize("path", ["/partnership", "/account"])
def test_deletion_notifies_the_partner(
    buyer_client, buyer, sent_events, run_commit_callbacks, path
):
    partner = create_partner(buyer)

    with run_commit_callbacks():
        buyer_client.delete(path)

    assert ("partnership", partner.id) in sent_events


def test_suspension_notifies_the_partner(buyer, sent_events, run_commit_callbacks):
    partner = create_partner(buyer)

    with run_commit_callbacks():
        set_user_suspended(user=buyer, is_suspended=True)

    assert ("partnership", partner.id) in sent_events

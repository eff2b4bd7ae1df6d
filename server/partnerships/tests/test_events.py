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

from accounts.tests.clients import create_client
from accounts.tests.factories import BuyerFactory


def post_report(reporter, review, reason="spam"):
    return create_client(reporter).post(f"/reviews/{review.id}/report", {"reason": reason})


def add_reports(review, count):
    """Report `review` from `count` new accounts, and return them."""
    reporters = BuyerFactory.create_batch(count)
    for reporter in reporters:
        post_report(reporter, review)
    return reporters

from accounts.tests.clients import create_client, create_staff_client
from accounts.tests.factories import BuyerFactory


def post_report(reporter, review, reason="spam"):
    return create_client(reporter).post(f"/reviews/{review.id}/report", {"reason": reason})


def add_reports(review, count):
    """Report `review` from `count` new accounts, and return them."""
    reporters = BuyerFactory.create_batch(count)
    for reporter in reporters:
        post_report(reporter, review)
    return reporters


def decide_review(review, action):
    create_staff_client().post(f"/admin/reviews/review/{review.id}/actions/{action}/")


def list_queued_reviews():
    response = create_staff_client().get("/admin/reviews/review/?decision=pending")
    return list(response.context["cl"].result_list)

from functools import partial

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import BuyerFactory, GuestFactory
from core.tests.concurrency import run_concurrently
from core.tests.responses import get_field_error_codes, get_refusal
from moderation.tests.calls import add_reports, post_report
from reviews.tests.calls import get_review, get_summary, list_pin_ids, publish_review, put_review
from reviews.tests.factories import ReviewFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(("report_count", "expected_status"), [(2, 200), (3, 404)])
def test_third_report_hides_the_review(report_count, expected_status):
    review = publish_review()

    add_reports(review, report_count)

    assert get_review(BuyerFactory(), review).status_code == expected_status


def test_author_sees_the_review_marked_hidden():
    review = publish_review()

    add_reports(review, 3)

    assert get_review(review.author, review).json()["status"] == "hidden"


def test_hidden_review_leaves_the_summary():
    review = publish_review()

    add_reports(review, 3)

    assert get_summary(review.property) == {"reviewCount": 0, "avgScore": None}


def test_hiding_the_last_review_removes_the_pin():
    review = publish_review()

    add_reports(review, 3)

    assert list_pin_ids() == []


def test_editing_a_hidden_review_does_not_publish_it():
    review = ReviewFactory(status="hidden")

    response = put_review(review.author, review, body="Reworded after it was reported.")

    assert response.json()["status"] == "hidden"


def test_second_report_by_a_user_returns_409():
    review = ReviewFactory()
    [reporter] = add_reports(review, 1)

    response = post_report(reporter, review)

    assert get_refusal(response) == (409, "review_reported")


def test_guest_cannot_report():
    response = post_report(GuestFactory(), ReviewFactory())

    assert get_refusal(response) == (403, "account_required")


def test_author_cannot_report():
    review = ReviewFactory()

    assert get_refusal(post_report(review.author, review)) == (403, "own_review")


def test_report_requires_a_known_reason():
    response = post_report(BuyerFactory(), ReviewFactory(), reason="")

    assert get_field_error_codes(response) == {"reason": "invalid_choice"}


@pytest.mark.django_db(transaction=True)
def test_20_simultaneous_reports_hide_the_review_at_the_third():
    review = publish_review()
    requests = [
        partial(create_client(reporter).post, f"/reviews/{review.id}/report", {"reason": "spam"})
        for reporter in BuyerFactory.create_batch(20)
    ]

    run_concurrently(requests)

    assert review.reports.count() == 3
    assert get_summary(review.property) == {"reviewCount": 0, "avgScore": None}

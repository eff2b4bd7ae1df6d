import pytest

from accounts.tests.factories import BuyerFactory
from core.tests.responses import get_refusal
from moderation.tests.calls import add_reports, decide_review, list_queued_reviews, post_report
from reviews.tests.calls import get_review, get_summary, publish_review

pytestmark = pytest.mark.django_db


def test_restored_review_returns_to_the_summary():
    review = publish_review()
    add_reports(review, 3)

    decide_review(review, "restore")

    assert get_summary(review.property) == {"reviewCount": 1, "avgScore": 4.4}


def test_earlier_reporter_cannot_report_a_restored_review():
    review = publish_review()
    reporter, *_ = add_reports(review, 3)
    decide_review(review, "restore")

    response = post_report(reporter, review)

    assert get_refusal(response) == (409, "review_reported")


@pytest.mark.parametrize(("new_report_count", "expected_status"), [(2, 200), (3, 404)])
def test_restored_review_needs_three_new_reports(new_report_count, expected_status):
    review = publish_review()
    add_reports(review, 3)
    decide_review(review, "restore")

    add_reports(review, new_report_count)

    assert get_review(BuyerFactory(), review).status_code == expected_status


def test_removed_review_is_visible_only_to_its_author():
    review = publish_review()

    decide_review(review, "remove")

    assert get_review(BuyerFactory(), review).status_code == 404
    assert get_review(review.author, review).json()["isRemoved"] is True


def test_suspended_author_loses_access():
    review = publish_review()

    decide_review(review, "suspend")

    assert get_review(review.author, review).status_code == 401


def test_first_report_queues_the_review():
    review = publish_review()
    publish_review()

    add_reports(review, 1)

    assert list_queued_reviews() == [review]


def test_hidden_review_stays_queued_without_its_reports():
    review = publish_review()
    add_reports(review, 3)

    review.reports.all().delete()

    assert list_queued_reviews() == [review]


@pytest.mark.parametrize(
    ("report_count", "action"), [(1, "dismiss"), (3, "restore"), (3, "remove")]
)
def test_decision_takes_the_review_off_the_queue(report_count, action):
    review = publish_review()
    add_reports(review, report_count)

    decide_review(review, action)

    assert list_queued_reviews() == []

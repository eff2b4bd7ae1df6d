import pytest

from accounts.tests.factories import BuyerFactory
from moderation.tests.calls import decide_review, list_queued_reviews
from reviews.tests.calls import delete_review, get_review, get_summary, publish_review
from reviews.tests.factories import ReviewFactory

pytestmark = pytest.mark.django_db


def repost_review(review):
    delete_review(review.author, review)
    return publish_review(review.author, review.property)


@pytest.mark.parametrize("is_removed", [False, True])
def test_reposted_hidden_review_is_not_public(is_removed):
    review = repost_review(ReviewFactory(status="hidden", is_removed=is_removed))

    assert get_review(BuyerFactory(), review).status_code == 404


def test_reposted_hidden_review_is_not_counted():
    review = repost_review(ReviewFactory(status="hidden"))

    assert get_summary(review.property) == {"reviewCount": 0, "avgScore": None}


def test_reposted_removed_review_is_queued():
    review = repost_review(ReviewFactory(status="hidden", is_removed=True))

    assert list_queued_reviews() == [review]


def test_second_repost_is_also_hidden():
    review = repost_review(ReviewFactory(status="hidden"))

    assert repost_review(review).status == "hidden"


def test_repost_of_a_restored_review_is_published():
    review = repost_review(ReviewFactory(status="hidden"))

    decide_review(review, "restore")

    assert repost_review(review).status == "published"


def test_authors_review_of_another_property_is_published():
    review = ReviewFactory(status="hidden")

    delete_review(review.author, review)

    assert publish_review(review.author).status == "published"

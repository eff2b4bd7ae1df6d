import pytest

from accounts.tests.clients import create_client
from reviews.tests.calls import (
    build_scores,
    delete_review,
    get_summary,
    list_pin_ids,
    publish_review,
    put_review,
)

pytestmark = pytest.mark.django_db


def test_average_of_computed_scores_rounds_half_up():
    review = publish_review(scores=build_scores(4, 4, 4, 4, 4))
    publish_review(target_property=review.property, scores=build_scores(3, 3, 3, 3, 3))
    publish_review(target_property=review.property, scores=build_scores(3, 3, 3, 3, 3))

    publish_review(target_property=review.property, scores=build_scores(3, 3, 3, 3, 3))

    assert get_summary(review.property) == {"reviewCount": 4, "avgScore": 3.3}


def test_each_category_has_its_own_average():
    review = publish_review(scores=build_scores(5, 4, 3, 2, 1))
    publish_review(target_property=review.property, scores=build_scores(4, 4, 4, 4, 4))

    response = create_client(review.author).get(f"/properties/{review.property_id}")

    assert response.json()["categoryAverages"] == build_scores(4.5, 4.0, 3.5, 3.0, 2.5)


def test_edit_updates_the_average():
    review = publish_review()

    put_review(review.author, review, scores=build_scores(2, 2, 2, 2, 3))

    assert get_summary(review.property) == {"reviewCount": 1, "avgScore": 2.2}


def test_deleting_the_last_review_clears_the_average():
    review = publish_review()

    delete_review(review.author, review)

    assert get_summary(review.property) == {"reviewCount": 0, "avgScore": None}


def test_first_review_adds_the_pin():
    review = publish_review()

    assert list_pin_ids() == [str(review.property_id)]


def test_deleting_the_last_review_removes_the_pin():
    review = publish_review()

    delete_review(review.author, review)

    assert list_pin_ids() == []

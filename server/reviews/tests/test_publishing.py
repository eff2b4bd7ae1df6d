import uuid

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import AgentFactory, BuyerFactory
from core.tests.responses import get_field_error_codes, get_refusal
from listings.tests.factories import ListingClaimFactory
from reviews.models import Review
from reviews.tests.calls import (
    build_new_review,
    build_scores,
    get_review,
    list_results,
    post_review,
    publish_review,
)
from reviews.tests.factories import ReviewFactory

pytestmark = pytest.mark.django_db


def test_published_review_is_listed_on_its_property():
    review = publish_review()

    [result] = list_results(BuyerFactory(), f"/properties/{review.property_id}/reviews")

    assert result["computedScore"] == 4.4
    assert result["positives"] == ["South-facing living room"]
    assert result["concerns"][0]["text"] == "Roof looks near its end"
    assert result["body"] == "Bright rooms and a plan that works for daily life."


def test_author_role_comes_from_the_agent_profile_not_the_active_role():
    response = post_review(AgentFactory(role="buyer"))

    assert response.json()["authorRole"] == "agent"


def test_retry_returns_the_same_review():
    client, body = create_client(BuyerFactory()), build_new_review()
    first_response = client.post("/reviews", body)

    response = client.post("/reviews", body)

    assert (response.status_code, response.json()) == (201, first_response.json())


def test_retry_with_changed_text_returns_409():
    review = publish_review()

    response = post_review(
        review.author, review.property, id=review.id, body="Reworded after a lost response."
    )

    assert get_refusal(response) == (409, "review_exists")


def test_second_review_of_a_property_returns_409():
    review = publish_review()

    response = post_review(review.author, review.property)

    assert get_refusal(response) == (409, "review_exists")


def test_id_of_another_authors_review_overwrites_nothing():
    review = ReviewFactory(body="The original author's own text.")

    response = post_review(BuyerFactory(), review.property, id=review.id)

    assert get_refusal(response) == (409, "review_id_in_use")
    assert get_review(review.author, review).json()["body"] == "The original author's own text."


def test_listing_agent_cannot_review_the_listing():
    claim = ListingClaimFactory()

    response = post_review(claim.agent, claim.property)

    assert get_refusal(response) == (403, "own_listing")


def test_unknown_property_returns_404():
    response = post_review(BuyerFactory(), propertyId=uuid.uuid4())

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("overrides", "expected_field", "expected_code"),
    [
        ({"body": "x" * 19}, "body", "min_length"),
        ({"body": "short" + " " * 20}, "body", "min_length"),
        ({"body": "x" * 5001}, "body", "max_length"),
        ({"scores": build_scores(5, 3, None, 5, 4)}, "scores.light", "null"),
        ({"scores": build_scores(6, 3, 5, 5, 4)}, "scores.layout", "max_value"),
        ({"scores": build_scores(5, 3, 5, 5, 0)}, "scores.value", "min_value"),
        ({"positives": ["Light"] * 21}, "positives", "max_length"),
        ({"positives": ["x" * 301]}, "positives.0", "max_length"),
        ({"concerns": [{"text": "Roof"}] * 21}, "concerns", "max_length"),
        ({"concerns": [{"text": "x" * 301}]}, "concerns.0.text", "max_length"),
        ({"concerns": [{"text": " "}]}, "concerns.0.text", "blank"),
    ],
)
def test_invalid_field_is_named(overrides, expected_field, expected_code):
    response = post_review(BuyerFactory(), **overrides)

    assert get_field_error_codes(response) == {expected_field: expected_code}
    assert Review.objects.count() == 0


def test_limits_count_code_points():
    response = post_review(
        BuyerFactory(),
        body="🏠" * 5000,
        positives=["🌞" * 300] * 20,
        concerns=[{"text": "💧" * 300}] * 20,
    )

    assert response.status_code == 201

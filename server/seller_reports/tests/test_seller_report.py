from datetime import UTC, datetime

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import AgentFactory, BuyerFactory, GuestFactory
from core.scores import SCORE_CATEGORIES
from listings.models import ClaimStatus
from listings.tests.factories import ListingClaimFactory
from properties.tests.factories import PropertyFactory
from reviews.models import ReviewStatus
from reviews.summary import refresh_review_summary
from reviews.tests.factories import ConcernFactory, ReviewFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def claim():
    return ListingClaimFactory()


def create_review(reviewed_property, score=4, **fields):
    fields.setdefault("scores", dict.fromkeys(SCORE_CATEGORIES, score))
    review = ReviewFactory(property=reviewed_property, **fields)
    refresh_review_summary(locked_property=reviewed_property)
    return review


def request_report(claim, user=None):
    return create_client(user or claim.agent).get(f"/properties/{claim.property_id}/seller-report")


@pytest.mark.parametrize("user_factory", [AgentFactory, BuyerFactory, GuestFactory])
def test_other_user_gets_404(claim, user_factory):
    assert request_report(claim, user_factory()).status_code == 404


@pytest.mark.parametrize(
    "status", [ClaimStatus.PENDING, ClaimStatus.REJECTED, ClaimStatus.RELEASED]
)
def test_unapproved_claim_gets_404(status):
    assert request_report(ListingClaimFactory(status=status)).status_code == 404


def test_unverified_listing_agent_gets_404():
    claim = ListingClaimFactory(agent__agent_profile__verified=False)

    assert request_report(claim).status_code == 404


def test_listing_without_reviews_has_an_empty_report(claim):
    report = request_report(claim).json()

    assert report["overall"] == {"score": None, "nearbyScore": None, "difference": None}
    assert (report["scoreHistory"], report["positives"], report["concerns"]) == ([], [], [])


def test_category_is_compared_with_the_mean_of_other_nearby_properties(claim):
    scores = {"layout": 5, "condition": 2, "light": 5, "location": 5, "value": 5}
    create_review(claim.property, scores=scores)
    create_review(PropertyFactory(), scores={**scores, "condition": 3})
    create_review(PropertyFactory(), scores={**scores, "condition": 4})

    categories = request_report(claim).json()["categories"]

    assert categories["condition"] == {"score": 2.0, "nearbyScore": 3.5, "difference": -1.5}


def test_property_beyond_a_mile_is_not_nearby(claim):
    create_review(claim.property)
    create_review(PropertyFactory(lat=claim.property.lat + 0.014))
    create_review(PropertyFactory(lat=claim.property.lat + 0.015))

    assert request_report(claim).json()["nearbyPropertyCount"] == 1


def test_score_history_has_the_running_average_at_each_review(claim):
    create_review(claim.property, score=2, created_at=datetime(2027, 1, 5, tzinfo=UTC))
    create_review(claim.property, score=5, created_at=datetime(2027, 1, 1, tzinfo=UTC))
    create_review(claim.property, score=4, created_at=datetime(2027, 1, 2, tzinfo=UTC))

    points = request_report(claim).json()["scoreHistory"]

    assert [(point["timeFraction"], point["runningAverage"]) for point in points] == [
        (0, 5.0),
        (0.25, 4.5),
        (1, 3.7),
    ]


def test_repeated_positive_is_merged_and_listed_first(claim):
    create_review(claim.property, positives=["Garden", "Great light"])
    create_review(claim.property, positives=["great  light!", "Great light"])

    assert request_report(claim).json()["positives"] == [
        {"text": "Great light", "reviewCount": 2},
        {"text": "Garden", "reviewCount": 1},
    ]


def test_each_concern_comes_with_its_answer(claim):
    review = create_review(claim.property)
    ConcernFactory(review=review, text="Old roof", answer="Replaced", answered_by=claim.agent)
    ConcernFactory(review=review, text="One bathroom")

    report = request_report(claim).json()

    assert [(concern["text"], concern["answer"]) for concern in report["concerns"]] == [
        ("Old roof", "Replaced"),
        ("One bathroom", None),
    ]
    assert report["answeredConcernCount"] == 1


def test_hidden_review_does_not_change_the_report(claim):
    create_review(claim.property)
    expected_report = request_report(claim).json()

    review = create_review(claim.property, score=1, positives=["Yard"], status=ReviewStatus.HIDDEN)
    ConcernFactory(review=review)

    assert request_report(claim).json() == expected_report


def test_report_uses_six_queries(claim, django_assert_num_queries):
    ConcernFactory(review=create_review(claim.property))
    ConcernFactory(review=create_review(claim.property), answer="Fixed", answered_by=claim.agent)
    client = create_client(claim.agent)

    with django_assert_num_queries(6):
        client.get(f"/properties/{claim.property_id}/seller-report")

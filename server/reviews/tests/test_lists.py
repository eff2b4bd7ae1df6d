import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import BuyerFactory
from core.tests.responses import get_refusal
from listings.tests.factories import ListingClaimFactory
from properties.tests.factories import PropertyFactory
from reviews.tests.calls import list_results
from reviews.tests.factories import ConcernFactory, ReviewFactory

pytestmark = pytest.mark.django_db


def list_ids(user, path):
    return [result["id"] for result in list_results(user, path)]


def test_property_reviews_are_paged_newest_first():
    oldest_review, *_ = ReviewFactory.create_batch(21, property=PropertyFactory())
    client, path = create_client(BuyerFactory()), f"/properties/{oldest_review.property_id}/reviews"
    first_page = client.get(path).json()

    second_page = client.get(path, {"cursor": first_page["next"]}).json()

    assert [review["id"] for review in second_page["results"]] == [str(oldest_review.id)]


def test_property_reviews_omit_a_hidden_review_even_for_its_author():
    review = ReviewFactory(status="hidden")

    assert list_ids(review.author, f"/properties/{review.property_id}/reviews") == []


def test_own_reviews_include_hidden_ones_and_nobody_elses():
    review = ReviewFactory(status="hidden")
    ReviewFactory()

    assert list_ids(review.author, "/account/reviews") == [str(review.id)]


def test_own_reviews_filter_by_property():
    review, _ = ReviewFactory.create_batch(2, author=BuyerFactory())

    review_ids = list_ids(review.author, f"/account/reviews?propertyId={review.property_id}")

    assert review_ids == [str(review.id)]


def test_unanswered_concerns_start_with_the_newest_review():
    claim = ListingClaimFactory()
    older_review, newer_review = ReviewFactory.create_batch(2, property=claim.property)
    ConcernFactory(review=older_review, text="Roof")
    ConcernFactory(review=newer_review, text="Wiring")
    ConcernFactory(review=newer_review, text="Damp")

    concerns = list_results(claim.agent, "/concerns/unanswered")

    assert [concern["text"] for concern in concerns] == ["Wiring", "Damp", "Roof"]


def test_unanswered_concerns_page_within_a_review():
    claim = ListingClaimFactory()
    older_review, newer_review = ReviewFactory.create_batch(2, property=claim.property)
    *_, last_concern = ConcernFactory.create_batch(6, review=older_review)
    ConcernFactory.create_batch(15, review=newer_review)
    client = create_client(claim.agent)
    first_page = client.get("/concerns/unanswered").json()

    second_page = client.get("/concerns/unanswered", {"cursor": first_page["next"]}).json()

    assert [concern["id"] for concern in second_page["results"]] == [str(last_concern.id)]


@pytest.mark.parametrize(
    ("claim_status", "concern_fields", "expected_count"),
    [
        ("approved", {}, 1),
        ("approved", {"answer": "Replaced in 2022."}, 0),
        ("approved", {"review__status": "hidden"}, 0),
        ("pending", {}, 0),
    ],
)
def test_listing_counts_the_concerns_that_await_an_answer(
    claim_status, concern_fields, expected_count
):
    claim = ListingClaimFactory(status=claim_status)
    ConcernFactory(review__property=claim.property, **concern_fields)
    ConcernFactory()

    [listing] = list_results(claim.agent, "/listings")

    assert listing["unansweredCount"] == expected_count
    assert len(list_results(claim.agent, "/concerns/unanswered")) == expected_count


def test_listings_omit_released_claims_and_those_of_other_agents():
    claim = ListingClaimFactory(status="rejected")
    ListingClaimFactory(agent=claim.agent, status="released")
    ListingClaimFactory()

    assert list_ids(claim.agent, "/listings") == [str(claim.id)]


@pytest.mark.parametrize("path", ["/listings", "/concerns/unanswered"])
def test_listing_lists_require_an_agent(path):
    response = create_client(BuyerFactory()).get(path)

    assert get_refusal(response) == (403, "agent_required")

import pytest

from accounts.models import User
from accounts.tests.factories import AgentFactory, BuyerFactory, GuestFactory
from listings.tests.factories import ListingClaimFactory
from reviews.tests.calls import get_review
from reviews.tests.factories import ReviewFactory

pytestmark = pytest.mark.django_db


def get_author(review):
    return get_review(BuyerFactory(), review).json()["author"]


def test_guest_is_labeled_guest_whatever_the_display_name():
    review = ReviewFactory(author=GuestFactory(display_name="Dana Reyes"))

    author = get_author(review)

    assert (author["displayName"], author["isGuest"]) == ("Guest", True)


def test_upgraded_guest_is_shown_by_the_new_name():
    review = ReviewFactory(author=GuestFactory())
    User.objects.filter(id=review.author_id).update(
        role="buyer", email="robin@example.com", display_name="Robin Ellis"
    )

    author = get_author(review)

    assert (author["displayName"], author["isGuest"]) == ("Robin Ellis", False)


def test_deleted_author_is_labeled_former_user():
    review = ReviewFactory()

    review.author.delete()

    assert get_author(review) == {
        "displayName": "Former user",
        "isGuest": False,
        "isDeleted": True,
        "isListingAgent": False,
        "agent": None,
    }


def test_agent_author_links_to_the_agent_profile():
    agent = AgentFactory(display_name="Dana Reyes")

    assert get_author(ReviewFactory(author=agent))["agent"] == {
        "id": str(agent.id),
        "displayName": "Dana Reyes",
        "brokerage": "Bayline Realty",
        "verified": True,
    }


def test_suspended_agent_has_no_profile_link():
    review = ReviewFactory(author__is_active=False)

    assert get_author(review)["agent"] is None


@pytest.mark.parametrize("create_author", [BuyerFactory, GuestFactory])
def test_user_id_of_a_non_agent_author_is_never_exposed(create_author):
    review = ReviewFactory(author=create_author())

    response = get_review(BuyerFactory(), review)

    assert str(review.author_id) not in response.text


@pytest.mark.parametrize(("status", "expected"), [("approved", True), ("pending", False)])
def test_earlier_review_by_the_listing_agent_is_labeled(status, expected):
    review = ReviewFactory()

    ListingClaimFactory(agent=review.author, property=review.property, status=status)

    assert get_author(review)["isListingAgent"] is expected

import pytest

from accounts.tests.factories import BuyerFactory
from core.tests.responses import get_refusal
from listings.tests.factories import ListingClaimFactory
from reviews.tests.calls import delete_review, get_review, post_answer, publish_review, put_review
from reviews.tests.factories import ConcernFactory, ReviewFactory

pytestmark = pytest.mark.django_db


def test_edit_replaces_the_content():
    review = publish_review()

    result = put_review(
        review.author,
        review,
        body="Darker than I remembered on a second visit.",
        concerns=[{"text": "Dim kitchen"}],
    ).json()

    assert result["body"] == "Darker than I remembered on a second visit."
    assert [concern["text"] for concern in result["concerns"]] == ["Dim kitchen"]
    assert result["editedAt"] is not None


def test_saving_unchanged_content_does_not_mark_the_review_edited():
    review = publish_review()

    response = put_review(review.author, review)

    assert response.json()["editedAt"] is None


def test_reordered_concern_keeps_its_answer():
    review = ConcernFactory(text="Old roof", answer="Replaced in 2022.").review

    response = put_review(review.author, review, concerns=[{"text": "Dim"}, {"text": "Old roof"}])

    assert [concern["answer"] for concern in response.json()["concerns"]] == [
        None,
        "Replaced in 2022.",
    ]


def test_removing_a_duplicate_concern_keeps_the_answered_one():
    review = ConcernFactory(text="Old roof").review
    ConcernFactory(review=review, text="Old roof", answer="Replaced in 2022.")

    response = put_review(review.author, review, concerns=[{"text": "Old roof"}])

    assert [concern["answer"] for concern in response.json()["concerns"]] == ["Replaced in 2022."]


@pytest.mark.parametrize("concerns", [[{"text": "Very old roof"}], []], ids=["reworded", "removed"])
def test_answered_concern_is_immutable(concerns):
    review = ConcernFactory(text="Old roof", answer="Replaced in 2022.").review

    response = put_review(review.author, review, concerns=concerns)

    assert get_refusal(response) == (409, "answered_concern_changed")


def test_answer_cannot_attach_to_a_reworded_concern():
    concern = ConcernFactory(text="Old roof")
    claim = ListingClaimFactory(property=concern.review.property)
    put_review(concern.review.author, concern.review, concerns=[{"text": "Old furnace"}])

    response = post_answer(claim.agent, concern)

    assert response.status_code == 404


def test_listing_agent_cannot_edit_an_earlier_review():
    review = ReviewFactory()
    ListingClaimFactory(agent=review.author, property=review.property)

    response = put_review(review.author, review)

    assert get_refusal(response) == (403, "own_listing")


def test_deleted_review_returns_404():
    review = publish_review()

    delete_review(review.author, review)

    assert get_review(review.author, review).status_code == 404


@pytest.mark.parametrize("send_request", [put_review, delete_review])
def test_only_the_author_can_change_a_review(send_request):
    response = send_request(BuyerFactory(), ReviewFactory())

    assert response.status_code == 404

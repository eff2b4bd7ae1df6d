import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import BuyerFactory, GuestFactory
from core.tests.responses import get_refusal
from listings.tests.factories import ListingClaimFactory
from moderation.tests.factories import AuthorBlockFactory
from reviews.tests.calls import get_review, list_results
from reviews.tests.factories import ConcernFactory, ReviewFactory

pytestmark = pytest.mark.django_db


def post_block(user, review):
    return create_client(user).post(f"/reviews/{review.id}/block")


@pytest.mark.parametrize("create_blocker", [BuyerFactory, GuestFactory])
def test_block_hides_every_review_by_the_author(create_blocker):
    blocker = create_blocker()
    review, other_review = ReviewFactory.create_batch(2, author=BuyerFactory())

    post_block(blocker, review)

    assert get_review(blocker, other_review).status_code == 404


def test_block_leaves_reviews_by_deleted_authors_visible():
    blocker, review = BuyerFactory(), ReviewFactory()
    ReviewFactory(property=review.property).author.delete()

    post_block(blocker, review)

    reviews = list_results(blocker, f"/properties/{review.property_id}/reviews")
    assert [item["author"]["displayName"] for item in reviews] == ["Former user"]


def test_block_affects_no_other_reader():
    review = ReviewFactory()

    post_block(BuyerFactory(), review)

    assert get_review(BuyerFactory(), review).status_code == 200


def test_block_removes_the_authors_concerns_from_listings():
    claim = ListingClaimFactory()
    concern = ConcernFactory(review__property=claim.property)

    post_block(claim.agent, concern.review)

    assert list_results(claim.agent, "/concerns/unanswered") == []
    assert list_results(claim.agent, "/listings")[0]["unansweredCount"] == 0


def test_repeated_block_is_stored_once():
    blocker, review = BuyerFactory(), ReviewFactory()
    post_block(blocker, review)

    response = post_block(blocker, review)

    assert response.status_code == 204
    assert len(list_results(blocker, "/blocks")) == 1


def test_block_list_names_the_author_without_a_user_id():
    blocker, author = BuyerFactory(), BuyerFactory(display_name="Jordan Lee")
    post_block(blocker, ReviewFactory(author=author))

    response = create_client(blocker).get("/blocks")

    assert response.json()["results"][0]["authorName"] == "Jordan Lee"
    assert str(author.id) not in response.text


def test_unblocking_shows_the_reviews_again():
    blocker, review = BuyerFactory(), ReviewFactory()
    block = blocker.blocks.create(author=review.author)

    create_client(blocker).delete(f"/blocks/{block.id}")

    assert get_review(blocker, review).status_code == 200


def test_blocked_author_cannot_delete_the_block():
    block = AuthorBlockFactory()

    response = create_client(block.author).delete(f"/blocks/{block.id}")

    assert response.status_code == 404


def test_blocking_oneself_returns_403():
    review = ReviewFactory()

    assert get_refusal(post_block(review.author, review)) == (403, "own_review")


def test_blocking_a_deleted_author_returns_409():
    review = ReviewFactory()
    review.author.delete()

    assert get_refusal(post_block(BuyerFactory(), review)) == (409, "author_deleted")


@pytest.mark.parametrize("row_count", [1, 10])
def test_block_list_takes_two_queries(django_assert_num_queries, row_count):
    blocker = BuyerFactory()
    AuthorBlockFactory.create_batch(row_count, blocker=blocker)
    client = create_client(blocker)

    with django_assert_num_queries(2):
        response = client.get("/blocks")

    assert len(response.json()["results"]) == row_count

from datetime import UTC, datetime

import pytest

from accounts.tests.factories import GuestFactory
from listings.tests.factories import ListingClaimFactory
from reviews.models import ReviewStatus
from reviews.summary import refresh_review_summary
from reviews.tests.factories import ConcernFactory, ReviewFactory
from sharing.tests.calls import share_public_target
from visits.tests.factories import VisitFactory

pytestmark = pytest.mark.django_db

each_review_list = pytest.mark.parametrize(
    ("target_type", "relation"), [("property", "property"), ("agent", "author")]
)


def test_review_page_counts_one_read_per_ip_address(client):
    review = ReviewFactory()
    url = share_public_target("review", review)["url"]

    client.get(url, REMOTE_ADDR="192.0.2.1")
    client.get(url, REMOTE_ADDR="192.0.2.1")
    client.get(url, REMOTE_ADDR="192.0.2.2")

    review.refresh_from_db()
    assert review.read_count == 2


def test_read_does_not_store_the_ip_address(client):
    review = ReviewFactory()

    client.get(share_public_target("review", review)["url"], REMOTE_ADDR="192.0.2.1")

    assert "192.0.2.1" not in review.reads.get().reader_key


def test_head_request_counts_no_read(client):
    review = ReviewFactory()

    client.head(share_public_target("review", review)["url"])

    assert review.reads.count() == 0


def test_review_page_links_to_the_review_in_the_app(client):
    review = ReviewFactory()

    response = client.get(share_public_target("review", review)["url"])

    assert f'href="porchnote://reviews/{review.id}"' in response.text


def test_evening_review_keeps_its_date_in_the_united_states(client):
    review = ReviewFactory(created_at=datetime(2027, 1, 8, 3, tzinfo=UTC))

    assert "Jan 7, 2027" in client.get(share_public_target("review", review)["url"]).text


def test_guests_review_is_labeled_guest(client):
    link = share_public_target("review", ReviewFactory(author=GuestFactory()))

    assert "<strong>Guest</strong>" in client.get(link["url"]).text


def test_deleted_author_is_labeled_former_user(client):
    review = ReviewFactory()
    link = share_public_target("review", review)

    review.author.delete()

    assert "<strong>Former user</strong>" in client.get(link["url"]).text


def test_listing_agents_review_is_labeled(client):
    review = ReviewFactory()
    ListingClaimFactory(property=review.property, agent=review.author)

    assert "Listing agent" in client.get(share_public_target("review", review)["url"]).text


@each_review_list
@pytest.mark.parametrize(
    ("status", "is_shown"), [(ReviewStatus.PUBLISHED, True), (ReviewStatus.HIDDEN, False)]
)
def test_page_lists_only_published_reviews(client, target_type, relation, status, is_shown):
    review = ReviewFactory(status=status)

    link = share_public_target(target_type, getattr(review, relation), review.author)

    assert (review.body in client.get(link["url"]).text) is is_shown


@each_review_list
def test_review_list_uses_five_queries(client, django_assert_num_queries, target_type, relation):
    review = ReviewFactory()
    target = getattr(review, relation)
    ConcernFactory.create_batch(3, **{f"review__{relation}": target})
    refresh_review_summary(locked_property=review.property)
    link = share_public_target(target_type, target)

    with django_assert_num_queries(5):
        client.get(link["url"])


def test_property_page_omits_the_senders_visit(client):
    visit = VisitFactory(note="Damp under the stairs")

    html = client.get(share_public_target("property", visit.property, visit.user)["url"]).text

    assert "No reviews yet — be the first." in html
    assert "Damp under the stairs" not in html

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import BuyerFactory, GuestFactory
from core.tests.responses import get_refusal
from reviews.tests.calls import build_new_review, delete_review, post_review, publish_review

pytestmark = pytest.mark.django_db


def publish_three_reviews(author):
    return [publish_review(author) for _ in range(3)]


def test_fourth_guest_review_returns_429():
    guest = GuestFactory()
    publish_three_reviews(guest)

    response = post_review(guest)

    assert get_refusal(response) == (429, "guest_review_limit")


def test_full_account_has_no_daily_limit():
    buyer = BuyerFactory()
    publish_three_reviews(buyer)

    assert post_review(buyer).status_code == 201


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(23.9, 429), (24.1, 201)])
def test_guest_limit_rolls_over_24_hours(advance_clock, elapsed_hours, expected_status):
    guest = GuestFactory()
    publish_three_reviews(guest)

    advance_clock(hours=elapsed_hours)

    assert post_review(guest).status_code == expected_status


def test_deleting_a_review_refunds_nothing():
    guest = GuestFactory()
    review, *_ = publish_three_reviews(guest)

    delete_review(guest, review)

    assert post_review(guest).status_code == 429


def test_retry_succeeds_at_the_limit():
    guest = GuestFactory()
    *_, review = publish_three_reviews(guest)

    response = post_review(guest, review.property, id=review.id)

    assert response.status_code == 201


def test_guests_share_the_limit_of_their_ip_address(settings):
    settings.GUEST_REVIEWS_PER_IP_PER_DAY = 1
    publish_review(GuestFactory())

    response = post_review(GuestFactory())

    assert get_refusal(response) == (429, "guest_review_ip_limit")


def test_each_ip_address_has_its_own_limit(settings):
    settings.GUEST_REVIEWS_PER_IP_PER_DAY = 1
    publish_review(GuestFactory())

    response = create_client(GuestFactory()).post(
        "/reviews", build_new_review(), REMOTE_ADDR="192.0.2.7"
    )

    assert response.status_code == 201

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import BuyerFactory, GuestFactory
from reviews.models import ReviewRead
from reviews.tests.calls import get_review
from reviews.tests.factories import ReviewFactory

pytestmark = pytest.mark.django_db


def post_read(reader, review, body=None):
    return create_client(reader).post(f"/reviews/{review.id}/read", body)


def get_read_count(review):
    return get_review(review.author, review).json()["readCount"]


def test_each_reader_counts_once_a_day():
    review, reader = ReviewFactory(), BuyerFactory()

    post_read(reader, review)
    post_read(reader, review)
    post_read(GuestFactory(), review)

    assert get_read_count(review) == 2


def test_reader_counts_again_after_utc_midnight(time_machine):
    review, reader = ReviewFactory(), BuyerFactory()
    time_machine.move_to("2027-01-07T23:59Z")
    post_read(reader, review)

    time_machine.move_to("2027-01-08T00:01Z")
    post_read(reader, review)

    assert get_read_count(review) == 2


def test_author_does_not_count():
    review = ReviewFactory()

    post_read(review.author, review)

    assert get_read_count(review) == 0


def test_reader_key_in_the_body_is_ignored():
    review, reader = ReviewFactory(), BuyerFactory()

    post_read(reader, review, {"readerKey": "first"})
    post_read(reader, review, {"readerKey": "second"})

    assert get_read_count(review) == 1


def test_read_count_is_null_for_other_readers():
    response = get_review(BuyerFactory(), ReviewFactory(read_count=7))

    assert response.json()["readCount"] is None


def test_stored_keys_do_not_identify_the_reader():
    reader = BuyerFactory()

    post_read(reader, ReviewFactory())
    post_read(reader, ReviewFactory())

    first_key, second_key = ReviewRead.objects.values_list("reader_key", flat=True)
    assert first_key != second_key
    assert str(reader.id) not in first_key


def test_read_of_a_hidden_review_returns_404():
    response = post_read(BuyerFactory(), ReviewFactory(status="hidden"))

    assert response.status_code == 404

from collections import Counter
from functools import partial

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import BuyerFactory, GuestFactory
from core.tests.concurrency import run_concurrently
from properties.tests.factories import PropertyFactory
from properties.tests.map_cells import read_map_cells, recount_map_cells
from reviews.tests.calls import (
    build_new_review,
    build_scores,
    get_review,
    get_summary,
    publish_review,
)
from reviews.tests.factories import ReviewFactory

pytestmark = pytest.mark.django_db(transaction=True)


def prepare_post(author, target_property=None, **overrides):
    return partial(
        create_client(author).post, "/reviews", build_new_review(target_property, **overrides)
    )


def prepare_delete(review):
    return partial(create_client(review.author).delete, f"/reviews/{review.id}")


def prepare_read(reader, review):
    return partial(create_client(reader).post, f"/reviews/{review.id}/read")


def count_statuses(requests):
    return Counter(response.status_code for response in run_concurrently(requests))


def test_guest_gets_exactly_three_of_20_simultaneous_reviews():
    guest = GuestFactory()

    status_counts = count_statuses([prepare_post(guest) for _ in range(20)])

    assert status_counts == {201: 3, 429: 17}
    assert guest.reviews.count() == 3


def test_20_simultaneous_retries_publish_one_review():
    guest, body = GuestFactory(), build_new_review()

    status_counts = count_statuses([prepare_post(guest, **body) for _ in range(20)])

    assert status_counts == {201: 20}
    assert guest.reviews.count() == 1


def test_reader_counts_once_in_20_simultaneous_reads():
    review, reader = ReviewFactory(), BuyerFactory()

    status_counts = count_statuses([prepare_read(reader, review) for _ in range(20)])

    assert status_counts == {204: 20}
    assert get_review(review.author, review).json()["readCount"] == 1


def test_deletion_succeeds_among_simultaneous_reads():
    review = publish_review()
    reads = [prepare_read(reader, review) for reader in BuyerFactory.create_batch(19)]

    status_counts = count_statuses([*reads, prepare_delete(review)])

    assert set(status_counts) <= {204, 404}
    assert get_review(review.author, review).status_code == 404


def test_summary_equals_a_recount_after_20_simultaneous_writes():
    target_property = PropertyFactory()
    publish_review(target_property=target_property, scores=build_scores(1, 1, 1, 1, 1))
    deletions = [prepare_delete(publish_review(target_property=target_property)) for _ in range(5)]
    posts = [
        prepare_post(author, target_property, scores=build_scores(5, 5, 5, 5, 5))
        for author in BuyerFactory.create_batch(15)
    ]

    status_counts = count_statuses([*deletions, *posts])

    assert status_counts == {204: 5, 201: 15}
    assert get_summary(target_property) == {"reviewCount": 16, "avgScore": 4.8}


def test_map_cells_equal_a_recount_after_20_simultaneous_writes():
    properties = [PropertyFactory(lat=37 + index / 50) for index in range(15)]
    deletions = [prepare_delete(publish_review(target_property=item)) for item in properties[:10]]
    posts = [prepare_post(BuyerFactory(), item) for item in properties[5:]]

    status_counts = count_statuses([*deletions, *posts])

    assert status_counts == {204: 10, 201: 10}
    assert read_map_cells() == recount_map_cells()

from functools import partial

import pytest
from django.db import transaction

from core.tests.concurrency import run_concurrently
from properties.tests.factories import PropertyFactory, create_reviewed_property, set_review_count
from properties.tests.map_cells import read_map_cells, recount_map_cells

pytestmark = pytest.mark.django_db


def search_addresses(client, text):
    results = client.get("/geo/search", {"q": text}).json()["results"]
    return [result["address"] for result in results]


def test_first_review_counts_the_property_on_every_level():
    create_reviewed_property()

    assert list(read_map_cells().values()) == [(1, 37.7684, -122.4463)] * 14


def test_second_review_does_not_count_the_property_again():
    reviewed_property = create_reviewed_property()

    set_review_count(reviewed_property, 2)

    assert set(read_map_cells().values()) == {(1, 37.7684, -122.4463)}


def test_removing_the_last_review_empties_the_cells():
    reviewed_property = create_reviewed_property()

    set_review_count(reviewed_property, 0)

    assert read_map_cells() == {}


@pytest.mark.django_db(transaction=True)
def test_cells_equal_a_recount_after_simultaneous_changes():
    changes = [
        *((PropertyFactory(lat=37 + index / 100), 1) for index in range(5)),
        *((create_reviewed_property(lat=37 + index / 100), 0) for index in range(3)),
    ]

    run_concurrently([partial(transaction.atomic(set_review_count), *change) for change in changes])

    assert read_map_cells() == recount_map_cells()


def test_added_property_is_searchable_once_reviewed(guest_client):
    create_reviewed_property(address="12 Quillfeather Ln")

    assert search_addresses(guest_client, "12 quillf") == ["12 Quillfeather Ln"]


def test_added_property_leaves_search_with_its_last_review(guest_client):
    reviewed_property = create_reviewed_property(address="12 Quillfeather Ln")

    set_review_count(reviewed_property, 0)

    assert search_addresses(guest_client, "12 quillf") == []

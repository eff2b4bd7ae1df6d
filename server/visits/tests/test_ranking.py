from functools import partial
from uuid import uuid4

import pytest

from accounts.tests.clients import create_client
from core.tests.concurrency import run_concurrently
from visits.tests.calls import build_mutation, list_visits
from visits.tests.factories import VisitFactory


@pytest.fixture
def visits(buyer):
    return {note: VisitFactory(user=buyer, note=note) for note in "abc"}


def get_notes_by_rank(client):
    return {visit["rank"]: visit["note"] for visit in list_visits(client)}


@pytest.mark.usefixtures("visits")
@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"rank": 2}, {1: "a", 2: "new", 3: "b", 4: "c"}),
        ({"rank": 99}, {1: "a", 2: "b", 3: "c", 4: "new"}),
        ({}, {1: "a", 2: "b", 3: "c", 4: "new"}),
    ],
)
def test_new_visit_is_inserted_at_its_rank(buyer_client, fields, expected):
    buyer_client.post("/visits", build_mutation(note="new", **fields))

    assert get_notes_by_rank(buyer_client) == expected


def test_edit_keeps_the_rank(buyer_client, visits):
    response = buyer_client.post("/visits", build_mutation(visits["c"], rank=1))

    assert response.json()["rank"] == 3


def test_deletion_keeps_the_ranks_dense(buyer_client, visits):
    buyer_client.delete(f"/visits/{visits['a'].id}")

    assert get_notes_by_rank(buyer_client) == {1: "b", 2: "c"}


@pytest.mark.parametrize(
    ("order", "expected"),
    [
        ("cab", {1: "c", 2: "a", 3: "b"}),
        ("ca", {1: "c", 2: "b", 3: "a"}),
        ("bba", {1: "b", 2: "a", 3: "c"}),
    ],
    ids=["complete", "omitted id", "repeated id"],
)
def test_order_rewrites_the_ranks(buyer_client, visits, order, expected):
    buyer_client.put("/visits/order", {"visitIds": [visits[note].id for note in order]})

    assert get_notes_by_rank(buyer_client) == expected


def test_order_ignores_an_unknown_id(buyer_client, visits):
    buyer_client.put("/visits/order", {"visitIds": [uuid4(), visits["b"].id, visits["a"].id]})

    assert get_notes_by_rank(buyer_client) == {1: "b", 2: "a", 3: "c"}


def test_order_keeps_the_versions(buyer_client, visits):
    buyer_client.put("/visits/order", {"visitIds": [visits["c"].id, visits["a"].id]})

    assert [visit["version"] for visit in list_visits(buyer_client)] == [1, 1, 1]


@pytest.mark.django_db(transaction=True)
def test_concurrent_insertions_keep_the_ranks_dense(buyer_client, buyer):
    run_concurrently(
        [partial(create_client(buyer).post, "/visits", build_mutation(rank=1)) for _ in range(4)]
    )

    assert list(get_notes_by_rank(buyer_client)) == [1, 2, 3, 4]

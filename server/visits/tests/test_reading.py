from uuid import uuid4

import pytest

from core.tests.responses import get_field_error_codes
from visits.tests.factories import PhotoFactory, VisitFactory


def test_manifest_lists_versions_in_rank_order(buyer_client, buyer):
    second = VisitFactory(user=buyer, rank=2)
    first = VisitFactory(user=buyer, rank=1, version=2, mutation_ids=[uuid4(), uuid4()])

    manifest = buyer_client.get("/visits/manifest").json()

    assert manifest["visits"] == [
        {"id": str(first.id), "version": 2, "mutationId": str(first.mutation_ids[1])},
        {"id": str(second.id), "version": 1, "mutationId": str(second.mutation_ids[0])},
    ]


def test_manifest_lists_tombstones_by_kind(buyer_client):
    visit_id, photo_id = str(uuid4()), str(uuid4())
    buyer_client.delete(f"/visits/{visit_id}")
    buyer_client.delete(f"/photos/{photo_id}")

    manifest = buyer_client.get("/visits/manifest").json()

    assert manifest == {"visits": [], "deletedVisitIds": [visit_id], "deletedPhotoIds": [photo_id]}


def test_list_returns_only_the_requested_ids(buyer_client, buyer):
    visits = VisitFactory.create_batch(3, user=buyer)

    page = buyer_client.get("/visits", {"ids": f"{visits[2].id},{visits[0].id}"}).json()

    assert [visit["rank"] for visit in page["results"]] == [1, 3]


def test_list_names_a_malformed_id(buyer_client):
    response = buyer_client.get("/visits", {"ids": f"{uuid4()},42"})

    assert get_field_error_codes(response) == {"ids.1": "invalid"}


def test_list_has_fifty_visits_a_page(buyer_client, buyer):
    VisitFactory.create_batch(51, user=buyer)
    cursor = buyer_client.get("/visits").json()["next"]

    second_page = buyer_client.get("/visits", {"cursor": cursor}).json()

    assert [visit["rank"] for visit in second_page["results"]] == [51]


@pytest.mark.parametrize("path", ["/visits", "/visits/manifest"])
def test_query_count_is_constant(buyer_client, buyer, django_assert_num_queries, path):
    PhotoFactory.create_batch(5, visit__user=buyer)

    with django_assert_num_queries(3):
        buyer_client.get(path)

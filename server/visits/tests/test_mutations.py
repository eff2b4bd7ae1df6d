from functools import partial
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.apps import apps

from accounts.tests.clients import create_client
from accounts.tests.factories import BuyerFactory
from core.tests.concurrency import run_concurrently
from visits.tests.factories import PhotoFactory, VisitFactory
from visits.tests.requests import build_mutation, list_visits


def test_new_visit_has_version_one_and_a_computed_score(client):
    visit = client.post("/visits", build_mutation()).json()

    assert (visit["version"], visit["rank"], visit["computedScore"]) == (1, 1, 4.0)


def test_override_replaces_the_computed_score(client):
    visit = client.post("/visits", build_mutation(overallOverride=2)).json()

    assert visit["computedScore"] == 2.0


def test_edit_increments_the_version(client, buyer):
    mutation = build_mutation(VisitFactory(user=buyer), note="Edited.")

    visit = client.post("/visits", mutation).json()

    assert (visit["version"], visit["note"]) == (2, "Edited.")


def test_repeated_mutation_returns_its_original_version_and_changes_nothing(client):
    mutation = build_mutation()
    client.post("/visits", mutation)
    client.post("/visits", build_mutation(id=mutation["id"], baseVersion=1, note="Later."))

    response = client.post("/visits", mutation)

    assert response.json()["version"] == 1
    assert [(visit["version"], visit["note"]) for visit in list_visits(client)] == [(2, "Later.")]


@pytest.mark.parametrize(
    "stale_base",
    [{"baseVersion": 0}, {"baseVersion": 2}, {"baseMutationId": str(uuid4())}],
    ids=["older version", "newer version", "same version of another history"],
)
def test_stale_base_returns_409_with_the_current_visit(client, buyer, stale_base):
    visit = VisitFactory(user=buyer, note="Current.")

    response = client.post("/visits", build_mutation(visit, **stale_base))

    assert (response.status_code, response.json()["code"]) == (409, "visit_conflict")
    assert response.json()["visit"]["note"] == "Current."


@pytest.mark.django_db(transaction=True)
def test_only_one_of_two_concurrent_edits_is_applied(buyer):
    visit = VisitFactory(user=buyer)
    edits = [partial(create_client(buyer).post, "/visits", build_mutation(visit)) for _ in range(2)]

    responses = run_concurrently(edits)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_unknown_visit_is_created_whatever_its_base_version(client):
    response = client.post("/visits", build_mutation(baseVersion=7))

    assert response.json()["version"] == 1


def test_unknown_property_has_its_own_error_code(client):
    response = client.post("/visits", build_mutation(propertyId=str(uuid4())))

    assert (response.status_code, response.json()["code"]) == (400, "property_not_found")


def test_mutation_labels_only_the_photos_that_it_names(client, buyer):
    visit = VisitFactory(user=buyer)
    photos = PhotoFactory.create_batch(2, visit=visit, room="yard", caption="Old")
    label = {"id": str(photos[0].id), "room": "kitchen", "caption": "Gas range"}

    client.post("/visits", build_mutation(visit, photoLabels=[label]))

    labels = [(photo["room"], photo["caption"]) for photo in list_visits(client)[0]["photos"]]
    assert labels == [("kitchen", "Gas range"), ("yard", "Old")]


def test_mutation_notifies_the_owners_devices(client, buyer):
    with patch("visits.services.changes.publish_event") as publish_event:
        client.post("/visits", build_mutation())

    publish_event.assert_called_once_with(event_type="visits", user_ids=[buyer.id])


def test_mutation_notifies_both_partners(client, buyer):
    partner = BuyerFactory()
    apps.get_model("partnerships.Partnership").objects.create(user=partner, partner=buyer)

    with patch("visits.services.changes.publish_event") as publish_event:
        client.post("/visits", build_mutation())

    publish_event.assert_called_with(event_type="partnership", user_ids=[buyer.id, partner.id])

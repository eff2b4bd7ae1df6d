from functools import partial
from uuid import uuid4

import pytest

from accounts.tests.clients import create_client
from core.tests.concurrency import run_concurrently
from core.tests.responses import get_refusal
from visits.tests.calls import build_mutation, list_visits
from visits.tests.factories import PhotoFactory, VisitFactory


def test_new_visit_has_version_one(buyer_client):
    visit = buyer_client.post("/visits", build_mutation()).json()

    assert visit["version"] == 1


def test_computed_score_is_the_mean_of_the_scored_categories(buyer_client):
    visit = buyer_client.post("/visits", build_mutation(scores={"layout": 4, "light": 5})).json()

    assert visit["computedScore"] == 4.5


def test_override_replaces_the_computed_score(buyer_client):
    visit = buyer_client.post("/visits", build_mutation(overallOverride=2)).json()

    assert visit["computedScore"] == 2.0


def test_edit_increments_the_version(buyer_client, buyer):
    mutation = build_mutation(VisitFactory(user=buyer), note="Edited.")

    visit = buyer_client.post("/visits", mutation).json()

    assert (visit["version"], visit["note"]) == (2, "Edited.")


def test_repeated_mutation_returns_its_original_version_and_changes_nothing(buyer_client):
    mutation = build_mutation()
    buyer_client.post("/visits", mutation)
    buyer_client.post("/visits", build_mutation(id=mutation["id"], baseVersion=1, note="Later."))

    response = buyer_client.post("/visits", mutation)

    assert response.json()["version"] == 1
    assert [(visit["version"], visit["note"]) for visit in list_visits(buyer_client)] == [
        (2, "Later.")
    ]


@pytest.mark.parametrize(
    "stale_base",
    [{"baseVersion": 0}, {"baseVersion": 2}, {"baseMutationId": str(uuid4())}],
    ids=["older version", "newer version", "same version of another history"],
)
def test_stale_base_returns_409_with_the_current_visit(buyer_client, buyer, stale_base):
    visit = VisitFactory(user=buyer, note="Current.")

    response = buyer_client.post("/visits", build_mutation(visit, **stale_base))

    assert get_refusal(response) == (409, "visit_conflict")
    assert response.json()["visit"]["note"] == "Current."


@pytest.mark.django_db(transaction=True)
def test_only_one_of_two_concurrent_edits_is_applied(buyer):
    visit = VisitFactory(user=buyer)
    edits = [partial(create_client(buyer).post, "/visits", build_mutation(visit)) for _ in range(2)]

    responses = run_concurrently(edits)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_unknown_visit_is_created_whatever_its_base_version(buyer_client):
    response = buyer_client.post("/visits", build_mutation(baseVersion=7))

    assert response.json()["version"] == 1


def test_unknown_property_has_its_own_error_code(buyer_client):
    response = buyer_client.post("/visits", build_mutation(propertyId=str(uuid4())))

    assert get_refusal(response) == (400, "property_not_found")


def test_mutation_labels_only_the_photos_that_it_names(buyer_client, buyer):
    visit = VisitFactory(user=buyer)
    photos = PhotoFactory.create_batch(2, visit=visit, room="yard", caption="Old")
    label = {"id": str(photos[0].id), "room": "kitchen", "caption": "Gas range"}

    buyer_client.post("/visits", build_mutation(visit, photoLabels=[label]))

    labels = [(photo["room"], photo["caption"]) for photo in list_visits(buyer_client)[0]["photos"]]
    assert labels == [("kitchen", "Gas range"), ("yard", "Old")]


def test_mutation_notifies_the_owners_devices(
    buyer_client, buyer, sent_events, run_commit_callbacks
):
    with run_commit_callbacks():
        buyer_client.post("/visits", build_mutation())

    assert sent_events == [("visits", buyer.id)]

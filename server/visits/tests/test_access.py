from uuid import UUID

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import GuestFactory
from core.tests.responses import get_refusal
from visits.tests.calls import build_mutation, upload_photo
from visits.tests.factories import PhotoFactory, VisitFactory

UNKNOWN_ID = UUID(int=1)


@pytest.fixture
def foreign_photo(db):
    return PhotoFactory()


@pytest.mark.django_db
@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/visits"),
        ("POST", "/visits"),
        ("GET", "/visits/manifest"),
        ("PUT", "/visits/order"),
        ("DELETE", f"/visits/{UNKNOWN_ID}"),
        ("POST", "/photos"),
        ("GET", f"/photos/{UNKNOWN_ID}"),
        ("DELETE", f"/photos/{UNKNOWN_ID}"),
    ],
)
def test_guest_is_refused(method, path):
    response = create_client(GuestFactory()).generic(method, path)

    assert get_refusal(response) == (403, "account_required")


def test_another_users_visit_is_not_listed(buyer_client, foreign_photo):
    response = buyer_client.get("/visits", {"ids": foreign_photo.visit_id})

    assert response.json()["results"] == []


def test_another_users_visit_cannot_be_edited(buyer_client, foreign_photo):
    response = buyer_client.post("/visits", build_mutation(foreign_photo.visit))

    assert response.status_code == 404


def test_another_users_visit_accepts_no_upload(buyer_client, foreign_photo):
    response = upload_photo(buyer_client, foreign_photo.visit)

    assert response.status_code == 404


def test_another_users_photo_cannot_be_read(buyer_client, foreign_photo):
    response = buyer_client.get(f"/photos/{foreign_photo.id}")

    assert response.status_code == 404


def test_another_users_photo_id_cannot_be_reused(buyer_client, buyer, foreign_photo):
    response = upload_photo(buyer_client, VisitFactory(user=buyer), id=foreign_photo.id)

    assert response.status_code == 404


def test_another_users_photo_cannot_be_labeled(buyer_client, foreign_photo):
    buyer_client.post(
        "/visits", build_mutation(photoLabels=[{"id": foreign_photo.id, "caption": "x"}])
    )

    foreign_photo.refresh_from_db()
    assert foreign_photo.caption == ""


@pytest.mark.parametrize("path", ["/visits/{photo.visit_id}", "/photos/{photo.id}"])
def test_another_users_deletion_has_no_effect_on_the_owner(buyer_client, foreign_photo, path):
    visit = foreign_photo.visit
    buyer_client.delete(path.format(photo=foreign_photo))

    response = create_client(visit.user).post("/visits", build_mutation(visit))

    assert len(response.json()["photos"]) == 1

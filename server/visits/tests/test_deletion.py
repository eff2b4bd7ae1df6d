from unittest.mock import patch
from uuid import uuid4

import pytest
from django.core.files.storage import FileSystemStorage

from core.tests.responses import get_refusal
from visits.services.photos import delete_user_photos
from visits.tasks import delete_orphaned_photo_files
from visits.tests.calls import build_mutation, list_visits, upload_photo
from visits.tests.factories import PhotoFactory


@pytest.fixture
def photo(buyer):
    return PhotoFactory(visit__user=buyer)


@pytest.mark.parametrize("path", ["/visits/{photo.visit_id}", "/photos/{photo.id}"])
def test_deletion_removes_the_files(
    buyer_client, photo, list_stored_files, run_commit_callbacks, path
):
    with run_commit_callbacks():
        buyer_client.delete(path.format(photo=photo))

    assert list_stored_files() == []


def test_photo_deletion_increments_the_version_once(buyer_client, photo):
    buyer_client.delete(f"/photos/{photo.id}")
    buyer_client.delete(f"/photos/{photo.id}")

    [visit] = list_visits(buyer_client)
    assert (visit["version"], visit["photos"]) == (2, [])


def test_visit_that_was_deleted_before_it_arrived_returns_410(buyer_client):
    mutation = build_mutation()
    buyer_client.delete(f"/visits/{mutation['id']}")

    response = buyer_client.post("/visits", mutation)

    assert get_refusal(response) == (410, "visit_deleted")


def test_photo_that_was_deleted_before_it_arrived_returns_410(buyer_client, photo):
    photo_id = uuid4()
    buyer_client.delete(f"/photos/{photo_id}")

    response = upload_photo(buyer_client, photo.visit, id=photo_id)

    assert get_refusal(response) == (410, "photo_deleted")


def test_upload_to_a_deleted_visit_returns_410(buyer_client, photo):
    buyer_client.delete(f"/visits/{photo.visit_id}")

    response = upload_photo(buyer_client, photo.visit)

    assert get_refusal(response) == (410, "visit_deleted")


@pytest.mark.usefixtures("photo")
def test_deleting_a_users_photos_keeps_other_users_files(
    buyer, list_stored_files, run_commit_callbacks
):
    foreign_photo = PhotoFactory()

    with run_commit_callbacks():
        delete_user_photos(user=buyer)

    assert {path.name for path in list_stored_files()} == {foreign_photo.storage_path}


def test_cleanup_removes_the_files_that_storage_refused_to_delete(
    buyer_client, photo, list_stored_files, run_commit_callbacks, advance_clock
):
    kept_photo = PhotoFactory()
    with patch.object(FileSystemStorage, "delete", side_effect=OSError), run_commit_callbacks():
        buyer_client.delete(f"/photos/{photo.id}")
    advance_clock(hours=2)

    delete_orphaned_photo_files()

    assert {path.name for path in list_stored_files()} == {kept_photo.storage_path}


@pytest.mark.django_db
def test_cleanup_keeps_the_files_of_an_upload_in_progress(list_stored_files):
    PhotoFactory.build(visit=None)

    delete_orphaned_photo_files()

    assert len(list_stored_files()) == 2

from datetime import datetime
from typing import IO
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import QuerySet
from django.http import Http404
from django.shortcuts import get_object_or_404

from accounts.locks import lock_user
from accounts.models import User
from core.dispatch import dispatch_after_commit
from core.errors import BadRequestError
from visits.images import decode_photo
from visits.models import MAX_PHOTO_COUNT, Photo, TombstoneKind
from visits.photo_files import store_photo_files
from visits.selectors import list_own_photos
from visits.services.changes import refuse_deleted_id, save_new_version
from visits.tasks import delete_photo_files


def add_photo(
    *,
    user: User,
    photo_id: UUID,
    visit_id: UUID,
    file: IO[bytes],
    taken_at: datetime,
    room: str = "",
    caption: str = "",
) -> Photo:
    """Store `file` as a photo of the visit. A repeated `photo_id` returns the first photo."""
    image = decode_photo(file)
    # Written before the lock is taken, so slow storage never delays the user's other changes.
    storage_path = store_photo_files(image)
    photo = Photo(
        id=photo_id,
        visit_id=visit_id,
        storage_path=storage_path,
        width=image.width,
        height=image.height,
        taken_at=taken_at,
        room=room,
        caption=caption,
    )
    try:
        return _insert_photo(user, photo)
    finally:
        if not Photo.objects.filter(storage_path=storage_path).exists():
            _delete_files_after_commit([storage_path])


@transaction.atomic
def delete_photo(*, user: User, photo_id: UUID) -> None:
    """Delete the photo if it exists. The tombstone also stops an upload that is in flight."""
    lock_user(user.id)
    user.tombstones.get_or_create(kind=TombstoneKind.PHOTO, object_id=photo_id)
    visit = user.visits.filter(photos__id=photo_id).first()
    if visit is None:
        return
    delete_photos_with_files(visit.photos.filter(id=photo_id))
    save_new_version(visit, mutation_id=uuid4())


@transaction.atomic
def delete_user_photos(*, user: User) -> None:
    """Delete the photos of an account that is being deleted, since a cascade leaves the files."""
    lock_user(user.id)
    delete_photos_with_files(list_own_photos(user=user))


def delete_photos_with_files(photos: QuerySet[Photo]) -> None:
    storage_paths = list(photos.values_list("storage_path", flat=True))
    photos.delete()
    _delete_files_after_commit(storage_paths)


@transaction.atomic
def _insert_photo(user: User, photo: Photo) -> Photo:
    lock_user(user.id)
    refuse_deleted_id(user, TombstoneKind.VISIT, photo.visit_id)
    refuse_deleted_id(user, TombstoneKind.PHOTO, photo.id)
    visit = get_object_or_404(user.visits, id=photo.visit_id)

    if existing_photo := Photo.objects.filter(id=photo.id).first():
        if existing_photo.visit_id != visit.id:
            raise Http404
        return existing_photo
    if visit.photos.count() >= MAX_PHOTO_COUNT:
        raise BadRequestError("photo_limit", f"A visit can have at most {MAX_PHOTO_COUNT} photos.")

    photo.save()
    save_new_version(visit, mutation_id=uuid4())
    return photo


def _delete_files_after_commit(storage_paths: list[str]) -> None:
    if storage_paths:
        dispatch_after_commit(lambda: delete_photo_files.delay(storage_paths))

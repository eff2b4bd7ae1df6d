from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, TypedDict
from uuid import UUID

from django.db import transaction
from django.http import Http404

from accounts.locks import lock_user
from accounts.models import User
from core.errors import BadRequestError, ConflictError
from core.scores import compute_score
from properties.models import Property
from visits.models import Photo, TombstoneKind, Visit
from visits.selectors import list_own_visits
from visits.services.changes import publish_visit_events, refuse_deleted_id, save_new_version
from visits.services.photos import delete_photos_with_files
from visits.services.ranking import release_rank, reserve_rank


class PhotoLabel(TypedDict):
    id: UUID
    room: str
    caption: str


@dataclass(frozen=True)
class MutationResult:
    visit: Visit
    # Lower than `visit.version` when a mutation is repeated after later changes.
    version: int


class VisitConflictError(ConflictError):
    def __init__(self, visit: Visit) -> None:
        super().__init__("visit_conflict", f"The visit is at version {visit.version}.")
        self.visit = visit


@transaction.atomic
def save_visit(
    *,
    user: User,
    visit_id: UUID,
    mutation_id: UUID,
    base_version: int,
    property_id: UUID,
    base_mutation_id: UUID | None = None,
    rank: int | None = None,
    photo_labels: Sequence[PhotoLabel] = (),
    **fields: Any,
) -> MutationResult:
    """Apply a mutation at most once. `fields` are Visit fields; `rank` places only a new visit.

    An unknown `visit_id` is created whatever its `base_version`, because the database may have
    been restored from a backup that predates the visit.
    """
    lock_user(user.id)
    refuse_deleted_id(user, TombstoneKind.VISIT, visit_id)

    visit = list_own_visits(user=user, ids=[visit_id]).first()
    if visit is None:
        visit = _build_visit(user, visit_id, rank)
    elif mutation_id in visit.mutation_ids:
        return MutationResult(visit, version=visit.mutation_ids.index(mutation_id) + 1)
    elif base_version != visit.version or base_mutation_id not in (None, visit.mutation_ids[-1]):
        raise VisitConflictError(visit)

    for name, value in fields.items():
        setattr(visit, name, value)
    visit.property = _get_property(property_id)
    visit.computed_score = compute_score(visit.scores, visit.overall_override)
    save_new_version(visit, mutation_id)
    if photo_labels:
        _label_photos(visit, photo_labels)
    return MutationResult(visit, version=visit.version)


@transaction.atomic
def delete_visit(*, user: User, visit_id: UUID) -> None:
    """Delete the visit if it exists. The tombstone also stops one that has yet to arrive."""
    lock_user(user.id)
    user.tombstones.get_or_create(kind=TombstoneKind.VISIT, object_id=visit_id)
    visit = user.visits.filter(id=visit_id).first()
    if visit is None:
        return
    delete_photos_with_files(visit.photos.all())
    visit.delete()
    release_rank(user, visit.rank)
    publish_visit_events(user.id)


def _build_visit(user: User, visit_id: UUID, rank: int | None) -> Visit:
    belongs_to_another_user = Visit.objects.filter(id=visit_id).exists()
    if belongs_to_another_user:
        raise Http404
    return Visit(id=visit_id, user=user, rank=reserve_rank(user, rank))


def _get_property(property_id: UUID) -> Property:
    try:
        return Property.objects.get(id=property_id)
    except Property.DoesNotExist as error:
        message = f"No property has the id {property_id}."
        raise BadRequestError("property_not_found", message) from error


def _label_photos(visit: Visit, photo_labels: Sequence[PhotoLabel]) -> None:
    labels_by_id = {label["id"]: label for label in photo_labels}
    photos = [photo for photo in visit.photos.all() if photo.id in labels_by_id]
    for photo in photos:
        photo.room = labels_by_id[photo.id]["room"]
        photo.caption = labels_by_id[photo.id]["caption"]
    Photo.objects.bulk_update(photos, ["room", "caption"])

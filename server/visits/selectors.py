from typing import Any
from uuid import UUID

from django.db.models import Func, QuerySet, UUIDField

from accounts.models import User
from visits.models import Photo, TombstoneKind, Visit

LAST_MUTATION_ID = Func(
    "mutation_ids",
    template="%(expressions)s[cardinality(%(expressions)s)]",
    output_field=UUIDField(),
)


def list_own_visits(*, user: User, ids: list[UUID] | None = None) -> QuerySet[Visit]:
    visits = Visit.objects.filter(user=user).select_related("property").prefetch_related("photos")
    return visits if ids is None else visits.filter(id__in=ids)


def list_own_photos(*, user: User) -> QuerySet[Photo]:
    return Photo.objects.filter(visit__user=user)


def build_manifest(*, user: User) -> dict[str, Any]:
    """Return what a device needs to find the visits that changed and the ids that were deleted."""
    visits = user.visits.order_by("rank").values("id", "version", mutation_id=LAST_MUTATION_ID)
    deleted_ids: dict[str, list[UUID]] = {kind: [] for kind in TombstoneKind}
    for kind, object_id in user.tombstones.values_list("kind", "object_id"):
        deleted_ids[kind].append(object_id)
    return {
        "visits": visits,
        "deleted_visit_ids": deleted_ids[TombstoneKind.VISIT],
        "deleted_photo_ids": deleted_ids[TombstoneKind.PHOTO],
    }

"""Keeps each user's ranks dense, from 1 to the number of visits."""

from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db import transaction
from django.db.models import F, Func, IntegerField, UUIDField, Value

from accounts.locks import lock_user
from accounts.models import User
from core.errors import BadRequestError
from visits.models import MAX_VISIT_COUNT
from visits.services.changes import publish_visit_events


def reserve_rank(user: User, requested_rank: int | None) -> int:
    """Free `requested_rank` for a new visit and return it. The default is the last rank."""
    last_rank = user.visits.count() + 1
    if last_rank > MAX_VISIT_COUNT:
        raise BadRequestError("visit_limit", f"A user can have at most {MAX_VISIT_COUNT} visits.")
    rank = min(requested_rank or last_rank, last_rank)
    user.visits.filter(rank__gte=rank).update(rank=F("rank") + 1)
    return rank


def release_rank(user: User, rank: int) -> None:
    user.visits.filter(rank__gt=rank).update(rank=F("rank") - 1)


@transaction.atomic
def reorder_visits(*, user: User, visit_ids: list[UUID]) -> None:
    """Put `visit_ids` in that order. Unknown ids are ignored, and omitted ones keep their ranks."""
    lock_user(user.id)
    stored_ids = list(user.visits.order_by("rank").values_list("id", flat=True))
    known_ids = set(stored_ids) & set(visit_ids)
    requested_ids = (visit_id for visit_id in dict.fromkeys(visit_ids) if visit_id in known_ids)
    ordered_ids = [
        next(requested_ids) if visit_id in known_ids else visit_id for visit_id in stored_ids
    ]
    if ordered_ids != stored_ids:
        _save_ranks(user, ordered_ids)
        publish_visit_events(user.id)


def _save_ranks(user: User, ordered_ids: list[UUID]) -> None:
    # `bulk_update` would compile one CASE branch per visit, which takes longer than the update.
    id_array = Value(ordered_ids, ArrayField(UUIDField()))
    rank = Func(id_array, "id", function="ARRAY_POSITION", output_field=IntegerField())
    user.visits.exclude(rank=rank).update(rank=rank)

"""Keeps each user's ranks dense, from 1 to the number of visits."""

from uuid import UUID

from django.db import transaction
from django.db.models import F

from accounts.models import User
from core.errors import BadRequestError
from visits.models import MAX_VISIT_COUNT, Visit
from visits.services.changes import lock_visits, notify_devices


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
    lock_visits(user)
    ranks_by_id = dict(user.visits.values_list("id", "rank"))
    known_ids = [visit_id for visit_id in dict.fromkeys(visit_ids) if visit_id in ranks_by_id]
    available_ranks = sorted(ranks_by_id[visit_id] for visit_id in known_ids)
    moved_visits = [
        Visit(id=visit_id, rank=rank)
        for visit_id, rank in zip(known_ids, available_ranks, strict=True)
        if rank != ranks_by_id[visit_id]
    ]
    if moved_visits:
        Visit.objects.bulk_update(moved_visits, ["rank"])
        notify_devices(user.id)

"""The steps that every change to a user's visits and photos shares."""

from uuid import UUID

from accounts.models import User
from core.errors import GoneError
from live_updates.events import EventType, publish_event
from visits.models import TombstoneKind, Visit


def refuse_deleted_id(user: User, kind: TombstoneKind, object_id: UUID) -> None:
    if user.tombstones.filter(kind=kind, object_id=object_id).exists():
        raise GoneError(f"{kind}_deleted", f"The {kind} {object_id} was deleted.")


def save_new_version(visit: Visit, mutation_id: UUID) -> None:
    visit.mutation_ids.append(mutation_id)
    visit.version = len(visit.mutation_ids)
    visit.save()
    publish_visit_events(visit.user_id)


def publish_visit_events(user_id: UUID) -> None:
    publish_event(event_type=EventType.VISITS, user_ids=[user_id])
    if partner_ids := User.objects.list_partner_ids(user_id):
        # Both partners' combined rankings include this user's visits.
        publish_event(event_type=EventType.PARTNERSHIP, user_ids=[user_id, *partner_ids])

"""Tells a user's connected devices which data to refetch. An event carries only its type."""

from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer

from core.dispatch import dispatch_after_commit


class EventType(StrEnum):
    ACCOUNT = "account"
    FEED = "feed"
    LISTINGS = "listings"
    PARTNERSHIP = "partnership"
    REQUESTS = "requests"
    REVIEWS = "reviews"
    VISITS = "visits"


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_event(*, event_type: EventType, user_ids: Iterable[UUID]) -> None:
    """Send `event_type` to every device of `user_ids` after the transaction commits."""
    group_names = [get_group_name(user_id) for user_id in user_ids]
    if group_names:
        dispatch_after_commit(lambda: async_to_sync(_send_event)(event_type, group_names))


async def _send_event(event_type: EventType, group_names: list[str]) -> None:
    channel_layer = get_channel_layer()
    if channel_layer is None:
        return
    for group_name in group_names:
        await channel_layer.group_send(
            group_name, {"type": "forward.event", "event_type": event_type.value}
        )

"""Tells a user's connected devices which data to refetch. An event carries only its type."""

import asyncio
from collections.abc import Iterable
from enum import StrEnum
from functools import cache
from threading import Thread, current_thread
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.conf import settings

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
        dispatch_after_commit(lambda: _deliver_event(event_type, group_names))


def _deliver_event(event_type: EventType, group_names: list[str]) -> None:
    if settings.DISPATCH_IN_BACKGROUND:
        # Redis connections belong to an event loop, and `async_to_sync` creates one per call.
        _get_event_loop(current_thread()).run_until_complete(_send_event(event_type, group_names))
    else:
        async_to_sync(_send_event)(event_type, group_names)


@cache
def _get_event_loop(thread: Thread) -> asyncio.AbstractEventLoop:
    return asyncio.new_event_loop()


async def _send_event(event_type: EventType, group_names: list[str]) -> None:
    channel_layer = get_channel_layer()
    if channel_layer is None:
        return
    for group_name in group_names:
        await channel_layer.group_send(
            group_name, {"type": "forward.event", "event_type": event_type.value}
        )

import pytest
from asgiref.sync import async_to_sync, sync_to_async
from django.test import TestCase

from accounts.tokens import start_session
from live_updates.events import EventType, publish_event
from live_updates.tests.sockets import TIMEOUT_SECONDS, open_ready_socket
from tests.access_table import WRITE_OPERATIONS
from tests.support.outcomes import record_outcome

pytestmark = pytest.mark.django_db

# No action by the owner sends this event to another user, so it marks the end of the frames.
SENTINEL_EVENT = EventType.ACCOUNT


@pytest.fixture(autouse=True)
def keep_connection_open(monkeypatch):
    # Channels would close the connection whose transaction holds the dataset.
    monkeypatch.setattr("channels.db.close_old_connections", lambda: None)


async def open_user_socket(user):
    credentials = await sync_to_async(start_session)(user=user)
    return await open_ready_socket(credentials.access)


async def drain_socket(socket):
    frames = set()
    while SENTINEL_EVENT not in (frame := await socket.receive_from(TIMEOUT_SECONDS)):
        frames.add(frame)
    await socket.disconnect(timeout=TIMEOUT_SECONDS)
    return frames


@sync_to_async
def send_owner_writes(dataset):
    for operation in WRITE_OPERATIONS:
        record_outcome(dataset, operation, "owner")
    with TestCase.captureOnCommitCallbacks(execute=True):
        user_ids = [user.id for user in dataset.users.values()]
        publish_event(event_type=SENTINEL_EVENT, user_ids=user_ids)


@async_to_sync
async def collect_frames(dataset):
    """Map each other viewer to the distinct frames received during all of the owner's writes."""
    other_users = {viewer: user for viewer, user in dataset.users.items() if viewer != "owner"}
    sockets = {viewer: await open_user_socket(user) for viewer, user in other_users.items()}
    await send_owner_writes(dataset)
    return {viewer: await drain_socket(socket) for viewer, socket in sockets.items()}


def test_owners_writes_send_only_event_types_to_the_viewers_concerned(dataset):
    assert collect_frames(dataset) == {
        "guest": set(),
        "other_buyer": set(),
        "partner": {'{"type": "partnership"}'},
        "agent": {'{"type": "requests"}'},
        # The request concerns the unlisted property.
        "listing_agent": {'{"type": "listings"}', '{"type": "requests"}'},
    }

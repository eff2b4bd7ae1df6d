from datetime import timedelta

import pytest
from channels.db import database_sync_to_async
from django.db import connections
from rest_framework_simplejwt.tokens import AccessToken

from accounts.tests.factories import BuyerFactory
from accounts.tokens import start_session
from live_updates.events import EventType, publish_event
from live_updates.tests.sockets import TIMEOUT_SECONDS, open_ready_socket, open_socket

pytestmark = pytest.mark.django_db(transaction=True)

UNAUTHORIZED_CLOSE = {"type": "websocket.close", "code": 4401}

publish_event_async = database_sync_to_async(publish_event)


@pytest.fixture(autouse=True)
async def close_consumer_connection():
    yield
    await database_sync_to_async(connections.close_all)()


@pytest.fixture
def credentials():
    return start_session(user=BuyerFactory())


@pytest.fixture
def other_user():
    return BuyerFactory()


async def test_event_carries_only_its_type(credentials):
    socket = await open_ready_socket(credentials.access)

    await publish_event_async(event_type=EventType.VISITS, user_ids=[credentials.user.id])

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "visits"}


async def test_event_for_another_user_is_not_forwarded(credentials, other_user):
    socket = await open_ready_socket(credentials.access)

    await publish_event_async(event_type=EventType.REQUESTS, user_ids=[other_user.id])
    await publish_event_async(event_type=EventType.FEED, user_ids=[credentials.user.id])

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "feed"}


async def test_invalid_token_closes_the_socket():
    socket = await open_socket("not-a-token")

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_socket_closes_without_a_token(monkeypatch):
    monkeypatch.setattr("live_updates.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    socket = await open_socket()

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_socket_closes_when_the_token_expires(credentials, time_machine):
    time_machine.move_to(AccessToken(credentials.access)["exp"], tick=False)
    time_machine.shift(timedelta(seconds=-1))

    socket = await open_ready_socket(credentials.access)

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE

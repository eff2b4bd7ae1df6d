import asyncio
import time
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed

from accounts.authentication import DeviceSessionAuthentication
from live_updates.events import get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


@database_sync_to_async
def authenticate_token(access_token: str) -> tuple[UUID, float]:
    """Return the user id of `access_token`, and the seconds until the token expires."""
    authentication = DeviceSessionAuthentication()
    token = authentication.get_validated_token(access_token.encode())
    return authentication.get_user(token).id, token["exp"] - time.time()


class EventConsumer(AsyncJsonWebsocketConsumer):
    """Forwards a user's events until the access token expires.

    The token is the client's first frame, because a URL would end up in proxy logs.
    """

    close_task: asyncio.Task[None]

    async def connect(self) -> None:
        self.groups: list[str] = []
        self.close_task = asyncio.create_task(self.close_after(AUTHENTICATION_TIMEOUT_SECONDS))
        await self.accept()

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.groups:
            return
        try:
            user_id, lifetime_seconds = await authenticate_token(text_data or "")
        except AuthenticationFailed:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        self.close_task.cancel()
        self.close_task = asyncio.create_task(self.close_after(lifetime_seconds))
        # Channels leaves `groups` when the socket disconnects.
        self.groups = [get_group_name(user_id)]
        await self.channel_layer.group_add(self.groups[0], self.channel_name)
        await self.send_json({"type": "ready"})

    async def disconnect(self, code: int) -> None:
        self.close_task.cancel()

    async def close_after(self, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self.close(UNAUTHORIZED_CLOSE_CODE)

    async def forward_event(self, message: dict[str, str]) -> None:
        await self.send_json({"type": message["event_type"]})

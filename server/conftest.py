from uuid import UUID

import pytest
from channels.layers import get_channel_layer
from django.core.cache import cache


@pytest.fixture(autouse=True)
def isolate_media_directory(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture(autouse=True)
def reset_throttles():
    cache.clear()


@pytest.fixture
def sent_events(monkeypatch):
    """Collects each live event as `(event_type, user_id)` when its transaction commits."""
    events = []

    async def record_event(group_name, message):
        events.append((message["event_type"], UUID(group_name.removeprefix("user."))))

    monkeypatch.setattr(get_channel_layer(), "group_send", record_event)
    return events

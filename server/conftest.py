import resource
import sys
from pathlib import Path
from uuid import UUID

import pytest
from channels.layers import get_channel_layer
from django.core.cache import cache

MAX_TEST_MEMORY_BYTES = 512 * 1024 * 1024


def read_data_segment_bytes():
    *_, data_page_count, _ = Path("/proc/self/statm").read_text().split()
    return int(data_page_count) * resource.getpagesize()


@pytest.fixture(autouse=sys.platform == "linux")
def limit_memory():
    """Raises MemoryError in a test that allocates more than MAX_TEST_MEMORY_BYTES."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_DATA)
    test_limit = read_data_segment_bytes() + MAX_TEST_MEMORY_BYTES
    resource.setrlimit(resource.RLIMIT_DATA, (test_limit, hard_limit))
    yield
    resource.setrlimit(resource.RLIMIT_DATA, (soft_limit, hard_limit))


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

import resource
import sys
from datetime import timedelta
from pathlib import Path
from uuid import UUID

import pytest
from channels.layers import get_channel_layer
from django.core.cache import cache
from django.utils import timezone

from accounts.tests.clients import create_client
from accounts.tests.factories import BuyerFactory, GuestFactory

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
def buyer(db):
    return BuyerFactory()


@pytest.fixture
def buyer_client(buyer):
    return create_client(buyer)


@pytest.fixture
def guest_client(db):
    return create_client(GuestFactory())


@pytest.fixture
def advance_clock(time_machine):
    return lambda **duration: time_machine.move_to(timezone.now() + timedelta(**duration))


@pytest.fixture
def list_stored_files(settings):
    return lambda: sorted(path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file())


@pytest.fixture
def run_commit_callbacks(django_capture_on_commit_callbacks):
    """A context manager that sends the mail, events and tasks that wait for a commit."""
    return lambda: django_capture_on_commit_callbacks(execute=True)


@pytest.fixture
def sent_events(monkeypatch):
    """Collects each live event as `(event_type, user_id)` when its transaction commits."""
    events = []

    async def record_event(group_name, message):
        events.append((message["event_type"], UUID(group_name.removeprefix("user."))))

    monkeypatch.setattr(get_channel_layer(), "group_send", record_event)
    return events

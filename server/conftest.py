import pytest
from django.core.cache import cache


@pytest.fixture(autouse=True)
def isolate_media_directory(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture(autouse=True)
def reset_throttles():
    cache.clear()

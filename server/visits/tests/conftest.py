import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import BuyerFactory


@pytest.fixture
def buyer(db):
    return BuyerFactory()


@pytest.fixture
def client(buyer):
    return create_client(buyer)


@pytest.fixture
def list_stored_files(settings):
    return lambda: sorted(settings.MEDIA_ROOT.rglob("*.jpg"))

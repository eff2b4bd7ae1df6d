import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import GuestFactory


@pytest.fixture
def guest_client(db):
    return create_client(GuestFactory())

import pytest

from accounts.tests.factories import AgentFactory


@pytest.fixture
def agent():
    return AgentFactory(display_name="Dana Reyes", email="dana@example.com")

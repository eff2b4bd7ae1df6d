import pytest

from accounts.tests.clients import create_client, create_staff_client
from accounts.tests.factories import AgentFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def agent():
    return AgentFactory(agent_profile__verified=False, agent_profile__licence_number="DRE 0123")


def decide_licence(agent, action):
    create_staff_client().post(f"/admin/accounts/agentprofile/{agent.id}/actions/{action}/")


def is_licence_rejected(agent):
    return create_client(agent).get("/account").json()["agentProfile"]["isLicenceRejected"]


def test_rejection_shows_on_the_account(agent):
    decide_licence(agent, "reject")

    assert is_licence_rejected(agent) is True


def test_rejection_is_mailed_to_the_agent(agent, mailoutbox, run_commit_callbacks):
    with run_commit_callbacks():
        decide_licence(agent, "reject")

    assert "We couldn't verify the license DRE 0123 (CA)." in mailoutbox[0].body


@pytest.mark.parametrize(
    ("changes", "expected"),
    [({"licenceNumber": "DRE 2"}, False), ({"region": "OR"}, False), ({"brokerage": "Hale"}, True)],
)
def test_only_a_licence_edit_clears_the_rejection(agent, changes, expected):
    decide_licence(agent, "reject")

    create_client(agent).patch("/account", {"agentProfile": changes})

    assert is_licence_rejected(agent) is expected


def test_verification_clears_the_rejection(agent):
    decide_licence(agent, "reject")

    decide_licence(agent, "verify")

    assert is_licence_rejected(agent) is False

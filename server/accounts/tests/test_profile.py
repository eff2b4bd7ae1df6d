import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import AgentFactory, BuyerFactory, GuestFactory
from core.tests.responses import get_field_error_codes, get_refusal

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("displayName", "Dana R."), ("role", "buyer"), ("wantsNotificationMail", False)],
)
def test_change_is_stored(field_name, value):
    client = create_client(AgentFactory())

    client.patch("/account", {field_name: value})

    assert client.get("/account").json()[field_name] == value


def test_guest_cannot_edit_the_account():
    response = create_client(GuestFactory()).patch("/account", {"role": "buyer"})

    assert get_refusal(response) == (403, "account_required")


def test_agent_role_requires_a_profile():
    response = create_client(BuyerFactory()).patch("/account", {"role": "agent"})

    assert get_refusal(response) == (403, "agent_required")


def test_buyer_adds_the_agent_role():
    profile = {"licenceNumber": "201", "brokerage": "Rose City", "region": "OR"}

    response = create_client(BuyerFactory()).patch(
        "/account", {"role": "agent", "agentProfile": profile}
    )

    assert response.json()["agentProfile"] == {
        **profile,
        "verified": False,
        "isLicenceRejected": False,
        "acceptsRequests": True,
        "followerCount": 0,
    }


def test_new_agent_profile_names_its_missing_fields():
    response = create_client(BuyerFactory()).patch("/account", {"agentProfile": {"region": "OR"}})

    assert get_field_error_codes(response) == {
        "agentProfile.licenceNumber": "required",
        "agentProfile.brokerage": "required",
    }


@pytest.mark.parametrize(
    ("changes", "expected_verified"),
    [
        ({"licenceNumber": "DRE 2"}, False),
        ({"region": "OR"}, False),
        ({"licenceNumber": "DRE 1", "region": "CA"}, True),
        ({"brokerage": "Fogline Homes"}, True),
        ({"acceptsRequests": False}, True),
    ],
)
def test_only_a_licence_edit_clears_verified(changes, expected_verified):
    client = create_client(AgentFactory(agent_profile__licence_number="DRE 1"))

    response = client.patch("/account", {"agentProfile": changes})

    assert response.json()["agentProfile"]["verified"] is expected_verified


def test_agent_cannot_set_verified():
    client = create_client(AgentFactory(agent_profile__verified=False))

    response = client.patch("/account", {"agentProfile": {"verified": True}})

    assert response.json()["agentProfile"]["verified"] is False


def test_contact_address_comes_from_the_setting(settings):
    settings.CONTACT_EMAIL = "help@example.com"

    assert create_client(GuestFactory()).get("/contact").json() == {"email": "help@example.com"}

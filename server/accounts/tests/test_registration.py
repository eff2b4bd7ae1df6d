import pytest

from accounts.tests.calls import fetch_account
from accounts.tests.clients import create_client
from accounts.tests.factories import PASSWORD, GuestFactory
from accounts.tests.mailed_codes import build_registration
from core.tests.responses import get_field_error_codes, get_refusal

pytestmark = pytest.mark.django_db

AGENT_PROFILE = {"licenceNumber": "DRE 123", "brokerage": "Bayline Realty", "region": "CA"}


def test_registration_signs_the_user_in():
    response = create_client().post("/auth/register", build_registration())

    assert fetch_account(response.json()["access"]).json()["displayName"] == "Robin Ellis"


def test_registration_normalizes_typed_text():
    registration = build_registration(" Robin@Example.com ", displayName=" Robin \n Ellis")

    user = create_client().post("/auth/register", registration).json()["user"]

    assert (user["email"], user["displayName"]) == ("robin@example.com", "Robin Ellis")


@pytest.mark.parametrize("role", ["agent", "buyer"])
def test_new_agent_profile_is_unverified_in_either_role(role):
    registration = build_registration(role=role, agentProfile={**AGENT_PROFILE, "verified": True})

    user = create_client().post("/auth/register", registration).json()["user"]

    assert (user["role"], user["agentProfile"]["verified"]) == (role, False)


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"password": "k9!x"}, {"password": "password_too_short"}),
        ({"password": "password123"}, {"password": "password_too_common"}),
        ({"password": "83920174655"}, {"password": "password_entirely_numeric"}),
        ({"password": "robin@example.com"}, {"password": "password_too_similar"}),
        ({"displayName": "Former  User"}, {"displayName": "name_reserved"}),
        ({"displayName": "\u200b"}, {"displayName": "invalid"}),
        ({"displayName": "x" * 61}, {"displayName": "max_length"}),
        ({"role": "guest"}, {"role": "invalid_choice"}),
        ({"role": "agent"}, {"agentProfile": "required"}),
        (
            {"agentProfile": {**AGENT_PROFILE, "region": "ZZ"}},
            {"agentProfile.region": "invalid_choice"},
        ),
    ],
)
def test_invalid_registration_names_the_field(overrides, expected_errors):
    response = create_client().post("/auth/register", build_registration(**overrides))

    assert get_field_error_codes(response) == expected_errors


def test_weak_password_does_not_use_up_the_code():
    registration = build_registration()
    create_client().post("/auth/register", {**registration, "password": "password"})

    assert create_client().post("/auth/register", registration).status_code == 201


def test_upgraded_guest_signs_in_as_the_same_user():
    guest = GuestFactory()
    create_client(guest).post("/auth/upgrade", build_registration("robin@example.com"))

    response = create_client().post(
        "/auth/login", {"email": "robin@example.com", "password": PASSWORD}
    )

    assert response.json()["user"]["id"] == str(guest.id)


def test_guest_token_stays_valid_after_the_upgrade():
    client = create_client(GuestFactory())

    client.post("/auth/upgrade", build_registration())

    assert client.get("/account").json()["isAnonymous"] is False


def test_repeated_upgrade_returns_409():
    client = create_client(GuestFactory())
    registration = build_registration()
    client.post("/auth/upgrade", registration)

    response = client.post("/auth/upgrade", registration)

    assert get_refusal(response) == (409, "already_upgraded")

import pytest
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import DeviceSession, QuotaUsage, VerificationCode
from accounts.tasks import delete_expired_auth_records
from accounts.tests.calls import fetch_account
from accounts.tests.clients import create_client
from accounts.tests.factories import AgentFactory, BuyerFactory, GuestFactory
from accounts.tests.mailed_codes import request_code
from accounts.tokens import start_session

pytestmark = pytest.mark.django_db


def post_refresh(token):
    return create_client().post("/auth/refresh", {"refresh": token})


def test_access_token_expires_after_fifteen_minutes(advance_clock):
    credentials = start_session(user=BuyerFactory())

    advance_clock(minutes=15)

    assert fetch_account(credentials.access).json()["code"] == "token_expired"


def test_refresh_token_is_reusable():
    credentials = start_session(user=BuyerFactory())
    post_refresh(credentials.refresh)

    access_token = post_refresh(credentials.refresh).json()["access"]

    assert fetch_account(access_token).status_code == 200


def test_renewed_token_names_the_current_role():
    agent = AgentFactory()
    credentials = start_session(user=agent)
    create_client(agent).patch("/account", {"role": "buyer"})

    access_token = post_refresh(credentials.refresh).json()["access"]

    assert AccessToken(access_token)["role"] == "buyer"


def test_access_token_cannot_renew_itself():
    assert post_refresh(start_session(user=BuyerFactory()).access).status_code == 401


@pytest.mark.parametrize(
    ("user_factory", "idle_days", "expected_status"),
    [(BuyerFactory, 179, 200), (BuyerFactory, 180, 401), (GuestFactory, 3000, 200)],
)
def test_only_a_full_account_has_an_idle_timeout(
    advance_clock, user_factory, idle_days, expected_status
):
    credentials = start_session(user=user_factory())

    advance_clock(days=idle_days)

    assert post_refresh(credentials.refresh).status_code == expected_status


def test_refresh_restarts_the_idle_timeout(advance_clock):
    credentials = start_session(user=BuyerFactory())
    advance_clock(days=100)

    post_refresh(credentials.refresh)
    advance_clock(days=100)

    assert post_refresh(credentials.refresh).status_code == 200


def test_logout_ends_only_that_session():
    user = BuyerFactory()
    phone, tablet = start_session(user=user), start_session(user=user)

    create_client().post("/auth/logout", {"refresh": phone.refresh})

    assert fetch_account(phone.access).status_code == 401
    assert fetch_account(tablet.access).status_code == 200


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(0, 1), (180, 0)])
@pytest.mark.parametrize("model", [DeviceSession, QuotaUsage, VerificationCode])
def test_cleanup_deletes_only_expired_rows(advance_clock, model, elapsed_days, expected_count):
    start_session(user=BuyerFactory())
    request_code("robin@example.com")
    advance_clock(days=elapsed_days)

    delete_expired_auth_records()

    assert model.objects.count() == expected_count

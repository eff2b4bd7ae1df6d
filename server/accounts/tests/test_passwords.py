import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import PASSWORD, BuyerFactory
from accounts.tests.mailed_codes import read_code, request_code
from core.tests.responses import get_field_error_codes, get_refusal

pytestmark = pytest.mark.django_db

NEW_PASSWORD = "a-brand-new-passphrase"


def post_login(email, password=PASSWORD):
    return create_client().post("/auth/login", {"email": email, "password": password})


def post_reset(email):
    body = {"email": email, "code": read_code(), "password": NEW_PASSWORD}
    return create_client().post("/auth/password-reset", body)


def test_login_ignores_the_case_of_the_address():
    user = BuyerFactory(email="robin@example.com")

    assert post_login("Robin@EXAMPLE.com").json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize("email", ["known@example.com", "suspended@example.com", "new@example.com"])
def test_wrong_password_is_the_same_field_error_for_any_address(email):
    BuyerFactory(email="known@example.com")
    BuyerFactory(email="suspended@example.com", is_active=False)

    response = post_login(email, "wrong-password")

    assert response.status_code == 400
    assert get_field_error_codes(response) == {"password": "credentials_incorrect"}


def test_suspended_user_with_the_correct_password_gets_403():
    response = post_login(BuyerFactory(is_active=False).email)

    assert get_refusal(response) == (403, "account_suspended")


@pytest.mark.parametrize(
    ("subject", "second_email", "expected_status"),
    [
        ("user", "FIRST@example.com", 429),
        ("user", "second@example.com", 400),
        ("ip", "second@example.com", 429),
    ],
)
def test_login_is_throttled(settings, subject, second_email, expected_status):
    settings.THROTTLE_RATES = {"login": {subject: "1/min"}}
    post_login("first@example.com")

    assert post_login(second_email).status_code == expected_status


@pytest.mark.parametrize("body", ["[]", "{", '{"email": 1}', '{"email": "\\ud800"}'])
def test_malformed_login_returns_400(body):
    response = create_client().post("/auth/login", body, content_type="application/json")

    assert response.status_code == 400


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 400)])
def test_reset_replaces_the_password(password, expected_status):
    email = BuyerFactory().email
    request_code(email, "password_reset")

    post_reset(email)

    assert post_login(email, password).status_code == expected_status


def test_reset_ends_earlier_sessions():
    user = BuyerFactory()
    other_device = create_client(user)
    request_code(user.email, "password_reset")

    post_reset(user.email)

    assert other_device.get("/account").status_code == 401


def test_reset_code_works_once():
    email = BuyerFactory().email
    request_code(email, "password_reset")
    post_reset(email)

    assert get_field_error_codes(post_reset(email)) == {"code": "code_expired"}


def test_reset_does_not_sign_in_a_suspended_user():
    email = BuyerFactory(is_active=False).email
    request_code(email, "password_reset")

    assert post_reset(email).status_code == 403

import pytest

from accounts.models import User
from accounts.tests.factories import BuyerFactory
from accounts.tests.mailed_codes import build_wrong_code, read_code, request_code

pytestmark = pytest.mark.django_db

EMAIL = "robin@example.com"


@pytest.fixture(autouse=True)
def user():
    return BuyerFactory(email=EMAIL)


@pytest.fixture
def request_deletion(client, run_commit_callbacks):
    def post_email(email):
        with run_commit_callbacks():
            return client.post("/delete-account", {"email": email})

    return post_email


def confirm_deletion(client, code):
    return client.post("/delete-account/confirm", {"email": EMAIL, "code": code})


def test_page_says_that_reviews_stay(client):
    assert "Former user" in client.get("/delete-account").text


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_any_address_leads_to_the_code_form(request_deletion, email):
    assert "Six-digit code" in request_deletion(email).text


def test_mailed_code_deletes_the_account(client, request_deletion):
    request_deletion("Robin@Example.com")

    response = confirm_deletion(client, read_code())

    assert "Your account is deleted" in response.text
    assert User.objects.count() == 0


def test_wrong_code_keeps_the_account(client, request_deletion):
    request_deletion(EMAIL)

    response = confirm_deletion(client, build_wrong_code(read_code()))

    assert "That code is wrong or has expired." in response.text
    assert User.objects.count() == 1


def test_password_reset_code_does_not_delete_the_account(client):
    request_code(EMAIL, "password_reset")

    confirm_deletion(client, read_code())

    assert User.objects.count() == 1


def test_requests_are_limited_per_ip_address(request_deletion, mailoutbox):
    responses = [request_deletion(f"user{index}@example.com") for index in range(21)]

    assert "too many tries for today" in responses[-1].text
    assert len(mailoutbox) == 20


def test_markup_in_the_address_is_escaped(request_deletion):
    assert "&lt;b&gt;robin" in request_deletion("<b>robin").text

import pytest

from accounts.tests.factories import PASSWORD, BuyerFactory

pytestmark = pytest.mark.django_db


def post_login(client, password):
    return client.post("/admin/login/", {"username": "Staff@example.com", "password": password})


@pytest.fixture(autouse=True)
def staff_user():
    return BuyerFactory(email="staff@example.com", is_staff=True)


def test_staff_member_signs_in(client):
    post_login(client, PASSWORD)

    assert client.get("/admin/").status_code == 200


@pytest.mark.parametrize("limit", ["MAX_LOGINS_PER_IP_PER_DAY", "MAX_LOGINS_PER_EMAIL_PER_DAY"])
def test_attempt_past_the_limit_is_refused(client, monkeypatch, limit):
    monkeypatch.setattr(f"account_moderation.forms.{limit}", 1)
    post_login(client, "wrong-password")

    assert "Too many attempts today." in post_login(client, PASSWORD).text

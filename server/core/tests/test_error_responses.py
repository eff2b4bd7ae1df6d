import pytest

from accounts.tests.clients import create_client

pytestmark = pytest.mark.django_db


def test_missing_token_returns_the_error_body():
    response = create_client().get("/account")

    assert response.status_code == 401
    assert response.json() == {
        "code": "not_authenticated",
        "message": "Authentication credentials were not provided.",
        "fieldErrors": {},
    }


def test_validation_error_names_the_field():
    response = create_client().post("/auth/refresh", {})

    assert response.json() == {
        "code": "validation_error",
        "message": "refresh: This field is required.",
        "fieldErrors": {"refresh": [{"code": "required", "message": "This field is required."}]},
    }


def test_oversized_json_returns_413():
    response = create_client().post("/auth/refresh", {"refresh": "x" * 256 * 1024})

    assert response.status_code == 413
    assert response.json()["message"] == "The JSON body exceeds 262144 bytes."

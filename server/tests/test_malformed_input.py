"""Tries unusual values in every query parameter and body field that openapi.yaml declares."""

from base64 import b64encode

import pytest

from tests.support.calls import encode_text_values, send_edited_field, send_field_value
from tests.support.openapi import list_input_fields

pytestmark = pytest.mark.django_db

CHARACTERS = [
    pytest.param("🏠", id="emoji"),
    pytest.param("\x00", id="NUL"),
    pytest.param("\ud83c", id="lone surrogate"),
]
STRING_FIELDS = list_input_fields("string")
# The server issues cursors and refresh tokens, and refuses a damaged one without a field error.
TEXT_FIELDS = [item for item in STRING_FIELDS if item[1] not in {"cursor", "refresh"}]
PAGED_OPERATIONS = [operation for operation, field in STRING_FIELDS if field == "cursor"]
# The nearby list pages by offset alone.
POSITION_PAGED_OPERATIONS = [item for item in PAGED_OPERATIONS if item != "GET /properties/nearby"]


def list_refused_fields(response):
    """Return each refused field. A comma-separated parameter is named without the item's index."""
    return [field.replace("ids.0", "ids") for field in response.json()["fieldErrors"]]


@pytest.mark.parametrize("character", CHARACTERS)
@pytest.mark.parametrize(("operation", "field"), TEXT_FIELDS)
def test_unusual_character_is_accepted_or_its_field_is_named(dataset, operation, field, character):
    response = send_edited_field(dataset, operation, field, lambda text: text + character)

    assert response.status_code < 300 or list_refused_fields(response) == [field]


@pytest.mark.parametrize("value", [float("nan"), float("inf")])
@pytest.mark.parametrize(("operation", "field"), list_input_fields("number", "integer"))
def test_non_finite_number_is_refused(dataset, operation, field, value):
    response = send_field_value(dataset, operation, field, value)

    assert list_refused_fields(response) == [field]


@pytest.mark.parametrize("character", CHARACTERS)
@pytest.mark.parametrize("operation", ["POST /auth/refresh", "POST /auth/logout"])
def test_malformed_refresh_token_is_refused(dataset, operation, character):
    response = send_edited_field(dataset, operation, "refresh", lambda token: character + token)

    assert response.json()["code"] in {"token_invalid", "validation_error"}


@pytest.mark.parametrize(
    "cursor",
    [
        pytest.param("🏠\x00\ud83c:🏠", id="not Base64"),
        pytest.param(b64encode(b"o=-1").decode(), id="negative offset"),
    ],
)
@pytest.mark.parametrize("operation", PAGED_OPERATIONS)
def test_malformed_cursor_is_refused(dataset, operation, cursor):
    response = send_field_value(dataset, operation, "cursor", cursor)

    assert (response.status_code, response.json().get("message")) == (404, "Invalid cursor")


@pytest.mark.parametrize("operation", POSITION_PAGED_OPERATIONS)
def test_cursor_with_a_position_of_another_type_is_refused(dataset, operation):
    response = send_field_value(dataset, operation, "cursor", b64encode(b"p=text").decode())

    assert (response.status_code, response.json().get("message")) == (404, "Invalid cursor")


@pytest.mark.parametrize("character", CHARACTERS)
@pytest.mark.parametrize(
    ("path", "field"),
    [
        ("/delete-account", "email"),
        ("/delete-account/confirm", "code"),
        ("/admin/login/", "username"),
        ("/admin/login/", "password"),
    ],
)
def test_web_form_with_an_unusual_character_is_shown_again(client, path, field, character):
    form = {"email": "a@example.com", "code": "1", "username": "a@example.com", "password": "a"}
    form[field] = character + form[field]

    response = client.post(path, encode_text_values(form))

    assert not response.context["form"].is_valid()


@pytest.mark.parametrize("encoded_character", ["%F0%9F%8F%A0", "%00", "%ED%A0%BC"])
@pytest.mark.parametrize("path", ["/share/", "/shares/", "/reviews/"])
def test_unusual_character_in_a_path_returns_404(client, path, encoded_character):
    assert client.get(path + encoded_character).status_code == 404

"""The edges of the limits that the tests of each app do not reach."""

import json
from uuid import uuid4

import pytest

from accounts.tests.clients import create_client
from tests.support.calls import send_field_value, send_request

pytestmark = pytest.mark.django_db

TEXT_LIMITS = [
    ("PATCH /account", "displayName", 60),
    ("PATCH /account", "agentProfile.licenceNumber", 30),
    ("PATCH /account", "agentProfile.brokerage", 80),
    ("POST /auth/register", "password", 128),
    ("GET /geo/search", "q", 200),
    ("GET /requests/agents", "q", 200),
    ("POST /properties", "address", 200),
    ("POST /photos", "caption", 200),
    ("POST /visits", "photoLabels.0.caption", 200),
    ("POST /requests/{requestId}/answer", "answer", 2000),
]


@pytest.fixture
def put_order(dataset):
    """Sends a string unchanged as the JSON body of PUT /visits/order."""
    client = create_client(dataset.users["owner"])
    return lambda body: client.put("/visits/order", body, content_type="application/json")


def build_text(code_point_count):
    return "Elm".ljust(code_point_count, "🏠")


@pytest.mark.parametrize(("operation", "field", "limit"), TEXT_LIMITS)
def test_text_at_its_limit_is_accepted(dataset, operation, field, limit):
    response = send_field_value(dataset, operation, field, build_text(limit))

    assert response.status_code in {200, 201}


@pytest.mark.parametrize(("operation", "field", "limit"), TEXT_LIMITS)
def test_refusal_of_longer_text_names_the_field_and_limit(dataset, operation, field, limit):
    response = send_field_value(dataset, operation, field, build_text(limit + 1))

    [error] = response.json()["fieldErrors"][field]
    assert error["message"] == f"Ensure this field has no more than {limit} characters."


def test_review_body_of_20_characters_is_accepted(dataset):
    response = send_field_value(dataset, "POST /reviews", "body", build_text(20))

    assert response.status_code == 201


@pytest.mark.parametrize(("byte_count", "expected_status"), [(262_144, 204), (262_145, 413)])
def test_json_body_is_limited_to_256_kilobytes(put_order, byte_count, expected_status):
    response = put_order('{"visitIds": []}'.ljust(byte_count))

    assert response.status_code == expected_status


@pytest.mark.parametrize(("prefix", "suffix"), [("[", "]"), ('{"a":', "}")])
@pytest.mark.parametrize(
    ("depth", "expected_status"), [(16, 204), (17, 400), (700, 400), (40_000, 400)]
)
def test_json_nesting_is_limited_to_16_levels(put_order, prefix, suffix, depth, expected_status):
    nested_value = prefix * (depth - 1) + "0" + suffix * (depth - 1)

    response = put_order(f'{{"visitIds": [], "unknown": {nested_value}}}')

    assert response.status_code == expected_status


def test_json_array_of_2000_items_is_accepted(put_order):
    response = put_order(json.dumps({"visitIds": [str(uuid4())] * 2000}))

    assert response.status_code == 204


@pytest.mark.parametrize("item_count", [2001, 60_000])
def test_longer_json_array_gets_one_error_for_all_items(put_order, item_count):
    response = put_order(json.dumps({"visitIds": [""] * item_count}))

    assert len(response.content) < 200
    assert response.json()["message"] == "A JSON array exceeds 2000 items."


@pytest.mark.parametrize(
    "body",
    [b"\xff", "null", "[]", '"text"', '{"visitIds": [', "9" * 5000],
    ids=["not UTF-8", "null", "array", "string", "truncated", "5000 digits"],
)
def test_body_that_is_not_a_json_object_returns_400(put_order, body):
    assert put_order(body).status_code == 400


@pytest.mark.parametrize("subject", ["user", "ip"])
@pytest.mark.parametrize(
    ("operation", "scope"),
    [
        ("POST /auth/code", "code"),
        ("POST /auth/register", "login"),
        ("POST /auth/password-reset", "login"),
        ("POST /partnership/invitation/preview", "invitation_code"),
        ("POST /partnership/invitation/accept", "invitation_code"),
        ("GET /geo/reverse", "search"),
        ("GET /agents", "search"),
        ("GET /requests/agents", "search"),
        ("POST /photos", "photo_upload"),
    ],
)
def test_request_past_the_rate_is_throttled(dataset, settings, operation, scope, subject):
    settings.THROTTLE_RATES = {scope: {subject: settings.THROTTLE_RATES[scope][subject]}}
    settings.THROTTLE_RATE_OVERRIDE = "1/hour"

    responses = [send_request(dataset, operation, "owner") for _ in range(2)]

    assert [response.status_code == 429 for response in responses] == [False, True]

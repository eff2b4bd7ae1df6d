from functools import partial

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import GuestFactory
from core.tests.concurrency import run_concurrently
from core.tests.responses import get_field_error_codes
from geocoding.tests.factories import create_addresses, create_postcode
from properties.models import Property
from properties.tests.factories import PropertyFactory

BODY = {"address": "710 Ashbury St", "lat": 37.7684, "lng": -122.4463}


def test_property_stores_the_standard_spelling(guest_client):
    response = guest_client.post("/properties", {**BODY, "address": "710 ashbury street apt 2b"})

    assert (response.json()["address"], response.json()["unit"]) == ("710 Ashbury St", "2B")


def test_unindexed_coordinates_are_rounded(guest_client):
    response = guest_client.post("/properties", {**BODY, "lat": 37.768449, "lng": -122.446312})

    assert (response.json()["lat"], response.json()["lng"]) == (37.7684, -122.4463)


def test_new_and_existing_properties_get_the_same_response(guest_client):
    first_response = guest_client.post("/properties", BODY)

    second_response = create_client(GuestFactory()).post("/properties", BODY)

    assert (first_response.status_code, second_response.status_code) == (200, 200)
    assert first_response.content == second_response.content


def test_response_has_no_creator_or_creation_time(guest_client):
    response = guest_client.post("/properties", BODY)

    assert [key for key in response.json() if key.startswith("created")] == []


@pytest.mark.parametrize(
    "changes",
    [
        {"address": "710 ASHBURY STREET"},
        {"address": "710 Ashbury St."},
        {"unit": "Apt 2"},
        {"lat": 37.7697},
    ],
    ids=["spelling", "punctuation", "unit designator", "145 m away"],
)
def test_same_address_returns_the_existing_property(guest_client, changes):
    existing_property = PropertyFactory(**BODY, unit="2")

    response = guest_client.post("/properties", {**BODY, "unit": "2", **changes})

    assert response.json()["id"] == str(existing_property.id)


def test_indexed_address_typed_from_625_meters_away_returns_the_existing_property(guest_client):
    create_postcode()
    create_addresses("710 Ashbury St", lat=37.7684, lng=-122.4463)
    existing_property = PropertyFactory(**BODY)

    response = guest_client.post("/properties", {**BODY, "lat": 37.774})

    assert response.json()["id"] == str(existing_property.id)


@pytest.mark.parametrize(
    "changes",
    [
        {"address": "712 Ashbury St"},
        {"address": "710A Ashbury St"},
        {"unit": "2"},
        {"lat": 37.7698},
    ],
    ids=["number", "lettered number", "unit", "156 m away"],
)
def test_different_address_creates_another_property(guest_client, changes):
    PropertyFactory(**BODY)

    guest_client.post("/properties", {**BODY, **changes})

    assert Property.objects.count() == 2


def test_house_number_and_street_number_are_compared_separately(guest_client):
    PropertyFactory(**{**BODY, "address": "1 23rd St"})

    response = guest_client.post("/properties", {**BODY, "address": "12 3rd St"})

    assert response.json()["address"] == "12 3rd St"


@pytest.mark.django_db(transaction=True)
def test_simultaneous_requests_create_one_property():
    clients = [create_client(guest) for guest in GuestFactory.create_batch(8)]

    responses = run_concurrently([partial(client.post, "/properties", BODY) for client in clients])

    assert {response.json()["id"] for response in responses} == {str(Property.objects.get().id)}


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("address", "  ", "blank"),
        ("address", "710", "street_required"),
        ("address", "a" * 201, "max_length"),
        ("unit", "1" * 21, "max_length"),
        ("lat", 91, "max_value"),
        ("lng", "NaN", "invalid"),
    ],
)
def test_invalid_field_is_named(guest_client, field_name, value, expected_code):
    response = guest_client.post("/properties", {**BODY, field_name: value})

    assert get_field_error_codes(response) == {field_name: expected_code}


@pytest.mark.django_db
def test_request_without_a_token_returns_401():
    response = create_client().post("/properties", BODY)

    assert response.status_code == 401

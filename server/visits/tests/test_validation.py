import json

import pytest

from core.tests.responses import get_field_error_codes
from properties.tests.factories import PropertyFactory
from visits.models import Visit
from visits.tests.calls import build_mutation
from visits.tests.factories import VisitFactory


@pytest.mark.parametrize(
    ("note", "expected"),
    [
        ("", ""),
        (" \n\t", " \n\t"),
        ("a\x00b", "ab"),
        ("a\ud83cb", "ab"),
        ("🏠" * 5000, "🏠" * 5000),
    ],
    ids=["empty", "whitespace", "NUL", "lone surrogate", "5000 emoji"],
)
def test_note_is_accepted(buyer_client, note, expected):
    body = json.dumps(build_mutation(note=note))

    response = buyer_client.post("/visits", body, content_type="application/json")

    assert response.json()["note"] == expected


def test_omitted_listing_attributes_are_empty(buyer_client):
    attributes = {"price": 1_290_000, "bathroomCount": 1.75, "url": "https://example.com/1428"}

    response = buyer_client.post("/visits", build_mutation(listingAttributes=attributes))

    assert response.json()["listingAttributes"] == {
        **attributes,
        "bedroomCount": None,
        "squareFeet": None,
        "monthlyHoaDues": None,
    }


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"note": "🏠" * 5001}, {"note": "max_length"}),
        ({"scores": {"light": 6}}, {"scores.light": "max_value"}),
        ({"overallOverride": 0}, {"overallOverride": "min_value"}),
        ({"status": "bought"}, {"status": "invalid_choice"}),
        ({"visitedOn": "2027-02-30"}, {"visitedOn": "invalid"}),
    ],
)
def test_invalid_field_is_named(buyer_client, fields, expected):
    response = buyer_client.post("/visits", build_mutation(**fields))

    assert get_field_error_codes(response) == expected


@pytest.mark.parametrize(
    ("name", "value", "expected_code"),
    [
        ("url", "javascript:alert(1)", "invalid"),
        ("url", "ftp://example.com", "invalid"),
        ("price", -1, "min_value"),
        ("price", 1_000_000_001, "max_value"),
        ("bathroomCount", "NaN", "invalid"),
    ],
)
def test_invalid_listing_attribute_is_named(buyer_client, name, value, expected_code):
    response = buyer_client.post("/visits", build_mutation(listingAttributes={name: value}))

    assert get_field_error_codes(response) == {f"listingAttributes.{name}": expected_code}


def test_visit_1000_is_the_last_one_accepted(buyer_client, buyer):
    target_property = PropertyFactory()
    Visit.objects.bulk_create(
        VisitFactory.build(user=buyer, property=target_property, rank=rank)
        for rank in range(1, 1000)
    )

    last_response = buyer_client.post("/visits", build_mutation())
    excess_response = buyer_client.post("/visits", build_mutation())

    assert last_response.json()["rank"] == 1000
    assert excess_response.json()["code"] == "visit_limit"

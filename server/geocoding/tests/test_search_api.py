import pytest

from accounts.tests.clients import create_client
from core.tests.responses import get_field_error_codes
from geocoding.tests.factories import create_addresses


def test_search_returns_every_field(search_results):
    create_addresses("710 Ashbury St")

    assert search_results("710 ashbury") == [
        {
            "resultType": "address",
            "address": "710 Ashbury St",
            "unit": "",
            "city": "San Francisco",
            "region": "CA",
            "postcode": "94117",
            "lat": 37.77,
            "lng": -122.447,
            "placeRef": "e2161c1b6e72112d566b9fdd",
        }
    ]


@pytest.mark.parametrize("text", ["", " ", ",,,", "#", "%", "日本", "½", "' OR 1=1 --", "a " * 100])
def test_text_without_an_address_gives_no_results(search_results, text):
    create_addresses("710 Ashbury St")

    assert search_results(text, lat=37.77, lng=-122.447) == []


def test_text_over_200_characters_returns_400(buyer_client):
    response = buyer_client.get("/geo/search", {"q": "a" * 201})

    assert get_field_error_codes(response) == {"q": "max_length"}


@pytest.mark.parametrize("path", ["/geo/search?q=a", "/geo/reverse?lat=1&lng=1"])
def test_request_without_a_token_returns_401(path):
    assert create_client().get(path).status_code == 401


@pytest.mark.parametrize(
    ("text", "expected_query_count"),
    [
        ("710 ashb", 2),
        ("710 Ashbury St, San Francisco, CA 94117", 2),
        ("711 ashbury st", 3),
        ("ashbury", 3),
        ("710 ashbry st", 5),
    ],
)
def test_query_count_including_authentication(
    search_results, django_assert_num_queries, text, expected_query_count
):
    create_addresses("710 Ashbury St", "710 Ashbury Ter")

    with django_assert_num_queries(expected_query_count):
        search_results(text, lat=37.77, lng=-122.447)

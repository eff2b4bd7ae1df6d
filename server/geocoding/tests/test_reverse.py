import pytest

from geocoding.tests.factories import BURLINGTON, create_addresses, create_postcode


def get_results(client):
    return client.get("/geo/reverse", {"lat": 37.77, "lng": -122.447}).json()["results"]


def test_addresses_within_50_meters_are_listed_nearest_first(buyer_client):
    create_addresses("1 Page St", lat=37.7703)  # 33 m
    create_addresses("2 Page St", lng=-122.44735)  # 31 m, though further in degrees
    create_addresses("3 Page St", lat=37.77046)  # 51 m

    assert [result["address"] for result in get_results(buyer_client)] == ["2 Page St", "1 Page St"]


def test_point_without_an_address_gives_the_nearest_postcode_with_street_delivery(buyer_client):
    create_postcode(lat=37.78)
    create_postcode(postcode="94188", has_street_delivery=False)
    create_postcode(BURLINGTON)

    assert get_results(buyer_client) == [
        {
            "resultType": "postcode",
            "address": "",
            "unit": "",
            "city": "San Francisco",
            "region": "CA",
            "postcode": "94117",
            "lat": 37.77,
            "lng": -122.447,
            "placeRef": None,
        }
    ]


def test_postcode_of_a_nearby_address_overrides_the_nearest_centroid(buyer_client):
    create_postcode()
    create_addresses("1 Page St", lat=37.771, postcode="94114")

    [result] = get_results(buyer_client)

    assert (result["resultType"], result["postcode"]) == ("postcode", "94114")


def test_empty_index_gives_no_results(buyer_client):
    assert get_results(buyer_client) == []


@pytest.mark.parametrize(
    ("field", "value"),
    [("lat", "nan"), ("lat", "90"), ("lat", "north"), ("lng", "inf"), ("lng", "-180.1")],
)
def test_invalid_coordinate_returns_400(buyer_client, field, value):
    response = buyer_client.get("/geo/reverse", {"lat": 1, "lng": 1, field: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, [field])


def test_query_count_is_constant(buyer_client, django_assert_num_queries):
    create_addresses("1 Page St", "2 Page St", "3 Page St")

    with django_assert_num_queries(2):
        get_results(buyer_client)

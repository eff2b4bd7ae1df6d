import pytest

from geocoding.tests.factories import BURLINGTON, create_addresses, create_city, create_postcode


@pytest.fixture(autouse=True)
def create_index(db):
    create_city("Portland", "OR", 45.52, -122.68, population=650_000)
    create_city("Portland", "ME", 43.66, -70.26, population=67_000)
    create_city("St. Louis", "MO", 38.63, -90.2, population=300_000)
    create_city("San Jose", "CA", 37.34, -121.89, population=1_000_000)
    create_city("Hartford", "CT", 41.76, -72.69, population=120_000)
    create_postcode(BURLINGTON)


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("portl", "Portland, OR"),
        ("portland me", "Portland, ME"),
        ("Portland, Maine", "Portland, ME"),
        ("protland", "Portland, OR"),
        ("saint louis", "St. Louis, MO"),
        ("San José", "San Jose, CA"),
        ("san joes", "San Jose, CA"),
        ("hartford ct", "Hartford, CT"),
        ("missouri", "St. Louis, MO"),
    ],
)
def test_search_finds_a_city(search_labels, text, expected_label):
    assert search_labels(text)[0] == expected_label


def test_nearby_city_comes_before_a_larger_one(search_labels):
    assert search_labels("portland", lat=43.7, lng=-70.3) == ["Portland, ME", "Portland, OR"]


def test_nearby_street_comes_before_a_partly_typed_distant_city(search_labels):
    create_addresses("1 Hartford St")

    labels = search_labels("hartf", lat=37.77, lng=-122.44)

    assert labels == ["Hartford St, San Francisco", "Hartford, CT"]


@pytest.mark.parametrize("text", ["05401", "05401-1234", "054", "9 Unindexed Rd, VT 05401"])
def test_search_finds_a_zip_code(search_results, text):
    [result] = search_results(text)

    assert (result["resultType"], result["postcode"]) == ("postcode", "05401")

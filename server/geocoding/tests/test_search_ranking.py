import pytest

from geocoding.tests.factories import (
    BURLINGTON,
    CLARKSTON,
    QUEENS,
    SOUTH_BURLINGTON,
    create_addresses,
    create_city,
)

NEAR_SAN_FRANCISCO = {"lat": 37.78, "lng": -122.44}
NEAR_BURLINGTON = {"lat": 44.48, "lng": -73.21}


def create_nearby_main_streets():
    """Index more Main Streets in San Francisco than one search reads."""
    for postcode in range(94100, 94130):
        create_addresses("10 Main St", postcode=str(postcode))


def test_exact_number_comes_before_lettered_number(search_labels):
    create_addresses("83A Page St", "83 Page St", "830 Page St")

    assert search_labels("83 page") == ["83 Page St, San Francisco", "83A Page St, San Francisco"]


@pytest.mark.parametrize("text", ["85 page st", "8 page st", "83b page st", "85 paeg st"])
def test_unknown_number_gives_its_street(search_results, text):
    create_addresses("83 Page St", "83A Page St")

    [result] = search_results(text)

    assert (result["resultType"], result["address"]) == ("street", "Page St")


def test_unknown_number_does_not_give_an_address_on_a_similar_street(search_labels):
    create_addresses("2 Hill St", "10 Mill St", "10 Hill Farm St", "10 N Hill St")

    assert search_labels("10 hill st") == ["Hill St, San Francisco"]


def test_unknown_number_does_not_give_an_address_in_the_next_city(search_labels):
    create_addresses("2 Main St", locality=BURLINGTON)
    create_addresses("10 Main St", locality=SOUTH_BURLINGTON)

    assert search_labels("10 main st burlington vt") == ["Main St, Burlington"]


def test_grid_address_does_not_match_swapped_directionals(search_labels):
    create_addresses("148 S 100 E", locality=CLARKSTON)

    assert search_labels("148 e 100 s") == []


def test_nearby_street_comes_before_a_distant_address(search_labels):
    create_addresses("2 Main St")
    create_addresses("10 Main St", locality=BURLINGTON)

    labels = search_labels("10 main st", **NEAR_SAN_FRANCISCO)

    assert labels == ["Main St, San Francisco", "10 Main St, Burlington"]


def test_house_near_the_map_comes_first(search_labels):
    create_addresses("10 Main St")
    create_addresses("10 Main St", locality=BURLINGTON)

    labels = search_labels("10 main", **NEAR_BURLINGTON)

    assert labels == ["10 Main St, Burlington", "10 Main St, San Francisco"]


@pytest.mark.parametrize("locality_text", ["burlington", "burl", "vermont", "05401"])
def test_typed_locality_has_priority_over_distance(search_labels, locality_text):
    create_addresses("10 Main St", locality=BURLINGTON)
    create_nearby_main_streets()

    labels = search_labels(f"10 main st {locality_text}", **NEAR_SAN_FRANCISCO)

    assert labels == ["10 Main St, Burlington"]


def test_typed_directional_has_priority_over_distance(search_labels):
    create_addresses("10 N Main St", locality=BURLINGTON)
    create_nearby_main_streets()

    assert search_labels("north main", **NEAR_SAN_FRANCISCO) == ["N Main St, Burlington"]


@pytest.mark.parametrize("text", ["40", "40 s", "40 sou", "40 south"])
def test_house_near_the_map_is_found_before_its_name_is_typed(search_labels, text):
    create_addresses("40 S Van Ness Ave")

    assert search_labels(text, **NEAR_SAN_FRANCISCO) == ["40 S Van Ness Ave, San Francisco"]


def test_postal_city_finds_an_address_indexed_under_another_city(search_labels):
    create_addresses("52-22 Roosevelt Ave", locality=QUEENS)
    create_city("Flushing", "NY", 40.767, -73.833, postcodes=["11377"])

    assert search_labels("52-22 Roosevelt Ave, Flushing, NY") == ["52-22 Roosevelt Ave, Queens"]


@pytest.mark.parametrize("text", ["710 Ashbury St, Chicago, IL", "710 ashbury st chicago"])
def test_address_in_a_city_without_addresses_gives_that_city(search_labels, text):
    create_addresses("710 Ashbury St")
    create_city("Chicago", "IL", 41.85, -87.65)

    assert search_labels(text) == ["Chicago, IL"]


def test_street_in_two_zip_codes_is_listed_once(search_labels):
    create_addresses("1 Market St", postcode="94105")
    create_addresses("2000 Market St", postcode="94114")

    assert search_labels("market") == ["Market St, San Francisco"]

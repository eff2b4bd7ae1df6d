import pytest
from rest_framework.exceptions import ValidationError

from geocoding.resolution import ResolvedAddress, resolve_address
from geocoding.tests.factories import BURLINGTON, create_addresses, create_city, create_postcode

pytestmark = pytest.mark.django_db

POINT = {"lat": 37.770449, "lng": -122.447051}


@pytest.mark.parametrize(
    ("address", "expected_address"),
    [
        ("12 ELM STREET", "12 Elm St"),
        ("12 north third avenue", "12 N 3rd Ave"),
        ("12 north street", "12 North St"),
        ("12 south park", "12 South Park"),
        ("12 k street n.w.", "12 K St NW"),
        ("12 oak st ne", "12 Oak St NE"),
        ("12 oak ct", "12 Oak Ct"),
        ("12 george washington", "12 George Washington"),
        ("12b saint mary's court", "12B St Mary's Ct"),
        ("12½ o'farrell st", "12 1/2 O'Farrell St"),
        ("12 can\N{COMBINING TILDE}ada road", "12 Cañada Rd"),
        ("12 mcallister st.", "12 McAllister St"),
        ("52-22 134 street", "52-22 134th St"),
        ("148 east 100 south", "148 E 100 S"),
        ("12 us route 7a", "12 US Route 7A"),
        ("12 scotts lndg", "12 Scotts Landing"),
        ("12 avenue of the palms", "12 Avenue of the Palms"),
        ("old mill road", "Old Mill Rd"),
        ("12 elm st san francisco", "12 Elm St"),
        ("12 elm san francisco ca", "12 Elm"),
        ("12 elm st smallville ks 66002", "12 Elm St"),
        ("12 Elm St, Apt 4, San Francisco, CA 94117", "12 Elm St"),
        ("12 Elm St, the one Dana liked", "12 Elm St"),
        ("12 Elm St (the one Dana liked)", "12 Elm St"),
    ],
)
def test_street_line_is_standardized(address, expected_address):
    create_postcode()

    assert resolve_address(address=address, **POINT).address == expected_address


@pytest.mark.parametrize(
    ("unit", "expected_unit"),
    [
        ("Apt. 2-b", "2B"),
        ("#02B", "2B"),
        ("unit 2 b", "2B"),
        ("b-12", "B12"),
        ("rear", "REAR"),
        ("3rd floor", "FL 3"),
        ("Building 2, Apt 3", "BLDG 2 3"),
    ],
)
def test_unit_is_standardized(unit, expected_unit):
    assert resolve_address(address="12 Elm St", unit=unit, **POINT).unit == expected_unit


@pytest.mark.parametrize("address", ["12 Elm St #2b", "12 Elm St Apt 2 B", "12 Elm St 2B"])
def test_unit_is_taken_from_the_address(address):
    resolved = resolve_address(address=address, **POINT)

    assert (resolved.address, resolved.unit) == ("12 Elm St", "2B")


@pytest.mark.parametrize("address", ["40 south van ness avenue", "40 Van Ness", "40 s vanness ave"])
def test_indexed_address_supplies_spelling_coordinates_and_place_ref(search_results, address):
    create_addresses("40 S Van Ness Ave")
    [indexed] = search_results("40 van ness")

    assert resolve_address(address=address, **POINT) == ResolvedAddress(
        "40 S Van Ness Ave",
        "",
        "San Francisco",
        "CA",
        "94117",
        37.77,
        -122.447,
        indexed["placeRef"],
    )


@pytest.mark.parametrize("address", ["10a hill st", "10 mill st", "10 hill ct", "10 main st"])
def test_similar_or_ambiguous_address_is_not_the_indexed_one(address):
    create_addresses("10 Hill St", "10 N Main St", "10 S Main St")

    assert resolve_address(address=address, **POINT).place_ref is None


def test_distant_indexed_address_is_ignored():
    create_addresses("12 Elm St", locality=BURLINGTON)

    assert resolve_address(address="12 Elm St", **POINT).place_ref is None


@pytest.mark.parametrize(
    ("address", "indexed_fields", "expected_lat"),
    [
        ("850 clayton st", {"lat": 37.7648}, 37.7648),
        ("850 clayton st", {"lat": 37.726}, 37.726),
        ("850 clayton st", {"lat": 37.725}, 37.7704),
        ("850 clayton st", {"lat": 37.7648, "city": "Daly City"}, 37.7704),
        ("850 clayton", {"lat": 37.7648}, 37.7704),
    ],
    ids=["625 m away", "4.9 km away", "5.1 km away", "another city", "shortened name"],
)
def test_only_an_exact_address_in_the_same_city_matches_beyond_500_meters(
    address, indexed_fields, expected_lat
):
    create_postcode()
    create_addresses("850 Clayton St", **indexed_fields)

    assert resolve_address(address=address, **POINT).lat == expected_lat


def test_unindexed_address_gets_rounded_coordinates_and_the_nearest_locality():
    create_postcode()

    assert resolve_address(address="12 Elm St", **POINT) == ResolvedAddress(
        "12 Elm St", "", "San Francisco", "CA", "94117", 37.7704, -122.4471, None
    )


def test_typed_city_and_zip_code_replace_the_nearest_ones():
    create_postcode()
    create_postcode(city="Daly City", postcode="94014", lat=37.69)
    create_city("Colma", "CA", 37.68, -122.46)

    resolved = resolve_address(address="12 Elm St, Colma, CA 94014", **POINT)

    assert (resolved.city, resolved.postcode) == ("Colma", "94014")


def test_empty_index_gives_an_empty_locality():
    resolved = resolve_address(address="12 Elm St", **POINT)

    assert (resolved.city, resolved.region, resolved.postcode) == ("", "", "")


@pytest.mark.parametrize(
    ("fields", "expected_codes"),
    [
        ({"address": "12"}, {"address": "street_required"}),
        ({"address": "Apt 4, ..."}, {"address": "street_required"}),
        ({"address": "12 Elm St", "unit": "x" * 21}, {"unit": "max_length"}),
    ],
)
def test_unusable_input_is_a_field_error(fields, expected_codes):
    with pytest.raises(ValidationError) as error:
        resolve_address(**fields, **POINT)

    assert error.value.get_codes() == expected_codes

import pytest

from geocoding.tests.factories import BURLINGTON, CLARKSTON, QUEENS, create_addresses


@pytest.fixture(autouse=True)
def create_index(db):
    create_addresses("710 Ashbury St", "712 Ashbury St", "710 Haight St", "1 Market St")
    create_addresses("300 3rd St", "300 30th St", "300 21st Ave", "40 S Van Ness Ave", "5 Oak Ct")
    create_addresses("896 Steiner St", "896 1/2 Steiner St", "83A Page St", "83 Page St")
    create_addresses("20 St Charles Ave", "15 De Long St", "101 O'Farrell St", "9 McAllister St")
    create_addresses("88 Martin Luther King Dr", "60 Avenue D", "7 César Chávez St")
    create_addresses("52-22 Roosevelt Ave", "10-05 134th St", locality=QUEENS)
    create_addresses("148 E 100 S", "148 S 100 E", "30 W 12300 S", locality=CLARKSTON)
    create_addresses("2916 VT Route 22A", "12 North St", "4 Wood Lot Rd", locality=BURLINGTON)


@pytest.mark.parametrize(
    "text",
    [
        "710 ash",
        "710 ashbury",
        "710 ASHBURY STREET",
        "710 ashbury stre",
        "  710, Ashbury St. ",
        "710 ashbury st san fr",
        "710 ashbury 94117",
        "710 Ashbury St, San Francisco, California",
        "710 Ashbury St\nSan Francisco, CA 94117-1234, USA",
        "710 ashbury st apt",
        "For sale: $1,200,000 3 bd 2 ba 710 Ashbury St, San Francisco, CA 94117 | MLS 12345",
        "homes.example/710-Ashbury-St-San-Francisco-CA-94117/",
        "710 ashbury ave",
    ],
)
def test_search_finds_partial_complete_and_pasted_addresses(search_labels, text):
    assert search_labels(text) == ["710 Ashbury St, San Francisco"]


@pytest.mark.parametrize(
    ("text", "expected_address"),
    [
        ("300 third street", "300 3rd St"),
        ("300 03RD ST", "300 3rd St"),
        ("300 3r", "300 3rd St"),
        ("300 twenty-first avenue", "300 21st Ave"),
        ("40 south van ness", "40 S Van Ness Ave"),
        ("40 van ness", "40 S Van Ness Ave"),
        ("20 saint charles", "20 St Charles Ave"),
        ("896½ Steiner", "896 1/2 Steiner St"),
        ("896 1/2 steiner", "896 1/2 Steiner St"),
        ("83a page", "83A Page St"),
        ("83 A Page St", "83A Page St"),
        ("52-22 roosevelt", "52-22 Roosevelt Ave"),
        ("52 22 roosevelt", "52-22 Roosevelt Ave"),
        ("5222 roosevelt", "52-22 Roosevelt Ave"),
        ("10-05 134 street", "10-05 134th St"),
        ("148 east 100 south", "148 E 100 S"),
        ("148 S 100E, Clarkston, Utah", "148 S 100 E"),
        ("30 w 12300 south", "30 W 12300 S"),
        ("2916 state route 22a", "2916 VT Route 22A"),
        ("2916 VT-22A", "2916 VT Route 22A"),
        ("12 north st burlington", "12 North St"),
        ("60 avenue d san francisco", "60 Avenue D"),
        ("4 wood lot rd", "4 Wood Lot Rd"),
        ("5 oak ct", "5 Oak Ct"),
        ("15 delong", "15 De Long St"),
        ("9 mc allister", "9 McAllister St"),
        ("101 ofarrell", "101 O'Farrell St"),
        ("7 cesar chavez", "7 César Chávez St"),
        ("88 king", "88 Martin Luther King Dr"),
        ("88 MLK Dr", "88 Martin Luther King Dr"),
        ("One Market Street", "1 Market St"),
    ],
)
def test_search_accepts_other_spellings(search_results, text, expected_address):
    assert search_results(text)[0]["address"] == expected_address


@pytest.mark.parametrize(
    ("text", "expected_address"),
    [
        ("710 ashbry st", "710 Ashbury St"),
        ("710 sahbury st", "710 Ashbury St"),
        ("710 ashberry st", "710 Ashbury St"),
        ("710 ashbr", "710 Ashbury St"),
        ("710 ashbury stret san francisco", "710 Ashbury St"),
        ("710 ashbury st san fransisco ca", "710 Ashbury St"),
        ("5 oka ct", "5 Oak Ct"),
        ("300 thrid st", "300 3rd St"),
        ("40 suoth van ness ave", "40 S Van Ness Ave"),
    ],
)
def test_search_corrects_a_typo(search_results, text, expected_address):
    assert search_results(text)[0]["address"] == expected_address


@pytest.mark.parametrize(
    "text",
    [
        "710 Ashbury St #2b",
        "710 Ashbury St, Apt. 2-B, San Francisco",
        "Unit 2B, 710 Ashbury St",
        "710 ashbury st # apt 2b 94117",
    ],
)
def test_search_returns_the_typed_unit(search_results, text):
    [result] = search_results(text)

    assert (result["address"], result["unit"]) == ("710 Ashbury St", "2B")

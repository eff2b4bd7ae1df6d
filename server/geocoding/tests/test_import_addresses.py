import gzip
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from geocoding.models import Address, Postcode
from geocoding.tests.factories import BURLINGTON, create_postcode

# The importer writes from other threads, each with its own connection.
pytestmark = pytest.mark.django_db(transaction=True)

HEADER = "LON,LAT,NUMBER,STREET,UNIT,CITY,REGION,POSTCODE\n"
ROW = "-73.21,44.47,12,NORTH MAIN STREET,,BURLINGTON,VT,05401\n"
EXPECTED_ADDRESS = ("12", "N Main St", "Burlington", "VT", "05401", 44.47, -73.21)
EQUIVALENT_FILES = {
    "OpenAddresses": HEADER + ROW,
    "GeoJSON lines": (
        '{"properties": {"number": "12", "street": "N Main St", "city": null},'
        ' "geometry": {"type": "Point", "coordinates": [-73.21, 44.47]}}\n'
    ),
    "National Address Database": (
        "OID_,Add_Number,AddNo_Full,StNam_Full,Post_City,State,Zip_Code,Longitude,Latitude\n"
        "1,12,12,North Main Street,Not stated,VT,05401,-73.21,44.47\n"
    ),
    "byte-order mark": "\ufeff" + HEADER + ROW,
    "lowercase": (HEADER + ROW).lower(),
    "title and empty rows": f"Addresses, 2026\n\n{HEADER},,,,,,,\n{ROW}\n",
    "semicolons and decimal commas": (HEADER + ROW).replace(",", ";").replace(".", ","),
    "tabs and CRLF": (HEADER + ROW).replace(",", "\t").replace("\n", "\r\n"),
    "ZIP code without its zero": HEADER + ROW.replace("05401", "5401"),
    "typographic minus sign": HEADER + ROW.replace("-", "\N{MINUS SIGN}"),
    "ZIP+4": HEADER + ROW.replace("05401", "05401-1234"),
    "numbers with decimals": HEADER + ROW.replace(",12,", ",12.0,").replace("05401", "5401.0"),
    "no locality": "LON,LAT,NUMBER,STREET\n-73.21,44.47,12,N MAIN ST\n",
    "one row per unit": HEADER + ROW + ROW.replace(",,", ",APT 2,"),
}


@pytest.fixture
def import_file(tmp_path):
    create_postcode(BURLINGTON)

    def run_command(content, name="addresses.csv"):
        path = tmp_path / name
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        output = StringIO()
        call_command("import_addresses", path, stdout=output)
        return output.getvalue()

    return run_command


def list_addresses():
    columns = ("number", "street_name", "city", "region", "postcode", "lat", "lng")
    return list(Address.objects.values_list(*columns))


@pytest.mark.parametrize("content", EQUIVALENT_FILES.values(), ids=EQUIVALENT_FILES.keys())
def test_every_format_gives_the_same_address(import_file, content):
    import_file(content)

    assert list_addresses() == [EXPECTED_ADDRESS]


def test_gzipped_file_is_read(import_file):
    import_file(gzip.compress((HEADER + ROW).encode()), "addresses.csv.gz")

    assert list_addresses() == [EXPECTED_ADDRESS]


def test_second_import_adds_nothing(import_file):
    import_file(HEADER + ROW)

    output = import_file(HEADER + ROW)

    assert "0 added, 1 already indexed" in output


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        (",,14,MAIN ST", "latitude or longitude is not a number"),
        ("-73.21,nan,14,MAIN ST", "latitude or longitude is out of range"),
        ("44.47,-73.21,14,MAIN ST,,,VT,05401", "coordinates outside the United States"),
        ("-73.21,44.47,0,MAIN ST", "no house number"),
        ("-73.21,44.47,1-Sep,MAIN ST", "unrecognized house number"),
        ("-73.21,44.47,14,UNKNOWN", "no street name"),
        ("-73.21,44.47,14," + "A" * 101, "street or city longer than 100 characters"),
        ("-73.21,44.47,14,MAIN ST, REAR,,BURLINGTON,VT,05401", "malformed row"),
    ],
)
def test_skipped_row_is_counted_by_reason(import_file, row, expected_reason):
    assert f"1 skipped: {expected_reason}" in import_file(HEADER + ROW + row)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("", "The file is empty"),
        ("[]", "Expected a header with LON, LAT, NUMBER and STREET"),
        (HEADER, "No row holds a usable address"),
        (HEADER.replace("STREET", "ROAD") + ROW, "Missing column: STREET or StNam_Full"),
        ((HEADER + ROW).encode("utf-16"), "not UTF-8"),
        (HEADER + '-73.21,44.47,12,"MAIN ST\n' + ROW, "Line 3 is not valid CSV"),
        pytest.param("{" * 200_000, "A line exceeds 100000 characters", id="long line"),
    ],
)
def test_unreadable_file_error_names_the_cause(import_file, content, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        import_file(content)


def test_truncated_gzip_file_error_names_the_cause(import_file):
    with pytest.raises(CommandError, match="gzip data is damaged"):
        import_file(gzip.compress((HEADER + ROW).encode())[:-10], "addresses.csv.gz")


def test_batches_before_a_failure_stay_searchable(import_file, search_labels, monkeypatch):
    monkeypatch.setattr("geocoding.importing.importer.BATCH_SIZE", 1)

    with pytest.raises(CommandError):
        import_file(HEADER + ROW + '"unterminated')

    assert search_labels("12 main") == ["12 N Main St, Burlington"]


def test_import_requires_the_bundled_index(import_file):
    Postcode.objects.all().delete()

    with pytest.raises(CommandError, match="Run load_address_index first"):
        import_file(HEADER + ROW)

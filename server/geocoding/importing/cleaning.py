"""Validates a source record, and converts it to the index's standard spelling."""

import re
from functools import lru_cache

from geocoding.importing.postcode_lookup import PostcodeLookup
from geocoding.importing.readers import SourceRecord
from geocoding.services import AddressRow
from geocoding.spatial import MAX_LATITUDE
from geocoding.text.house_numbers import HouseNumber, split_house_number
from geocoding.text.spelling import standardize_city, standardize_street_name
from geocoding.text.states import STATE_CODES
from geocoding.text.words import NAME_CACHE_SIZE, build_street_key

MAX_NAME_LENGTH = 100
# What sources write for a missing name, in standard spelling.
MISSING_NAMES = {"", "N/a", "None", "Not Stated", "Null", "Unincorporated", "Unknown", "Unnamed"}

# A spreadsheet can format 1234 as "1,234" or "1234.0".
NUMBER_FORMATTING_PATTERN = re.compile(r"[.,]0{1,2}$|(?<=\d)[.,](?=\d{3}\b)")
SEPARATED_LETTER_PATTERN = re.compile(r"(?<=^[a-z])[ -](?=\d)|(?<=\d) (?=[a-z]$)")
# A spreadsheet drops up to two leading zeros.
POSTCODE_PATTERN = re.compile(r"\W*([0-9]{3,5}?)(?:[ -]?[0-9]{4})?\W*")


class SkippedRecordError(Exception):
    """The message is the reason under which the record is counted."""


def clean_record(record: SourceRecord | None, postcode_lookup: PostcodeLookup) -> AddressRow:
    if record is None:
        raise SkippedRecordError("malformed row")
    lat, lng = _clean_coordinates(record)
    street_name = standardize_street_name(record.street)
    name_key = build_street_key(street_name)
    if street_name in MISSING_NAMES or not name_key:
        raise SkippedRecordError("no street name")
    city = standardize_city(record.city)
    if len(street_name) > MAX_NAME_LENGTH or len(city) > MAX_NAME_LENGTH:
        raise SkippedRecordError(f"street or city longer than {MAX_NAME_LENGTH} characters")
    number = _clean_house_number(record.number)
    postcode = _clean_postcode(record.postcode)
    area = postcode_lookup.find_area(postcode, lat, lng)
    if area is None:
        raise SkippedRecordError("coordinates outside the United States")
    return AddressRow(
        number_key=number.key,
        number=number.text,
        name_key=name_key,
        street_name=street_name,
        city=area.city if city in MISSING_NAMES else city,
        region=STATE_CODES.get(record.region.strip().lower(), area.region),
        postcode=postcode or area.code,
        lat=lat,
        lng=lng,
    )


def _clean_coordinates(record: SourceRecord) -> tuple[float, float]:
    try:
        lat, lng = _parse_degrees(record.lat), _parse_degrees(record.lng)
    except ValueError:
        raise SkippedRecordError("latitude or longitude is not a number") from None
    if not (abs(lat) <= MAX_LATITUDE and abs(lng) <= 180):
        raise SkippedRecordError("latitude or longitude is out of range")
    return lat, lng


def _parse_degrees(cell: str) -> float:
    return float(cell.replace(",", ".").replace("\N{MINUS SIGN}", "-"))


@lru_cache(NAME_CACHE_SIZE)
def _clean_house_number(cell: str) -> HouseNumber:
    text = NUMBER_FORMATTING_PATTERN.sub("", " ".join(cell.lower().split()))
    number, rest = split_house_number(SEPARATED_LETTER_PATTERN.sub("", text))
    if not text or (number and number.key == "0"):
        raise SkippedRecordError("no house number")
    if number is None or rest:
        raise SkippedRecordError("unrecognized house number")
    return number


@lru_cache(NAME_CACHE_SIZE)
def _clean_postcode(cell: str) -> str:
    match = POSTCODE_PATTERN.fullmatch(NUMBER_FORMATTING_PATTERN.sub("", cell.strip()))
    return match[1].zfill(5) if match and int(match[1]) else ""

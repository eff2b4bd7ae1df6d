"""Streams the records of an address file, in any supported format."""

import csv
import gzip
import io
import json
import zlib
from collections.abc import Iterable, Iterator
from itertools import chain, islice
from operator import itemgetter
from typing import IO, NamedTuple

MAX_LINE_LENGTH = 100_000
MAX_TITLE_LINE_COUNT = 20
DELIMITERS = ",;\t|"

# The OpenAddresses name of each column, then the National Address Database's, then others.
COLUMN_NAMES = {
    "lng": ("LON", "Longitude", "LNG"),
    "lat": ("LAT", "Latitude"),
    "number": ("NUMBER", "AddNo_Full"),
    "street": ("STREET", "StNam_Full"),
    "city": ("CITY", "Post_City"),
    "region": ("REGION", "State"),
    "postcode": ("POSTCODE", "Zip_Code", "ZIP"),
}
REQUIRED_FIELDS = ("lng", "lat", "number", "street")


class AddressFileError(Exception):
    """The rest of the file cannot be read."""


class SourceRecord(NamedTuple):
    lng: str
    lat: str
    number: str
    street: str
    city: str
    region: str
    postcode: str


def read_records(file: IO[bytes], *, is_gzipped: bool) -> Iterator[SourceRecord | None]:
    """Yield each record of `file`, or None for a malformed one."""
    lines = _read_lines(file, is_gzipped=is_gzipped)
    first_lines = list(islice(lines, MAX_TITLE_LINE_COUNT))
    first_text = "".join(first_lines).strip()
    if not first_text:
        raise AddressFileError("The file is empty.")
    if first_text.startswith("{"):
        return (_parse_feature(line) for line in chain(first_lines, lines) if line.strip())
    header_index, delimiter = _find_header(first_lines)
    return _read_table(chain(first_lines[header_index:], lines), delimiter, header_index)


def _read_lines(file: IO[bytes], *, is_gzipped: bool) -> Iterator[str]:
    stream = gzip.GzipFile(fileobj=file) if is_gzipped else file
    text = io.TextIOWrapper(stream, encoding="utf-8-sig")
    try:
        while line := text.readline(MAX_LINE_LENGTH):
            if len(line) == MAX_LINE_LENGTH:
                raise AddressFileError(
                    f"A line exceeds {MAX_LINE_LENGTH} characters. Expected one address per line."
                )
            yield line
    except UnicodeDecodeError as error:
        raise AddressFileError("The file is not UTF-8 text. Save it as CSV UTF-8.") from error
    except (EOFError, gzip.BadGzipFile, zlib.error) as error:
        raise AddressFileError(f"The gzip data is damaged: {error}") from error
    # The caller owns `file`, which the wrapper would close when it is collected.
    text.detach()


def _find_header(lines: list[str]) -> tuple[int, str]:
    """Return the line index and the delimiter that give the most known column names."""
    column_counts = {
        (index, delimiter): len(_find_column_indexes(line.split(delimiter)))
        for index, line in enumerate(lines)
        for delimiter in DELIMITERS
    }
    if not any(column_counts.values()):
        raise AddressFileError(
            "Expected a header with LON, LAT, NUMBER and STREET, or one GeoJSON feature per line."
        )
    return max(column_counts, key=column_counts.__getitem__)


def _find_column_indexes(header: list[str]) -> dict[str, int]:
    header_names = [_fold_column_name(name) for name in header]
    return {
        field: header_names.index(name)
        for field, names in COLUMN_NAMES.items()
        for name in map(_fold_column_name, reversed(names))
        if name in header_names
    }


def _fold_column_name(name: str) -> str:
    return "".join(filter(str.isalnum, name)).lower()


def _read_table(
    lines: Iterable[str], delimiter: str, title_line_count: int
) -> Iterator[SourceRecord | None]:
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    try:
        header = next(reader)
        indexes = _find_column_indexes(header)
        _validate_columns(indexes)
        # Spreadsheets omit trailing empty cells. An absent column reads the last padding cell.
        padding = [""] * len(header)
        get_cells = itemgetter(*(indexes.get(field, -1) for field in SourceRecord._fields))
        for cells in reader:
            if "".join(cells[len(header) :]).strip():
                yield None
            elif any(cells):
                yield SourceRecord(*get_cells(cells + padding))
    except csv.Error as error:
        line_number = title_line_count + reader.line_num
        raise AddressFileError(f"Line {line_number} is not valid CSV: {error}.") from error


def _validate_columns(indexes: dict[str, int]) -> None:
    missing_names = [
        " or ".join(COLUMN_NAMES[field]) for field in REQUIRED_FIELDS if field not in indexes
    ]
    if missing_names:
        raise AddressFileError(f"Missing column: {'; '.join(missing_names)}.")


def _parse_feature(line: str) -> SourceRecord | None:
    try:
        feature = json.loads(line.rstrip(",\n"))
        lng, lat, *_ = feature["geometry"]["coordinates"]
        values = {name.lower(): value for name, value in feature["properties"].items()}
    except (ValueError, KeyError, TypeError, AttributeError, RecursionError):
        return None
    values.update(lng=lng, lat=lat)
    return SourceRecord(*(str(values.get(field) or "") for field in SourceRecord._fields))

"""Uploads the files that cost the most to decode. The root conftest.py caps each test's memory."""

import struct
import sys
import zlib

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from hypothesis import example, given
from hypothesis import strategies as st

from core.tests.responses import get_field_error_codes
from tests.support.calls import roll_back_changes, send_field_value
from tests.support.fuzzing import build_fuzz_settings
from tests.support.sample_inputs import PHOTO_CONTENT

pytestmark = pytest.mark.django_db

PNG_SIGNATURE = b"\x89PNG\r\n\x1a\n"
JPEG_QUANTIZATION_MARKER = b"\xff\xdb"
METADATA_BYTE_COUNT = PHOTO_CONTENT.index(JPEG_QUANTIZATION_MARKER)


def upload_file(dataset, content):
    return send_field_value(dataset, "POST /photos", "file", SimpleUploadedFile("photo", content))


def encode_chunk(chunk_type, data):
    checksum = zlib.crc32(chunk_type + data)
    return struct.pack(">I", len(data)) + chunk_type + data + struct.pack(">I", checksum)


def encode_png(edge_pixels, row_count, extra_chunk=b""):
    """Return a square RGBA PNG that holds only the first `row_count` rows that it declares."""
    header = struct.pack(">IIBBBBB", edge_pixels, edge_pixels, 8, 6, 0, 0, 0)
    rows = zlib.compress(bytes(row_count * (1 + 4 * edge_pixels)), level=1)
    chunks = [encode_chunk(b"IHDR", header), extra_chunk, encode_chunk(b"IDAT", rows)]
    return PNG_SIGNATURE + b"".join(chunks) + encode_chunk(b"IEND", b"")


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces the memory cap.")
def test_memory_cap_would_stop_the_decoding_of_169_megapixels():
    with pytest.raises(MemoryError):
        bytes(13_000 * 13_000 * 4)


def test_25_megapixels_with_transparency_fit_in_memory(dataset):
    response = upload_file(dataset, encode_png(5000, row_count=5000))

    assert response.status_code == 200


def test_png_that_declares_ten_gigapixels_is_refused(dataset):
    response = upload_file(dataset, encode_png(100_000, row_count=1))

    assert response.json()["message"] == "file: The image exceeds 25000000 pixels."


def test_png_with_oversized_compressed_text_is_refused(dataset):
    text_chunk = encode_chunk(b"zTXt", b"Comment\0\0" + zlib.compress(bytes(20_000_000), level=1))

    response = upload_file(dataset, encode_png(1, row_count=1, extra_chunk=text_chunk))

    assert get_field_error_codes(response) == {"file": "invalid_image"}


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@build_fuzz_settings(quick_example_count=40)
@given(
    bytes_by_index=st.dictionaries(
        st.integers(0, METADATA_BYTE_COUNT), st.integers(0, 255), min_size=1, max_size=3
    )
)
@example(bytes_by_index={43: 5})  # The orientation has the type RATIONAL.
@example(bytes_by_index={53: 0})  # The artist's name becomes the value of ImageWidth.
@example(bytes_by_index={99: 2})  # The map datum becomes the value of GPSLatitude.
def test_jpeg_with_corrupt_metadata_is_stored_or_refused(dataset, bytes_by_index):
    content = bytes(bytes_by_index.get(index, byte) for index, byte in enumerate(PHOTO_CONTENT))

    with roll_back_changes(dataset):
        response = upload_file(dataset, content)

    assert response.status_code in {200, 400}

import re
from io import BytesIO
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.core.files.storage import FileSystemStorage
from PIL import ExifTags, Image

from core.tests.responses import get_field_error_codes
from visits.tests.calls import build_mutation, encode_image, list_visits, upload_photo
from visits.tests.factories import PhotoFactory, VisitFactory

TEN_MEGABYTES = 10 * 1024 * 1024


@pytest.fixture
def visit(buyer):
    return VisitFactory(user=buyer)


def download_image(client, upload_response, **query):
    response = client.get(f"/photos/{upload_response.json()['id']}", query)
    return Image.open(BytesIO(response.content))


def patch_storage_failure():
    return patch.object(FileSystemStorage, "save", side_effect=ConnectionRefusedError)


def test_upload_adds_a_labeled_photo(buyer_client, visit):
    upload_photo(buyer_client, visit, room="kitchen")

    assert list_visits(buyer_client)[0]["photos"][0]["room"] == "kitchen"


def test_upload_increments_the_version(buyer_client, visit):
    upload_photo(buyer_client, visit)

    assert list_visits(buyer_client)[0]["version"] == 2


@pytest.mark.parametrize(("size", "expected"), [("full", (1600, 1200)), ("thumbnail", (480, 360))])
def test_photo_is_scaled_down(buyer_client, visit, size, expected):
    response = upload_photo(buyer_client, visit, encode_image((4000, 3000)))

    assert download_image(buyer_client, response, size=size).size == expected


def test_photo_is_stored_upright(buyer_client, visit):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    response = upload_photo(buyer_client, visit, encode_image((40, 30), exif=exif))

    assert download_image(buyer_client, response).size == (30, 40)


def test_stored_files_have_no_metadata(buyer_client, visit, list_stored_files):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "MARKER"}

    upload_photo(buyer_client, visit, encode_image(exif=exif, comment="MARKER", xmp=b"MARKER"))

    assert [b"MARKER" in path.read_bytes() for path in list_stored_files()] == [False, False]


def test_stored_file_has_a_random_name(buyer_client, visit, list_stored_files):
    photo_id = uuid4()

    upload_photo(buyer_client, visit, id=photo_id)

    file_name = list_stored_files()[0].name
    assert re.fullmatch(r"[0-9a-f]{32}\.jpg", file_name)
    assert photo_id.hex not in file_name


def test_transparent_png_becomes_a_jpeg_on_white(buyer_client, visit):
    response = upload_photo(buyer_client, visit, encode_image(image_format="PNG", mode="RGBA"))

    image = download_image(buyer_client, response)
    assert (image.format, image.getpixel((0, 0))) == ("JPEG", (255, 255, 255))


def test_16_bit_grayscale_png_keeps_its_brightness(buyer_client, visit):
    content = encode_image(image_format="PNG", mode="I;16", color=32_768)

    response = upload_photo(buyer_client, visit, content)

    assert download_image(buyer_client, response).getpixel((0, 0)) == (128, 128, 128)


def test_photo_response_is_never_cached(buyer_client, visit):
    response = buyer_client.get(f"/photos/{PhotoFactory(visit=visit).id}")

    assert response["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    "content",
    [
        encode_image((800, 600))[:4000],
        encode_image((800, 600), "PNG")[:700],
        encode_image(image_format="GIF"),
        b"<html></html>",
    ],
    ids=["truncated JPEG", "truncated PNG", "GIF", "HTML"],
)
def test_undecodable_file_is_refused(buyer_client, visit, content):
    response = upload_photo(buyer_client, visit, content)

    assert get_field_error_codes(response) == {"file": "invalid_image"}


def test_25_megapixels_are_accepted(buyer_client, visit):
    response = upload_photo(buyer_client, visit, encode_image((5000, 5000), "PNG", "1"))

    assert response.status_code == 200


@pytest.mark.parametrize("size", [(5000, 5001), (13_000, 13_000)])
def test_more_than_25_megapixels_are_refused(buyer_client, visit, size):
    response = upload_photo(buyer_client, visit, encode_image(size, "PNG", "1"))

    assert get_field_error_codes(response) == {"file": "too_many_pixels"}


@pytest.mark.parametrize(
    ("byte_count", "expected_status"),
    [(TEN_MEGABYTES, 200), (TEN_MEGABYTES + 1, 413), (2 * TEN_MEGABYTES, 413)],
)
def test_file_is_limited_to_ten_megabytes(buyer_client, visit, byte_count, expected_status):
    response = upload_photo(buyer_client, visit, encode_image().ljust(byte_count, b"\0"))

    assert response.status_code == expected_status


def test_photo_30_is_the_last_one_accepted(buyer_client, visit):
    PhotoFactory.create_batch(29, visit=visit, width=1, height=1)

    last_response = upload_photo(buyer_client, visit)
    excess_response = upload_photo(buyer_client, visit)

    assert last_response.status_code == 200
    assert excess_response.json()["code"] == "photo_limit"


def test_repeated_upload_stores_nothing_more(
    buyer_client, visit, list_stored_files, run_commit_callbacks
):
    photo = upload_photo(buyer_client, visit).json()
    stored_files = list_stored_files()

    with run_commit_callbacks():
        response = upload_photo(buyer_client, visit, id=photo["id"])

    assert response.json() == photo
    assert list_stored_files() == stored_files


def test_visit_saves_while_storage_refuses(buyer_client, visit):
    with patch_storage_failure():
        response = buyer_client.post("/visits", build_mutation(visit))

    assert response.status_code == 200


def test_upload_that_storage_refused_succeeds_later(buyer_client, visit):
    photo_id = uuid4()
    with patch_storage_failure():
        refused_response = upload_photo(buyer_client, visit, id=photo_id)

    response = upload_photo(buyer_client, visit, id=photo_id)

    assert refused_response.status_code == 503
    assert download_image(buyer_client, response).size == (40, 30)

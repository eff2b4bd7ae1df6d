"""A photo's files in storage: one for each size, all named by `Photo.storage_path`."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from botocore.exceptions import BotoCoreError, ClientError
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import models
from django.http import Http404, HttpResponse
from PIL import Image
from rest_framework import status

from core.errors import ApiError
from visits.images import MAX_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, encode_jpeg
from visits.models import Photo


class PhotoSize(models.TextChoices):
    FULL = "full"
    THUMBNAIL = "thumbnail"


EDGE_PIXELS_BY_SIZE = {PhotoSize.FULL: MAX_EDGE_PIXELS, PhotoSize.THUMBNAIL: THUMBNAIL_EDGE_PIXELS}


class StorageUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE


def get_directory_path(size: str) -> str:
    return f"photos/{size}"


def get_file_path(storage_path: str, size: str) -> str:
    return f"{get_directory_path(size)}/{storage_path}"


def store_photo_files(image: Image.Image) -> str:
    """Write `image` in every size under a random name, and return that name."""
    storage_path = f"{secrets.token_hex(16)}.jpg"
    with _convert_storage_errors():
        for size, edge_pixels in EDGE_PIXELS_BY_SIZE.items():
            content = ContentFile(encode_jpeg(image, edge_pixels))
            default_storage.save(get_file_path(storage_path, size), content)
    return storage_path


def build_photo_response(photo: Photo, size: str = PhotoSize.FULL) -> HttpResponse:
    """Return the image of `photo`. The caller has already authorized the viewer."""
    with _convert_storage_errors():
        try:
            with default_storage.open(get_file_path(photo.storage_path, size)) as file:
                content = file.read()
        except FileNotFoundError as error:
            raise Http404 from error
    # A cached copy would outlive a revoked link, an ended partnership or a sign-out.
    return HttpResponse(content, content_type="image/jpeg", headers={"Cache-Control": "no-store"})


@contextmanager
def _convert_storage_errors() -> Iterator[None]:
    try:
        yield
    except (OSError, BotoCoreError, ClientError) as error:
        message = f"The file storage failed with {type(error).__name__}."
        raise StorageUnavailableError("storage_unavailable", message) from error

"""Decodes an untrusted upload and encodes the JPEG files that are stored in its place."""

import struct
import warnings
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps
from rest_framework.exceptions import ValidationError

MAX_PIXEL_COUNT = 25_000_000
MAX_EDGE_PIXELS = 1600
THUMBNAIL_EDGE_PIXELS = 480
JPEG_QUALITY = 85
# Pillow raises the last three for corrupt EXIF data.
DECODING_ERRORS = (OSError, SyntaxError, ValueError, LookupError, TypeError, struct.error)


def decode_photo(file: IO[bytes]) -> Image.Image:
    """Return the pixels of `file`: upright, within MAX_EDGE_PIXELS and without metadata."""
    try:
        image = _reduce_bit_depth(_open_image(file))
        image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        message = f"The image exceeds {MAX_PIXEL_COUNT} pixels."
        raise ValidationError({"file": [message]}, code="too_many_pixels") from error
    except DECODING_ERRORS as error:
        message = "The file is not a complete JPEG or PNG image."
        raise ValidationError({"file": [message]}, code="invalid_image") from error

    # A new image inherits no comment or other metadata, and gives transparency a background.
    photo = Image.new("RGB", upright_image.size, "white")
    photo.paste(upright_image, mask=upright_image)
    return photo


def encode_jpeg(image: Image.Image, max_edge_pixels: int) -> bytes:
    resized_image = image.copy()
    resized_image.thumbnail((max_edge_pixels, max_edge_pixels))
    buffer = BytesIO()
    resized_image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def _open_image(file: IO[bytes]) -> Image.Image:
    """Read only the header of `file`, and refuse its size before any pixel is decoded."""
    with warnings.catch_warnings(action="ignore", category=Image.DecompressionBombWarning):
        image = Image.open(file, formats=["JPEG", "PNG"])
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError
    return image


def _reduce_bit_depth(image: Image.Image) -> Image.Image:
    """Scale 16-bit grayscale to 8 bits. `convert` alone would clip it to white."""
    return image.point(lambda value: value / 256).convert("L") if image.mode == "I;16" else image

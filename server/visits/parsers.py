from typing import IO, Any

from djangorestframework_camel_case.parser import CamelCaseMultiPartParser

from core.errors import PayloadTooLargeError

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_FORM_OVERHEAD_BYTES = 16 * 1024


class PhotoUploadParser(CamelCaseMultiPartParser):
    """Refuses an oversized upload by its Content-Length, before reading any of it."""

    def parse(self, stream: IO[bytes], media_type: str, parser_context: dict[str, Any]) -> Any:
        content_length = int(parser_context["request"].META["CONTENT_LENGTH"])
        refuse_oversized_photo(content_length - MAX_FORM_OVERHEAD_BYTES)
        return super().parse(stream, media_type, parser_context)


def refuse_oversized_photo(byte_count: int) -> None:
    if byte_count > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError("body_too_large", f"The file exceeds {MAX_PHOTO_BYTES} bytes.")

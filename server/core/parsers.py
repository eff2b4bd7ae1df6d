from io import BytesIO
from typing import IO, Any

from djangorestframework_camel_case.parser import CamelCaseJSONParser

from core.errors import PayloadTooLargeError

MAX_JSON_BODY_BYTES = 256 * 1024


class BoundedJSONParser(CamelCaseJSONParser):
    """Parses camelCase JSON, and reads no more than MAX_JSON_BODY_BYTES of it."""

    def parse(self, stream: IO[bytes], *args: Any, **kwargs: Any) -> Any:
        body = stream.read(MAX_JSON_BODY_BYTES + 1)
        if len(body) > MAX_JSON_BODY_BYTES:
            raise PayloadTooLargeError(
                "body_too_large", f"The JSON body exceeds {MAX_JSON_BODY_BYTES} bytes."
            )
        return super().parse(BytesIO(body), *args, **kwargs)

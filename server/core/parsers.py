import json
from typing import IO, Any

from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from core.errors import PayloadTooLargeError

MAX_JSON_BODY_BYTES = 256 * 1024
# Key conversion and error messages recurse into values.
MAX_JSON_DEPTH = 16
# DRF validates and reports every item of a list before it checks the list's length.
MAX_JSON_ARRAY_LENGTH = 2000


class BoundedJSONParser(JSONParser):
    """Parses camelCase JSON of bounded size, depth and array length."""

    def parse(self, stream: IO[bytes], *args: Any, **kwargs: Any) -> Any:
        body = stream.read(MAX_JSON_BODY_BYTES + 1)
        if len(body) > MAX_JSON_BODY_BYTES:
            raise PayloadTooLargeError(
                "body_too_large", f"The JSON body exceeds {MAX_JSON_BODY_BYTES} bytes."
            )
        try:
            data = json.loads(body.decode())
        except (ValueError, RecursionError) as error:
            raise ParseError(f"The JSON body cannot be parsed: {error}") from error
        _refuse_oversized_structure(data)
        return underscoreize(data)


def _refuse_oversized_structure(value: Any, depth: int = 1) -> None:
    if not isinstance(value, dict | list):
        return
    if depth > MAX_JSON_DEPTH:
        raise ParseError(f"The JSON body exceeds {MAX_JSON_DEPTH} levels of nesting.")
    if isinstance(value, list) and len(value) > MAX_JSON_ARRAY_LENGTH:
        raise ParseError(f"A JSON array exceeds {MAX_JSON_ARRAY_LENGTH} items.")
    for child in value.values() if isinstance(value, dict) else value:
        _refuse_oversized_structure(child, depth + 1)

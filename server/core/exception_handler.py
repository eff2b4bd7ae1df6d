"""Gives every API error the shape `{code, message, fieldErrors}`."""

from collections.abc import Iterator
from typing import Any

from django.http import Http404
from rest_framework.exceptions import APIException, ErrorDetail, NotFound, ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, Http404):
        exception = NotFound()
    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, APIException):
        response.data = build_error_body(exception)
    return response


def build_error_body(exception: APIException) -> dict[str, Any]:
    details = list(flatten_details(exception.detail))
    if not isinstance(exception, ValidationError):
        _, detail = details[0]
        return {"code": detail.code, "message": str(detail), "field_errors": {}}

    field_errors: dict[str, list[dict[str, Any]]] = {}
    for path, detail in details:
        field_errors.setdefault(path, []).append({"code": detail.code, "message": str(detail)})
    return {
        "code": "validation_error",
        "message": " ".join(f"{path}: {detail}" for path, detail in details),
        "field_errors": field_errors,
    }


def flatten_details(details: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, ErrorDetail]]:
    """Yield each error in DRF's nested `details` with its dotted path, as in `concerns.0.text`."""
    if isinstance(details, dict):
        for key, value in details.items():
            yield from flatten_details(value, (*path, str(key)))
    elif isinstance(details, list):
        for index, value in enumerate(details):
            item_path = path if isinstance(value, ErrorDetail) else (*path, str(index))
            yield from flatten_details(value, item_path)
    else:
        yield ".".join(path) or "non_field_errors", _escape_surrogates(details)


def _escape_surrogates(detail: ErrorDetail) -> ErrorDetail:
    """A message can quote the input, and UTF-8 cannot encode a lone surrogate."""
    return ErrorDetail(detail.encode(errors="backslashreplace").decode(), detail.code)

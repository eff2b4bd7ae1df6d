from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from django.http import HttpResponseBase

ViewParams = ParamSpec("ViewParams")
ResponseT = TypeVar("ResponseT", bound=HttpResponseBase)

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; img-src 'self'; style-src 'self'; "
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)


def apply_headers(
    headers: dict[str, str],
) -> Callable[[Callable[ViewParams, ResponseT]], Callable[ViewParams, ResponseT]]:
    """Return a view decorator that sets `headers` on the response."""

    def decorate_view(view: Callable[ViewParams, ResponseT]) -> Callable[ViewParams, ResponseT]:
        @wraps(view)
        def call_view(*args: ViewParams.args, **kwargs: ViewParams.kwargs) -> ResponseT:
            response = view(*args, **kwargs)
            for name, value in headers.items():
                response[name] = value
            return response

        return call_view

    return decorate_view


apply_page_headers = apply_headers({"Content-Security-Policy": CONTENT_SECURITY_POLICY})

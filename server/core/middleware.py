from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

RequestHandler = Callable[[HttpRequest], HttpResponse]


def forbid_caching(get_response: RequestHandler) -> RequestHandler:
    """Default to `no-store`, because a phone's HTTP cache outlives a sign-out."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response

    return handle_request

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe
from djangorestframework_camel_case.util import camelize
from rest_framework.exceptions import NotFound

from core.exception_handler import build_error_body
from pages.decorators import apply_page_headers


@require_safe
@apply_page_headers
def render_policy(request: HttpRequest, template_name: str) -> HttpResponse:
    return render(request, template_name, {"contact_email": settings.CONTACT_EMAIL})


@apply_page_headers
def render_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    """Answer an unmatched path with a page for a browser, and the API's error body otherwise."""
    if request.get_preferred_type(["application/json", "text/html"]) == "text/html":
        return render(request, "pages/not_found.html", status=404)
    return JsonResponse(camelize(build_error_body(NotFound())), status=404)


@apply_page_headers
def render_server_error(request: HttpRequest) -> HttpResponse:
    return render(request, "pages/server_error.html", status=500)

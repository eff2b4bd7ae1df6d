"""The public pages and photos of a share link. They need no account: the token authorizes."""

from collections.abc import Callable
from functools import wraps
from typing import Any
from uuid import UUID

from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import get_object_or_404, render
from django.utils import timezone
from django.views.decorators.http import require_safe

from accounts.quotas import get_client_ip
from pages.decorators import apply_headers, apply_page_headers
from reviews.reads import record_read
from sharing.models import ShareLink, TargetType
from sharing.page_contexts import CONTEXT_BUILDERS, build_visit_context
from sharing.selectors import list_live_links
from visits.models import Photo
from visits.photo_files import build_photo_response

# A page cannot know its reader's time zone. This one has the reader's date across the contiguous
# United States from 03:00 to midnight, whereas UTC is a day ahead every evening.
DISPLAY_TIME_ZONE = "America/Los_Angeles"
PRIVACY_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow",
}


def require_live_link(view: Callable[..., HttpResponseBase]) -> Callable[..., HttpResponseBase]:
    """Pass `view` the live link of the URL's `token`.

    Every Http404 gives the same page, so a recipient cannot tell why a link ended.
    """

    @require_safe
    @apply_page_headers
    @apply_headers(PRIVACY_HEADERS)
    @wraps(view)
    def call_view(request: HttpRequest, token: str, **kwargs: Any) -> HttpResponseBase:
        try:
            link = get_object_or_404(list_live_links(), token=token)
            with timezone.override(DISPLAY_TIME_ZONE):
                return view(request, link, **kwargs)
        except Http404:
            return render_unavailable_page(request)

    return call_view


@apply_page_headers
@apply_headers(PRIVACY_HEADERS)
def render_unavailable_page(request: HttpRequest) -> HttpResponse:
    return render(request, "sharing/unavailable.html", status=404)


@require_live_link
def render_share_page(request: HttpRequest, link: ShareLink) -> HttpResponse:
    context = CONTEXT_BUILDERS[link.target_type](link)
    if link.target_type == TargetType.REVIEW and request.method == "GET":
        record_read(review=context["review"], reader_id=get_client_ip(request))
    return render(request, f"sharing/{link.target_type}.html", context)


@require_live_link
def render_shortlist_visit(request: HttpRequest, link: ShareLink, visit_id: UUID) -> HttpResponse:
    context = {**build_visit_context(link, pk=visit_id), "shortlist_token": link.token}
    return render(request, "sharing/visit.html", context)


@require_live_link
def serve_shared_photo(
    request: HttpRequest, link: ShareLink, photo_id: UUID, size: str
) -> HttpResponseBase:
    if not link.shows_photos_and_scores:
        raise Http404
    photo = get_object_or_404(Photo, pk=photo_id, visit__share_links=link)
    return build_photo_response(photo, size=size)

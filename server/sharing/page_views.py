from django.http import HttpRequest, HttpResponse
from django.shortcuts import render


def render_share_page(request: HttpRequest, token: str) -> HttpResponse:
    return render(request, "sharing/unavailable.html", status=404)

import pytest
from django.test import Client

from core.views import HealthView

BROWSER_HEADERS = {"Accept": "text/html,application/xhtml+xml,*/*;q=0.8"}


@pytest.mark.parametrize("path", ["/terms", "/privacy"])
def test_policy_names_the_contact_address(client, settings, path):
    settings.CONTACT_EMAIL = "team@example.com"

    response = client.get(path)

    assert 'href="mailto:team@example.com"' in response.text


@pytest.mark.parametrize("path", ["/terms", "/privacy", "/unknown"])
def test_page_allows_only_its_own_images_and_styles(client, path):
    response = client.get(path, headers=BROWSER_HEADERS)

    assert response["Content-Security-Policy"] == (
        "default-src 'none'; img-src 'self'; style-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    )


def test_unknown_path_gives_a_browser_a_page(client):
    response = client.get("/unknown", headers=BROWSER_HEADERS)

    assert response.status_code == 404
    assert "<title>Page not found · Porchnote</title>" in response.text


def test_unknown_path_gives_an_api_client_the_error_body(client):
    response = client.get("/unknown", headers={"Accept": "application/json, text/plain, */*"})

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "Not found.", "fieldErrors": {}}


def test_unhandled_exception_gives_the_error_page(monkeypatch):
    def raise_error(*args):
        raise RuntimeError

    monkeypatch.setattr(HealthView, "get", raise_error)

    response = Client(raise_request_exception=False).get("/health", headers=BROWSER_HEADERS)

    assert response.status_code == 500
    assert "Something went wrong on our side." in response.text

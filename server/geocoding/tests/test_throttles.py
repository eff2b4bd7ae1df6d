import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import BuyerFactory

SEARCH_PATH = "/geo/search?q="


@pytest.mark.parametrize("subject", ["user", "ip"])
def test_request_over_the_rate_returns_429(api_client, settings, subject):
    settings.THROTTLE_RATES = {"search": {subject: "1/min"}}
    api_client.get(SEARCH_PATH)

    response = api_client.get("/geo/reverse?lat=1&lng=1")

    assert (response.status_code, response.json()["code"]) == (429, "throttled")


def test_user_rate_does_not_limit_another_user(api_client, settings):
    settings.THROTTLE_RATES = {"search": {"user": "1/min"}}
    api_client.get(SEARCH_PATH)

    assert create_client(BuyerFactory()).get(SEARCH_PATH).status_code == 200


def test_forwarded_header_does_not_reset_the_ip_rate(api_client, settings):
    settings.THROTTLE_RATES = {"search": {"ip": "1/min"}}
    api_client.get(SEARCH_PATH)

    response = create_client(BuyerFactory()).get(SEARCH_PATH, HTTP_X_FORWARDED_FOR="192.0.2.1")

    assert response.status_code == 429


def test_override_replaces_the_rate(api_client, settings):
    settings.THROTTLE_RATES = {"search": {"user": "1/min"}}
    settings.THROTTLE_RATE_OVERRIDE = "100/s"
    api_client.get(SEARCH_PATH)

    assert api_client.get(SEARCH_PATH).status_code == 200

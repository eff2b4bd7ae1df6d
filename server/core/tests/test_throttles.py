import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import BuyerFactory
from core.tests.responses import get_refusal

SEARCH_PATH = "/geo/search?q="


@pytest.mark.parametrize("subject", ["user", "ip"])
def test_request_over_the_rate_returns_429(buyer_client, settings, subject):
    settings.THROTTLE_RATES = {"search": {subject: "1/min"}}
    buyer_client.get(SEARCH_PATH)

    response = buyer_client.get("/geo/reverse?lat=1&lng=1")

    assert get_refusal(response) == (429, "throttled")


def test_user_rate_does_not_limit_another_user(buyer_client, settings):
    settings.THROTTLE_RATES = {"search": {"user": "1/min"}}
    buyer_client.get(SEARCH_PATH)

    assert create_client(BuyerFactory()).get(SEARCH_PATH).status_code == 200


def test_forwarded_header_does_not_reset_the_ip_rate(buyer_client, settings):
    settings.THROTTLE_RATES = {"search": {"ip": "1/min"}}
    buyer_client.get(SEARCH_PATH)

    response = create_client(BuyerFactory()).get(SEARCH_PATH, HTTP_X_FORWARDED_FOR="192.0.2.1")

    assert response.status_code == 429


def test_override_replaces_the_rate(buyer_client, settings):
    settings.THROTTLE_RATES = {"search": {"user": "1/min"}}
    settings.THROTTLE_RATE_OVERRIDE = "100/s"
    buyer_client.get(SEARCH_PATH)

    assert buyer_client.get(SEARCH_PATH).status_code == 200

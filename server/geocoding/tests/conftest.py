import pytest


@pytest.fixture
def search_results(buyer_client):
    def get_results(text, **center):
        return buyer_client.get("/geo/search", {"q": text, **center}).json()["results"]

    return get_results


@pytest.fixture
def search_labels(search_results):
    """Returns each result as "710 Ashbury St, San Francisco", or "Portland, OR" for a city."""

    def get_labels(text, **center):
        return [
            ("{address}, {city}" if result["address"] else "{city}, {region}").format(**result)
            for result in search_results(text, **center)
        ]

    return get_labels

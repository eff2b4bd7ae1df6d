from rest_framework.test import APIClient

from accounts.tokens import start_session


def create_client(user=None):
    """Return a JSON API client that holds an access token for `user`, or no token."""
    client = APIClient()
    client.default_format = "json"
    if user is not None:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {start_session(user=user).access}")
    return client

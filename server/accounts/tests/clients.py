from django.test import Client
from rest_framework.test import APIClient

from accounts.tests.factories import BuyerFactory
from accounts.tokens import start_session


def create_client(user=None):
    """Return a JSON API client that holds an access token for `user`, or no token."""
    client = APIClient()
    client.default_format = "json"
    if user is not None:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {start_session(user=user).access}")
    return client


def create_staff_client(*, is_superuser=True, **user_fields):
    """Return a browser client that is signed in to Django admin as a new staff member."""
    client = Client()
    client.force_login(BuyerFactory(is_staff=True, is_superuser=is_superuser, **user_fields))
    return client

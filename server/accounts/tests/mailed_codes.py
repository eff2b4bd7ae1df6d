import re

from django.core import mail
from django.test import TestCase

from accounts.tests.clients import create_client
from accounts.tests.factories import PASSWORD


def read_code():
    """Return the code in the latest mail, or None if it holds no code."""
    match = re.search(r"\b\d{6}\b", mail.outbox[-1].body)
    return match and match.group()


def request_code(email, purpose="registration"):
    with TestCase.captureOnCommitCallbacks(execute=True):
        return create_client().post("/auth/code", {"email": email, "purpose": purpose})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def build_registration(email="robin@example.com", **overrides):
    """Request a code for `email`, and return a request body that holds it."""
    request_code(email)
    return {
        "email": email,
        "code": read_code(),
        "password": PASSWORD,
        "displayName": "Robin Ellis",
        "role": "buyer",
        **overrides,
    }

"""The fictional people, and the only test logins. README.md in this directory lists them."""

from datetime import timedelta
from functools import cache
from typing import Any

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from accounts.models import AgentProfile, Role, User

DEMO_PASSWORD = "open-house-demo"  # noqa: S105
ACCOUNT_AGE = timedelta(days=120)

BUYER_NAMES = ["Alex Rivera", "Sam Okafor", "Jordan Lee", "Casey Morgan", "Riley Chen"]
# Each row holds display_name, brokerage, licence_number and verified.
AGENTS = [
    ("Dana Reyes", "Bayline Realty", "DRE 09140227", True),
    ("Priya Nair", "Fogline Homes", "DRE 09281164", True),
    ("Marcus Hale", "Hale & Co.", "DRE 09073518", True),
    ("Elena Sorokin", "Seven Hills Property Group", "DRE 09355802", True),
    ("Theo Brandt", "Panhandle Residential", "DRE 09412930", True),
    ("Noor Haddad", "Larkspur Lane Realty", "DRE 09566471", False),
]


def seed_moderator() -> None:
    create_user("Moderator", role=Role.BUYER, is_staff=True, is_superuser=True)


def seed_users() -> None:
    for display_name in BUYER_NAMES:
        create_user(display_name, role=Role.BUYER)
    for display_name, brokerage, licence_number, verified in AGENTS:
        AgentProfile.objects.create(
            user=create_user(display_name, role=Role.AGENT),
            licence_number=licence_number,
            brokerage=brokerage,
            region="CA",
            verified=verified,
        )


def get_demo_user(first_name: str) -> User:
    return User.objects.select_related("agent_profile").get(email=build_email(first_name))


def create_user(display_name: str, **fields: Any) -> User:
    return User.objects.create(
        email=build_email(display_name.split()[0]),
        password=hash_demo_password(),
        display_name=display_name,
        created_at=timezone.now() - ACCOUNT_AGE,
        **fields,
    )


def build_email(first_name: str) -> str:
    return f"{first_name.lower()}@example.com"


@cache
def hash_demo_password() -> str:
    return make_password(DEMO_PASSWORD)

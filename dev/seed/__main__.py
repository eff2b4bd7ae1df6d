"""Fills an empty database with fictional content: `python -m dev.seed base|demo`."""

import sys
from collections.abc import Callable

from django.conf import settings
from django.db import transaction

from accounts.models import User
from dev.seed.accounts import seed_moderator, seed_users
from dev.seed.addresses import seed_addresses
from dev.seed.follows import seed_follows
from dev.seed.listings import seed_listings
from dev.seed.opinion_requests import seed_opinion_requests
from dev.seed.partnerships import seed_partnership
from dev.seed.properties import seed_properties
from dev.seed.reviews import seed_reviews
from dev.seed.share_links import seed_share_links
from dev.seed.visits import seed_visits

# What a test cannot arrange through the API.
BASE_STEPS: list[Callable[[], None]] = [seed_moderator, seed_addresses]

DEMO_STEPS: list[Callable[[], None]] = [
    *BASE_STEPS,
    seed_users,
    seed_properties,
    seed_visits,
    seed_listings,
    seed_reviews,
    seed_follows,
    seed_opinion_requests,
    seed_partnership,
    seed_share_links,
]


@transaction.atomic
def main() -> None:
    if not settings.DEBUG:
        sys.exit("The seed creates test logins, so it runs only with DEBUG=True.")
    if User.objects.exists():
        return
    for run_step in {"base": BASE_STEPS, "demo": DEMO_STEPS}[sys.argv[1]]:
        run_step()


main()

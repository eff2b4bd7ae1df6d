from datetime import timedelta

from django.utils import timezone

from dev.seed.accounts import get_demo_user
from dev.seed.properties import get_demo_property
from listings.models import ListingClaim
from listings.services import approve_claim, create_claim, reject_claim


def seed_listings() -> None:
    approve_claim(claim=create_demo_claim("marcus", "731 Ashbury St", age_days=24))
    approve_claim(claim=create_demo_claim("marcus", "19 Belvedere St", age_days=31))
    approve_claim(claim=create_demo_claim("marcus", "55 Downey St", age_days=45))
    approve_claim(claim=create_demo_claim("dana", "862 Cole St", age_days=20))
    approve_claim(claim=create_demo_claim("elena", "1428 Waller St", age_days=28))
    approve_claim(claim=create_demo_claim("priya", "240 Central Ave #4", age_days=35))
    reject_claim(claim=create_demo_claim("theo", "1535 Haight St", age_days=9))
    create_demo_claim("theo", "1776 Page St", age_days=1)


def create_demo_claim(first_name: str, address: str, age_days: int) -> ListingClaim:
    claim = create_claim(agent=get_demo_user(first_name), property_id=get_demo_property(address).id)
    claim.created_at = timezone.now() - timedelta(days=age_days)
    claim.save()
    return claim

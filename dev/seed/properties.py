"""The demo's homes, around the Haight-Ashbury. Everything said about them is fictional."""

from accounts.models import User
from dev.seed.addresses import locate_address
from properties.models import Property
from properties.services import get_or_create_property

DEMO_ADDRESSES = [
    "731 Ashbury St",
    "1428 Waller St",
    "612 Clayton St",
    "87 Delmar St",
    "240 Central Ave #2",
    "240 Central Ave #4",
    "55 Downey St",
    "19 Belvedere St",
    "164 Belvedere St",
    "32 Carl St",
    "151 Carl St",
    "58 Central Ave",
    "455 Clayton St",
    "768 Clayton St",
    "715 Cole St",
    "862 Cole St",
    "170 Downey St",
    "118 Frederick St",
    "447 Frederick St",
    "1264 Haight St",
    "1535 Haight St",
    "1842 Hayes St",
    "2061 Hayes St",
    "1042 Masonic Ave",
    "1226 Masonic Ave",
    "1331 Masonic Ave",
    "1550 Page St",
    "1776 Page St",
    "1933 Page St",
    "624 Shrader St",
    "1239 Waller St",
    "1671 Waller St",
]


def seed_properties() -> None:
    creator = User.objects.earliest("created_at")
    for address in DEMO_ADDRESSES:
        street_line, _, unit = address.partition(" #")
        number, street_name = street_line.split(" ", 1)
        lat, lng = locate_address(int(number), street_name)
        get_or_create_property(user=creator, address=street_line, unit=unit, lat=lat, lng=lng)


def get_demo_property(address: str) -> Property:
    """Return the property for one of DEMO_ADDRESSES."""
    street_line, _, unit = address.partition(" #")
    return Property.objects.get(address=street_line, unit=unit)

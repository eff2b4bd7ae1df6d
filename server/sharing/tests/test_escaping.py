"""Every text field holds an element named after it, which a page must show as text."""

import re

import pytest

from accounts.tests.factories import AgentFactory
from listings.tests.factories import ListingClaimFactory
from properties.tests.factories import PropertyFactory
from reviews.summary import refresh_review_summary
from reviews.tests.factories import ConcernFactory, ReviewFactory
from sharing.tests.calls import (
    share_public_target,
    share_seller_report,
    share_shortlist,
    share_visit,
)
from visits.models import build_empty_listing_attributes
from visits.tests.factories import PhotoFactory, VisitFactory

pytestmark = pytest.mark.django_db


def build_markup(field_name):
    return f'"><x-{field_name}>'


@pytest.fixture
def links_by_target_type():
    target_property = PropertyFactory(
        address=build_markup("address"), unit=build_markup("unit"), city=build_markup("city")
    )
    agent = AgentFactory(
        display_name=build_markup("name"),
        agent_profile__brokerage=build_markup("brokerage"),
        agent_profile__licence_number=build_markup("licence"),
    )
    review = ReviewFactory(
        property=target_property,
        author=agent,
        body=build_markup("body") * 2,
        positives=[build_markup("positive")],
    )
    ConcernFactory(
        review=review,
        text=build_markup("concern"),
        answer=build_markup("answer"),
        answered_by=agent,
    )
    refresh_review_summary(locked_property=target_property)
    visit = VisitFactory(
        property=target_property,
        note=build_markup("note"),
        listing_attributes={
            **build_empty_listing_attributes(),
            "url": f"https://example.com/{build_markup('url')}",
        },
    )
    PhotoFactory(visit=visit, caption=build_markup("caption"))
    return {
        "visit": share_visit(visit, showsNotes=True),
        "shortlist": share_shortlist(visit, VisitFactory(user=visit.user), showsNotes=True),
        "seller_report": share_seller_report(
            ListingClaimFactory(property=target_property, agent=agent)
        ),
        "review": share_public_target("review", review),
        "property": share_public_target("property", target_property),
        "agent": share_public_target("agent", agent),
    }


@pytest.mark.parametrize(
    ("target_type", "expected_fields"),
    [
        ("visit", "address unit city note caption url"),
        ("shortlist", "address unit city note"),
        ("seller_report", "address unit city name brokerage licence positive concern answer"),
        ("review", "address unit city name brokerage body positive concern answer"),
        ("property", "address unit city name brokerage body positive concern answer"),
        ("agent", "address unit city name brokerage licence body positive concern answer"),
    ],
)
def test_markup_shows_as_text(client, links_by_target_type, target_type, expected_fields):
    html = client.get(links_by_target_type[target_type]["url"]).text

    assert "<x-" not in html
    assert set(re.findall(r"&quot;&gt;&lt;x-(\w+)&gt;", html)) == set(expected_fields.split())

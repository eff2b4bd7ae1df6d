import pytest

from accounts.tests.factories import BuyerFactory
from properties.tests.factories import set_review_count
from sharing.tests.calls import share_shortlist, share_visit
from visits.models import VisitStatus
from visits.tests.factories import PhotoFactory, VisitFactory

pytestmark = pytest.mark.django_db

LISTING_ATTRIBUTES = {
    "price": 1_290_000,
    "bedroom_count": 3,
    "bathroom_count": 2.0,
    "square_feet": 1600,
    "monthly_hoa_dues": 0,
    "url": "https://example.com/listing",
}
each_optional_text = pytest.mark.parametrize(
    ("option", "text"),
    [
        ("showsPhotosAndScores", "/photos/"),
        ("showsPhotosAndScores", "Condition"),
        ("showsListingAttributes", "$1,290,000"),
        ("showsListingAttributes", "https://example.com/listing"),
        ("showsNotes", "Damp under the stairs"),
        ("showsNotes", "Stain on this ceiling"),
    ],
)


@pytest.fixture
def visit():
    visit = VisitFactory(
        user__display_name="Alex Rivera",
        note="Damp under the stairs",
        status=VisitStatus.OFFER_MADE,
        listing_attributes=LISTING_ATTRIBUTES,
    )
    PhotoFactory(visit=visit, caption="Stain on this ceiling")
    return visit


@each_optional_text
def test_enabled_option_shows_its_content(client, visit, option, text):
    link = share_visit(visit, **{option: True})

    assert text in client.get(link["url"]).text


@each_optional_text
def test_disabled_option_withholds_its_content(client, visit, option, text):
    link = share_visit(visit, **{option: False})

    assert text not in client.get(link["url"]).text


@each_optional_text
def test_disabled_option_withholds_its_content_from_a_shortlist(client, visit, option, text):
    link = share_shortlist(visit, VisitFactory(user=visit.user), **{option: False})

    assert text not in client.get(link["url"]).text


def test_notes_are_withheld_by_default(client, visit):
    assert "Damp under the stairs" not in client.get(share_visit(visit)["url"]).text


@pytest.mark.parametrize("text", ["Alex Rivera", "Offer made"])
def test_page_never_shows_the_owner_or_status(client, visit, text):
    assert text not in client.get(share_visit(visit, showsNotes=True)["url"]).text


@pytest.mark.parametrize(
    ("label", "expected_value"),
    [("Baths", "2"), ("Sq ft", "1,600"), ("Per sq ft", "$806"), ("HOA a month", "$0")],
)
def test_listing_attribute_is_formatted(client, visit, label, expected_value):
    response = client.get(share_visit(visit)["url"])

    assert f"<dt>{label}</dt><dd>{expected_value}</dd>" in response.text


@pytest.mark.parametrize(("review_count", "is_shown"), [(0, False), (1, True)])
def test_public_score_shows_only_for_a_reviewed_property(client, visit, review_count, is_shown):
    set_review_count(visit.property, review_count)

    response = client.get(share_visit(visit)["url"])

    assert ("What reviewers say" in response.text) is is_shown


def test_third_photo_counts_the_remaining_ones(client, visit):
    PhotoFactory.create_batch(4, visit=visit)

    response = client.get(share_visit(visit)["url"])

    assert response.text.count(">+2</span>") == 1


def test_shortlist_shows_the_cover_photo(client, visit):
    visit.cover_photo_id = PhotoFactory(visit=visit).id
    visit.save()

    link = share_shortlist(visit, VisitFactory(user=visit.user))

    assert f"/photos/{visit.cover_photo_id}" in client.get(link["url"]).text


def test_shortlist_follows_the_owners_ranking(client):
    owner = BuyerFactory()
    second_visit = VisitFactory(user=owner, rank=2, property__address="612 Clayton St")
    first_visit = VisitFactory(user=owner, rank=1, property__address="87 Delmar St")

    html = client.get(share_shortlist(second_visit, first_visit)["url"]).text

    assert html.index("87 Delmar St") < html.index("612 Clayton St")


def test_shortlist_stays_available_after_one_visit_is_deleted(client, visit):
    link = share_shortlist(visit, VisitFactory(user=visit.user))

    visit.delete()

    assert "1 home, ranked" in client.get(link["url"]).text


def test_shortlist_uses_three_queries(client, django_assert_num_queries):
    photos = PhotoFactory.create_batch(3, visit__user=BuyerFactory())
    link = share_shortlist(*(photo.visit for photo in photos))

    with django_assert_num_queries(3):
        client.get(link["url"])

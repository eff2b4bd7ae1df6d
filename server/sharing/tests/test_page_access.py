from datetime import UTC, datetime, timedelta

import pytest

from accounts.tests.factories import AgentFactory, BuyerFactory
from listings.models import ClaimStatus
from listings.services import approve_claim, create_claim, release_claim
from listings.tests.factories import ListingClaimFactory
from reviews.models import ReviewStatus
from reviews.tests.factories import ReviewFactory
from sharing.tests.calls import (
    revoke_link,
    share_public_target,
    share_seller_report,
    share_shortlist,
    share_visit,
)
from visits.tests.factories import PhotoFactory, VisitFactory

pytestmark = pytest.mark.django_db

UNKNOWN_LINK_PATH = f"/share/{'0' * 32}"
each_photo_size = pytest.mark.parametrize("size_segment", ["photos", "thumbnails"])


def update_row(row, **fields):
    type(row).objects.filter(pk=row.pk).update(**fields)


def renew_claim(claim):
    release_claim(agent=claim.agent, claim_id=claim.id)
    approve_claim(claim=create_claim(agent=claim.agent, property_id=claim.property_id))


def assert_same_as_unknown_link(client, url):
    response, expected_response = client.get(url), client.get(UNKNOWN_LINK_PATH)

    assert response.status_code == expected_response.status_code
    assert response.headers == expected_response.headers
    assert response.content == expected_response.content


@pytest.mark.parametrize("path", [UNKNOWN_LINK_PATH, "/share/", "/share/%00", "/share/a/photos/b"])
def test_unknown_link_says_it_is_no_longer_available(client, path):
    response = client.get(path)

    assert response.status_code == 404
    assert "This link is no longer available." in response.text


def test_revoked_link_is_unavailable(client):
    visit = VisitFactory()
    link = share_visit(visit)

    revoke_link(visit.user, link)

    assert_same_as_unknown_link(client, link["url"])


def test_expired_link_is_unavailable_before_any_cleanup(client, time_machine):
    time_machine.move_to(datetime(2027, 1, 4, tzinfo=UTC), tick=False)
    link = share_visit(VisitFactory())

    time_machine.shift(timedelta(days=90))

    assert_same_as_unknown_link(client, link["url"])


def test_suspended_owners_link_is_unavailable(client):
    visit = VisitFactory()
    link = share_visit(visit)

    update_row(visit.user, is_active=False)

    assert_same_as_unknown_link(client, link["url"])


def test_deleted_owners_link_is_unavailable(client):
    owner = BuyerFactory()
    link = share_public_target("review", ReviewFactory(), owner)

    owner.delete()

    assert_same_as_unknown_link(client, link["url"])


def test_deleted_visit_is_unavailable(client):
    visit = VisitFactory()
    link = share_visit(visit)

    visit.delete()

    assert_same_as_unknown_link(client, link["url"])


def test_hidden_review_is_unavailable(client):
    review = ReviewFactory()
    link = share_public_target("review", review)

    update_row(review, status=ReviewStatus.HIDDEN)

    assert_same_as_unknown_link(client, link["url"])


def test_deleted_review_is_unavailable(client):
    review = ReviewFactory()
    link = share_public_target("review", review)

    review.delete()

    assert_same_as_unknown_link(client, link["url"])


def test_suspended_agents_profile_is_unavailable(client):
    agent = AgentFactory()
    link = share_public_target("agent", agent)

    update_row(agent, is_active=False)

    assert_same_as_unknown_link(client, link["url"])


def test_released_claims_report_is_unavailable(client):
    claim = ListingClaimFactory()
    link = share_seller_report(claim)

    update_row(claim, status=ClaimStatus.RELEASED)

    assert_same_as_unknown_link(client, link["url"])


def test_report_stays_unavailable_once_its_claim_is_approved_again(client):
    claim = ListingClaimFactory()
    link = share_seller_report(claim)

    renew_claim(claim)

    assert_same_as_unknown_link(client, link["url"])


def test_claim_that_is_approved_again_can_share_a_new_report(client):
    claim = ListingClaimFactory()
    share_seller_report(claim)
    renew_claim(claim)

    link = share_seller_report(claim)

    assert client.get(link["url"]).status_code == 200


def test_unverified_agents_report_is_unavailable(client):
    claim = ListingClaimFactory()
    link = share_seller_report(claim)

    update_row(claim.agent.agent_profile, verified=False)

    assert_same_as_unknown_link(client, link["url"])


@each_photo_size
def test_live_link_serves_its_photo(client, size_segment):
    photo = PhotoFactory()
    link = share_visit(photo.visit)

    response = client.get(f"{link['url']}/{size_segment}/{photo.id}")

    assert (response.status_code, response["Content-Type"]) == (200, "image/jpeg")


@each_photo_size
def test_revoked_link_refuses_its_photo(client, size_segment):
    photo = PhotoFactory()
    link = share_visit(photo.visit)

    revoke_link(photo.visit.user, link)

    assert_same_as_unknown_link(client, f"{link['url']}/{size_segment}/{photo.id}")


def test_link_without_photos_refuses_a_photo(client):
    photo = PhotoFactory()

    link = share_visit(photo.visit, showsPhotosAndScores=False)

    assert_same_as_unknown_link(client, f"{link['url']}/photos/{photo.id}")


def test_link_refuses_a_photo_of_the_owners_other_visit(client):
    photo = PhotoFactory()

    link = share_visit(VisitFactory(user=photo.visit.user))

    assert_same_as_unknown_link(client, f"{link['url']}/photos/{photo.id}")


def test_property_link_refuses_a_photo_of_the_owners_visit(client):
    photo = PhotoFactory()

    link = share_public_target("property", photo.visit.property, photo.visit.user)

    assert_same_as_unknown_link(client, f"{link['url']}/photos/{photo.id}")


def test_shortlist_refuses_a_visit_that_it_omits(client):
    omitted_visit, *shared_visits = VisitFactory.create_batch(3, user=BuyerFactory())

    link = share_shortlist(*shared_visits)

    assert_same_as_unknown_link(client, f"{link['url']}/visits/{omitted_visit.id}")


@pytest.mark.parametrize("path_suffix", ["", "/photos/{photo_id}", "-unknown"])
def test_response_has_the_privacy_headers(client, path_suffix):
    photo = PhotoFactory()
    link = share_visit(photo.visit)

    response = client.get(link["url"] + path_suffix.format(photo_id=photo.id))

    assert response["Cache-Control"] == "no-store"
    assert response["X-Robots-Tag"] == "noindex, nofollow"
    assert response["Referrer-Policy"] == "no-referrer"
    assert response["Content-Security-Policy"].startswith("default-src 'none';")

import re
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from accounts.tests.factories import AgentFactory, BuyerFactory, GuestFactory
from core.tests.concurrency import run_concurrently
from core.tests.responses import get_field_error_codes
from listings.models import ClaimStatus
from listings.tests.factories import ListingClaimFactory
from properties.tests.factories import PropertyFactory
from reviews.models import ReviewStatus
from reviews.tests.factories import ReviewFactory
from sharing.tests.calls import (
    request_link,
    revoke_link,
    share_public_target,
    share_seller_report,
    share_shortlist,
    share_visit,
)
from visits.tests.factories import VisitFactory

pytestmark = pytest.mark.django_db

each_public_target = pytest.mark.parametrize(
    ("target_type", "target_factory"),
    [("review", ReviewFactory), ("property", PropertyFactory), ("agent", AgentFactory)],
)


def test_url_holds_a_128_bit_token():
    link = share_visit(VisitFactory())

    assert re.fullmatch("http://testserver/share/[0-9a-f]{32}", link["url"])


def test_visit_link_expires_after_90_days(time_machine):
    time_machine.move_to(datetime(2027, 1, 4, tzinfo=UTC), tick=False)

    assert share_visit(VisitFactory())["expiresAt"] == "2027-04-04T00:00:00Z"


def test_seller_report_link_expires_after_90_days(time_machine):
    time_machine.move_to(datetime(2027, 1, 4, tzinfo=UTC), tick=False)

    assert share_seller_report(ListingClaimFactory())["expiresAt"] == "2027-04-04T00:00:00Z"


@each_public_target
def test_public_link_does_not_expire(target_type, target_factory):
    assert share_public_target(target_type, target_factory())["expiresAt"] is None


@each_public_target
def test_guest_can_share_public_content(target_type, target_factory):
    response = request_link(GuestFactory(), targetType=target_type, targetId=target_factory().id)

    assert response.status_code == 201


def test_same_options_reuse_the_link():
    visit = VisitFactory()

    assert share_visit(visit)["token"] == share_visit(visit)["token"]


def test_link_with_notes_is_not_reused_for_the_default_options():
    visit = VisitFactory()

    assert share_visit(visit, showsNotes=True)["token"] != share_visit(visit)["token"]


def test_revoked_link_is_not_reused():
    visit = VisitFactory()
    revoked_link = share_visit(visit)
    revoke_link(visit.user, revoked_link)

    assert share_visit(visit)["token"] != revoked_link["token"]


def test_link_with_under_30_days_left_is_not_reused(time_machine):
    time_machine.move_to(datetime(2027, 1, 4, tzinfo=UTC))
    visit = VisitFactory()
    old_link = share_visit(visit)

    time_machine.shift(timedelta(days=61))

    assert share_visit(visit)["token"] != old_link["token"]


def test_another_users_link_is_not_reused():
    review = ReviewFactory()

    first_link = share_public_target("review", review)

    assert share_public_target("review", review)["token"] != first_link["token"]


def test_shortlist_of_the_same_visits_reuses_the_link():
    first, second = VisitFactory.create_batch(2, user=BuyerFactory())

    assert share_shortlist(first, second)["token"] == share_shortlist(second, first)["token"]


def test_longer_shortlist_is_not_reused():
    visits = VisitFactory.create_batch(3, user=BuyerFactory())

    assert share_shortlist(*visits)["token"] != share_shortlist(*visits[:2])["token"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_get_one_link():
    visit = VisitFactory()

    links = run_concurrently([lambda: share_visit(visit)] * 4)

    assert len({link["token"] for link in links}) == 1


@pytest.mark.parametrize(
    ("target_type", "create_target"),
    [
        pytest.param("visit", VisitFactory, id="another user's visit"),
        pytest.param("review", lambda: ReviewFactory(status=ReviewStatus.HIDDEN), id="hidden"),
        pytest.param("agent", BuyerFactory, id="not an agent"),
        pytest.param("agent", lambda: AgentFactory(is_active=False), id="suspended agent"),
        pytest.param("property", PropertyFactory.build, id="unknown property"),
        pytest.param("seller_report", lambda: ListingClaimFactory().property, id="other listing"),
    ],
)
def test_unavailable_target_returns_404(target_type, create_target):
    response = request_link(AgentFactory(), targetType=target_type, targetId=create_target().id)

    assert response.status_code == 404


def test_pending_claim_cannot_share_a_seller_report():
    claim = ListingClaimFactory(status=ClaimStatus.PENDING)

    assert share_seller_report(claim)["code"] == "not_found"


def test_shortlist_cannot_include_another_users_visit():
    assert share_shortlist(VisitFactory(), VisitFactory())["code"] == "not_found"


@pytest.mark.parametrize(
    ("body", "expected_field", "expected_code"),
    [
        ({"targetType": "visit"}, "targetId", "required"),
        ({"targetType": "shortlist", "targetId": uuid4()}, "visitIds", "required"),
        ({"targetType": "shortlist", "visitIds": [uuid4()]}, "visitIds", "min_length"),
        ({"targetType": "shortlist", "visitIds": [uuid4()] * 21}, "visitIds", "max_length"),
        ({"targetType": "request", "targetId": uuid4()}, "targetType", "invalid_choice"),
    ],
)
def test_invalid_body_names_the_field(body, expected_field, expected_code):
    response = request_link(BuyerFactory(), **body)

    assert get_field_error_codes(response) == {expected_field: expected_code}

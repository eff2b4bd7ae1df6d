from datetime import UTC, datetime, timedelta

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import AgentFactory, BuyerFactory
from listings.tests.factories import ListingClaimFactory
from properties.tests.factories import PropertyFactory
from reviews.tests.factories import ReviewFactory
from sharing.models import ShareLink
from sharing.tasks import delete_ended_share_links
from sharing.tests.calls import (
    revoke_link,
    share_public_target,
    share_seller_report,
    share_shortlist,
    share_visit,
)
from visits.tests.factories import VisitFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def user_with_every_link_type():
    user = AgentFactory(display_name="Dana Reyes")
    top_visit = VisitFactory(user=user, property__address="1 Waller St")
    share_visit(top_visit)
    share_shortlist(VisitFactory(user=user), top_visit)
    share_seller_report(ListingClaimFactory(agent=user, property__address="2 Waller St"))
    share_public_target("review", ReviewFactory(property__address="3 Waller St"), user)
    share_public_target("property", PropertyFactory(address="4 Waller St", unit="B"), user)
    share_public_target("agent", user, user)
    return user


def list_links(user, **query):
    return create_client(user).get("/shares", query).json()["results"]


def test_links_are_listed_newest_first_with_titles(user_with_every_link_type):
    links = list_links(user_with_every_link_type)

    assert [(link["targetType"], link["title"]) for link in links] == [
        ("agent", "Dana Reyes"),
        ("property", "4 Waller St #B"),
        ("review", "3 Waller St"),
        ("seller_report", "2 Waller St"),
        ("shortlist", "1 Waller St and 1 more"),
        ("visit", "1 Waller St"),
    ]


def test_list_uses_three_queries(user_with_every_link_type, django_assert_num_queries):
    client = create_client(user_with_every_link_type)

    with django_assert_num_queries(3):
        client.get("/shares")


def test_list_is_filtered_by_target():
    visit, other_visit = VisitFactory.create_batch(2, user=BuyerFactory())
    link = share_visit(visit)
    share_visit(other_visit)
    share_shortlist(visit, other_visit)

    assert list_links(visit.user, targetType="visit", targetId=visit.id) == [link]


def test_list_omits_other_users_links():
    share_visit(VisitFactory())

    assert list_links(BuyerFactory()) == []


def test_list_omits_revoked_links():
    visit = VisitFactory()

    revoke_link(visit.user, share_visit(visit))

    assert list_links(visit.user) == []


def test_repeated_revocation_succeeds():
    visit = VisitFactory()
    link = share_visit(visit)
    revoke_link(visit.user, link)

    assert revoke_link(visit.user, link).status_code == 204


def test_recipient_cannot_revoke_a_link(client):
    link = share_visit(VisitFactory())

    response = revoke_link(BuyerFactory(), link)

    assert response.status_code == 404
    assert client.get(link["url"]).status_code == 200


def test_cleanup_deletes_only_expired_and_revoked_links(time_machine):
    time_machine.move_to(datetime(2027, 1, 4, tzinfo=UTC))
    visit = VisitFactory()
    share_visit(visit)
    public_link = share_public_target("property", visit.property)
    time_machine.shift(timedelta(days=91))
    revoke_link(visit.user, share_visit(visit))
    recent_link = share_visit(visit)

    delete_ended_share_links()

    remaining_tokens = set(ShareLink.objects.values_list("token", flat=True))
    assert remaining_tokens == {public_link["token"], recent_link["token"]}

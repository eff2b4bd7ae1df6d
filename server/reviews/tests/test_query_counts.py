"""Each expected count includes the one query that authenticates the request."""

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import AgentFactory
from listings.tests.factories import ListingClaimFactory
from reviews.tests.factories import ConcernFactory

pytestmark = [pytest.mark.django_db, pytest.mark.parametrize("row_count", [1, 10])]


@pytest.fixture
def assert_query_count(django_assert_num_queries, row_count):
    def assert_count(user, path, expected_count):
        client = create_client(user)
        with django_assert_num_queries(expected_count):
            response = client.get(path)
        assert len(response.json()["results"]) == row_count

    return assert_count


def test_property_reviews_take_three_queries(assert_query_count, row_count):
    claim = ListingClaimFactory()
    ConcernFactory.create_batch(
        row_count, review__property=claim.property, answer="Fixed.", answered_by=claim.agent
    )

    assert_query_count(claim.agent, f"/properties/{claim.property_id}/reviews", 3)


def test_own_reviews_take_three_queries(assert_query_count, row_count):
    author = AgentFactory()
    ConcernFactory.create_batch(row_count, review__author=author)

    assert_query_count(author, "/account/reviews", 3)


def test_listings_take_two_queries(assert_query_count, row_count):
    agent = AgentFactory()
    ListingClaimFactory.create_batch(row_count, agent=agent)

    assert_query_count(agent, "/listings", 2)


def test_unanswered_concerns_take_two_queries(assert_query_count, row_count):
    claim = ListingClaimFactory()
    ConcernFactory.create_batch(row_count, review__property=claim.property)

    assert_query_count(claim.agent, "/concerns/unanswered", 2)

import pytest

from accounts.tests.factories import AgentFactory, BuyerFactory
from listings.tests.factories import ListingClaimFactory
from reviews.tests.calls import post_answer, publish_review
from reviews.tests.factories import ConcernFactory

pytestmark = pytest.mark.django_db


def test_new_review_notifies_the_author_followers_and_listing_agent(
    sent_events, run_commit_callbacks
):
    author, follower, claim = AgentFactory(), BuyerFactory(), ListingClaimFactory()
    author.followers.create(follower=follower)

    with run_commit_callbacks():
        publish_review(author, claim.property)

    assert set(sent_events) == {
        ("reviews", author.id),
        ("feed", follower.id),
        ("listings", claim.agent_id),
    }


def test_answer_notifies_the_author_and_listing_agent(sent_events, run_commit_callbacks):
    claim = ListingClaimFactory()
    concern = ConcernFactory(review__property=claim.property)

    with run_commit_callbacks():
        post_answer(claim.agent, concern)

    assert set(sent_events) == {("reviews", concern.review.author_id), ("listings", claim.agent_id)}

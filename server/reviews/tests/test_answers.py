import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import AgentFactory, BuyerFactory, GuestFactory
from core.tests.responses import get_refusal
from listings.tests.factories import ListingClaimFactory
from reviews.tests.calls import get_review, post_answer
from reviews.tests.factories import ConcernFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def concern():
    return ConcernFactory()


@pytest.fixture
def claim(concern):
    return ListingClaimFactory(property=concern.review.property, agent__display_name="Marcus Hale")


@pytest.fixture
def unverified_claim(concern):
    return ListingClaimFactory(
        property=concern.review.property, agent__agent_profile__verified=False
    )


def get_concern(viewer, concern):
    return get_review(viewer, concern.review).json()["concerns"][0]


def test_every_reader_sees_the_answer(concern, claim):
    post_answer(claim.agent, concern, "Replaced in 2022.")

    result = get_concern(GuestFactory(), concern)

    assert (result["answer"], result["answeredBy"]) == ("Replaced in 2022.", "Marcus Hale")


def test_listing_agent_can_edit_an_answer(concern, claim):
    post_answer(claim.agent, concern, "Replaced in 2022.")

    post_answer(claim.agent, concern, "Replaced in 2023.")

    assert get_concern(BuyerFactory(), concern)["answer"] == "Replaced in 2023."


def test_only_the_listing_agent_is_offered_an_answer(concern, claim):
    assert get_concern(claim.agent, concern)["canAnswer"] is True
    assert get_concern(AgentFactory(), concern)["canAnswer"] is False


@pytest.mark.parametrize("status", ["pending", "rejected", "released"])
def test_answer_without_an_approved_claim_returns_403(concern, status):
    claim = ListingClaimFactory(property=concern.review.property, status=status)

    response = post_answer(claim.agent, concern)

    assert get_refusal(response) == (403, "listing_agent_required")


def test_claim_on_another_property_grants_nothing(concern):
    response = post_answer(ListingClaimFactory().agent, concern)

    assert get_refusal(response) == (403, "listing_agent_required")


def test_unverified_listing_agent_cannot_answer(concern, unverified_claim):
    response = post_answer(unverified_claim.agent, concern)

    assert get_refusal(response) == (403, "agent_unverified")


def test_unverified_listing_agent_is_not_offered_an_answer(concern, unverified_claim):
    assert get_concern(unverified_claim.agent, concern)["canAnswer"] is False


def test_listing_agent_can_answer_in_the_buyer_role(concern):
    claim = ListingClaimFactory(property=concern.review.property, agent__role="buyer")

    assert post_answer(claim.agent, concern).status_code == 200


def test_answer_stays_after_the_claim_is_released(concern, claim):
    post_answer(claim.agent, concern, "Replaced in 2022.")

    create_client(claim.agent).delete(f"/claims/{claim.id}")

    assert get_concern(BuyerFactory(), concern)["answer"] == "Replaced in 2022."


def test_answer_of_a_deleted_agent_is_labeled_former_user(concern, claim):
    post_answer(claim.agent, concern)

    claim.agent.delete()

    assert get_concern(BuyerFactory(), concern)["answeredBy"] == "Former user"


def test_later_listing_agent_cannot_replace_an_answer():
    concern = ConcernFactory(answer="Replaced in 2022.", answered_by=AgentFactory())
    claim = ListingClaimFactory(property=concern.review.property)

    response = post_answer(claim.agent, concern)

    assert get_refusal(response) == (409, "concern_answered")


@pytest.mark.parametrize(("length", "expected_status"), [(0, 400), (2000, 200), (2001, 400)])
def test_answer_holds_up_to_2000_characters(concern, claim, length, expected_status):
    response = post_answer(claim.agent, concern, "x" * length)

    assert response.status_code == expected_status

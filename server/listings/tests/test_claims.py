import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import AgentFactory, BuyerFactory, GuestFactory
from core.tests.responses import get_refusal
from listings.tests.factories import ListingClaimFactory
from properties.tests.factories import PropertyFactory

pytestmark = pytest.mark.django_db


def post_claim(user, target_property):
    return create_client(user).post("/claims", {"propertyId": target_property.id})


def get_listing(user, target_property):
    return create_client(user).get(f"/properties/{target_property.id}/listing").json()


def test_new_claim_is_pending():
    response = post_claim(AgentFactory(), PropertyFactory())

    assert (response.status_code, response.json()["status"]) == (201, "pending")


def test_buyer_cannot_claim():
    response = post_claim(BuyerFactory(), PropertyFactory())

    assert get_refusal(response) == (403, "agent_required")


def test_unverified_agent_cannot_claim():
    response = post_claim(AgentFactory(agent_profile__verified=False), PropertyFactory())

    assert get_refusal(response) == (403, "agent_unverified")


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [
        ("pending", "pending"),
        ("approved", "approved"),
        ("rejected", "pending"),
        ("released", "pending"),
    ],
)
def test_claiming_again_reuses_the_claim(status, expected_status):
    claim = ListingClaimFactory(status=status)

    result = post_claim(claim.agent, claim.property).json()

    assert (result["id"], result["status"]) == (str(claim.id), expected_status)


def test_everyone_sees_the_listing_agent():
    claim = ListingClaimFactory(agent__display_name="Marcus Hale")

    listing = get_listing(GuestFactory(), claim.property)

    assert listing["listingAgent"]["displayName"] == "Marcus Hale"


@pytest.mark.parametrize("status", ["pending", "rejected"])
def test_only_its_agent_sees_an_unapproved_claim(status):
    claim = ListingClaimFactory(status=status)

    assert get_listing(claim.agent, claim.property)["ownClaim"]["status"] == status
    assert get_listing(AgentFactory(), claim.property) == {"listingAgent": None, "ownClaim": None}


def test_releasing_a_claim_leaves_the_property_unlisted():
    claim = ListingClaimFactory()

    create_client(claim.agent).delete(f"/claims/{claim.id}")

    assert get_listing(claim.agent, claim.property) == {"listingAgent": None, "ownClaim": None}


def test_releasing_another_agents_claim_returns_404():
    response = create_client(AgentFactory()).delete(f"/claims/{ListingClaimFactory().id}")

    assert response.status_code == 404

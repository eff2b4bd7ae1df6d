from functools import partial

import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import AgentFactory, BuyerFactory, GuestFactory
from core.tests.concurrency import run_concurrently
from core.tests.responses import get_field_error_codes, get_refusal
from listings.models import ClaimStatus
from listings.tests.factories import ListingClaimFactory
from opinion_requests.tests.calls import post_request
from opinion_requests.tests.factories import OpinionRequestFactory
from properties.tests.factories import PropertyFactory

pytestmark = pytest.mark.django_db

UNAVAILABLE_AGENT_FIELDS = [
    {"agent_profile__verified": False},
    {"agent_profile__accepts_requests": False},
    {"agent_profile__region": "TX"},
    {"is_active": False},
]


def get_options(buyer, target_property):
    return create_client(buyer).get("/requests/options", {"propertyId": target_property.id}).json()


def test_new_request_is_open(agent):
    response = post_request(BuyerFactory(), PropertyFactory())

    assert (response.status_code, response.json()["status"]) == (201, "open")


def test_direct_request_names_the_chosen_agent(agent):
    response = post_request(BuyerFactory(), PropertyFactory(), agentId=agent.id)

    assert response.json()["agent"]["displayName"] == "Dana Reyes"


def test_guest_cannot_ask(agent):
    response = post_request(GuestFactory(), PropertyFactory())

    assert get_refusal(response) == (403, "account_required")


def test_agent_can_ask_another_agent(agent):
    assert post_request(AgentFactory(), PropertyFactory()).status_code == 201


def test_agent_cannot_ask_self(agent):
    response = post_request(agent, PropertyFactory(), agentId=agent.id)

    assert get_refusal(response) == (409, "agent_unavailable")


@pytest.mark.parametrize("agent_fields", UNAVAILABLE_AGENT_FIELDS, ids=str)
def test_request_to_any_agent_needs_an_available_one(agent_fields):
    AgentFactory(**agent_fields)

    response = post_request(BuyerFactory(), PropertyFactory())

    assert get_refusal(response) == (409, "no_agent_available")


@pytest.mark.parametrize("agent_fields", UNAVAILABLE_AGENT_FIELDS, ids=str)
def test_unavailable_agent_cannot_be_chosen(agent, agent_fields):
    chosen_agent = AgentFactory(**agent_fields)

    response = post_request(BuyerFactory(), PropertyFactory(), agentId=chosen_agent.id)

    assert get_refusal(response) == (409, "agent_unavailable")


@pytest.mark.parametrize("status", ClaimStatus.values)
def test_agent_who_ever_claimed_the_property_cannot_be_chosen(status):
    claim = ListingClaimFactory(status=status)

    response = post_request(BuyerFactory(), claim.property, agentId=claim.agent_id)

    assert get_refusal(response) == (409, "agent_unavailable")


@pytest.mark.parametrize(
    ("question", "code"), [("  ", "blank"), ("a" * 2001, "max_length")], ids=["blank", "too long"]
)
def test_invalid_question_is_refused(agent, question, code):
    response = post_request(BuyerFactory(), PropertyFactory(), question=question)

    assert get_field_error_codes(response) == {"question": code}


def test_question_limit_counts_code_points(agent):
    response = post_request(BuyerFactory(), PropertyFactory(), question="🏠" * 2000)

    assert response.status_code == 201


def test_second_open_request_for_a_property_is_refused(agent):
    request = OpinionRequestFactory()

    response = post_request(request.buyer, request.property)

    assert get_refusal(response) == (409, "request_already_open")


def test_another_buyer_can_ask_about_the_same_property(agent):
    request = OpinionRequestFactory()

    assert post_request(BuyerFactory(), request.property).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_simultaneous_requests_open_only_one(agent):
    send_request = partial(post_request, BuyerFactory(), PropertyFactory())

    responses = run_concurrently([send_request] * 10)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 9


def test_request_over_the_daily_limit_returns_429(agent, monkeypatch):
    monkeypatch.setattr("opinion_requests.services.MAX_REQUESTS_PER_DAY", 1)
    buyer = BuyerFactory()
    post_request(buyer, PropertyFactory())

    response = post_request(buyer, PropertyFactory())

    assert get_refusal(response) == (429, "request_limit")


def test_options_name_the_open_request(agent):
    request = OpinionRequestFactory()

    options = get_options(request.buyer, request.property)

    assert options == {"openRequestId": str(request.id), "hasAvailableAgent": True}


def test_options_report_that_no_agent_is_available():
    options = get_options(BuyerFactory(), ListingClaimFactory().property)

    assert options == {"openRequestId": None, "hasAvailableAgent": False}


def test_agent_list_holds_only_available_agents(agent):
    claim = ListingClaimFactory()
    client = create_client(BuyerFactory())

    response = client.get("/requests/agents", {"propertyId": claim.property_id})

    assert [row["displayName"] for row in response.json()["results"]] == ["Dana Reyes"]


def test_agent_list_query_count_is_constant(django_assert_num_queries):
    AgentFactory.create_batch(5)
    client, target_property = create_client(BuyerFactory()), PropertyFactory()

    with django_assert_num_queries(3):
        client.get("/requests/agents", {"propertyId": target_property.id})

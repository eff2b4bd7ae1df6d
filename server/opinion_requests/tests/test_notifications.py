import pytest

from accounts.tests.clients import create_client
from accounts.tests.factories import AgentFactory, BuyerFactory
from listings.tests.factories import ListingClaimFactory
from opinion_requests.tasks import notify_recipients
from opinion_requests.tests.calls import delete_request, post_answer, post_decline, post_request
from opinion_requests.tests.factories import OpinionRequestFactory
from properties.tests.factories import PropertyFactory

pytestmark = pytest.mark.django_db


def build_events(*users):
    return {("requests", user.id) for user in users}


def test_request_mail_goes_to_recipients_with_notifications_enabled(
    agent, mailoutbox, run_commit_callbacks
):
    AgentFactory(wants_notification_mail=False)

    with run_commit_callbacks():
        post_request(BuyerFactory(), ListingClaimFactory().property)

    assert [mail.to for mail in mailoutbox] == [["dana@example.com"]]


def test_request_mail_is_the_same_for_every_buyer(agent, mailoutbox, run_commit_callbacks):
    target_property = PropertyFactory()

    with run_commit_callbacks():
        post_request(BuyerFactory(), target_property)
        post_request(BuyerFactory(), target_property)

    first_mail, second_mail = mailoutbox
    assert (first_mail.subject, first_mail.body) == (second_mail.subject, second_mail.body)


def test_markup_in_an_address_stays_text(agent, mailoutbox, run_commit_callbacks):
    with run_commit_callbacks():
        post_request(BuyerFactory(), PropertyFactory(address="1 <b>O'Farrell</b> St"))

    assert "1 <b>O'Farrell</b> St" in mailoutbox[0].body


def test_answer_mail_is_plain_text_without_escaping(mailoutbox, run_commit_callbacks):
    agent = AgentFactory(display_name="<b>O'Neil</b> & Co")

    with run_commit_callbacks():
        post_answer(agent, OpinionRequestFactory(property__address="1 Page St"))

    [mail] = mailoutbox
    assert mail.message().get_content_type() == "text/plain"
    assert mail.body == (
        "<b>O'Neil</b> & Co answered your question about 1 Page St.\n\n"
        "Open Porchnote to read the answer. The agent was not told who asked.\n\n"
        'To stop these emails, turn off "Email notifications" in the Account tab.\n'
    )


def test_suspended_buyer_gets_no_answer_mail(agent, mailoutbox, run_commit_callbacks):
    with run_commit_callbacks():
        post_answer(agent, OpinionRequestFactory(buyer__is_active=False))

    assert mailoutbox == []


def test_repeated_task_sends_one_mail(agent, mailoutbox, run_commit_callbacks):
    with run_commit_callbacks():
        request_id = post_request(BuyerFactory(), PropertyFactory()).json()["id"]

    with run_commit_callbacks():
        notify_recipients(request_id=request_id)

    assert len(mailoutbox) == 1


@pytest.mark.parametrize(
    ("is_mail_enabled", "expected_recipients"), [(True, [["alex@example.com"]]), (False, [])]
)
def test_answer_mail_follows_the_buyers_setting(
    agent, mailoutbox, is_mail_enabled, expected_recipients, run_commit_callbacks
):
    buyer = BuyerFactory(email="alex@example.com", wants_notification_mail=is_mail_enabled)

    with run_commit_callbacks():
        post_answer(agent, OpinionRequestFactory(buyer=buyer))

    assert [mail.to for mail in mailoutbox] == expected_recipients


def test_new_request_sends_no_event_to_a_claimant(agent, sent_events, run_commit_callbacks):
    buyer = BuyerFactory()

    with run_commit_callbacks():
        post_request(buyer, ListingClaimFactory().property)

    assert set(sent_events) == build_events(buyer, agent)


@pytest.mark.parametrize("post_reply", [post_answer, post_decline])
def test_reply_sends_an_event_to_the_buyer_and_recipients(
    agent, sent_events, post_reply, run_commit_callbacks
):
    other_agent, request = AgentFactory(), OpinionRequestFactory()

    with run_commit_callbacks():
        post_reply(agent, request)

    assert set(sent_events) == build_events(request.buyer, agent, other_agent)


def test_withdrawal_sends_an_event_to_the_chosen_agent(agent, sent_events, run_commit_callbacks):
    AgentFactory()
    request = OpinionRequestFactory(agent=agent.agent_profile)

    with run_commit_callbacks():
        delete_request(request)

    assert set(sent_events) == build_events(request.buyer, agent)


def test_reading_a_reply_sends_no_event_to_the_agent(agent, sent_events, run_commit_callbacks):
    request = OpinionRequestFactory(agent=agent.agent_profile, has_unread_reply=True)

    with run_commit_callbacks():
        create_client(request.buyer).post(f"/requests/{request.id}/read")

    assert set(sent_events) == build_events(request.buyer)


def test_deleting_the_buyers_account_sends_an_event_to_the_agent(
    agent, sent_events, run_commit_callbacks
):
    request = OpinionRequestFactory()

    with run_commit_callbacks():
        create_client(request.buyer).delete("/account")

    assert ("requests", agent.id) in sent_events


def test_deleting_the_chosen_agents_account_sends_an_event_to_the_buyer(
    agent, sent_events, run_commit_callbacks
):
    request = OpinionRequestFactory(agent=agent.agent_profile)

    with run_commit_callbacks():
        create_client(agent).delete("/account")

    assert ("requests", request.buyer_id) in sent_events

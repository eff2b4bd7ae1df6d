import pytest
from django.contrib.admin.models import LogEntry
from django.contrib.auth.models import Permission

from accounts.tests.clients import create_client
from accounts.tests.factories import AgentFactory, BuyerFactory

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def moderator(client):
    user = BuyerFactory(is_staff=True, is_superuser=True)
    client.force_login(user)
    return user


@pytest.fixture
def agent():
    return AgentFactory(agent_profile__verified=False)


def build_verify_url(agent):
    return f"/admin/accounts/agentprofile/{agent.id}/actions/verify/"


def create_staff_user(permission_codename):
    user = BuyerFactory(is_staff=True)
    user.user_permissions.add(Permission.objects.get(codename=permission_codename))
    return user


@pytest.mark.parametrize("page", ["?verified__exact=0", "{id}/change/"])
def test_unverified_agent_has_a_verify_button(client, agent, page):
    response = client.get("/admin/accounts/agentprofile/" + page.format(id=agent.id))

    assert f'formaction="{build_verify_url(agent)}"' in response.text


def test_verify_marks_the_agent(client, agent):
    client.post(build_verify_url(agent))

    assert create_client(agent).get("/account").json()["agentProfile"]["verified"] is True


def test_repeated_action_is_audited_once(client, agent, moderator):
    client.post(build_verify_url(agent))
    client.post(build_verify_url(agent))

    entries = LogEntry.objects.values_list("user", "object_id", "change_message")
    assert list(entries) == [(moderator.id, str(agent.id), "Verify")]


def test_verify_notifies_the_agents_devices(client, agent, sent_events, run_commit_callbacks):
    with run_commit_callbacks():
        client.post(build_verify_url(agent))

    assert sent_events == [("account", agent.id)]


def test_verification_is_mailed_to_the_agent(client, agent, mailoutbox, run_commit_callbacks):
    with run_commit_callbacks():
        client.post(build_verify_url(agent))

    [mail] = mailoutbox
    assert (mail.to, mail.subject) == ([agent.email], "Your license is verified")


def test_action_refuses_get(client, agent):
    assert client.get(build_verify_url(agent)).status_code == 405


def test_action_requires_the_change_permission(client, agent):
    client.force_login(create_staff_user("view_agentprofile"))

    assert client.post(build_verify_url(agent)).status_code == 403


def test_suspension_refuses_existing_tokens(client, agent):
    device = create_client(agent)

    client.post(f"/admin/accounts/user/{agent.id}/actions/suspend/")

    assert device.get("/account").status_code == 401


def test_reinstatement_restores_access(client):
    user = BuyerFactory(is_active=False)

    client.post(f"/admin/accounts/user/{user.id}/actions/reinstate/")

    assert create_client(user).get("/account").status_code == 200


def test_only_a_superuser_grants_staff_access(client, agent):
    client.force_login(create_staff_user("change_user"))

    response = client.post(f"/admin/accounts/user/{agent.id}/change/", {"is_staff": "on"})

    assert response.status_code == 403


@pytest.mark.parametrize("model_name", ["user", "agentprofile"])
def test_delete_confirmation_is_refused(client, agent, model_name):
    assert client.get(f"/admin/accounts/{model_name}/{agent.id}/delete/").status_code == 403


def test_user_list_offers_no_bulk_deletion(client):
    response = client.get("/admin/accounts/user/")

    assert response.status_code == 200
    assert "delete_selected" not in response.text

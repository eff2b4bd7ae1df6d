"""Who follows the demo agents. Most followers are fictional clients who cannot sign in."""

from django.contrib.auth.hashers import make_password

from accounts.models import Role, User
from agents.services import follow_agent
from dev.seed.accounts import get_demo_user

FOLLOWED_AGENT_NAMES = {
    "alex": ["dana", "priya", "elena", "theo"],
    "sam": ["dana"],
    "jordan": ["dana", "marcus"],
    "dana": ["priya", "elena"],
    "priya": ["dana"],
    "marcus": ["dana", "priya"],
}
CLIENT_FOLLOWER_COUNTS = {"dana": 64, "priya": 38, "marcus": 21, "elena": 12, "theo": 5}


def seed_follows() -> None:
    for follower_name, agent_names in FOLLOWED_AGENT_NAMES.items():
        follower = get_demo_user(follower_name)
        for agent_name in agent_names:
            follow_agent(follower=follower, agent_id=get_demo_user(agent_name).pk)

    clients = create_clients(max(CLIENT_FOLLOWER_COUNTS.values()))
    for agent_name, follower_count in CLIENT_FOLLOWER_COUNTS.items():
        agent = get_demo_user(agent_name)
        for client in clients[:follower_count]:
            follow_agent(follower=client, agent_id=agent.pk)


def create_clients(client_count: int) -> list[User]:
    return User.objects.bulk_create(
        User(
            email=f"client{index}@example.com",
            password=make_password(None),
            display_name=f"Client {index}",
            role=Role.BUYER,
        )
        for index in range(client_count)
    )

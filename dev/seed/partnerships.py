from dev.seed.accounts import get_demo_user
from partnerships.services import accept_invitation, create_invitation


def seed_partnership() -> None:
    invitation = create_invitation(inviter=get_demo_user("alex"))
    accept_invitation(invitee=get_demo_user("sam"), code=invitation.code)

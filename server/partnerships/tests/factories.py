from accounts.tests.factories import BuyerFactory
from partnerships.services import accept_invitation, create_invitation


def create_partner(user, **fields):
    partner = BuyerFactory(**fields)
    accept_invitation(invitee=partner, code=create_invitation(inviter=user).code)
    return partner

"""Creates and revokes links through the API. Each `share_*` returns the response body."""

from accounts.tests.clients import create_client
from accounts.tests.factories import BuyerFactory


def request_link(user, **body):
    return create_client(user).post("/shares", body)


def share_visit(visit, **options):
    return request_link(visit.user, targetType="visit", targetId=visit.id, **options).json()


def share_shortlist(*visits, **options):
    visit_ids = [visit.id for visit in visits]
    response = request_link(visits[0].user, targetType="shortlist", visitIds=visit_ids, **options)
    return response.json()


def share_seller_report(claim):
    return request_link(claim.agent, targetType="seller_report", targetId=claim.property_id).json()


def share_public_target(target_type, target, user=None):
    return request_link(user or BuyerFactory(), targetType=target_type, targetId=target.id).json()


def revoke_link(user, link):
    return create_client(user).delete(f"/shares/{link['token']}")

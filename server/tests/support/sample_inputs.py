"""A valid body or query for each operation that takes one."""

from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile

from accounts.tests.factories import PASSWORD
from reviews.tests.calls import build_content, build_scores
from tests.support.dataset import REGISTERED_EMAIL, UNREGISTERED_EMAIL, encode_marked_photo
from tests.support.markers import MARKERS

# The location of every property in the dataset.
POINT = {"lat": 37.7684, "lng": -122.4463}
PHOTO_CONTENT = encode_marked_photo()


def build_sample_input(dataset, operation):
    inputs = {
        **_build_account_inputs(dataset.credentials),
        **_build_property_inputs(),
        **_build_visit_inputs(dataset.ids),
        **_build_review_and_request_inputs(dataset.ids),
    }
    return inputs.get(operation, {})


def _build_account_inputs(credentials):
    login = {"email": REGISTERED_EMAIL, "password": PASSWORD}
    profile = {
        "displayName": "Robin Ellis",
        "role": "agent",
        "agentProfile": {"licenceNumber": "DRE 01", "brokerage": "Fogline Homes", "region": "CA"},
    }
    registration = {
        **profile,
        "email": UNREGISTERED_EMAIL,
        "password": PASSWORD,
        "code": credentials["registration_code"],
    }
    return {
        "POST /auth/code": {"email": MARKERS["email"], "purpose": "registration"},
        "POST /auth/register": registration,
        "POST /auth/upgrade": registration,
        "POST /auth/login": login,
        "POST /auth/password-reset": {**login, "code": credentials["password_reset_code"]},
        "POST /auth/refresh": {"refresh": credentials["refresh_token"]},
        "POST /auth/logout": {"refresh": credentials["refresh_token"]},
        "PATCH /account": profile,
        "POST /partnership/invitation/preview": {"code": credentials["invitation_code"]},
        "POST /partnership/invitation/accept": {"code": credentials["invitation_code"]},
    }


def _build_property_inputs():
    return {
        "GET /geo/search": {**POINT, "q": f"12 {MARKERS['address']}"},
        "GET /geo/reverse": {**POINT},
        "GET /properties": {"bbox": "-122.45,37.76,-122.44,37.77"},
        "POST /properties": {**POINT, "address": "55 Downey St", "unit": "2"},
        "GET /properties/nearby": {**POINT},
        "GET /properties/duplicates": {**POINT},
    }


def _build_visit_inputs(ids):
    return {
        "POST /visits": {
            "id": ids["visitId"],
            "mutationId": str(uuid4()),
            "baseVersion": 2,
            "propertyId": ids["visitedPropertyId"],
            "visitedOn": "2027-01-09",
            "note": f"{MARKERS['note']}, edited",
            "scores": build_scores(4, 3, 5, 2, 4),
            "listingAttributes": {"url": "https://example.com/12"},
            "photoLabels": [{"id": ids["photoId"], "caption": f"{MARKERS['caption']}, edited"}],
        },
        "PUT /visits/order": {"visitIds": [ids["secondVisitId"], ids["visitId"]]},
        "POST /photos": {
            "id": str(uuid4()),
            "visitId": ids["visitId"],
            "file": SimpleUploadedFile("kitchen.jpg", PHOTO_CONTENT),
        },
        "POST /partnership/reveals": {"propertyId": ids["visitedPropertyId"]},
        "POST /shares": {
            "targetType": "shortlist",
            "visitIds": [ids["visitId"], ids["secondVisitId"]],
        },
    }


def _build_review_and_request_inputs(ids):
    unlisted_property = {"propertyId": ids["unlistedPropertyId"]}
    return {
        "POST /reviews": build_content(id=str(uuid4()), **unlisted_property),
        "PUT /reviews/{reviewId}": build_content(body="Darker than I first thought it was."),
        "POST /reviews/{reviewId}/report": {"reason": "spam"},
        "POST /claims": unlisted_property,
        "POST /concerns/{concernId}/answer": {"answer": "Replaced in 2022."},
        "POST /follows": {"agentId": ids["agentId"]},
        "POST /requests": {**unlisted_property, "question": "Is the price fair?"},
        "GET /requests/agents": {"propertyId": ids["propertyId"]},
        "GET /requests/options": {"propertyId": ids["propertyId"]},
        "POST /requests/{requestId}/answer": {"answer": "Get the foundation inspected."},
    }

"""The rows that all tests of this package share.

The owner is a buyer who has a partner and follows the agent. The owner has visited an unreviewed
property, and has reviewed and asked any agent about the listing agent's property.
"""

from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from django.conf import settings
from PIL import ExifTags, Image

from accounts.tests.clients import create_client
from accounts.tests.factories import AgentFactory, BuyerFactory, GuestFactory
from accounts.tests.mailed_codes import read_code, request_code
from accounts.tokens import start_session
from agents.services import follow_agent
from listings.tests.factories import ListingClaimFactory
from opinion_requests.tests.factories import OpinionRequestFactory
from partnerships.services import create_invitation
from partnerships.tests.factories import create_partner
from properties.tests.factories import PropertyFactory
from reviews.tests.calls import publish_review
from sharing.tests.calls import share_visit
from tests.support.markers import MARKERS
from visits.tests.calls import encode_image, upload_photo
from visits.tests.factories import VisitFactory

# The account that sign-in requests name, which belongs to none of the viewers.
REGISTERED_EMAIL = "registered@example.com"
UNREGISTERED_EMAIL = "unregistered@example.com"


@dataclass(frozen=True, repr=False)
class Dataset:
    # Maps each viewer except "no_token" to a User.
    users: dict
    # Maps each path parameter, such as "visitId", to its value.
    ids: dict
    credentials: dict
    # Holds the original photo files. Tests work on a copy.
    media_directory: Path


def create_dataset():
    owner = BuyerFactory(
        id=UUID(MARKERS["user_id"]), display_name=MARKERS["name"], email=MARKERS["email"]
    )
    users = {
        "guest": GuestFactory(),
        "owner": owner,
        "other_buyer": BuyerFactory(),
        "partner": create_partner(owner),
        "agent": AgentFactory(),
        "listing_agent": AgentFactory(),
    }
    ids = {
        **_create_visit_rows(owner),
        **_create_listing_rows(owner, users["agent"], users["listing_agent"]),
        "unlistedPropertyId": PropertyFactory().id,
    }
    return Dataset(
        users=users,
        ids={name: str(value) for name, value in ids.items()},
        credentials=_create_credentials(),
        media_directory=settings.MEDIA_ROOT,
    )


def encode_marked_photo():
    marker = MARKERS["photo_metadata"]
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = marker
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: marker}
    return encode_image(exif=exif, comment=marker, xmp=marker.encode(), icc_profile=marker.encode())


def _create_visit_rows(owner):
    visit = VisitFactory(
        user=owner,
        note=MARKERS["note"],
        property__address=f"12 {MARKERS['address']} St",
        property__created_by=owner,
    )
    upload_response = upload_photo(
        create_client(owner), visit, encode_marked_photo(), caption=MARKERS["caption"]
    )
    share_visit(visit)
    owner.share_links.update(token=MARKERS["share_token"])
    return {
        "visitId": visit.id,
        "secondVisitId": VisitFactory(user=owner).id,
        "visitedPropertyId": visit.property_id,
        "photoId": upload_response.json()["id"],
        "token": MARKERS["share_token"],
    }


def _create_listing_rows(owner, agent, listing_agent):
    listing = PropertyFactory(created_by=owner)
    review = publish_review(owner, listing)
    publish_review(agent, listing)
    follow_agent(follower=owner, agent_id=agent.id)
    request = OpinionRequestFactory(buyer=owner, property=listing, question=MARKERS["question"])
    return {
        "agentId": agent.id,
        "propertyId": listing.id,
        "claimId": ListingClaimFactory(agent=listing_agent, property=listing).id,
        "reviewId": review.id,
        "concernId": review.concerns.get().id,
        "blockId": owner.blocks.create(author=BuyerFactory()).id,
        "requestId": request.id,
    }


def _create_credentials():
    user = BuyerFactory(email=REGISTERED_EMAIL)
    return {
        "refresh_token": start_session(user=user).refresh,
        "invitation_code": create_invitation(inviter=user).code,
        "registration_code": _create_code(UNREGISTERED_EMAIL, "registration"),
        "password_reset_code": _create_code(REGISTERED_EMAIL, "password_reset"),
    }


def _create_code(email, purpose):
    request_code(email, purpose)
    return read_code()

"""Reduces a visit to what a link shows, so a template cannot reach anything that is withheld."""

from dataclasses import dataclass, field
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from django.urls import reverse

from properties.models import Property
from sharing.models import ShareLink
from visits.models import Photo, Visit

# In display order: the key in `listing_attributes`, its label and its number format.
ATTRIBUTE_FORMATS = (
    ("price", "Asking price", "${:,}"),
    ("bedroom_count", "Beds", "{}"),
    ("bathroom_count", "Baths", "{:g}"),
    ("square_feet", "Sq ft", "{:,}"),
    ("price_per_square_foot", "Per sq ft", "${:,}"),
    ("monthly_hoa_dues", "HOA a month", "${:,}"),
)


@dataclass
class SharedPhoto:
    url: str
    thumbnail_url: str
    room: str
    caption: str


@dataclass
class SharedVisit:
    url: str
    property: Property
    visited_on: date
    photos: list[SharedPhoto] = field(default_factory=list)
    scores: dict[str, int | None] = field(default_factory=dict)
    computed_score: Decimal | None = None
    # Maps each label to its formatted value.
    listing_attributes: dict[str, str] = field(default_factory=dict)
    listing_url: str = ""
    note: str = ""


def build_shared_visit(visit: Visit, link: ShareLink) -> SharedVisit:
    shared_visit = SharedVisit(
        url=reverse("shared-visit", args=[link.token, visit.pk]),
        property=visit.property,
        visited_on=visit.visited_on,
    )
    if link.shows_photos_and_scores:
        cover_first = sorted(visit.photos.all(), key=lambda photo: photo.pk != visit.cover_photo_id)
        shared_visit.photos = [_build_shared_photo(photo, link) for photo in cover_first]
        shared_visit.scores = visit.scores
        shared_visit.computed_score = visit.computed_score
    if link.shows_listing_attributes:
        shared_visit.listing_attributes = _format_listing_attributes(visit.listing_attributes)
        shared_visit.listing_url = visit.listing_attributes["url"]
    if link.shows_notes:
        shared_visit.note = visit.note
    return shared_visit


def _build_shared_photo(photo: Photo, link: ShareLink) -> SharedPhoto:
    return SharedPhoto(
        url=reverse("shared-photo", args=[link.token, photo.pk]),
        thumbnail_url=reverse("shared-thumbnail", args=[link.token, photo.pk]),
        room=photo.get_room_display(),
        # A caption is as private as the visit's note.
        caption=photo.caption if link.shows_notes else "",
    )


def _format_listing_attributes(attributes: dict[str, Any]) -> dict[str, str]:
    values = {**attributes, "price_per_square_foot": _compute_price_per_square_foot(attributes)}
    return {
        label: number_format.format(values[key])
        for key, label, number_format in ATTRIBUTE_FORMATS
        if values[key] is not None
    }


def _compute_price_per_square_foot(attributes: dict[str, Any]) -> Decimal | None:
    price, square_feet = attributes["price"], attributes["square_feet"]
    if not price or not square_feet:
        return None
    return (Decimal(price) / square_feet).quantize(Decimal(1), ROUND_HALF_UP)

from uuid import UUID

from django.conf import settings
from django.db import IntegrityError, transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import Role, User
from accounts.permissions import require_verified_agent
from accounts.quotas import DailyQuota
from core.errors import ConflictError, ForbiddenError
from listings.selectors import has_approved_claim
from properties.locks import lock_property
from reviews.content import ReviewContent, read_content, save_content
from reviews.events import publish_review_events
from reviews.locks import lock_review
from reviews.models import Concern, HiddenReviewTombstone, Review, ReviewStatus
from reviews.summary import refresh_review_summary

MAX_GUEST_REVIEWS_PER_DAY = 3


@transaction.atomic
def create_review(
    *, author: User, review_id: UUID, property_id: UUID, content: ReviewContent, client_ip: str
) -> Review:
    """Publish a review. Repeating `review_id` with the same `content` changes nothing."""
    locked_property = lock_property(property_id)
    existing_review = author.reviews.filter(property=locked_property).first()
    if existing_review is not None:
        if existing_review.id == review_id and read_content(existing_review) == content:
            return existing_review
        raise ConflictError("review_exists", "The author has already reviewed this property.")
    _refuse_listing_agent(author, property_id)
    if author.is_guest:
        _consume_guest_quotas(author, client_ip)

    review = Review(
        id=review_id, property=locked_property, author=author, author_role=_get_author_role(author)
    )
    deleted_count, _ = HiddenReviewTombstone.objects.filter(
        author=author, property=locked_property
    ).delete()
    if deleted_count:
        review.status = ReviewStatus.HIDDEN
    try:
        save_content(review, content)
    except IntegrityError as error:
        raise ConflictError("review_id_in_use", f"Review {review_id} already exists.") from error
    _propagate_change(review)
    return review


@transaction.atomic
def update_review(*, author: User, review_id: UUID, content: ReviewContent) -> None:
    review = lock_review(author.reviews.all(), review_id)
    _refuse_listing_agent(author, review.property_id)
    if read_content(review) != content:
        review.edited_at = timezone.now()
        save_content(review, content)
        _propagate_change(review)


@transaction.atomic
def delete_review(*, author: User, review_id: UUID) -> None:
    review = lock_review(author.reviews.all(), review_id)
    if review.status == ReviewStatus.HIDDEN:
        HiddenReviewTombstone.objects.create(author=author, property=review.property)
    review.delete()
    _propagate_change(review)


def set_review_status(*, locked_review: Review, status: ReviewStatus, is_removed: bool) -> None:
    locked_review.status = status
    locked_review.is_removed = is_removed
    locked_review.save(update_fields=["status", "is_removed"])
    _propagate_change(locked_review)


@transaction.atomic
def answer_concern(*, agent: User, concern_id: UUID, answer: str) -> Concern:
    """Publish the listing agent's answer, or replace that agent's earlier one."""
    review = lock_review(
        Review.objects.filter_visible(agent), get_object_or_404(Concern, id=concern_id).review_id
    )
    if not has_approved_claim(user=agent, property_id=review.property_id):
        raise ForbiddenError("listing_agent_required", "An answer requires an approved claim.")
    require_verified_agent(agent)
    # Read again under the lock, since the author may have just replaced the concern.
    concern = get_object_or_404(review.concerns, id=concern_id)
    if not concern.accepts_answer_from(agent):
        raise ConflictError("concern_answered", "An earlier listing agent answered this concern.")

    concern.answer = answer
    concern.answered_by = agent
    concern.answered_at = timezone.now()
    concern.save()
    publish_review_events(review)
    return concern


def _get_author_role(author: User) -> str:
    return Role.AGENT if author.is_agent else author.role


def _refuse_listing_agent(author: User, property_id: UUID) -> None:
    if has_approved_claim(user=author, property_id=property_id):
        raise ForbiddenError("own_listing", "A listing agent cannot review their own listing.")


def _consume_guest_quotas(guest: User, client_ip: str) -> None:
    DailyQuota(
        name="guest_review_limit", subject=str(guest.id), limit=MAX_GUEST_REVIEWS_PER_DAY
    ).consume()
    DailyQuota(
        name="guest_review_ip_limit", subject=client_ip, limit=settings.GUEST_REVIEWS_PER_IP_PER_DAY
    ).consume()


def _propagate_change(review: Review) -> None:
    refresh_review_summary(locked_property=review.property)
    publish_review_events(review)

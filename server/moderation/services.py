from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import User
from core.errors import ConflictError, ForbiddenError
from moderation.models import ReportStatus
from reviews.locks import lock_review
from reviews.models import Review, ReviewStatus
from reviews.services import set_review_status

HIDING_REPORT_COUNT = 3


@transaction.atomic
def report_review(*, reporter: User, review_id: UUID, reason: str) -> None:
    review = lock_review(Review.objects.filter_visible(reporter), review_id)
    _refuse_author(review, reporter)
    if review.reports.filter(reporter=reporter).exists():
        raise ConflictError("review_reported", "The user has already reported this review.")
    review.reports.create(reporter=reporter, reason=reason)
    if review.reports.filter(status=ReportStatus.OPEN).count() >= HIDING_REPORT_COUNT:
        set_review_status(locked_review=review, status=ReviewStatus.HIDDEN, is_removed=False)


@transaction.atomic
def restore_review(*, review: Review) -> None:
    """Publish `review` again and dismiss its reports."""
    review = lock_review(Review.objects.all(), review.id)
    review.reports.update(status=ReportStatus.DISMISSED)
    set_review_status(locked_review=review, status=ReviewStatus.PUBLISHED, is_removed=False)


@transaction.atomic
def remove_review(*, review: Review) -> None:
    """Hide `review` from everyone but its author, and uphold its open reports."""
    review = lock_review(Review.objects.all(), review.id)
    review.reports.filter(status=ReportStatus.OPEN).update(status=ReportStatus.UPHELD)
    set_review_status(locked_review=review, status=ReviewStatus.HIDDEN, is_removed=True)


def block_author(*, blocker: User, review_id: UUID) -> None:
    review = get_object_or_404(Review.objects.filter_published(), id=review_id)
    _refuse_author(review, blocker)
    if review.author is None:
        raise ConflictError("author_deleted", "The author's account no longer exists.")
    blocker.blocks.get_or_create(author=review.author)


def delete_block(*, blocker: User, block_id: UUID) -> None:
    get_object_or_404(blocker.blocks, id=block_id).delete()


def _refuse_author(review: Review, user: User) -> None:
    if review.author_id == user.id:
        raise ForbiddenError("own_review", "This operation is not available to the author.")

from collections import Counter
from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.text import Truncator

from account_moderation.services import set_user_suspended
from core.row_actions import RowAction, RowActionAdmin
from core.scores import SCORE_CATEGORIES
from moderation.models import ReportStatus, ReviewReport
from moderation.selectors import filter_undecided_reviews
from moderation.services import remove_review, restore_review
from reviews.models import Concern, Review, ReviewStatus

EXCERPT_LENGTH = 200


def list_open_reports(review: Review) -> list[ReviewReport]:
    return [report for report in review.reports.all() if report.status == ReportStatus.OPEN]


def can_dismiss_reports(review: Review) -> bool:
    return review.status == ReviewStatus.PUBLISHED and bool(list_open_reports(review))


def can_suspend_author(review: Review) -> bool:
    return review.author is not None and review.author.is_active and not review.author.is_staff


class DecisionFilter(admin.SimpleListFilter):
    title = "decision"
    parameter_name = "decision"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [("pending", "Reported or hidden"), ("removed", "Removed")]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Review]) -> QuerySet[Review]:
        if self.value() == "pending":
            return filter_undecided_reviews(queryset)
        if self.value() == "removed":
            return queryset.filter(status=ReviewStatus.HIDDEN, is_removed=True)
        return queryset


class ConcernInline(admin.TabularInline):
    model = Concern
    fields = readonly_fields = ("text", "answer", "answered_by")


class ReportInline(admin.TabularInline):
    """Omits `reporter`, which nobody may see."""

    model = ReviewReport
    fields = readonly_fields = ("reason", "status", "created_at")


class ReviewAdmin(RowActionAdmin):
    list_display = (
        "property",
        "format_author",
        "format_excerpt",
        "format_open_reports",
        "format_status",
        "render_row_actions",
    )
    fields = readonly_fields = (
        "render_row_actions",
        "format_status",
        "property",
        "author",
        "format_scores",
        "body",
        "positives",
        "created_at",
        "edited_at",
    )
    inlines = (ConcernInline, ReportInline)
    list_filter = (DecisionFilter, "author_role")
    search_fields = ("property__address", "author__display_name")
    ordering = ("-created_at",)
    show_full_result_count = False
    row_actions = (
        RowAction(
            name="restore",
            label="Restore",
            run=lambda review: restore_review(review=review),
            is_available=lambda review: review.status == ReviewStatus.HIDDEN,
        ),
        RowAction(
            name="dismiss",
            label="Dismiss reports",
            run=lambda review: restore_review(review=review),
            is_available=can_dismiss_reports,
        ),
        RowAction(
            name="remove",
            label="Remove",
            run=lambda review: remove_review(review=review),
            is_available=lambda review: not review.is_removed,
        ),
        RowAction(
            name="suspend",
            label="Suspend author",
            run=lambda review: set_user_suspended(user=review.author, is_suspended=True),
            is_available=can_suspend_author,
        ),
    )

    def get_queryset(self, request: HttpRequest) -> QuerySet[Review]:
        return (
            super()
            .get_queryset(request)
            .select_related("property", "author")
            .prefetch_related("reports")
        )

    @admin.display(description="Author")
    def format_author(self, review: Review) -> str:
        return review.get_author_name()

    @admin.display(description="Review")
    def format_excerpt(self, review: Review) -> str:
        return Truncator(review.body).chars(EXCERPT_LENGTH)

    @admin.display(description="Open reports")
    def format_open_reports(self, review: Review) -> str:
        counts = Counter(report.get_reason_display() for report in list_open_reports(review))
        return ", ".join(f"{reason} ({count})" for reason, count in counts.most_common())

    @admin.display(description="Status")
    def format_status(self, review: Review) -> str:
        return "Removed" if review.is_removed else review.get_status_display()

    @admin.display(description="Scores")
    def format_scores(self, review: Review) -> str:
        return ", ".join(f"{name.title()} {review.scores[name]}" for name in SCORE_CATEGORIES)

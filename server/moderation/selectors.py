from django.db.models import QuerySet

from moderation.models import ReportStatus, ReviewReport
from reviews.models import Review, ReviewStatus


def filter_undecided_reviews(reviews: QuerySet[Review]) -> QuerySet[Review]:
    """Keep the `reviews` that await a moderator."""
    reported_ids = ReviewReport.objects.filter(status=ReportStatus.OPEN).values("review")
    # A hidden review has no open report left if its reporters deleted their accounts.
    hidden_ids = Review.objects.filter(status=ReviewStatus.HIDDEN, is_removed=False).values("id")
    return reviews.filter(id__in=reported_ids.union(hidden_ids))

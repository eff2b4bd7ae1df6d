import uuid

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from accounts.models import User
from accounts.public_names import get_public_name
from reviews.models import Review


class ReportReason(models.TextChoices):
    DISCRIMINATION = "discrimination"
    ABUSE = "abuse"
    PRIVATE_INFORMATION = "private_information", "Private information"
    MISINFORMATION = "misinformation", "False or misleading"
    SPAM = "spam"
    OTHER = "other"


class ReportStatus(models.TextChoices):
    OPEN = "open"
    DISMISSED = "dismissed"
    UPHELD = "upheld"


class ReviewReport(models.Model):
    """A decided report is kept, so that `reporter` cannot report the same review again."""

    review = models.ForeignKey(Review, on_delete=models.CASCADE, related_name="reports")
    reporter = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    reason = models.CharField(max_length=20, choices=ReportReason)
    status = models.CharField(max_length=9, choices=ReportStatus, default=ReportStatus.OPEN)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_report_per_review_and_reporter", fields=["review", "reporter"]
            ),
        ]
        indexes = [
            models.Index(
                name="open_reports", fields=["review"], condition=Q(status=ReportStatus.OPEN)
            ),
        ]

    def __str__(self) -> str:
        return self.get_reason_display()


class AuthorBlock(models.Model):
    """Hides `author`'s reviews from `blocker`. The API names it by `id`, never by a user id."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    blocker = models.ForeignKey(User, on_delete=models.CASCADE, related_name="blocks")
    author = models.ForeignKey(User, on_delete=models.CASCADE, related_name="received_blocks")
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_block_per_blocker_and_author", fields=["blocker", "author"]
            ),
            models.CheckConstraint(name="blocker_is_not_author", condition=~Q(blocker=F("author"))),
        ]

    def __str__(self) -> str:
        return str(self.id)

    def get_author_name(self) -> str:
        return get_public_name(self.author)

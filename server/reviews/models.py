import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import Role, User
from properties.models import Property


class ReviewStatus(models.TextChoices):
    PUBLISHED = "published"
    HIDDEN = "hidden"


class Review(models.Model):
    """A public opinion of a property. `author` is null once the account is deleted."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    property = models.ForeignKey(Property, on_delete=models.PROTECT, related_name="reviews")
    author = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="reviews")
    author_role = models.CharField(max_length=5, choices=Role)
    scores = models.JSONField()
    computed_score = models.DecimalField(max_digits=2, decimal_places=1)
    positives = ArrayField(models.CharField(max_length=300), default=list, blank=True)
    body = models.TextField()
    read_count = models.PositiveIntegerField(default=0)
    status = models.CharField(max_length=9, choices=ReviewStatus, default=ReviewStatus.PUBLISHED)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_review_per_author_and_property", fields=["author", "property"]
            ),
        ]
        indexes = [
            models.Index(
                name="published_reviews_by_author",
                fields=["author", "-created_at", "-id"],
                condition=Q(status=ReviewStatus.PUBLISHED),
            ),
        ]

    def __str__(self) -> str:
        return f"Review of {self.property}"


class Concern(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    review = models.ForeignKey(Review, on_delete=models.CASCADE, related_name="concerns")
    index = models.PositiveSmallIntegerField()
    text = models.CharField(max_length=300)
    answer = models.TextField(null=True, blank=True)  # noqa: DJ001
    answered_by = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")
    answered_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        ordering = ["index"]

    def __str__(self) -> str:
        return self.text


class ReviewRead(models.Model):
    review = models.ForeignKey(Review, on_delete=models.CASCADE, related_name="reads")
    reader_key = models.CharField(max_length=64)
    day = models.DateField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_read_per_reader_and_day", fields=["review", "day", "reader_key"]
            ),
        ]

    def __str__(self) -> str:
        return f"Read on {self.day}"

import uuid

from django.db import models

from accounts.models import User
from properties.models import Property


class VisitStatus(models.TextChoices):
    TO_SEE = "to_see", "To see"
    VISITED = "visited", "Visited"
    SHORTLISTED = "shortlisted", "Shortlisted"
    OFFER_MADE = "offer_made", "Offer made"
    PASSED = "passed", "Passed"


class Visit(models.Model):
    """A buyer's private record of a property."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="visits")
    property = models.ForeignKey(Property, on_delete=models.PROTECT, related_name="visits")
    visited_on = models.DateField()
    note = models.TextField(blank=True)
    scores = models.JSONField()
    overall_override = models.PositiveSmallIntegerField(null=True)
    computed_score = models.DecimalField(max_digits=2, decimal_places=1, null=True)
    status = models.CharField(max_length=11, choices=VisitStatus, default=VisitStatus.VISITED)
    # Nullable keys: price, bedroom_count, bathroom_count, square_feet, monthly_hoa_dues, url.
    listing_attributes = models.JSONField(default=dict)
    cover_photo_id = models.UUIDField(null=True)
    rank = models.PositiveIntegerField()
    version = models.PositiveIntegerField(default=1)
    updated_at = models.DateTimeField(auto_now=True)

    def __str__(self) -> str:
        return str(self.id)


class Photo(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    visit = models.ForeignKey(Visit, on_delete=models.CASCADE, related_name="photos")
    storage_path = models.CharField(max_length=100)
    width = models.PositiveIntegerField()
    height = models.PositiveIntegerField()
    taken_at = models.DateTimeField()

    def __str__(self) -> str:
        return str(self.id)

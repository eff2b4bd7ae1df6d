import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models

from accounts.models import User
from properties.models import Property

MAX_VISIT_COUNT = 1000
MAX_PHOTO_COUNT = 30
MAX_NOTE_LENGTH = 5000
MAX_CAPTION_LENGTH = 200


class VisitStatus(models.TextChoices):
    TO_SEE = "to_see", "To see"
    VISITED = "visited", "Visited"
    SHORTLISTED = "shortlisted", "Shortlisted"
    OFFER_MADE = "offer_made", "Offer made"
    PASSED = "passed", "Passed"


class Room(models.TextChoices):
    EXTERIOR = "exterior"
    LIVING = "living"
    KITCHEN = "kitchen"
    DINING = "dining"
    BEDROOM = "bedroom"
    BATHROOM = "bathroom"
    BASEMENT = "basement"
    GARAGE = "garage"
    YARD = "yard"
    VIEW = "view"


def build_empty_listing_attributes() -> dict[str, float | str | None]:
    return {
        "price": None,
        "bedroom_count": None,
        "bathroom_count": None,
        "square_feet": None,
        "monthly_hoa_dues": None,
        "url": "",
    }


class Visit(models.Model):
    """A buyer's private record of a property."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # Indexed by one_visit_per_user_and_rank.
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="visits", db_index=False)
    property = models.ForeignKey(Property, on_delete=models.PROTECT, related_name="visits")
    visited_on = models.DateField()
    note = models.TextField(blank=True)
    scores = models.JSONField()
    overall_override = models.PositiveSmallIntegerField(null=True)
    computed_score = models.DecimalField(max_digits=2, decimal_places=1, null=True)
    status = models.CharField(max_length=11, choices=VisitStatus, default=VisitStatus.VISITED)
    listing_attributes = models.JSONField(default=build_empty_listing_attributes)
    # Not a foreign key, because a visit arrives before its photos.
    cover_photo_id = models.UUIDField(null=True)
    rank = models.PositiveIntegerField()
    version = models.PositiveIntegerField(default=1)
    # The mutation that produced each version, oldest first. Version numbers repeat after the
    # database is restored from a backup, and these ids tell the two histories apart.
    mutation_ids = ArrayField(models.UUIDField(), default=list)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_visit_per_user_and_rank",
                fields=["user", "rank"],
                deferrable=models.Deferrable.DEFERRED,
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)


class Photo(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    visit = models.ForeignKey(Visit, on_delete=models.CASCADE, related_name="photos")
    storage_path = models.CharField(max_length=100, unique=True)
    width = models.PositiveIntegerField()
    height = models.PositiveIntegerField()
    taken_at = models.DateTimeField()
    room = models.CharField(max_length=20, choices=Room, blank=True)
    caption = models.CharField(max_length=MAX_CAPTION_LENGTH, blank=True)

    class Meta:
        ordering = ["taken_at", "id"]

    def __str__(self) -> str:
        return str(self.id)


class TombstoneKind(models.TextChoices):
    VISIT = "visit"
    PHOTO = "photo"


class Tombstone(models.Model):
    """The id of a deleted visit or photo, kept so that a late write cannot bring it back."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="tombstones")
    kind = models.CharField(max_length=5, choices=TombstoneKind)
    object_id = models.UUIDField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_tombstone_per_object", fields=["user", "kind", "object_id"]
            ),
        ]

    def __str__(self) -> str:
        return f"{self.kind} {self.object_id}"

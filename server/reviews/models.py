import uuid
from typing import Self

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import OuterRef, Prefetch, Q, Subquery
from django.db.models.functions import Length
from django.db.models.lookups import Range
from django.utils import timezone

from accounts.models import AgentProfile, Role, User
from accounts.public_names import get_public_name
from core.scores import MAX_SCORE, MIN_SCORE, SCORE_CATEGORIES
from listings.models import ClaimStatus, ListingClaim
from properties.models import Property

MIN_BODY_LENGTH = 20
MAX_BODY_LENGTH = 5000
MAX_ANSWER_LENGTH = 2000
# An item is one positive or one concern.
MAX_ITEM_COUNT = 20
MAX_ITEM_LENGTH = 300


class ReviewStatus(models.TextChoices):
    PUBLISHED = "published"
    HIDDEN = "hidden"


class ReviewQuerySet(models.QuerySet["Review"]):
    def filter_published(self) -> Self:
        return self.filter(status=ReviewStatus.PUBLISHED)

    def filter_visible(self, viewer: User) -> Self:
        """Keep `viewer`'s own reviews, and published ones by authors that `viewer` allows."""
        return self.filter(Q(status=ReviewStatus.PUBLISHED) | Q(author=viewer)).exclude(
            author__in=viewer.blocks.values("author")
        )

    def prefetch_details(self) -> Self:
        """Load everything that a displayed review needs, in two queries."""
        approved_claim = ListingClaim.objects.filter(
            property=OuterRef("property"), status=ClaimStatus.APPROVED
        )
        return (
            self.annotate(listing_agent_id=Subquery(approved_claim.values("agent")))
            .select_related("property", "author__agent_profile")
            .prefetch_related(Prefetch("concerns", Concern.objects.select_related("answered_by")))
        )


class Review(models.Model):
    """A public opinion of a property. `author` is null once the account is deleted.

    `author_role` is the role at publication. A hidden review awaits a moderator, unless
    `is_removed` records that one has decided against it.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    property = models.ForeignKey(Property, on_delete=models.PROTECT, related_name="reviews")
    author = models.ForeignKey(
        User, null=True, on_delete=models.SET_NULL, related_name="reviews", db_index=False
    )
    author_role = models.CharField(max_length=5, choices=Role)
    scores = models.JSONField()
    computed_score = models.DecimalField(max_digits=2, decimal_places=1)
    positives = ArrayField(models.CharField(max_length=MAX_ITEM_LENGTH), default=list, blank=True)
    body = models.TextField()
    read_count = models.PositiveIntegerField(default=0)
    status = models.CharField(max_length=9, choices=ReviewStatus, default=ReviewStatus.PUBLISHED)
    is_removed = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    edited_at = models.DateTimeField(null=True, blank=True)

    # Annotated by `prefetch_details`.
    listing_agent_id: uuid.UUID | None

    objects = ReviewQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_review_per_author_and_property", fields=["author", "property"]
            ),
            models.CheckConstraint(
                name="review_has_all_scores",
                condition=Q(
                    scores__has_keys=SCORE_CATEGORIES, computed_score__range=(MIN_SCORE, MAX_SCORE)
                ),
            ),
            models.CheckConstraint(
                name="review_body_length_in_range",
                condition=Range(Length("body"), (MIN_BODY_LENGTH, MAX_BODY_LENGTH)),
            ),
            models.CheckConstraint(
                name="review_positive_count_in_range",
                condition=Q(positives__len__lte=MAX_ITEM_COUNT),
            ),
            models.CheckConstraint(
                name="removed_review_is_hidden",
                condition=Q(is_removed=False) | Q(status=ReviewStatus.HIDDEN),
            ),
        ]
        indexes = [
            models.Index(name="reviews_by_author", fields=["author", "id"]),
            models.Index(
                name="published_reviews_by_author",
                fields=["author", "-created_at", "-id"],
                condition=Q(status=ReviewStatus.PUBLISHED),
            ),
            models.Index(
                name="published_reviews_by_property",
                fields=["property", "-created_at", "-id"],
                condition=Q(status=ReviewStatus.PUBLISHED),
            ),
            models.Index(
                name="hidden_reviews",
                fields=["is_removed"],
                condition=Q(status=ReviewStatus.HIDDEN),
            ),
        ]

    def __str__(self) -> str:
        return f"Review of {self.property}"

    def get_author_name(self) -> str:
        return get_public_name(self.author)

    def get_author_profile(self) -> AgentProfile | None:
        """Return the author's public agent profile. A suspended agent has none."""
        if self.author is None or not self.author.is_active:
            return None
        return getattr(self.author, "agent_profile", None)

    def is_by_listing_agent(self) -> bool:
        return self.author_id is not None and self.author_id == self.listing_agent_id


class Concern(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    review = models.ForeignKey(Review, on_delete=models.CASCADE, related_name="concerns")
    index = models.PositiveSmallIntegerField()
    text = models.CharField(max_length=MAX_ITEM_LENGTH)
    answer = models.CharField(max_length=MAX_ANSWER_LENGTH, null=True, blank=True)  # noqa: DJ001
    answered_by = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")
    answered_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        ordering = ["index"]
        constraints = [
            models.UniqueConstraint(
                name="one_concern_per_review_and_index",
                fields=["review", "index"],
                deferrable=models.Deferrable.DEFERRED,
            ),
            models.CheckConstraint(
                name="concern_index_in_range", condition=Q(index__lt=MAX_ITEM_COUNT)
            ),
        ]

    def __str__(self) -> str:
        return self.text

    def get_answerer_name(self) -> str | None:
        return None if self.answer is None else get_public_name(self.answered_by)

    def accepts_answer_from(self, agent: User) -> bool:
        """Return False if someone other than `agent` has answered: that answer stays."""
        return self.answer is None or self.answered_by_id == agent.id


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


class HiddenReviewTombstone(models.Model):
    """Records that `author` deleted a hidden review, so that its replacement starts hidden."""

    author = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    property = models.ForeignKey(Property, on_delete=models.CASCADE, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_tombstone_per_author_and_property", fields=["author", "property"]
            ),
        ]

    def __str__(self) -> str:
        return f"Hidden review of {self.property}"

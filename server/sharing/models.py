import secrets

from django.conf import settings
from django.db import models
from django.db.models import Q
from django.urls import reverse
from django.utils import timezone

from accounts.models import User
from listings.models import ListingClaim
from properties.models import Property
from reviews.models import Review
from visits.models import Visit

TOKEN_BYTE_COUNT = 16


class TargetType(models.TextChoices):
    VISIT = "visit"
    SHORTLIST = "shortlist"
    SELLER_REPORT = "seller_report"
    REVIEW = "review"
    PROPERTY = "property"
    AGENT = "agent"


VISIT_TARGET_TYPES = (TargetType.VISIT, TargetType.SHORTLIST)
PRIVATE_TARGET_TYPES = (*VISIT_TARGET_TYPES, TargetType.SELLER_REPORT)


def generate_token() -> str:
    # Hexadecimal, because messaging apps cut a trailing "-" or "_" off a URL.
    return secrets.token_hex(TOKEN_BYTE_COUNT)


class ShareLink(models.Model):
    """Gives anyone who knows `token` a web page of one target.

    `target_type` selects the relation that holds the target. A seller report's is `claim`, so its
    links end with that claim's approval. The `shows_*` options apply only to `visits`.
    """

    token = models.CharField(max_length=32, unique=True, default=generate_token, editable=False)
    created_by = models.ForeignKey(User, on_delete=models.CASCADE, related_name="share_links")
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    expires_at = models.DateTimeField(null=True)
    revoked = models.BooleanField(default=False)

    target_type = models.CharField(max_length=13, choices=TargetType)
    visits = models.ManyToManyField(Visit, related_name="share_links")
    claim = models.ForeignKey(ListingClaim, null=True, on_delete=models.CASCADE, related_name="+")
    review = models.ForeignKey(Review, null=True, on_delete=models.CASCADE, related_name="+")
    property = models.ForeignKey(Property, null=True, on_delete=models.CASCADE, related_name="+")
    agent = models.ForeignKey(User, null=True, on_delete=models.CASCADE, related_name="+")

    shows_photos_and_scores = models.BooleanField(default=False)
    shows_listing_attributes = models.BooleanField(default=False)
    shows_notes = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="only_private_share_links_expire",
                condition=Q(target_type__in=PRIVATE_TARGET_TYPES) ^ Q(expires_at__isnull=True),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.get_target_type_display()} link {self.pk}"

    def build_url(self) -> str:
        return settings.PUBLIC_URL + reverse("share-page", args=[self.token])

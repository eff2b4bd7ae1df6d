import uuid

from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from properties.models import Property


class ClaimStatus(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    RELEASED = "released"


class ListingClaim(models.Model):
    """An agent's claim to list a property. Claiming it again reopens the same row.

    Rejected and released claims are kept: an agent who has ever claimed a property must never
    see its opinion requests.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    property = models.ForeignKey(Property, on_delete=models.CASCADE, related_name="claims")
    agent = models.ForeignKey(User, on_delete=models.CASCADE, related_name="claims")
    status = models.CharField(max_length=8, choices=ClaimStatus, default=ClaimStatus.PENDING)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_approved_claim_per_property",
                fields=["property"],
                condition=Q(status=ClaimStatus.APPROVED),
            ),
            models.UniqueConstraint(
                name="one_claim_per_agent_and_property", fields=["agent", "property"]
            ),
        ]

    def __str__(self) -> str:
        return f"Claim on {self.property}"

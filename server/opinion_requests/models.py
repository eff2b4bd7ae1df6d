import uuid
from datetime import timedelta
from typing import Self

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from accounts.models import AgentProfile, User
from properties.models import Property

REQUEST_LIFETIME = timedelta(days=14)
MAX_TEXT_LENGTH = 2000


class RequestStatus(models.TextChoices):
    OPEN = "open"
    ANSWERED = "answered"
    DECLINED = "declined"
    EXPIRED = "expired"


class OpinionRequestQuerySet(models.QuerySet["OpinionRequest"]):
    def filter_open(self) -> Self:
        cutoff = timezone.now() - REQUEST_LIFETIME
        return self.filter(status=RequestStatus.OPEN, created_at__gt=cutoff)

    def filter_overdue(self) -> Self:
        """Keep the requests that have expired but whose stored status is still open."""
        cutoff = timezone.now() - REQUEST_LIFETIME
        return self.filter(status=RequestStatus.OPEN, created_at__lte=cutoff)


class OpinionRequest(models.Model):
    """A buyer's anonymous question about a property, and its one answer.

    If `is_direct`, `agent` is the agent whom the buyer chose. Otherwise it is null until an agent
    answers. It is also null once that agent's account is deleted.

    The model has no admin page, because staff must not learn `buyer`.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    buyer = models.ForeignKey(User, on_delete=models.CASCADE, related_name="opinion_requests")
    property = models.ForeignKey(Property, on_delete=models.PROTECT, related_name="+")
    # Repeats `property.region`, so that an inbox reads only the requests of its own state.
    region = models.CharField(max_length=2)
    agent = models.ForeignKey(AgentProfile, null=True, on_delete=models.SET_NULL, related_name="+")
    is_direct = models.BooleanField()
    question = models.CharField(max_length=MAX_TEXT_LENGTH)
    answer = models.CharField(max_length=MAX_TEXT_LENGTH, null=True)  # noqa: DJ001
    status = models.CharField(max_length=8, choices=RequestStatus, default=RequestStatus.OPEN)
    has_unread_reply = models.BooleanField(default=False)
    has_notified_recipients = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    answered_at = models.DateTimeField(null=True)

    objects = OpinionRequestQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_open_request_per_buyer_and_property",
                fields=["buyer", "property"],
                condition=Q(status=RequestStatus.OPEN),
            ),
            models.CheckConstraint(
                name="request_has_answer_only_if_answered",
                condition=Q(status=RequestStatus.ANSWERED) ^ Q(answer__isnull=True),
            ),
            models.CheckConstraint(name="buyer_is_not_agent", condition=~Q(agent=F("buyer"))),
        ]
        indexes = [
            models.Index(
                name="open_requests_by_region",
                fields=["region", "is_direct"],
                condition=Q(status=RequestStatus.OPEN),
            ),
        ]

    def __str__(self) -> str:
        return f"Opinion request {self.id}"

    def get_current_status(self) -> str:
        """Return `status`, corrected for an expiry that the periodic task has not stored yet."""
        is_overdue = self.created_at + REQUEST_LIFETIME <= timezone.now()
        if self.status == RequestStatus.OPEN and is_overdue:
            return RequestStatus.EXPIRED
        return self.status


class RequestDecline(models.Model):
    """Hides `request` from the inbox of `agent`."""

    request = models.ForeignKey(
        OpinionRequest, on_delete=models.CASCADE, related_name="declines", db_index=False
    )
    agent = models.ForeignKey(AgentProfile, on_delete=models.CASCADE, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_decline_per_agent", fields=["request", "agent"]),
        ]

    def __str__(self) -> str:
        return f"Decline {self.pk}"

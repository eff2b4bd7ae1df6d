from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from accounts.models import User


class Follow(models.Model):
    """Written only by `agents.services`, which also updates `AgentProfile.follower_count`."""

    follower = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="follows", db_index=False
    )
    agent = models.ForeignKey(User, on_delete=models.CASCADE, related_name="followers")
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_follow_per_agent", fields=["follower", "agent"]),
            models.CheckConstraint(name="follower_is_not_agent", condition=~Q(follower=F("agent"))),
        ]

    def __str__(self) -> str:
        return f"Follow {self.pk}"

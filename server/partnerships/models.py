from django.db import models
from django.db.models import F, Q

from accounts.models import User
from properties.models import Property

INVITATION_CODE_LENGTH = 8


class Partnership(models.Model):
    """Lets `user` read the visits of `partner`. Two linked buyers have one row each."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="partnership")
    partner = models.OneToOneField(User, on_delete=models.CASCADE, related_name="+")
    # Where `user` chose to see the partner's scores before scoring the property.
    revealed_properties = models.ManyToManyField(Property, related_name="+")

    class Meta:
        constraints = [
            models.CheckConstraint(name="partner_is_another_user", condition=~Q(user=F("partner")))
        ]

    def __str__(self) -> str:
        return f"Partnership {self.pk}"


class PartnerInvitation(models.Model):
    inviter = models.OneToOneField(User, on_delete=models.CASCADE, related_name="+")
    code = models.CharField(max_length=INVITATION_CODE_LENGTH, unique=True)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Invitation {self.pk}"

import uuid

from django.db import models

from accounts.models import User


class Property(models.Model):
    """A home. `address` is the street line in its standard spelling, such as "710 Ashbury St"."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    address = models.CharField(max_length=200)
    unit = models.CharField(max_length=20, blank=True)
    city = models.CharField(max_length=100, blank=True)
    region = models.CharField(max_length=2, blank=True)
    postcode = models.CharField(max_length=5, blank=True)
    lat = models.FloatField()
    lng = models.FloatField()
    place_ref = models.CharField(max_length=64, null=True, blank=True)  # noqa: DJ001
    review_count = models.PositiveIntegerField(default=0)
    avg_score = models.DecimalField(max_digits=2, decimal_places=1, null=True, blank=True)
    category_averages = models.JSONField(null=True, blank=True)
    created_by = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")

    class Meta:
        verbose_name_plural = "properties"

    def __str__(self) -> str:
        return f"{self.address} #{self.unit}" if self.unit else self.address

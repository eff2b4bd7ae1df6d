import uuid

from django.db import models

from accounts.models import User
from geocoding.spatial import build_location_index

IS_REVIEWED = models.Q(review_count__gt=0)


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
        indexes = [
            build_location_index("property_location"),
            build_location_index("reviewed_property_location", condition=IS_REVIEWED),
        ]

    def __str__(self) -> str:
        return f"{self.address} #{self.unit}" if self.unit else self.address

    def format_locality(self) -> str:
        """Return "San Francisco, CA 94117", without the parts that are unknown."""
        region_and_postcode = f"{self.region} {self.postcode}".strip()
        return ", ".join(part for part in (self.city, region_and_postcode) if part)


class MapCell(models.Model):
    """Counts the reviewed properties in one Web Mercator tile. The sums give their centroid."""

    pk = models.CompositePrimaryKey("zoom_level", "x", "y")
    zoom_level = models.PositiveSmallIntegerField()
    x = models.PositiveIntegerField()
    y = models.PositiveIntegerField()
    property_count = models.PositiveIntegerField(default=0)
    lat_sum = models.FloatField(default=0)
    lng_sum = models.FloatField(default=0)

    def __str__(self) -> str:
        return f"{self.zoom_level}/{self.x}/{self.y}"

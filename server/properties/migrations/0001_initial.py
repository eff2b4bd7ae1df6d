import uuid

import django.contrib.postgres.indexes
import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models

import geocoding.spatial


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="MapCell",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "zoom_level",
                        "x",
                        "y",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("zoom_level", models.PositiveSmallIntegerField()),
                ("x", models.PositiveIntegerField()),
                ("y", models.PositiveIntegerField()),
                ("property_count", models.PositiveIntegerField(default=0)),
                ("lat_sum", models.FloatField(default=0)),
                ("lng_sum", models.FloatField(default=0)),
            ],
        ),
        migrations.CreateModel(
            name="Property",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("address", models.CharField(max_length=200)),
                ("unit", models.CharField(blank=True, max_length=20)),
                ("city", models.CharField(blank=True, max_length=100)),
                ("region", models.CharField(blank=True, max_length=2)),
                ("postcode", models.CharField(blank=True, max_length=5)),
                ("lat", models.FloatField()),
                ("lng", models.FloatField()),
                ("place_ref", models.CharField(blank=True, max_length=64, null=True)),
                ("review_count", models.PositiveIntegerField(default=0)),
                (
                    "avg_score",
                    models.DecimalField(blank=True, decimal_places=1, max_digits=2, null=True),
                ),
                ("category_averages", models.JSONField(blank=True, null=True)),
                (
                    "created_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "verbose_name_plural": "properties",
                "indexes": [
                    django.contrib.postgres.indexes.GistIndex(
                        geocoding.spatial.MercatorPoint(), name="property_location"
                    ),
                    django.contrib.postgres.indexes.GistIndex(
                        geocoding.spatial.MercatorPoint(),
                        condition=models.Q(("review_count__gt", 0)),
                        name="reviewed_property_location",
                    ),
                ],
            },
        ),
    ]

import uuid

import django.contrib.postgres.fields
import django.db.models.constraints
import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models

import visits.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("properties", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Visit",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("visited_on", models.DateField()),
                ("note", models.TextField(blank=True)),
                ("scores", models.JSONField()),
                ("overall_override", models.PositiveSmallIntegerField(null=True)),
                ("computed_score", models.DecimalField(decimal_places=1, max_digits=2, null=True)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("to_see", "To see"),
                            ("visited", "Visited"),
                            ("shortlisted", "Shortlisted"),
                            ("offer_made", "Offer made"),
                            ("passed", "Passed"),
                        ],
                        default="visited",
                        max_length=11,
                    ),
                ),
                (
                    "listing_attributes",
                    models.JSONField(default=visits.models.build_empty_listing_attributes),
                ),
                ("cover_photo_id", models.UUIDField(null=True)),
                ("rank", models.PositiveIntegerField()),
                ("version", models.PositiveIntegerField(default=1)),
                (
                    "mutation_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), default=list, size=None
                    ),
                ),
                ("updated_at", models.DateTimeField(auto_now=True)),
                (
                    "property",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="visits",
                        to="properties.property",
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="visits",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Photo",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("storage_path", models.CharField(max_length=100, unique=True)),
                ("width", models.PositiveIntegerField()),
                ("height", models.PositiveIntegerField()),
                ("taken_at", models.DateTimeField()),
                (
                    "room",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("exterior", "Exterior"),
                            ("living", "Living"),
                            ("kitchen", "Kitchen"),
                            ("dining", "Dining"),
                            ("bedroom", "Bedroom"),
                            ("bathroom", "Bathroom"),
                            ("basement", "Basement"),
                            ("garage", "Garage"),
                            ("yard", "Yard"),
                            ("view", "View"),
                        ],
                        max_length=20,
                    ),
                ),
                ("caption", models.CharField(blank=True, max_length=200)),
                (
                    "visit",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="photos",
                        to="visits.visit",
                    ),
                ),
            ],
            options={
                "ordering": ["taken_at", "id"],
            },
        ),
        migrations.CreateModel(
            name="Tombstone",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "kind",
                    models.CharField(
                        choices=[("visit", "Visit"), ("photo", "Photo")], max_length=5
                    ),
                ),
                ("object_id", models.UUIDField()),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="tombstones",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("user", "kind", "object_id"), name="one_tombstone_per_object"
                    )
                ],
            },
        ),
        migrations.AddConstraint(
            model_name="visit",
            constraint=models.UniqueConstraint(
                deferrable=django.db.models.constraints.Deferrable["DEFERRED"],
                fields=("user", "rank"),
                name="one_visit_per_user_and_rank",
            ),
        ),
    ]

import django.contrib.postgres.fields
import django.contrib.postgres.indexes
from django.db import migrations, models

import geocoding.spatial


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="Address",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("city", models.TextField(db_collation="C")),
                ("region", models.CharField(db_collation="C", max_length=2)),
                ("lat", models.FloatField()),
                ("lng", models.FloatField()),
                ("property_id", models.UUIDField(null=True)),
                ("name_key", models.TextField(db_collation="C")),
                ("street_name", models.TextField(db_collation="C")),
                ("postcode", models.CharField(db_collation="C", max_length=5)),
                ("number", models.TextField(db_collation="C")),
                ("number_key", models.TextField(db_collation="C")),
            ],
            options={
                "verbose_name_plural": "addresses",
                "abstract": False,
                "indexes": [
                    models.Index(
                        condition=models.Q(("property_id__isnull", False)),
                        fields=["property_id"],
                        name="address_property",
                    ),
                    django.contrib.postgres.indexes.GistIndex(
                        geocoding.spatial.MercatorPoint(), name="address_location"
                    ),
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=(
                            "number_key",
                            "name_key",
                            "postcode",
                            "street_name",
                            "city",
                            "region",
                            "property_id",
                            "number",
                        ),
                        include=("lat", "lng"),
                        name="address_unique",
                        nulls_distinct=False,
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="City",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("city", models.TextField(db_collation="C")),
                ("region", models.CharField(db_collation="C", max_length=2)),
                ("lat", models.FloatField()),
                ("lng", models.FloatField()),
                ("name_key", models.TextField(db_collation="C")),
                ("population", models.PositiveIntegerField()),
                (
                    "postcodes",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=5), size=None
                    ),
                ),
            ],
            options={
                "verbose_name_plural": "cities",
                "constraints": [
                    models.UniqueConstraint(fields=("name_key", "region"), name="city_unique")
                ],
            },
        ),
        migrations.CreateModel(
            name="Postcode",
            fields=[
                ("city", models.TextField(db_collation="C")),
                ("region", models.CharField(db_collation="C", max_length=2)),
                ("lat", models.FloatField()),
                ("lng", models.FloatField()),
                ("code", models.CharField(max_length=5, primary_key=True, serialize=False)),
                ("has_street_delivery", models.BooleanField()),
            ],
            options={
                "indexes": [
                    django.contrib.postgres.indexes.GistIndex(
                        geocoding.spatial.MercatorPoint(), name="postcode_location"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="Street",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("city", models.TextField(db_collation="C")),
                ("region", models.CharField(db_collation="C", max_length=2)),
                ("lat", models.FloatField()),
                ("lng", models.FloatField()),
                ("property_id", models.UUIDField(null=True)),
                ("name_key", models.TextField(db_collation="C")),
                ("street_name", models.TextField(db_collation="C")),
                ("postcode", models.CharField(db_collation="C", max_length=5)),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(
                        condition=models.Q(("property_id__isnull", False)),
                        fields=["property_id"],
                        name="street_property",
                    ),
                    django.contrib.postgres.indexes.GistIndex(
                        geocoding.spatial.MercatorPoint(), name="street_location"
                    ),
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=(
                            "name_key",
                            "postcode",
                            "street_name",
                            "city",
                            "region",
                            "property_id",
                        ),
                        include=("lat", "lng"),
                        name="street_unique",
                        nulls_distinct=False,
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="VocabularyWord",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("property_id", models.UUIDField(null=True)),
                ("word", models.TextField(db_collation="C")),
                (
                    "deletion_variants",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.TextField(), size=None
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(
                        condition=models.Q(("property_id__isnull", False)),
                        fields=["property_id"],
                        name="vocabularyword_property",
                    ),
                    django.contrib.postgres.indexes.GinIndex(
                        fields=["deletion_variants"], name="vocabularyword_variants"
                    ),
                    django.contrib.postgres.indexes.GinIndex(
                        fields=["word"], name="vocabularyword_trigrams", opclasses=["gin_trgm_ops"]
                    ),
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("word", "property_id"),
                        name="vocabularyword_unique",
                        nulls_distinct=False,
                    )
                ],
            },
        ),
    ]

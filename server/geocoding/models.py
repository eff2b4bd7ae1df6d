from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models

from geocoding.spatial import build_location_index

# Byte order makes every prefix one contiguous B-tree range, and is the fastest to compare.
BYTE_ORDER = "C"


class Locality(models.Model):
    city = models.TextField(db_collation=BYTE_ORDER)
    region = models.CharField(max_length=2, db_collation=BYTE_ORDER)
    lat = models.FloatField()
    lng = models.FloatField()

    class Meta:
        abstract = True


class Postcode(Locality):
    code = models.CharField(primary_key=True, max_length=5)
    # False for the ZIP code of a PO box or of one organization, which no home has.
    has_street_delivery = models.BooleanField()

    class Meta:
        indexes = [build_location_index("postcode_location")]

    def __str__(self) -> str:
        return self.code


class City(Locality):
    name_key = models.TextField(db_collation=BYTE_ORDER)
    population = models.PositiveIntegerField()
    postcodes = ArrayField(models.CharField(max_length=5))

    class Meta:
        verbose_name_plural = "cities"
        constraints = [models.UniqueConstraint(fields=["name_key", "region"], name="city_unique")]

    def __str__(self) -> str:
        return f"{self.city}, {self.region}"


class RemovableEntry(models.Model):
    # Null on an imported row. Each property that users added has rows of its own, so that
    # removing them affects no other address.
    property_id = models.UUIDField(null=True)

    class Meta:
        abstract = True
        indexes = [
            models.Index(
                fields=["property_id"],
                condition=models.Q(property_id__isnull=False),
                name="%(class)s_property",
            )
        ]


class StreetEntry(Locality, RemovableEntry):
    name_key = models.TextField(db_collation=BYTE_ORDER)
    street_name = models.TextField(db_collation=BYTE_ORDER)
    postcode = models.CharField(max_length=5, db_collation=BYTE_ORDER)

    class Meta(RemovableEntry.Meta):
        abstract = True


STREET_IDENTITY_FIELDS = ["name_key", "postcode", "street_name", "city", "region", "property_id"]


class Street(StreetEntry):
    """The part of a street in one ZIP code, with one row for each of its search keys."""

    class Meta(StreetEntry.Meta):
        indexes = [*RemovableEntry.Meta.indexes, build_location_index("street_location")]
        constraints = [
            models.UniqueConstraint(
                fields=STREET_IDENTITY_FIELDS,
                include=["lat", "lng"],
                nulls_distinct=False,
                name="street_unique",
            )
        ]

    def __str__(self) -> str:
        return self.street_name


class Address(StreetEntry):
    """Repeats its street's columns, so that a search reads one index range and joins nothing."""

    number = models.TextField(db_collation=BYTE_ORDER)
    number_key = models.TextField(db_collation=BYTE_ORDER)

    class Meta(StreetEntry.Meta):
        verbose_name_plural = "addresses"
        indexes = [*RemovableEntry.Meta.indexes, build_location_index("address_location")]
        constraints = [
            models.UniqueConstraint(
                fields=["number_key", *STREET_IDENTITY_FIELDS, "number"],
                include=["lat", "lng"],
                nulls_distinct=False,
                name="address_unique",
            )
        ]

    def __str__(self) -> str:
        return f"{self.number} {self.street_name}"


class VocabularyWord(RemovableEntry):
    """A word of a street name, or a city's key, to which a typo can be corrected."""

    word = models.TextField(db_collation=BYTE_ORDER)
    deletion_variants = ArrayField(models.TextField())

    class Meta(RemovableEntry.Meta):
        indexes = [
            *RemovableEntry.Meta.indexes,
            GinIndex(fields=["deletion_variants"], name="vocabularyword_variants"),
            GinIndex(fields=["word"], opclasses=["gin_trgm_ops"], name="vocabularyword_trigrams"),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["word", "property_id"], nulls_distinct=False, name="vocabularyword_unique"
            )
        ]

    def __str__(self) -> str:
        return self.word

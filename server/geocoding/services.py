"""Writes addresses to the index, together with their streets and vocabulary."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from django.db import transaction

from geocoding.bulk_insert import insert_missing_rows
from geocoding.models import Address, Street, VocabularyWord
from geocoding.text.house_numbers import split_house_number
from geocoding.text.spelling import standardize_street_name
from geocoding.text.words import build_street_key, build_street_keys, split_canonical_words
from geocoding.vocabulary import add_vocabulary


class AddressRow(NamedTuple):
    number_key: str
    number: str
    name_key: str
    street_name: str
    city: str
    region: str
    postcode: str
    lat: float
    lng: float


STREET_COLUMNS = ("name_key", "street_name", "city", "region", "postcode", "lat", "lng")


def add_imported_addresses(*, rows: Sequence[AddressRow]) -> int:
    """Add the `rows` that the index lacks, and return their count.

    Each table commits separately, addresses last. In one transaction, concurrent batches would
    wait for each other on the streets and words that they share.
    """
    streets = {(row.street_name, row.city, row.region, row.postcode): row for row in rows}
    street_rows = [
        (name_key, *street, row.lat, row.lng)
        for street, row in streets.items()
        for name_key in build_street_keys(row.street_name)
    ]
    insert_missing_rows(Street, STREET_COLUMNS, street_rows)
    add_vocabulary(words={word for name, *_ in streets for word in split_canonical_words(name)})
    return insert_missing_rows(Address, AddressRow._fields, rows)


@transaction.atomic
def add_property_to_index(
    *,
    property_id: UUID,
    address: str,
    city: str,
    region: str,
    postcode: str,
    lat: float,
    lng: float,
) -> None:
    """Make a property that no import holds searchable. Call it only for a public property."""
    remove_property_from_index(property_id=property_id)
    number, street_text = split_house_number(address.lower())
    street_name = standardize_street_name(street_text)
    street_fields = {
        "property_id": property_id,
        "street_name": street_name,
        "city": city,
        "region": region,
        "postcode": postcode,
        "lat": lat,
        "lng": lng,
    }
    Street.objects.bulk_create(
        Street(name_key=name_key, **street_fields) for name_key in build_street_keys(street_name)
    )
    add_vocabulary(words=set(split_canonical_words(street_name)), property_id=property_id)
    if number:
        Address.objects.create(
            number=number.text,
            number_key=number.key,
            name_key=build_street_key(street_name),
            **street_fields,
        )


@transaction.atomic
def remove_property_from_index(*, property_id: UUID) -> None:
    for model in (Address, Street, VocabularyWord):
        model.objects.filter(property_id=property_id).delete()

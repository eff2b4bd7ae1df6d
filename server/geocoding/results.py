from hashlib import blake2b
from typing import NamedTuple
from uuid import UUID

from django.db import models


class ResultType(models.TextChoices):
    ADDRESS = "address"
    STREET = "street"
    CITY = "city"
    POSTCODE = "postcode"


class GeoResult(NamedTuple):
    """An address, street, city or ZIP code. The fields that do not apply are empty."""

    city: str
    region: str
    lat: float
    lng: float
    postcode: str = ""
    street_name: str = ""
    number: str = ""
    property_id: UUID | None = None
    unit: str = ""

    @property
    def result_type(self) -> ResultType:
        if self.street_name:
            return ResultType.ADDRESS if self.number else ResultType.STREET
        return ResultType.POSTCODE if self.postcode else ResultType.CITY

    @property
    def address(self) -> str:
        return f"{self.number} {self.street_name}".strip()

    @property
    def place_ref(self) -> str | None:
        """Identifies an imported address, with the same value in every database."""
        if not self.number or self.property_id:
            return None
        identity = f"{self.address}|{self.city}|{self.region}|{self.postcode}"
        return blake2b(identity.encode(), digest_size=12).hexdigest()


# The columns of Address that fill a GeoResult, in the order of its fields.
ADDRESS_COLUMNS = GeoResult._fields[:-1]

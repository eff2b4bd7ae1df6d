"""Serializer fields for coordinates."""

import math
from typing import Any

from rest_framework import serializers

from geocoding.spatial import MAX_LATITUDE


class CoordinateField(serializers.FloatField):
    max_degrees: int

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-self.max_degrees, max_value=self.max_degrees, **kwargs)

    def to_internal_value(self, data: Any) -> float:
        degrees = super().to_internal_value(data)
        # NaN passes both range validators, and float() accepts booleans.
        if math.isnan(degrees) or isinstance(data, bool):
            self.fail("invalid")
        return degrees


class LatitudeField(CoordinateField):
    max_degrees = MAX_LATITUDE


class LongitudeField(CoordinateField):
    max_degrees = 180

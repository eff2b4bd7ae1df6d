"""Serializer fields for coordinates."""

from typing import Any

from core.fields import StrictFloatField
from geocoding.spatial import MAX_LATITUDE


class LatitudeField(StrictFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-MAX_LATITUDE, max_value=MAX_LATITUDE, **kwargs)


class LongitudeField(StrictFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-180, max_value=180, **kwargs)

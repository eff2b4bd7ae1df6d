import math
from typing import Any

from rest_framework import serializers

MAX_SEARCH_LENGTH = 200


class StrictFloatField(serializers.FloatField):
    """Refuses NaN, which passes both range validators, and booleans, which `float` accepts."""

    def to_internal_value(self, data: Any) -> float:
        number = super().to_internal_value(data)
        if math.isnan(number) or isinstance(data, bool):
            self.fail("invalid")
        return number


class SearchTextField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_SEARCH_LENGTH, allow_blank=True, **kwargs)

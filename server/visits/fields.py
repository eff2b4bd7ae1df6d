import re
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

# PostgreSQL can store neither NUL nor a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


class OfflineTextField(serializers.CharField):
    """Text that a device has already saved, so a refusal would leave it unsynced forever.

    Whitespace is kept, and characters that cannot be stored are dropped.
    """

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_blank=True, trim_whitespace=False, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return UNSTORABLE_CHARACTERS.sub("", super().to_internal_value(data))


@extend_schema_field(str)
class CommaSeparatedIdsField(serializers.ListField):
    child = serializers.UUIDField()

    def to_internal_value(self, data: Any) -> list[UUID]:
        return super().to_internal_value(data.split(",") if data else [])

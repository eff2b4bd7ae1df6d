"""Input fields that store what people type in one standard form."""

import unicodedata
from typing import Any

from rest_framework import serializers

from accounts.public_names import DELETED_USER_NAME, GUEST_NAME

RESERVED_DISPLAY_NAMES = (GUEST_NAME.casefold(), DELETED_USER_NAME.casefold())


class EmailAddressField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=128, trim_whitespace=False, **kwargs)


class SingleLineField(serializers.CharField):
    """Collapses whitespace, and refuses text without a letter or digit."""

    def to_internal_value(self, data: Any) -> str:
        text = " ".join(super().to_internal_value(data).split())
        has_control_character = any(unicodedata.category(character) == "Cc" for character in text)
        if has_control_character or not any(character.isalnum() for character in text):
            self.fail("invalid")
        return text


class DisplayNameField(SingleLineField):
    default_error_messages = {"name_reserved": "display_name is reserved."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=60, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        display_name = super().to_internal_value(data)
        if display_name.casefold() in RESERVED_DISPLAY_NAMES:
            self.fail("name_reserved")
        return display_name

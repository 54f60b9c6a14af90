"""Serializer fields. Forms show their messages to parents, so those are plain sentences."""

import math
from datetime import UTC, datetime
from typing import Any

import emoji
from django.utils import timezone
from rest_framework import serializers

TITLE_MAX_LENGTH = 80
NOTE_MAX_LENGTH = 200
EMOJI_MAX_LENGTH = 32
# A bitmask of weekdays runs from Monday = 1 to Sunday = 64.
ALL_WEEKDAYS = 0b1111111


class TextField(serializers.CharField):
    """A trimmed string. CharField's own validators refuse NUL and lone surrogates."""

    default_error_messages = {
        "invalid": "Enter text.",
        "required": "Fill this in.",
        "blank": "Fill this in.",
        "null": "Fill this in.",
        "max_length": "Use at most {max_length} characters.",
        "min_length": "Use at least {min_length} characters.",
    }

    def to_internal_value(self, data: Any) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        text = super().to_internal_value(data)
        # The validators would all run, and one of them inspects each character in Python.
        if self.max_length is not None and len(text) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        return text


class EmojiField(TextField):
    """Exactly one emoji, however many code points it has."""

    default_error_messages = {"invalid": "Choose one emoji."}

    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=EMOJI_MAX_LENGTH, **options)

    def to_internal_value(self, data: Any) -> str:
        text = super().to_internal_value(data)
        # Keyboards append a variation selector to some emoji that Unicode lists without one.
        if not (emoji.is_emoji(text) or emoji.is_emoji(text.removesuffix("\ufe0f"))):
            self.fail("invalid")
        return text


class ColorField(serializers.RegexField):
    """A colour as #RRGGBB."""

    default_error_messages = {"invalid": "Choose a colour."}

    def __init__(self, **options: Any) -> None:
        super().__init__(r"^#[0-9A-Fa-f]{6}$", **options)


class FiniteFloatField(serializers.FloatField):
    """Refuses NaN, which passes every min_value and max_value comparison."""

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value


class InstantField(serializers.DateTimeField):
    """Reads a value without an offset in the current zone. An ambiguous one is the earlier.

    The result is in UTC: in another zone, a time in a repeated hour never equals a stored value.
    """

    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            value = value.replace(tzinfo=timezone.get_current_timezone())
        return super().enforce_timezone(value)

    def to_internal_value(self, value: Any) -> datetime:
        try:
            return super().to_internal_value(value).astimezone(UTC)
        except OverflowError:
            self.fail("overflow")


class BoundedListField(serializers.ListField):
    """Checks max_length before the items; ListField validates every item first."""

    def to_internal_value(self, data: Any) -> list[Any]:
        if isinstance(data, list) and self.max_length is not None and len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        return super().to_internal_value(data)

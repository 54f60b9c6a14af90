from datetime import date, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from django.utils import timezone
from rest_framework import serializers

from starnest.calendars.models import Repeat, Source
from starnest.calendars.occurrences import MAX_YEAR, MIN_YEAR, build_span
from starnest.calendars.recurrence import (
    LONGEST_YEAR,
    find_first_occurrence,
    get_wall_clock_duration,
)
from starnest.core.fields import ALL_WEEKDAYS, TITLE_MAX_LENGTH, InstantField, TextField

MAX_DURATION_BY_REPEAT: dict[str, timedelta] = {
    Repeat.DAILY: timedelta(days=1),
    Repeat.WEEKLY: timedelta(days=7),
    Repeat.MONTHLY: timedelta(days=31),
    Repeat.YEARLY: LONGEST_YEAR,
}


def validate_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise serializers.ValidationError(f"Choose a year from {MIN_YEAR} to {MAX_YEAR}.")


class EventOccurrenceSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(help_text="The occurrences of a series share the Event's id.")
    source = serializers.ChoiceField(Source.choices)  # type: ignore[assignment]
    title = serializers.CharField()
    member_id = serializers.UUIDField(allow_null=True)
    calendar_link_ids = serializers.ListField(child=serializers.UUIDField())
    occurrence_date = serializers.DateField(
        allow_null=True, help_text="Identifies an occurrence of a repeating local event."
    )
    all_day = serializers.BooleanField()
    start = serializers.DateTimeField(allow_null=True)
    end = serializers.DateTimeField(allow_null=True)
    start_date = serializers.DateField(allow_null=True)
    end_date = serializers.DateField(allow_null=True, help_text="Exclusive.")


class SingleEventSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(required=False)
    title = TextField(max_length=TITLE_MAX_LENGTH)
    member_id = serializers.UUIDField(allow_null=True, default=None)
    all_day = serializers.BooleanField(default=False)
    start = InstantField(allow_null=True, default=None, validators=[validate_year])
    end = InstantField(allow_null=True, default=None, validators=[validate_year])
    start_date = serializers.DateField(allow_null=True, default=None, validators=[validate_year])
    end_date = serializers.DateField(
        allow_null=True, default=None, validators=[validate_year], help_text="Exclusive."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        start_name, end_name = ("start_date", "end_date") if attrs["all_day"] else ("start", "end")
        missing_names = [name for name in (start_name, end_name) if attrs[name] is None]
        if missing_names:
            raise serializers.ValidationError(dict.fromkeys(missing_names, "Fill this in."))

        start, end = attrs[start_name], attrs[end_name]
        if end < start or (attrs["all_day"] and end == start):
            raise serializers.ValidationError({end_name: "Choose an end after the start."})
        return attrs | build_span(start, end) | {"timezone": str(timezone.get_current_timezone())}


class EventSerializer(SingleEventSerializer):
    repeat = serializers.ChoiceField(Repeat.choices, default=Repeat.NEVER.value)
    repeat_days = serializers.IntegerField(
        min_value=0, max_value=ALL_WEEKDAYS, default=0, help_text="Monday = 1 to Sunday = 64."
    )
    repeat_until = serializers.DateField(
        allow_null=True, default=None, validators=[validate_year], help_text="Inclusive."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs = super().validate(attrs)
        if attrs["repeat"] != Repeat.WEEKLY:
            attrs["repeat_days"] = 0
        elif not attrs["repeat_days"]:
            raise serializers.ValidationError({"repeat_days": "Choose at least one day."})
        if attrs["repeat"] == Repeat.NEVER:
            return attrs | {"repeat_until": None}

        zone = ZoneInfo(attrs["timezone"])
        if get_wall_clock_duration(attrs, zone) > MAX_DURATION_BY_REPEAT[attrs["repeat"]]:
            message = "This event is too long to repeat that often."
            raise serializers.ValidationError({"repeat": message})
        series: dict[str, Any] = attrs | {"excluded_dates": []}
        if find_first_occurrence(series, from_date=date.min, zone=zone) is None:
            message = "Choose a last date on or after the first event."
            raise serializers.ValidationError({"repeat_until": message})
        return attrs


class EventUpdateSerializer(EventSerializer):
    id = serializers.UUIDField(read_only=True)


class OccurrenceKeySerializer(serializers.Serializer[Any]):
    occurrence_date = serializers.DateField(validators=[validate_year])

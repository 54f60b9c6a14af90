from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from starnest.core.fields import (
    NOTE_MAX_LENGTH,
    TITLE_MAX_LENGTH,
    BoundedListField,
    ColorField,
    EmojiField,
    FiniteFloatField,
    TextField,
)
from starnest.households.models import MAX_MEMBERS, MEMBER_NAME_MAX_LENGTH, ClockFormat, Role, Units
from starnest.households.timezones import get_valid_timezones


# OpenAPI's `time` format requires a UTC offset.
@extend_schema_field({"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d(:[0-5]\d)?$"})
class WallClockTimeField(serializers.TimeField):
    def __init__(self, **options: Any) -> None:
        super().__init__(input_formats=["%H:%M:%S", "%H:%M"], **options)


class HouseholdSettingsSerializer(serializers.Serializer[Any]):
    name = TextField(max_length=TITLE_MAX_LENGTH)
    timezone = TextField(max_length=64)
    lat = FiniteFloatField(min_value=-90, max_value=90)
    lon = FiniteFloatField(min_value=-180, max_value=180)
    place_label = TextField(max_length=NOTE_MAX_LENGTH)
    units = serializers.ChoiceField(Units.choices, required=False)
    clock_format = serializers.ChoiceField(ClockFormat.choices, required=False)
    idle_minutes = serializers.IntegerField(min_value=1, max_value=30, required=False)
    slide_seconds = serializers.IntegerField(min_value=5, max_value=60, required=False)
    night_hours_enabled = serializers.BooleanField(required=False)
    night_starts_at = WallClockTimeField(required=False)
    night_ends_at = WallClockTimeField(required=False)
    later_blocks_view_only = serializers.BooleanField(required=False)
    setup_checklist_dismissed = serializers.BooleanField(required=False)

    def validate_timezone(self, name: str) -> str:
        if name not in get_valid_timezones():
            raise serializers.ValidationError("Choose a time zone from the list.")
        return name


class HouseholdSerializer(HouseholdSettingsSerializer):
    id = serializers.UUIDField(required=False)


class MemberProfileSerializer(serializers.Serializer[Any]):
    name = TextField(max_length=MEMBER_NAME_MAX_LENGTH)
    color = ColorField()
    avatar = EmojiField()
    role = serializers.ChoiceField(Role.choices)


class MemberSerializer(MemberProfileSerializer):
    id = serializers.UUIDField(required=False)
    sort = serializers.IntegerField(read_only=True)
    star_balance = serializers.IntegerField(read_only=True)
    current_streak = serializers.IntegerField(read_only=True)
    best_streak = serializers.IntegerField(read_only=True)


class MemberOrderSerializer(serializers.Serializer[Any]):
    member_ids = BoundedListField(child=serializers.UUIDField(), max_length=MAX_MEMBERS)

    def validate_member_ids(self, member_ids: list[Any]) -> list[Any]:
        if len(set(member_ids)) != len(member_ids):
            raise serializers.ValidationError("List each member once.")
        return member_ids


class CityQuerySerializer(serializers.Serializer[Any]):
    query = TextField(max_length=NOTE_MAX_LENGTH, allow_blank=True)


class CitySerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    country = serializers.CharField()
    region = serializers.CharField()
    label = serializers.CharField()  # type: ignore[assignment]
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    timezone = serializers.CharField()

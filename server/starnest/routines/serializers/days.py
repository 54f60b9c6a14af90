from typing import Any
from uuid import UUID

from dateutil.relativedelta import relativedelta
from rest_framework import serializers

from starnest.core.fields import NOTE_MAX_LENGTH, BoundedListField, TextField
from starnest.households.models import MAX_MEMBERS
from starnest.routines.limits import HISTORY_LENGTH
from starnest.routines.models import ExcusedPeriod
from starnest.routines.schedule import BIWEEKLY_CYCLE_DAYS
from starnest.routines.serializers.completions import CompletionSerializer


class DaySummarySerializer(serializers.Serializer[Any]):
    local_date = serializers.DateField()
    tasks_due = serializers.IntegerField()
    tasks_done = serializers.IntegerField()
    complete = serializers.BooleanField()
    excused = serializers.BooleanField()


class HistoryTaskSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    title = serializers.CharField()
    icon = serializers.CharField()
    stars = serializers.IntegerField()
    completion = CompletionSerializer(allow_null=True)


class HistoryDaySerializer(DaySummarySerializer):
    tasks = HistoryTaskSerializer(many=True)


class ExcusedPeriodSerializer(serializers.ModelSerializer[ExcusedPeriod]):
    member_ids = serializers.SerializerMethodField()

    class Meta:
        model = ExcusedPeriod
        fields = ["id", "member_ids", "first_date", "last_date", "repeats_biweekly", "note"]
        read_only_fields = fields

    def get_member_ids(self, period: ExcusedPeriod) -> list[UUID]:
        return [member.id for member in period.members.all()]


class ExcusedPeriodInputSerializer(serializers.Serializer[Any]):
    """Needs the household's date as `today` in its context."""

    id = serializers.UUIDField(required=False)
    member_ids = BoundedListField(
        child=serializers.UUIDField(),
        allow_empty=False,
        max_length=MAX_MEMBERS,
        error_messages={"empty": "Choose at least one person."},
    )
    first_date = serializers.DateField()
    last_date = serializers.DateField()
    repeats_biweekly = serializers.BooleanField(default=False)
    note = TextField(max_length=NOTE_MAX_LENGTH, required=False, allow_blank=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        today = self.context["today"]
        day_count = (attrs["last_date"] - attrs["first_date"]).days + 1
        if attrs["first_date"] < today - HISTORY_LENGTH:
            raise serializers.ValidationError({"first_date": "Go back at most 30 days."})
        if attrs["last_date"] > today + relativedelta(years=1):
            raise serializers.ValidationError({"last_date": "Plan at most a year ahead."})
        if day_count < 1:
            raise serializers.ValidationError({"last_date": "The last day is before the first."})
        if attrs["repeats_biweekly"] and day_count >= BIWEEKLY_CYCLE_DAYS:
            raise serializers.ValidationError({"last_date": "Repeat at most 13 days."})
        return attrs

from datetime import date
from typing import Any

from django.core.validators import MaxValueValidator, MinValueValidator
from rest_framework import serializers

from starnest.core.fields import ALL_WEEKDAYS, TITLE_MAX_LENGTH, EmojiField, InstantField, TextField
from starnest.routines.limits import MAX_ROUTINES_PER_BATCH, MAX_TASK_STARS, MAX_TASKS_PER_ROUTINE
from starnest.routines.models import Block, Recurrence

SCHEDULE_DATE_VALIDATORS = [
    MinValueValidator(date(2000, 1, 1), "Choose a later date."),
    MaxValueValidator(date(2200, 1, 1), "Choose an earlier date."),
]


class TaskSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    title = TextField(max_length=TITLE_MAX_LENGTH)
    icon = EmojiField()
    stars = serializers.IntegerField(
        min_value=0,
        max_value=MAX_TASK_STARS,
        error_messages=dict.fromkeys(
            ["min_value", "max_value"], f"Choose 0 to {MAX_TASK_STARS} stars."
        ),
    )
    sort = serializers.IntegerField(read_only=True)
    starts_on = serializers.DateField(
        required=False, allow_null=True, validators=SCHEDULE_DATE_VALIDATORS
    )


class TaskInputSerializer(TaskSerializer):
    id = serializers.UUIDField(required=False)


class RoutineFieldsSerializer(serializers.Serializer[Any]):
    member_id = serializers.UUIDField()
    title = TextField(max_length=TITLE_MAX_LENGTH)
    days = serializers.IntegerField(min_value=0, max_value=ALL_WEEKDAYS)
    block = serializers.ChoiceField(Block.choices)
    active = serializers.BooleanField(default=True)
    recurrence = serializers.ChoiceField(Recurrence.choices, default=Recurrence.WEEKLY)
    anchor_date = serializers.DateField(
        default=None, allow_null=True, validators=SCHEDULE_DATE_VALIDATORS
    )


class RoutineSerializer(RoutineFieldsSerializer):
    id = serializers.UUIDField()
    updated_at = serializers.DateTimeField()
    tasks = TaskSerializer(many=True)


class RoutineInputSerializer(RoutineFieldsSerializer):
    tasks = serializers.ListSerializer[Any](
        child=TaskInputSerializer(),
        max_length=MAX_TASKS_PER_ROUTINE,
        error_messages={"max_length": "A routine can have up to {max_length} tasks."},
    )

    def validate_tasks(self, tasks: list[dict[str, Any]]) -> list[dict[str, Any]]:
        task_ids = [task["id"] for task in tasks if "id" in task]
        if len(task_ids) != len(set(task_ids)):
            raise serializers.ValidationError("The same task is listed twice.")
        return tasks

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["recurrence"] != Recurrence.ONCE and attrs["days"] == 0:
            raise serializers.ValidationError({"days": "Choose at least one day."})
        if attrs["recurrence"] != Recurrence.WEEKLY and attrs["anchor_date"] is None:
            raise serializers.ValidationError({"anchor_date": "Choose a date."})
        return attrs


class RoutineCreateSerializer(RoutineInputSerializer):
    id = serializers.UUIDField(required=False)


class RoutineReplaceSerializer(RoutineInputSerializer):
    updated_at = InstantField()


class RoutineBatchSerializer(serializers.Serializer[Any]):
    routines = serializers.ListSerializer[Any](
        child=RoutineCreateSerializer(), allow_empty=False, max_length=MAX_ROUTINES_PER_BATCH
    )


class RoutineActiveSerializer(serializers.Serializer[Any]):
    active = serializers.BooleanField()

"""The routines' share of the snapshot, as `.values()` rows: serializers cost twice as much."""

from datetime import date, datetime, timedelta
from typing import Any

from rest_framework import serializers

from starnest.households.models import Household
from starnest.routines.limits import HISTORY_LENGTH
from starnest.routines.models import Completion, DayRecord, Routine, Task
from starnest.routines.selectors import DAY_SUMMARY_FIELDS, get_excused_periods_since
from starnest.routines.serializers.completions import CompletionSerializer
from starnest.routines.serializers.days import DaySummarySerializer, ExcusedPeriodSerializer
from starnest.routines.serializers.routines import RoutineSerializer, TaskSerializer

Row = dict[str, Any]

RECENT_DAYS_LENGTH = timedelta(days=7)
ROUTINE_FIELDS = [name for name in RoutineSerializer().get_fields() if name != "tasks"]
PERIOD_FIELDS = [name for name in ExcusedPeriodSerializer.Meta.fields if name != "member_ids"]

COMPLETION_ROWS = Completion.objects.order_by("completed_at", "id").values(
    *CompletionSerializer().fields
)
DAY_RECORD_ROWS = DayRecord.objects.values(
    "member_id", "broken_streak", "is_broken_streak_dismissed", *DAY_SUMMARY_FIELDS
)
ROUTINE_ROWS = Routine.objects.values(*ROUTINE_FIELDS)
TASK_ROWS = Task.objects.values("routine_id", *TaskSerializer().fields)


class SnapshotPartSerializer(serializers.Serializer[Any]):
    """Declares the keys that get_snapshot_part adds to the snapshot."""

    routines = RoutineSerializer(many=True)
    completions = CompletionSerializer(many=True)
    excused_periods = ExcusedPeriodSerializer(many=True)


class BrokenStreakSerializer(serializers.Serializer[Any]):
    local_date = serializers.DateField()
    streak = serializers.IntegerField()


class MemberCountersSerializer(serializers.Serializer[Any]):
    """Declares the keys that get_member_counters adds to each member of the snapshot."""

    recent_days = DaySummarySerializer(many=True)
    broken_streak = BrokenStreakSerializer(allow_null=True)


def get_snapshot_part(*, household: Household, now: datetime) -> Row:
    return {
        "routines": get_routine_rows(household),
        "excused_periods": _get_period_rows(household, now),
        **get_partial_snapshot_part(household=household, now=now),
    }


def get_partial_snapshot_part(*, household: Household, now: datetime) -> Row:
    yesterday = household.get_local_date(now) - timedelta(days=1)
    return {"completions": get_completion_rows(household, yesterday)}


def get_completion_rows(household: Household, first_date: date, **filters: Any) -> list[Row]:
    rows: list[Row] = list(
        COMPLETION_ROWS.filter(
            member__household=household.id, local_date__gte=first_date, **filters
        )
    )
    _localize_times(rows, ["completed_at", "undone_at"], household)
    return rows


def get_member_counters(*, household: Household, member_ids: list[Any]) -> dict[Any, Row]:
    counters: dict[Any, Row] = {
        member_id: {"recent_days": [], "broken_streak": None} for member_id in member_ids
    }
    records = DAY_RECORD_ROWS.filter(
        member_id__in=counters, local_date__gt=household.last_closed_date - RECENT_DAYS_LENGTH
    )
    for record in records:
        member = counters[record["member_id"]]
        member["recent_days"].append({name: record[name] for name in DAY_SUMMARY_FIELDS})
        is_unanswered = record["broken_streak"] and not record["is_broken_streak_dismissed"]
        if is_unanswered and record["local_date"] == household.last_closed_date:
            member["broken_streak"] = {
                "local_date": record["local_date"],
                "streak": record["broken_streak"],
            }
    return counters


def get_routine_rows(household: Household) -> list[Row]:
    routines: dict[Any, Row] = {
        row["id"]: {**row, "tasks": []}
        for row in ROUTINE_ROWS.filter(member__household=household.id)
    }
    for task in TASK_ROWS.filter(routine_id__in=routines):
        routines[task.pop("routine_id")]["tasks"].append(task)
    rows = list(routines.values())
    _localize_times(rows, ["updated_at"], household)
    return rows


def _get_period_rows(household: Household, now: datetime) -> list[Row]:
    first_date = household.get_local_date(now) - HISTORY_LENGTH
    periods = get_excused_periods_since(first_date).filter(household=household.id)
    rows: dict[Any, Row] = {}
    # The join yields one row for each member of a period, and one with none for an empty period.
    for row in periods.values("members", *PERIOD_FIELDS):
        if member_id := row.pop("members"):
            rows.setdefault(row["id"], {**row, "member_ids": []})["member_ids"].append(member_id)
    return list(rows.values())


def _localize_times(rows: list[Row], names: list[str], household: Household) -> None:
    zone = household.zone
    for row in rows:
        row.update({name: row[name].astimezone(zone) for name in names if row[name]})

from collections.abc import Container, Iterable
from datetime import date
from typing import NamedTuple

from starnest.routines.models import DayRecord

# A task's id, as DayRecord.scheduled_task_ids stores it, and the date it was completed for.
CompletionKey = tuple[str, date]

DERIVED_FIELDS = [
    "tasks_due",
    "tasks_done",
    "complete",
    "excused",
    "current_streak",
    "best_streak",
    "broken_streak",
]


class Streaks(NamedTuple):
    current: int = 0
    best: int = 0


def evaluate_records(
    records: Iterable[DayRecord], *, completed: Container[CompletionKey], previous: Streaks
) -> Streaks:
    """Set DERIVED_FIELDS on one member's ascending `records`, and return the final streaks."""
    current, best = previous
    for record in records:
        _count_tasks(record, completed)
        record.broken_streak = 0
        if record.complete:
            current += 1
        elif record.tasks_due > 0 and not record.excused:
            record.broken_streak, current = current, 0
        best = max(best, current)
        record.current_streak, record.best_streak = current, best
    return Streaks(current, best)


def _count_tasks(record: DayRecord, completed: Container[CompletionKey]) -> None:
    task_ids = record.scheduled_task_ids
    record.tasks_due = len(task_ids)
    record.tasks_done = sum((task_id, record.local_date) in completed for task_id in task_ids)
    record.complete = 0 < record.tasks_due == record.tasks_done
    record.excused = record.is_in_excused_period or record.is_interrupted
    # Nothing is due in an excused period, but excusing a finished date must not cost its credit.
    if record.is_in_excused_period and not record.complete:
        record.tasks_due = record.tasks_done = 0

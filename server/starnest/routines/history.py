from datetime import date
from typing import Any

from django.forms import model_to_dict

from starnest.households.models import Household, Member
from starnest.routines.limits import HISTORY_LENGTH
from starnest.routines.selectors import DAY_SUMMARY_FIELDS
from starnest.routines.snapshot import get_completion_rows


def get_history(*, household: Household, member: Member, today: date) -> list[dict[str, Any]]:
    """Return the closed dates of the last 30 days, each with its due tasks and completions.

    The rows have the shape of HistoryDaySerializer, which is too slow for 27,000 tasks.
    """
    first_date = today - HISTORY_LENGTH
    records = member.day_records.filter(local_date__gte=first_date)
    task_ids = {task_id for record in records for task_id in record.scheduled_task_ids}
    tasks = {
        str(task["id"]): task
        for task in member.tasks.filter(id__in=task_ids).values("id", "title", "icon", "stars")
    }
    completions = {
        (str(row["task_id"]), row["local_date"]): row
        for row in get_completion_rows(household, first_date, member=member, undone=False)
    }
    return [
        {
            **model_to_dict(record, fields=DAY_SUMMARY_FIELDS),
            "tasks": [
                {**tasks[task_id], "completion": completions.get((task_id, record.local_date))}
                for task_id in (record.scheduled_task_ids if record.tasks_due else [])
            ],
        }
        for record in records
    ]

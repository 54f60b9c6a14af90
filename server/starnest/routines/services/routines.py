from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from django.shortcuts import get_object_or_404

from starnest.core.clock import get_current_time
from starnest.core.errors import NotFound
from starnest.core.validation import check_row_limit, find_created_row
from starnest.households.locking import Change, lock_household, record_change
from starnest.households.models import Household, Member
from starnest.routines.errors import StaleEdit
from starnest.routines.limits import MAX_ROUTINES_PER_MEMBER
from starnest.routines.models import Routine, Task
from starnest.routines.selectors import get_member, get_routines

TASK_UPDATE_FIELDS = ["routine", "title", "icon", "stars", "sort", "starts_on"]


def create_routines(*, household: Household, routines: list[dict[str, Any]]) -> list[Routine]:
    """Create all of `routines` or none. One whose id is already stored is returned unchanged."""
    with lock_household(household.id, change=Change.NONE) as household:
        now = get_current_time()
        return [
            find_created_row(get_routines(household=household), fields.get("id"))
            # Routines are listed by created_at, so distinct values keep the order of the batch.
            or _insert_routine(household, created_at=now + timedelta(microseconds=index), **fields)
            for index, fields in enumerate(routines)
        ]


def replace_routine(
    *,
    household: Household,
    routine_id: UUID,
    updated_at: datetime,
    member_id: UUID,
    tasks: list[dict[str, Any]],
    **fields: Any,
) -> Routine:
    with lock_household(household.id) as household:
        routine = get_object_or_404(get_routines(household=household), id=routine_id)
        member = get_member(household=household, member_id=member_id)
        if updated_at != routine.updated_at:
            raise StaleEdit
        if member.id != routine.member_id:
            _check_routine_limit(member)
        _update_routine(routine, member=member, **fields)
        _replace_tasks(household, routine, tasks)
        return routine


def set_routine_active(*, household: Household, routine_id: UUID, active: bool) -> Routine:
    with lock_household(household.id) as household:
        routine = get_object_or_404(get_routines(household=household), id=routine_id)
        _update_routine(routine, active=active)
        return routine


def delete_routine(*, household: Household, routine_id: UUID) -> None:
    with lock_household(household.id) as household:
        get_object_or_404(get_routines(household=household), id=routine_id).delete()


def _insert_routine(
    household: Household, *, member_id: UUID, tasks: list[dict[str, Any]], **fields: Any
) -> Routine:
    member = get_member(household=household, member_id=member_id)
    _check_routine_limit(member)
    routine = member.routines.create(updated_at=_get_update_time(), **fields)
    _replace_tasks(household, routine, tasks)
    record_change(household)
    return routine


def _check_routine_limit(member: Member) -> None:
    check_row_limit(
        member.routines.all(), limit=MAX_ROUTINES_PER_MEMBER, name="routines per member"
    )


def _get_update_time() -> datetime:
    """Return the time in whole milliseconds, which survives a round trip through JavaScript."""
    now = get_current_time()
    return now.replace(microsecond=now.microsecond // 1000 * 1000)


def _update_routine(routine: Routine, **fields: Any) -> None:
    for name, value in fields.items():
        setattr(routine, name, value)
    # updated_at detects stale edits, so it must move even when the clock has not.
    routine.updated_at = max(_get_update_time(), routine.updated_at + timedelta(milliseconds=1))
    routine.save()


def _replace_tasks(household: Household, routine: Routine, tasks: list[dict[str, Any]]) -> None:
    task_ids = [fields["id"] for fields in tasks if "id" in fields]
    stored_tasks = Task.objects.select_related("member").in_bulk(task_ids)
    if any(task.member.household_id != household.id for task in stored_tasks.values()):
        raise NotFound
    rows = [
        _build_task(routine, stored_tasks.get(fields.get("id")), sort=index, **fields)
        for index, fields in enumerate(tasks)
    ]
    routine.tasks.exclude(id__in=[task.id for task in rows]).update(routine=None)
    Task.objects.bulk_create(
        rows, update_conflicts=True, unique_fields=["id"], update_fields=TASK_UPDATE_FIELDS
    )


def _build_task(routine: Routine, stored_task: Task | None, **fields: Any) -> Task:
    if stored_task is not None:
        is_reusable = stored_task.routine_id in (routine.id, None)
        if is_reusable and stored_task.member_id == routine.member_id:
            fields.setdefault("starts_on", stored_task.starts_on)
        else:
            # A task and its completions stay with their member, so a copy or a move gets a new id.
            fields["id"] = uuid4()
    return Task(routine=routine, member_id=routine.member_id, **fields)

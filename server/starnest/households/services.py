from datetime import datetime, timedelta
from typing import TYPE_CHECKING, Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import transaction
from django.db.models import Max
from django.shortcuts import get_object_or_404

from starnest.core.clock import get_current_time
from starnest.core.errors import NotFound
from starnest.core.jobs import queue_task_on_commit
from starnest.core.validation import check_row_limit, find_created_row
from starnest.households.errors import HouseholdExists
from starnest.households.locking import lock_household
from starnest.households.models import MAX_MEMBERS, Household, Member

if TYPE_CHECKING:
    from starnest.accounts.models import Account

LOCATION_FIELDS = {"lat", "lon", "timezone"}
# Named rather than imported, because the weather app depends on this one.
REFRESH_WEATHER_TASK = "starnest.weather.tasks.refresh_household_weather"


def create_household(*, owner: "Account", **fields: Any) -> Household:
    with transaction.atomic():
        owner.refresh_from_db(from_queryset=type(owner).objects.select_for_update())
        if owner.household is not None:
            if owner.household.id == fields.get("id"):
                return owner.household
            raise HouseholdExists
        household = Household(**fields)
        today = household.get_local_date(household.created_at)
        household.set_last_closed_date(today - timedelta(days=1))
        household.save()
        owner.household = household
        owner.is_owner = True
        owner.save(update_fields=["household", "is_owner"])
        queue_task_on_commit(REFRESH_WEATHER_TASK, str(household.id))
    return household


def update_household(*, household_id: UUID, **fields: Any) -> Household:
    with lock_household(household_id) as household:
        changed_names = {name for name in fields if fields[name] != getattr(household, name)}
        previous_zone = household.zone
        for name in changed_names:
            setattr(household, name, fields[name])
        if "timezone" in changed_names:
            _apply_zone_change(household, previous_zone, get_current_time())
        household.save()
        if changed_names & LOCATION_FIELDS:
            queue_task_on_commit(REFRESH_WEATHER_TASK, str(household.id))
    return household


def _apply_zone_change(household: Household, previous_zone: ZoneInfo, now: datetime) -> None:
    household.set_last_closed_date(household.last_closed_date)
    previous_time = now.astimezone(previous_zone).replace(tzinfo=None)
    new_time = now.astimezone(household.zone).replace(tzinfo=None)
    if new_time > previous_time:
        household.shortened_first_date = previous_time.date()
        household.shortened_last_date = new_time.date()


def create_member(*, household_id: UUID, **fields: Any) -> Member:
    with lock_household(household_id) as household:
        members = household.members.all()
        if repeated_member := find_created_row(members, fields.get("id")):
            return repeated_member
        check_row_limit(members, limit=MAX_MEMBERS, name="members")
        last_sort = members.aggregate(last_sort=Max("sort", default=-1))["last_sort"]
        return household.members.create(sort=last_sort + 1, **fields)


def update_member(*, household_id: UUID, member_id: UUID, **fields: Any) -> Member:
    with lock_household(household_id) as household:
        household.members.filter(id=member_id).update(**fields)
        return get_object_or_404(household.members, id=member_id)


def delete_member(*, household_id: UUID, member_id: UUID) -> None:
    with lock_household(household_id) as household:
        get_object_or_404(household.members, id=member_id).delete()
        # A period does not cascade from its members, and its note may be about this one.
        household.excused_periods.filter(members=None).delete()


def reorder_members(*, household_id: UUID, member_ids: list[UUID]) -> list[Member]:
    """Sort the members as in `member_ids`. One that a co-parent has just added goes last."""
    with lock_household(household_id) as household:
        members_by_id = {member.id: member for member in household.members.all()}
        if not members_by_id.keys() >= set(member_ids):
            raise NotFound("member_ids holds an unknown member.")
        members = [members_by_id.pop(member_id) for member_id in member_ids]
        members.extend(members_by_id.values())
        for index, member in enumerate(members):
            member.sort = index
        Member.objects.bulk_update(members, ["sort"])
        return members

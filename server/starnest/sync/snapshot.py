from datetime import datetime
from typing import Any

from django.shortcuts import get_object_or_404

from starnest.calendars import snapshot as calendars
from starnest.core.database import read_consistently
from starnest.households.models import Household, Member
from starnest.households.serializers import HouseholdSerializer, MemberSerializer
from starnest.households.timezones import compute_utc_offsets
from starnest.photos import snapshot as photos
from starnest.rewards import snapshot as rewards
from starnest.routines import snapshot as routines
from starnest.subscriptions.selectors import get_subscription, has_access
from starnest.sync.selectors import read_version
from starnest.weather import snapshot as weather

HOUSEHOLD_FIELDS = tuple(HouseholdSerializer().fields)
MEMBER_ROWS = Member.objects.values(*MemberSerializer().fields)

PART_GETTERS = (
    routines.get_snapshot_part,
    rewards.get_snapshot_part,
    calendars.get_snapshot_part,
    photos.get_snapshot_part,
    weather.get_snapshot_part,
)


def get_snapshot(*, household: Household, since: int | None, now: datetime) -> dict[str, Any]:
    """Return what a client at the version `since` needs, with a fixed number of queries.

    `household` is read again only if a write has moved its version since the caller read it.
    Each part filters module-level querysets, because building a query costs more than running it.
    """
    with read_consistently():
        if read_version(household.id) != household.version:
            household = get_object_or_404(
                Household.objects.select_related("subscription"), id=household.id
            )
        snapshot = {"version": household.version, "members": get_members(household)}
        if not has_access(household=household, now=now):
            return snapshot | get_settings_part(household, now)
        if since is not None and household.full_snapshot_version <= since <= household.version:
            completions_part = routines.get_partial_snapshot_part(household=household, now=now)
            return {**snapshot, **completions_part, "partial": True}
        snapshot |= get_settings_part(household, now)
        for get_part in PART_GETTERS:
            snapshot |= get_part(household=household, now=now)
        return snapshot


def get_members(household: Household) -> list[dict[str, Any]]:
    rows = list(MEMBER_ROWS.filter(household_id=household.id))
    counters = routines.get_member_counters(
        household=household, member_ids=[row["id"] for row in rows]
    )
    return [{**row, **counters[row["id"]]} for row in rows]


def get_settings_part(household: Household, now: datetime) -> dict[str, Any]:
    subscription = get_subscription(household)
    expires_at = subscription.expires_at and subscription.expires_at.astimezone(household.zone)
    return {
        "partial": False,
        "utc_offsets": compute_utc_offsets(household.zone, now.date()),
        "household": {name: getattr(household, name) for name in HOUSEHOLD_FIELDS},
        "subscription": {"state": subscription.state, "expires_at": expires_at},
    }

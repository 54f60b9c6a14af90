from datetime import datetime
from typing import Any

from rest_framework import serializers

from starnest.calendars.models import CalendarLink
from starnest.calendars.occurrences import DateWindow
from starnest.calendars.selectors import list_imported_occurrences, list_local_occurrences
from starnest.calendars.serializers.events import EventOccurrenceSerializer
from starnest.households.models import Household

LINK_ROWS = CalendarLink.objects.filter(enabled=True).values("id", "color", "member_id", "source")


class SnapshotCalendarSerializer(serializers.Serializer[Any]):
    """Has no name: that of a primary Google calendar is an email address, and TVs read this."""

    id = serializers.UUIDField()
    color = serializers.CharField()
    member_id = serializers.UUIDField(allow_null=True)


class SnapshotPartSerializer(serializers.Serializer[Any]):
    """Declares the keys that get_snapshot_part adds to the snapshot."""

    calendars = SnapshotCalendarSerializer(many=True)
    events = EventOccurrenceSerializer(many=True)


def get_snapshot_part(*, household: Household, now: datetime) -> dict[str, Any]:
    window = DateWindow.from_today(now=now, timezone=household.timezone)
    links: list[Any] = list(LINK_ROWS.filter(household_id=household.id))
    sources = {link["id"]: link.pop("source") for link in links}
    return {
        "calendars": links,
        "events": [
            *list_local_occurrences(household=household, window=window),
            *list_imported_occurrences(household=household, sources=sources, window=window),
        ],
    }

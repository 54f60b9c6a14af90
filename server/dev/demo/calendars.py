from datetime import date, datetime, time, timedelta
from typing import Any

import icalendar
from django.conf import settings

from starnest.calendars.feeds.parse import parse_feed
from starnest.calendars.models import Repeat
from starnest.calendars.occurrences import build_span
from starnest.calendars.services.events import create_event
from starnest.calendars.services.links import store_feed
from starnest.calendars.services.sync import get_import_window
from starnest.core.clock import get_current_time
from starnest.households.models import Household, Member

SCHOOL_DAYS = 0b0011111
FIRST_SCHOOL_MONDAY = date(2024, 1, 1)


def build_school_feed() -> bytes:
    """Return a feed whose events repeat forever, so that any date has some."""
    calendar = icalendar.Calendar(version="2.0", prodid="-//Starnest//Demo//EN")
    for title, start, interval in [
        ("Library books due", FIRST_SCHOOL_MONDAY + timedelta(days=1), 1),
        ("Bring PE kit", FIRST_SCHOOL_MONDAY + timedelta(days=4), 1),
        (
            "Parents’ evening",
            datetime.combine(FIRST_SCHOOL_MONDAY + timedelta(days=3), time(18)),
            2,
        ),
    ]:
        event = icalendar.Event(uid=f"{start:%Y%m%d}@school.example.com", summary=title)
        event.add("DTSTART", start)
        event.add("RRULE", {"FREQ": "WEEKLY", "INTERVAL": interval})
        calendar.add_component(event)
    return bytes(calendar.to_ical())


def seed_calendars(household: Household, members: list[Member]) -> None:
    """Add a school feed and some local events around today."""
    now = get_current_time()
    today = household.get_local_date(now)

    def add_event(title: str, start: date, end: date, **fields: Any) -> None:
        fields |= {"title": title, "timezone": household.timezone, **build_span(start, end)}
        create_event(household_id=household.id, fields=fields)

    school_run = {"repeat": Repeat.WEEKLY, "repeat_days": SCHOOL_DAYS}
    swimming = {"repeat": Repeat.WEEKLY, "repeat_days": 1 << today.weekday()}
    for title, member_index, day_offset, start_time, minutes, repeat_fields in [
        ("School run", 0, 0, time(8, 15), 30, school_run),
        ("Swimming lesson", 1, 0, time(16, 30), 45, swimming),
        ("Dentist", 2, 1, time(9, 30), 30, {}),
        ("Piano", 0, 1, time(17), 45, {}),
        ("Football match", 1, 5, time(10), 90, {}),
    ]:
        start = datetime.combine(today + timedelta(days=day_offset), start_time, household.zone)
        end = start + timedelta(minutes=minutes)
        add_event(title, start, end, member_id=members[member_index].id, **repeat_fields)
    add_event("Camping trip", today + timedelta(days=11), today + timedelta(days=14))
    birthday = today + timedelta(days=26)
    add_event("Grandma’s birthday", birthday, birthday + timedelta(days=1), repeat=Repeat.YEARLY)

    store_feed(
        household_id=household.id,
        url=f"{settings.PUBLIC_URL}/dev/feeds/school.ics",
        fields={"name": "School", "color": "#FFD54F"},
        occurrences=parse_feed(build_school_feed(), get_import_window(household, now)),
    )

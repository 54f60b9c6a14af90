"""Corrects common departures from RFC 5545 that would lose or move an event."""

import re
from datetime import UTC, date, datetime, time

EMPTY_PROPERTY = re.compile(rb"\n[^\n:]*:(?=\n)")
SCHEDULE_PROPERTY = re.compile(
    rb"\n(DTSTART|DTEND|RECURRENCE-ID|EXDATE|RDATE|RRULE)(;.*|):(.*)", re.IGNORECASE
)
DATE_LIST = re.compile(rb"\d{8}(?:,\d{8})*")
LAST_SECOND = time(23, 59, 59)


def _repair_schedule_property(match: re.Match[bytes]) -> bytes:
    name, parameters, value = match.groups()
    value = value.replace(b" ", b"")
    if DATE_LIST.fullmatch(value):
        # With a TZID, icalendar reads a date as midnight in that zone.
        parameters = b";VALUE=DATE"
    return b"\n%s%s:%s" % (name, parameters, value)


def repair_block(block: bytes) -> bytes:
    """Remove empty properties, spaces in dates and rules, and the zone of an all-day date."""
    return SCHEDULE_PROPERTY.sub(_repair_schedule_property, EMPTY_PROPERTY.sub(b"", block))


def repair_until(until: date, start: date) -> date:
    """Read the UNTIL of a timed series in the zone of `start`. A date includes its whole day."""
    if not isinstance(start, datetime):
        return until
    if not isinstance(until, datetime):
        until = datetime.combine(until, LAST_SECOND)
    # The last date of year 9999 has no UTC equivalent west of Greenwich.
    if until.tzinfo or not start.tzinfo or until.date() == date.max:
        return until
    return until.replace(tzinfo=start.tzinfo).astimezone(UTC)

"""Values shared by every calendar source. Free of Django, because child processes import it."""

import re
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import cached_property
from typing import Any, Self
from zoneinfo import ZoneInfo

AGENDA_DAY_COUNT = 15
MAX_IMPORTED_TITLE_LENGTH = 200
MAX_IMPORTED_OCCURRENCES = 2000
# Every occurrence of a series repeats its UID, so an unbounded one would multiply a feed's size.
MAX_UID_LENGTH = 1000
MIN_YEAR = 1900
MAX_YEAR = 2200
PRIVATE_TITLE = "Busy"
FALLBACK_TITLE = "Untitled event"
ONE_DAY = timedelta(days=1)
# Covers the largest difference between an event's zone and the household's.
ZONE_MARGIN = timedelta(days=2)
# PostgreSQL stores neither NUL nor a lone surrogate.
UNSTORABLE_CHARACTER = re.compile(r"[\0\ud800-\udfff]")


@dataclass(frozen=True)
class DateWindow:
    """The dates from `start_date` up to the exclusive `end_date`, in `zone`."""

    start_date: date
    end_date: date
    zone: ZoneInfo

    @classmethod
    def from_today(cls, *, now: datetime, timezone: str, day_count: int = AGENDA_DAY_COUNT) -> Self:
        zone = ZoneInfo(timezone)
        today = now.astimezone(zone).date()
        return cls(today, today + timedelta(days=day_count), zone)

    @cached_property
    def start(self) -> datetime:
        return datetime.combine(self.start_date, time.min, self.zone).astimezone(UTC)

    @cached_property
    def end(self) -> datetime:
        return datetime.combine(self.end_date, time.min, self.zone).astimezone(UTC)

    def overlaps(self, start: date, end: date) -> bool:
        """`start` and the exclusive `end` are two dates or two datetimes, and may be equal."""
        lower, upper = (
            (self.start, self.end)
            if isinstance(start, datetime)
            else (self.start_date, self.end_date)
        )
        return start < upper and (end > lower or start >= lower)


@dataclass(frozen=True)
class Occurrence:
    """An imported event. `start` and the exclusive `end` are two dates or two UTC datetimes."""

    uid: str
    title: str
    start: date
    end: date
    is_private: bool


def clean_text(text: str) -> str:
    """Return `text` as one storable line of at most MAX_IMPORTED_TITLE_LENGTH characters."""
    return " ".join(UNSTORABLE_CHARACTER.sub("", text).split())[:MAX_IMPORTED_TITLE_LENGTH]


def _convert_to_utc(value: date, zone: ZoneInfo) -> datetime:
    instant = value if isinstance(value, datetime) else datetime.combine(value, time.min)
    return instant.replace(tzinfo=instant.tzinfo or zone).astimezone(UTC)


def build_occurrence(
    *, uid: str, title: str, start: date, end: date, is_private: bool, zone: ZoneInfo
) -> Occurrence:
    """Normalize a source's values. A naive datetime is wall-clock time in `zone`."""
    # A time at the edge of datetime's range overflows when the snapshot converts its zone.
    if not all(MIN_YEAR <= boundary.year <= MAX_YEAR for boundary in (start, end)):
        raise ValueError(f"start and end must be in the years {MIN_YEAR} to {MAX_YEAR}.")
    if isinstance(start, datetime) or isinstance(end, datetime):
        start, end = _convert_to_utc(start, zone), _convert_to_utc(end, zone)
        end = max(end, start)
    else:
        end = max(end, start + ONE_DAY)
    title = clean_text(title) or (PRIVATE_TITLE if is_private else FALLBACK_TITLE)
    uid = UNSTORABLE_CHARACTER.sub("", uid[:MAX_UID_LENGTH])
    return Occurrence(uid=uid, title=title, start=start, end=end, is_private=is_private)


def build_span(start: date, end: date) -> dict[str, Any]:
    """Return the span fields of an event from two dates or two datetimes."""
    if isinstance(start, datetime):
        return {"all_day": False, "start": start, "end": end, "start_date": None, "end_date": None}
    return {"all_day": True, "start": None, "end": None, "start_date": start, "end_date": end}

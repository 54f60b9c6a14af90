from datetime import UTC, date, datetime, time, timedelta
from functools import cache, lru_cache
from importlib import resources
from typing import TypedDict
from zoneinfo import ZoneInfo

HISTORY_DAYS = 33
FUTURE_DAYS = 366


class UtcOffset(TypedDict):
    starts_at: datetime
    offset_minutes: int


@cache
def get_valid_timezones() -> frozenset[str]:
    """Return every IANA name, including the aliases that phones report (Asia/Calcutta)."""
    return frozenset(resources.files("tzdata").joinpath("zones").read_text().split())


@cache
def list_timezones() -> list[str]:
    """Return the current names of the geographic zones, for a picker."""
    table = resources.files("tzdata").joinpath("zoneinfo/zone.tab").read_text(encoding="utf-8")
    rows = (line.split("\t") for line in table.splitlines() if not line.startswith("#"))
    return sorted({"UTC", *(row[2] for row in rows)})


@lru_cache(maxsize=1024)
def compute_utc_offsets(zone: ZoneInfo, today: date) -> list[UtcOffset]:
    """Return the offset of `zone` HISTORY_DAYS before `today`, and each transition after it."""

    def describe_offset(instant: datetime) -> UtcOffset:
        offset = instant.astimezone(zone).utcoffset() or timedelta()
        return {"starts_at": instant, "offset_minutes": offset // timedelta(minutes=1)}

    midnight = datetime.combine(today, time(), UTC)
    offsets = [describe_offset(midnight - timedelta(days=HISTORY_DAYS))]
    for day_index in range(-HISTORY_DAYS, FUTURE_DAYS):
        day_start = midnight + timedelta(days=day_index)
        next_offset = describe_offset(day_start + timedelta(days=1))["offset_minutes"]
        if next_offset != offsets[-1]["offset_minutes"]:
            # zoneinfo does not list transitions. All current ones fall on a quarter hour.
            candidates = (
                describe_offset(day_start + timedelta(minutes=minute))
                for minute in range(15, 1441, 15)
            )
            offsets.append(next(c for c in candidates if c["offset_minutes"] == next_offset))
    return offsets

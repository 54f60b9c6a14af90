"""A movable clock that keeps running from wherever it is set."""

from datetime import datetime, timedelta

from starnest.core.clock import get_system_time

_offset = timedelta()


def get_dev_time() -> datetime:
    return get_system_time() + _offset


def set_dev_time(now: datetime | None) -> None:
    """Move the clock to `now`, or back to the system time when `now` is None."""
    global _offset
    _offset = timedelta() if now is None else now - get_system_time()

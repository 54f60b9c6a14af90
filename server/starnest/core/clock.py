from datetime import UTC, datetime

from django.conf import settings
from django.utils.module_loading import import_string


def get_system_time() -> datetime:
    return datetime.now(UTC)


def get_current_time() -> datetime:
    """Return the time in UTC from settings.CLOCK. No other code reads the system clock."""
    now: datetime = import_string(settings.CLOCK)()
    return now


def format_server_time() -> str:
    """Return the value of the X-Server-Time header."""
    return get_current_time().isoformat(timespec="milliseconds")

"""Reads a feed through two child processes, each with its own timeout."""

import json
import logging
import subprocess
import sys
import threading
from datetime import date, datetime
from pathlib import Path
from typing import Any

from django.conf import settings

import starnest
from starnest.calendars import errors
from starnest.calendars.feeds.child_process import FeedFailure
from starnest.calendars.occurrences import DateWindow, Occurrence
from starnest.core.errors import ServiceUnavailable

logger = logging.getLogger(__name__)

IMPORT_ROOT = Path(starnest.__file__).parent.parent
ERROR_BY_EXIT_STATUS: dict[int, type[errors.CalendarSourceError]] = {
    FeedFailure.NOT_CALENDAR: errors.FeedNotCalendar,
    FeedFailure.PRIVATE_ADDRESS: errors.FeedPrivateAddress,
    FeedFailure.UNREACHABLE: errors.FeedUnreachable,
    FeedFailure.TOO_LARGE: errors.FeedTooLarge,
    FeedFailure.TOO_COMPLEX: errors.FeedTooComplex,
}

# Bounds the memory that the children of one server process take together.
_child_process_semaphore = threading.BoundedSemaphore(4)


def _run_module(
    name: str,
    arguments: dict[str, Any],
    *,
    body: bytes = b"",
    timeout_seconds: float,
    default_error: type[errors.CalendarSourceError],
) -> bytes:
    """Return the module's stdout. `arguments` go on stdin, as a command line is not private."""
    if not _child_process_semaphore.acquire(timeout=timeout_seconds):
        raise ServiceUnavailable(f"No feed {name} process was free within {timeout_seconds} s.")
    try:
        result = subprocess.run(
            [sys.executable, "-m", f"starnest.calendars.feeds.{name}"],
            input=json.dumps(arguments).encode() + b"\n" + body,
            capture_output=True,
            timeout=timeout_seconds,
            cwd=IMPORT_ROOT,
            check=False,
        )
    except subprocess.TimeoutExpired as error:
        raise default_error(
            f"The feed {name} exceeded its timeout of {timeout_seconds} s."
        ) from error
    finally:
        _child_process_semaphore.release()

    log_lines = result.stderr.decode(errors="replace").splitlines()
    if log_lines:
        logger.warning("Feed %s: %s", name, " ".join(log_lines[-20:]))
    if result.returncode in ERROR_BY_EXIT_STATUS:
        raise ERROR_BY_EXIT_STATUS[result.returncode](log_lines[-1])
    if result.returncode != 0:
        raise default_error(f"The feed {name} exited with status {result.returncode}.")
    return result.stdout


def _parse_boundary(value: str) -> date:
    return datetime.fromisoformat(value) if "T" in value else date.fromisoformat(value)


def fetch_feed_occurrences(*, url: str, window: DateWindow) -> list[Occurrence]:
    body = _run_module(
        "download",
        {"url": url, "allow_loopback": settings.CALENDAR_FEED_ALLOW_LOOPBACK},
        timeout_seconds=settings.CALENDAR_FEED_DOWNLOAD_TIMEOUT_SECONDS,
        default_error=errors.FeedUnreachable,
    )
    output = _run_module(
        "parse",
        {
            "start_date": str(window.start_date),
            "end_date": str(window.end_date),
            "timezone": window.zone.key,
        },
        body=body,
        timeout_seconds=settings.CALENDAR_FEED_PARSE_TIMEOUT_SECONDS,
        default_error=errors.FeedTooComplex,
    )
    return [
        Occurrence(
            **row | {"start": _parse_boundary(row["start"]), "end": _parse_boundary(row["end"])}
        )
        for row in json.loads(output)
    ]

"""Waits for several providers at once, up to a deadline."""

import time
from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor, as_completed
from contextlib import suppress
from typing import TypeVar

from django.conf import settings

from starnest.core.database import release_connection

FETCH_THREAD_COUNT = 4

Source = TypeVar("Source")
Result = TypeVar("Result")


def compute_sync_deadline() -> float:
    """Return the time.monotonic() value at which a request stops waiting for providers."""
    return time.monotonic() + settings.CALENDAR_SYNC_TIMEOUT_SECONDS


def fetch_concurrently(
    fetch: Callable[[Source], Result], sources: Sequence[Source], *, deadline: float | None
) -> Iterator[tuple[Source, Result]]:
    """Yield each source with its result as it arrives. `fetch` must not use the database.

    At `deadline` the waiting fetches are cancelled. A running one cannot be: it ends by its own
    timeout, and its result is discarded.
    """
    timeout_seconds = None if deadline is None else deadline - time.monotonic()
    if timeout_seconds is not None and timeout_seconds <= 0:
        return
    executor = ThreadPoolExecutor(FETCH_THREAD_COUNT)
    try:
        source_by_future = {executor.submit(fetch, source): source for source in sources}
        release_connection()
        with suppress(TimeoutError):
            for future in as_completed(source_by_future, timeout_seconds):
                yield source_by_future[future], future.result()
                release_connection()
    finally:
        executor.shutdown(wait=False, cancel_futures=True)

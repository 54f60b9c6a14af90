"""Runs CELERY_BEAT_SCHEDULE inside the dev server, in place of a worker and beat."""

import asyncio
import logging
from typing import Any

from celery.schedules import maybe_schedule
from channels.db import database_sync_to_async
from django.conf import settings
from django.utils.module_loading import import_string

from starnest.core.clock import get_system_time

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 5


def run_task(task_name: str) -> None:
    import_string(task_name)()


def run_all_tasks() -> None:
    for entry in settings.CELERY_BEAT_SCHEDULE.values():
        run_task(entry["task"])


async def run_schedule() -> None:
    """Run this on the ASGI loop, because the in-memory channel layer is not thread-safe."""
    run_task_in_thread = database_sync_to_async(run_task, thread_sensitive=False)
    last_run_times = dict.fromkeys(settings.CELERY_BEAT_SCHEDULE, get_system_time())
    while True:
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
        for name, entry in settings.CELERY_BEAT_SCHEDULE.items():
            schedule: Any = maybe_schedule(entry["schedule"])
            if schedule.is_due(last_run_times[name]).is_due:
                last_run_times[name] = get_system_time()
                try:
                    await run_task_in_thread(entry["task"])
                except Exception:
                    logger.exception("The periodic task %s failed", name)

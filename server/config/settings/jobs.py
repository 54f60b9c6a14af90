from datetime import timedelta
from typing import Any

from celery.schedules import crontab

CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_SOFT_TIME_LIMIT = 270
CELERY_TASK_TIME_LIMIT = 300
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
# Tasks that wait for Google, a feed or the weather cannot delay the day close or an email.
CELERY_TASK_ROUTES = {
    "starnest.calendars.*": {"queue": "providers"},
    "starnest.weather.*": {"queue": "providers"},
}

_INTERVALS = {
    "starnest.routines.tasks.close_ended_dates": timedelta(minutes=1),
    "starnest.calendars.tasks.sync_due_calendars": timedelta(minutes=1),
    "starnest.weather.tasks.refresh_stale_weather": timedelta(minutes=1),
    "starnest.subscriptions.tasks.refresh_due_subscriptions": timedelta(minutes=5),
}
_DAILY_TASKS = [
    "starnest.core.tasks.purge_expired_counters",
    "starnest.accounts.tasks.purge_expired_credentials",
    "starnest.devices.tasks.purge_unused_devices",
    "starnest.privacy.tasks.purge_orphaned_data",
]

CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    # `expires` drops the runs that queue up during a worker outage.
    **{
        task: {"task": task, "schedule": interval, "options": {"expires": interval.total_seconds()}}
        for task, interval in _INTERVALS.items()
    },
    # A crontab, unlike a 24 h interval, is not postponed by each restart of beat.
    **{task: {"task": task, "schedule": crontab(hour=3, minute=30)} for task in _DAILY_TASKS},
}

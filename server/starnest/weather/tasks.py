from uuid import UUID

from celery import shared_task
from django.conf import settings

from starnest.core.clock import get_current_time
from starnest.weather.selectors import group_stale_households
from starnest.weather.services import refresh_weather

# The next run of refresh_stale_weather queues the same work again, so a backlog is dropped.
QUEUE_TIMEOUT_SECONDS = 60


@shared_task
def refresh_stale_weather() -> None:
    if not settings.WEATHER_SOURCE:
        return
    for household_ids in group_stale_households(now=get_current_time()):
        refresh_household_weather.apply_async(
            tuple(map(str, household_ids)), expires=QUEUE_TIMEOUT_SECONDS
        )


@shared_task
def refresh_household_weather(*household_ids: str) -> None:
    """Refresh one household, or several that share a grid cell."""
    refresh_weather(household_ids=[UUID(household_id) for household_id in household_ids])

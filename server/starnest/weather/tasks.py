from celery import shared_task


@shared_task
def refresh_stale_weather() -> None:
    """Periodic task."""


@shared_task
def refresh_household_weather(household_id: str) -> None:
    """Queued when a household's location is set."""

from celery import shared_task


@shared_task
def close_ended_dates() -> None:
    """Periodic task."""

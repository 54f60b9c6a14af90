from celery import shared_task


@shared_task
def purge_unused_devices() -> None:
    """Periodic task."""

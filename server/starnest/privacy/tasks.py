from celery import shared_task


@shared_task
def purge_orphaned_data() -> None:
    """Periodic task."""

from celery import shared_task


@shared_task
def purge_expired_credentials() -> None:
    """Periodic task."""

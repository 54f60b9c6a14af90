from celery import shared_task


@shared_task
def refresh_due_subscriptions() -> None:
    """Periodic task."""

from celery import shared_task

from starnest.core.clock import get_current_time
from starnest.core.models import AttemptCounter


@shared_task
def purge_expired_counters() -> None:
    AttemptCounter.objects.filter(expires_at__lt=get_current_time()).delete()

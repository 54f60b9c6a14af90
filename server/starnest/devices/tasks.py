from datetime import timedelta

from celery import shared_task

from starnest.core.clock import get_current_time
from starnest.devices.models import TvDevice

UNPAIRED_DEVICE_LIFETIME = timedelta(days=1)


@shared_task
def purge_unused_devices() -> None:
    """Delete unpaired and revoked TVs. One that is still on gets a 401 and registers again."""
    cutoff = get_current_time() - UNPAIRED_DEVICE_LIFETIME
    TvDevice.objects.filter(household=None, created_at__lt=cutoff).delete()

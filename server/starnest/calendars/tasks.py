from celery import shared_task

from starnest.calendars.models import CalendarLink, GoogleAuthorization, PendingRevocation
from starnest.calendars.services.grants import process_revocations
from starnest.calendars.services.sync import SYNC_INTERVAL_SECONDS, claim_due_links, sync_links
from starnest.core.clock import get_current_time


@shared_task
def sync_due_calendars() -> None:
    """Queue the syncs and the revocation retries that are due, and purge abandoned consents."""
    now = get_current_time()
    for link_id in claim_due_links(now=now):
        sync_calendar.apply_async((str(link_id),), expires=SYNC_INTERVAL_SECONDS)
    if PendingRevocation.objects.filter(next_attempt_at__lte=now).exists():
        revoke_pending_grants.delay()
    GoogleAuthorization.objects.filter(expires_at__lte=now).delete()


@shared_task
def sync_calendar(link_id: str) -> None:
    sync_links(CalendarLink.objects.filter(pk=link_id))


@shared_task
def revoke_pending_grants() -> None:
    process_revocations()

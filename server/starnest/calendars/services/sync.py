"""Imports the events of CalendarLinks. Google calendars and feeds differ only in the fetch."""

import logging
from collections import Counter
from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import partial
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from starnest.calendars.errors import CalendarSourceError, GoogleGrantRefused
from starnest.calendars.feeds.client import fetch_feed_occurrences
from starnest.calendars.google.client import fetch_google_occurrences
from starnest.calendars.google.oauth import build_credentials
from starnest.calendars.models import SPAN_FIELDS, CalendarLink, ImportedEvent, LinkStatus
from starnest.calendars.occurrences import (
    AGENDA_DAY_COUNT,
    PRIVATE_TITLE,
    DateWindow,
    Occurrence,
    build_span,
)
from starnest.calendars.services.fetching import fetch_concurrently
from starnest.core.clock import get_current_time
from starnest.core.crypto import decrypt_text
from starnest.households.locking import Change, lock_households, record_change
from starnest.households.models import Household
from starnest.subscriptions.selectors import has_access

logger = logging.getLogger(__name__)

SYNC_INTERVAL_SECONDS = 15 * 60
IMPORTED_FIELDS = ("external_id", "title", "is_private", *SPAN_FIELDS)

FetchResult = list[Occurrence] | CalendarSourceError


def get_import_window(household: Household, now: datetime) -> DateWindow:
    """One date longer than the agenda, so that its last date is filled right after midnight."""
    day_count = AGENDA_DAY_COUNT + 1
    return DateWindow.from_today(now=now, timezone=household.timezone, day_count=day_count)


def get_next_sync_time(link_id: UUID, now: datetime) -> datetime:
    """Each link has its own second of the interval, which spreads the load evenly."""
    elapsed_seconds = (int(now.timestamp()) - link_id.int) % SYNC_INTERVAL_SECONDS
    return now.replace(microsecond=0) + timedelta(seconds=SYNC_INTERVAL_SECONDS - elapsed_seconds)


def claim_due_links(*, now: datetime) -> list[UUID]:
    """Schedule the next sync of every due link, and return the ids of those to sync now."""
    with transaction.atomic():
        links = list(
            CalendarLink.objects.filter(enabled=True, next_sync_at__lte=now)
            .select_related("household__subscription")
            .select_for_update(skip_locked=True, of=["self"], no_key=True)
        )
        for link in links:
            link.next_sync_at = get_next_sync_time(link.id, now)
        CalendarLink.objects.bulk_update(links, ["next_sync_at"], batch_size=500)
    return [
        link.id
        for link in links
        if link.status != LinkStatus.AUTH_ERROR and has_access(household=link.household, now=now)
    ]


def _fetch_occurrences(link: CalendarLink, now: datetime) -> FetchResult:
    window = get_import_window(link.household, now)
    try:
        if link.google_account is None:
            url = decrypt_text(link.feed_url_encrypted or "")
            return fetch_feed_occurrences(url=url, window=window)
        refresh_token = decrypt_text(link.google_account.refresh_token_encrypted)
        return fetch_google_occurrences(
            credentials=build_credentials(refresh_token=refresh_token),
            calendar_id=link.google_calendar_id,
            window=window,
        )
    except CalendarSourceError as error:
        logger.warning("CalendarLink %s failed to sync: %s", link.id, error.detail)
        return error


def _build_event_fields(link: CalendarLink, occurrence: Occurrence) -> dict[str, Any]:
    is_masked = occurrence.is_private and link.hides_private_titles
    return {
        "external_id": occurrence.uid,
        "title": PRIVATE_TITLE if is_masked else occurrence.title,
        "is_private": occurrence.is_private,
        **build_span(occurrence.start, occurrence.end),
    }


def replace_events(link: CalendarLink, occurrences: Sequence[Occurrence]) -> bool:
    """Store `occurrences` as the events of `link`, and return whether they changed."""
    rows = [_build_event_fields(link, occurrence) for occurrence in occurrences]
    fetched_values = Counter(tuple(row[name] for name in IMPORTED_FIELDS) for row in rows)
    if fetched_values == Counter(link.events.values_list(*IMPORTED_FIELDS)):
        return False
    link.events.all().delete()
    ImportedEvent.objects.bulk_create(
        ImportedEvent(household_id=link.household_id, calendar_link=link, **row) for row in rows
    )
    return True


def _apply_result(link: CalendarLink, result: FetchResult, started_at: datetime) -> bool:
    """Store `result`, and return whether clients see a change. A failure keeps the events."""
    previous_state = (link.status, link.error_code, link.last_sync_at is None)
    have_events_changed = False
    if isinstance(result, CalendarSourceError):
        is_refused = isinstance(result, GoogleGrantRefused)
        link.status = LinkStatus.AUTH_ERROR if is_refused else LinkStatus.ERROR
        link.error_code = result.code
    else:
        link.status, link.error_code, link.last_sync_at = LinkStatus.OK, "", started_at
        have_events_changed = replace_events(link, result)
    link.save(update_fields=["status", "error_code", "last_sync_at"])
    current_state = (link.status, link.error_code, link.last_sync_at is None)
    return have_events_changed or current_state != previous_state


def _store_result(fetched_link: CalendarLink, result: FetchResult, started_at: datetime) -> None:
    with lock_households([fetched_link.household_id], change=Change.NONE) as households:
        # During the fetch the link may have been edited, removed, or synced by a later request.
        links = CalendarLink.objects.filter(pk=fetched_link.pk, enabled=True)
        link = links.exclude(last_sync_at__gt=started_at).first()
        if link and _apply_result(link, result, started_at):
            record_change(households[0])


def sync_links(links: QuerySet[CalendarLink], *, deadline: float | None = None) -> None:
    """Fetch the enabled `links` and store each result. Those that miss `deadline` become due."""
    started_at = get_current_time()
    enabled_links = list(links.filter(enabled=True).select_related("household", "google_account"))
    pending_ids = {link.id for link in enabled_links}
    fetch = partial(_fetch_occurrences, now=started_at)
    for link, result in fetch_concurrently(fetch, enabled_links, deadline=deadline):
        _store_result(link, result, started_at)
        pending_ids.remove(link.id)
    CalendarLink.objects.filter(id__in=pending_ids, enabled=True).update(next_sync_at=started_at)

"""Adds, edits and removes CalendarLinks."""

from typing import Any
from uuid import UUID

from django.db.models import Q
from django.shortcuts import get_object_or_404

from starnest.calendars.errors import DuplicateCalendar
from starnest.calendars.feeds.client import fetch_feed_occurrences
from starnest.calendars.models import MAX_CALENDARS, CalendarLink, LinkStatus, Source
from starnest.calendars.occurrences import PRIVATE_TITLE, Occurrence
from starnest.calendars.services.events import check_member
from starnest.calendars.services.grants import delete_grants
from starnest.calendars.services.sync import get_import_window, get_next_sync_time, replace_events
from starnest.core.clock import get_current_time
from starnest.core.crypto import compute_keyed_hash, encrypt_text
from starnest.core.database import release_connection
from starnest.core.jobs import queue_task_on_commit
from starnest.core.validation import check_row_limit, find_created_row
from starnest.households.locking import lock_household
from starnest.households.models import Household


def _check_calendar_limit(household: Household) -> None:
    """A Google calendar counts only while it is picked."""
    links = household.calendar_links.filter(Q(enabled=True) | Q(source=Source.FEED))
    check_row_limit(links, limit=MAX_CALENDARS, name="calendars")


def _hash_feed_url(url: str) -> str:
    return compute_keyed_hash(url, purpose="feed_url")


def _check_new_feed(household: Household, url: str, fields: dict[str, Any]) -> None:
    check_member(household, fields)
    if household.calendar_links.filter(feed_url_hash=_hash_feed_url(url)).exists():
        raise DuplicateCalendar
    _check_calendar_limit(household)


def store_feed(
    *, household_id: UUID, url: str, fields: dict[str, Any], occurrences: list[Occurrence]
) -> CalendarLink:
    now = get_current_time()
    with lock_household(household_id) as household:
        if stored_link := find_created_row(household.calendar_links.all(), fields.get("id")):
            return stored_link
        _check_new_feed(household, url, fields)
        link = CalendarLink(
            household=household,
            source=Source.FEED,
            feed_url_encrypted=encrypt_text(url),
            feed_url_hash=_hash_feed_url(url),
            enabled=True,
            last_sync_at=now,
            **fields,
        )
        link.next_sync_at = get_next_sync_time(link.id, now)
        link.save(force_insert=True)
        replace_events(link, occurrences)
        return link


def create_feed(*, household: Household, url: str, fields: dict[str, Any]) -> CalendarLink:
    """Add a feed with its events. A feed that cannot be read is not stored."""
    _check_new_feed(household, url, fields)
    release_connection()
    window = get_import_window(household, get_current_time())
    occurrences = fetch_feed_occurrences(url=url, window=window)
    return store_feed(household_id=household.id, url=url, fields=fields, occurrences=occurrences)


def update_link(*, household_id: UUID, link_id: UUID, fields: dict[str, Any]) -> CalendarLink:
    with lock_household(household_id) as household:
        link = get_object_or_404(household.calendar_links, pk=link_id)
        check_member(household, fields)
        changed_names = {name for name, value in fields.items() if getattr(link, name) != value}
        if "enabled" in changed_names and not link.enabled and link.source == Source.GOOGLE:
            _check_calendar_limit(household)
        for name in changed_names:
            setattr(link, name, fields[name])

        needs_sync = link.enabled and changed_names & {"enabled", "hides_private_titles"}
        if not link.enabled:
            link.events.all().delete()
            link.status, link.error_code = LinkStatus.OK, ""
            link.last_sync_at = link.next_sync_at = None
        elif needs_sync:
            if link.hides_private_titles:
                # The titles must go at once, also when the sync fails.
                link.events.filter(is_private=True).update(title=PRIVATE_TITLE)
            link.next_sync_at = get_next_sync_time(link.id, get_current_time())
        link.save()
    if needs_sync:
        queue_task_on_commit("starnest.calendars.tasks.sync_calendar", str(link.id))
    return link


def delete_link(*, household_id: UUID, link_id: UUID) -> None:
    """Removing the last picked calendar of a Google account also ends its grant."""
    with lock_household(household_id) as household:
        link = get_object_or_404(household.calendar_links, pk=link_id)
        link.delete()
        if link.google_account_id:
            google_accounts = household.google_accounts.filter(pk=link.google_account_id)
            delete_grants(google_accounts.exclude(links__enabled=True))

"""Reads calendars and events from the Google Calendar API."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date, datetime
from http import HTTPStatus
from http.client import HTTPException
from typing import Any
from zoneinfo import ZoneInfo

import httplib2
from django.conf import settings
from google.auth.exceptions import GoogleAuthError, RefreshError
from google.oauth2.credentials import Credentials
from google_auth_httplib2 import AuthorizedHttp
from googleapiclient.discovery import build
from googleapiclient.errors import HttpError

from starnest.calendars import errors
from starnest.calendars.occurrences import (
    MAX_IMPORTED_OCCURRENCES,
    ONE_DAY,
    DateWindow,
    Occurrence,
    build_occurrence,
    clean_text,
)

logger = logging.getLogger(__name__)

DEFAULT_COLOR = "#64B5F6"
PAGE_SIZE = 250
MAX_PAGE_COUNT = 100
HIDDEN_EVENT_TYPES = {"workingLocation", "focusTime"}
PRIVATE_VISIBILITIES = {"private", "confidential"}


@dataclass(frozen=True)
class GoogleCalendar:
    id: str
    name: str
    color: str
    is_primary: bool


def _convert_refresh_error(error: RefreshError) -> errors.CalendarSourceError:
    # Only the body identifies a refused grant: `retryable` is also False for a 502.
    reason = next(
        (argument.get("error") for argument in error.args if isinstance(argument, dict)), None
    )
    if reason == "invalid_grant":
        return errors.GoogleGrantRefused()
    if reason == "invalid_client":
        logger.error("Google refused GOOGLE_CLIENT_ID or GOOGLE_CLIENT_SECRET.")
    return errors.GoogleUnavailable(f"The token refresh failed: {reason or 'no error code'}.")


def _convert_http_error(error: HttpError) -> errors.CalendarSourceError:
    details = error.error_details if isinstance(error.error_details, list) else []
    reasons = {detail.get("reason") for detail in details if isinstance(detail, dict)}
    if reasons & {"insufficientPermissions", "ACCESS_TOKEN_SCOPE_INSUFFICIENT"}:
        return errors.GoogleGrantRefused("The grant lacks a calendar scope.")
    if reasons & {"accessNotConfigured", "SERVICE_DISABLED"}:
        logger.error("The Calendar API is disabled in the Google Cloud project.")
    if error.status_code == HTTPStatus.NOT_FOUND:
        return errors.GoogleCalendarMissing()
    return errors.GoogleUnavailable(f"The Calendar API answered {error.status_code}.")


@contextmanager
def _open_service(credentials: Credentials) -> Iterator[Any]:
    """Yield the API client, and convert each of its failures to a CalendarSourceError."""
    http = AuthorizedHttp(credentials, http=httplib2.Http(timeout=settings.GOOGLE_TIMEOUT_SECONDS))
    options = {"api_endpoint": settings.GOOGLE_CALENDAR_API_URL}
    try:
        with build(
            "calendar", "v3", http=http, static_discovery=True, client_options=options
        ) as service:
            yield service
    except RefreshError as error:
        raise _convert_refresh_error(error) from error
    except HttpError as error:
        raise _convert_http_error(error) from error
    # google-auth raises TypeError for a 200 from the token endpoint that is not JSON.
    except (GoogleAuthError, httplib2.HttpLib2Error, HTTPException, OSError, TypeError) as error:
        raise errors.GoogleUnavailable(f"The request failed: {type(error).__name__}.") from error


def _list_items(collection: Any, **parameters: Any) -> Iterator[dict[str, Any]]:
    """Yield the items of every page. A page may be empty and still have a successor."""
    request = collection.list(maxResults=PAGE_SIZE, **parameters)
    for _ in range(MAX_PAGE_COUNT):
        page = request.execute(num_retries=settings.GOOGLE_RETRY_COUNT)
        if not isinstance(page, dict) or "kind" not in page:
            raise errors.GoogleUnavailable("The Calendar API answered 200 without a list resource.")
        yield from page.get("items", [])
        request = collection.list_next(request, page)
        if request is None:
            return
    raise errors.FeedTooComplex(f"The list has more than {MAX_PAGE_COUNT} pages.")


def fetch_calendars(credentials: Credentials) -> list[GoogleCalendar]:
    """Return the calendars whose event titles the account can read."""
    with _open_service(credentials) as service:
        return [
            GoogleCalendar(
                id=item["id"],
                name=clean_text(item.get("summaryOverride") or item.get("summary") or item["id"]),
                color=item.get("backgroundColor") or DEFAULT_COLOR,
                is_primary=item.get("primary", False),
            )
            for item in _list_items(service.calendarList(), minAccessRole="reader")
        ]


def _is_hidden(item: dict[str, Any]) -> bool:
    is_declined = any(
        attendee.get("self") and attendee.get("responseStatus") == "declined"
        for attendee in item.get("attendees", [])
    )
    return (
        is_declined
        or item.get("status") == "cancelled"
        or item.get("eventType") in HIDDEN_EVENT_TYPES
    )


def _parse_boundary(boundary: dict[str, str]) -> date:
    return (
        date.fromisoformat(boundary["date"])
        if "date" in boundary
        else datetime.fromisoformat(boundary["dateTime"])
    )


def _parse_event(item: dict[str, Any], zone: ZoneInfo) -> Occurrence:
    start = _parse_boundary(item["start"])
    return build_occurrence(
        uid=item.get("iCalUID", ""),
        title=item.get("summary") or "",
        start=start,
        end=start if item.get("endTimeUnspecified") else _parse_boundary(item["end"]),
        is_private=item.get("visibility") in PRIVATE_VISIBILITIES,
        zone=zone,
    )


def fetch_google_occurrences(
    *, credentials: Credentials, calendar_id: str, window: DateWindow
) -> list[Occurrence]:
    """Return the occurrences that overlap `window`, or raise if any page fails."""
    occurrences = []
    with _open_service(credentials) as service:
        items = _list_items(
            service.events(),
            calendarId=calendar_id,
            singleEvents=True,
            orderBy="startTime",
            # Google does not document which zone places an all-day event in the range.
            timeMin=(window.start - ONE_DAY).isoformat(),
            timeMax=(window.end + ONE_DAY).isoformat(),
            timeZone=window.zone.key,
        )
        for item in items:
            if _is_hidden(item):
                continue
            try:
                occurrence = _parse_event(item, window.zone)
            except (KeyError, TypeError, ValueError, OverflowError) as error:
                logger.warning(
                    "Skipped the unreadable Google event %s: %s.",
                    item.get("id"),
                    type(error).__name__,
                )
                continue
            if window.overlaps(occurrence.start, occurrence.end):
                occurrences.append(occurrence)
            if len(occurrences) > MAX_IMPORTED_OCCURRENCES:
                raise errors.FeedTooComplex(
                    f"The calendar has more than {MAX_IMPORTED_OCCURRENCES} occurrences."
                )
    return occurrences

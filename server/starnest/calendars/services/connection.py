"""Connects a Google account.

The consent callback carries no bearer token, and a consent URL can be forwarded to someone else.
So the callback only hands a single-use completion code to the app, and the link is made when the
account that started the consent presents that code.
"""

import logging
from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.shortcuts import get_object_or_404
from django.urls import reverse

from starnest.accounts.models import Account
from starnest.calendars.errors import CalendarSourceError, GoogleConsentInvalid, GoogleUnavailable
from starnest.calendars.google import oauth
from starnest.calendars.google.client import GoogleCalendar, fetch_calendars
from starnest.calendars.models import (
    MAX_CALENDARS,
    CalendarLink,
    GoogleAccount,
    GoogleAuthorization,
    LinkStatus,
    Source,
)
from starnest.calendars.services.fetching import compute_sync_deadline, fetch_concurrently
from starnest.calendars.services.sync import sync_links
from starnest.core.clock import get_current_time
from starnest.core.crypto import (
    compute_keyed_hash,
    decrypt_text,
    encrypt_text,
    generate_token,
    hash_token,
)
from starnest.core.database import release_connection
from starnest.core.fields import TITLE_MAX_LENGTH
from starnest.core.validation import check_row_limit
from starnest.households.locking import Change, lock_household, record_change
from starnest.households.models import Household

logger = logging.getLogger(__name__)

AUTHORIZATION_LIFETIME = timedelta(minutes=15)


def _get_redirect_uri() -> str:
    return f"{settings.PUBLIC_URL.rstrip('/')}{reverse('google-callback')}"


def start_authorization(
    *, account: Account, household: Household, return_url: str, google_account_id: UUID | None
) -> str:
    """Return the URL of Google's consent page."""
    login_hint = None
    if google_account_id:
        login_hint = get_object_or_404(household.google_accounts, pk=google_account_id).email
    if not oauth.is_google_configured():
        raise GoogleUnavailable("GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET are not set.")

    state, code_verifier = generate_token(), generate_token()
    GoogleAuthorization.objects.create(
        account=account,
        state_hash=hash_token(state),
        code_verifier_encrypted=encrypt_text(code_verifier),
        return_url=return_url,
        expires_at=get_current_time() + AUTHORIZATION_LIFETIME,
    )
    return oauth.build_consent_url(
        state=state,
        code_verifier=code_verifier,
        redirect_uri=_get_redirect_uri(),
        login_hint=login_hint,
    )


def _lock_authorization(**filters: object) -> GoogleAuthorization:
    authorizations = GoogleAuthorization.objects.select_for_update()
    authorization = authorizations.filter(expires_at__gt=get_current_time(), **filters).first()
    if authorization is None:
        raise GoogleConsentInvalid
    return authorization


@transaction.atomic
def receive_callback(*, state: str, code: str | None) -> str:
    """Consume `state`, and return the app's URL. `code` is None when the user declined."""
    authorization = _lock_authorization(state_hash=hash_token(state))
    if not code:
        authorization.delete()
        return authorization.return_url

    completion_code = generate_token()
    authorization.state_hash = ""
    authorization.completion_code_hash = hash_token(completion_code)
    authorization.code_encrypted = encrypt_text(code)
    authorization.save()
    return f"{authorization.return_url}?{urlencode({'completion_code': completion_code})}"


def _store_calendar_list(google_account: GoogleAccount, calendars: list[GoogleCalendar]) -> bool:
    """Add a disabled link for each new calendar, and return whether the list changed."""
    stored_ids = set(google_account.links.values_list("google_calendar_id", flat=True))
    new_links = CalendarLink.objects.bulk_create(
        CalendarLink(
            household_id=google_account.household_id,
            source=Source.GOOGLE,
            google_account=google_account,
            google_calendar_id=calendar.id,
            name=calendar.name[:TITLE_MAX_LENGTH],
            color=calendar.color,
        )
        for calendar in sorted(calendars, key=lambda calendar: not calendar.is_primary)
        if calendar.id not in stored_ids
    )
    # A picked calendar that Google no longer lists stays, so that its sync reports the cause.
    unpicked_links = google_account.links.filter(enabled=False)
    listed_ids = [calendar.id for calendar in calendars]
    deleted_count, _ = unpicked_links.exclude(google_calendar_id__in=listed_ids).delete()
    return bool(new_links or deleted_count)


def store_grant(
    *,
    account: Account,
    household_id: UUID,
    refresh_token: str | None,
    calendars: list[GoogleCalendar],
) -> GoogleAccount:
    """Create the GoogleAccount that owns `calendars`, or renew its token."""
    email = next((calendar.id for calendar in calendars if calendar.is_primary), None)
    if email is None:
        raise GoogleConsentInvalid("The Google account has no primary calendar.")
    email_hash = compute_keyed_hash(email.lower(), purpose="google_account")

    with lock_household(household_id) as household:
        # The account may have left the household while Google answered.
        get_object_or_404(Account, pk=account.pk, household=household)
        google_account = household.google_accounts.filter(email_hash=email_hash).first()
        if google_account is None:
            if not refresh_token:
                raise GoogleConsentInvalid("Google returned no refresh token.")
            check_row_limit(household.google_accounts.all(), limit=MAX_CALENDARS, name="accounts")
            google_account = GoogleAccount(household=household, email=email, email_hash=email_hash)
        if refresh_token:
            google_account.refresh_token_encrypted = encrypt_text(refresh_token)
        google_account.connected_by = account
        google_account.save()
        _store_calendar_list(google_account, calendars)
        refused_links = google_account.links.filter(status=LinkStatus.AUTH_ERROR)
        refused_links.update(status=LinkStatus.OK, error_code="")
        return google_account


def complete_authorization(
    *, account: Account, household_id: UUID, completion_code: str
) -> GoogleAccount:
    with transaction.atomic():
        authorization = _lock_authorization(
            account=account, completion_code_hash=hash_token(completion_code)
        )
        authorization.delete()
    release_connection()

    credentials = oauth.exchange_code(
        code=decrypt_text(authorization.code_encrypted or ""),
        code_verifier=decrypt_text(authorization.code_verifier_encrypted),
        redirect_uri=_get_redirect_uri(),
    )
    google_account = store_grant(
        account=account,
        household_id=household_id,
        refresh_token=credentials.refresh_token,
        calendars=fetch_calendars(credentials),
    )
    sync_links(google_account.links.all(), deadline=compute_sync_deadline())
    return google_account


def _fetch_calendar_list(google_account: GoogleAccount) -> list[GoogleCalendar] | None:
    refresh_token = decrypt_text(google_account.refresh_token_encrypted)
    try:
        return fetch_calendars(oauth.build_credentials(refresh_token=refresh_token))
    except CalendarSourceError as error:
        logger.warning("GoogleAccount %s listed nothing: %s", google_account.id, error.detail)
        return None


def refresh_calendar_lists(household: Household, *, deadline: float) -> None:
    """Offer the calendars that each Google account has gained since it was connected."""
    google_accounts = list(household.google_accounts.all())
    results = fetch_concurrently(_fetch_calendar_list, google_accounts, deadline=deadline)
    for google_account, calendars in results:
        if calendars is None:
            continue
        with lock_household(household.id, change=Change.NONE) as locked_household:
            is_connected = locked_household.google_accounts.filter(pk=google_account.pk).exists()
            if is_connected and _store_calendar_list(google_account, calendars):
                record_change(locked_household)

"""Ends Google grants: the rows go at once, and a retried task revokes the tokens."""

import logging
from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from starnest.accounts.models import Account
from starnest.calendars.errors import GoogleUnavailable
from starnest.calendars.google.oauth import revoke_grant
from starnest.calendars.models import GoogleAccount, PendingRevocation
from starnest.core.clock import get_current_time
from starnest.core.crypto import decrypt_text
from starnest.core.jobs import queue_task_on_commit
from starnest.households.locking import lock_household
from starnest.households.models import Household

logger = logging.getLogger(__name__)

REVOCATION_RETRY_INTERVAL = timedelta(minutes=15)
REVOCATION_MAX_AGE = timedelta(days=30)


def delete_grants(google_accounts: QuerySet[GoogleAccount]) -> None:
    """Delete `google_accounts` with their links and events. Call it under the household lock."""
    revocations = PendingRevocation.objects.bulk_create(
        PendingRevocation(
            email_hash=google_account.email_hash,
            refresh_token_encrypted=google_account.refresh_token_encrypted,
            next_attempt_at=get_current_time() + REVOCATION_RETRY_INTERVAL,
        )
        for google_account in google_accounts
    )
    if revocations:
        google_accounts.delete()
        queue_task_on_commit("starnest.calendars.tasks.revoke_pending_grants")


def delete_google_grants(*, household: Household, account: Account | None = None) -> None:
    """End the grants of a locked `household`: all of them, or those that `account` connected."""
    google_accounts = household.google_accounts.all()
    delete_grants(google_accounts.filter(connected_by=account) if account else google_accounts)


def disconnect_google_account(*, household_id: UUID, google_account_id: UUID) -> None:
    with lock_household(household_id) as household:
        get_object_or_404(household.google_accounts, pk=google_account_id)
        delete_grants(household.google_accounts.filter(pk=google_account_id))


def process_revocations() -> None:
    """Revoke every pending grant. One that Google does not confirm stays for the next attempt."""
    now = get_current_time()
    PendingRevocation.objects.filter(created_at__lt=now - REVOCATION_MAX_AGE).delete()
    PendingRevocation.objects.update(next_attempt_at=now + REVOCATION_RETRY_INTERVAL)
    for revocation in PendingRevocation.objects.order_by("created_at"):
        # Revoking ends every token of the Google account, including one that was connected
        # again since, or that another household uses.
        if not GoogleAccount.objects.filter(email_hash=revocation.email_hash).exists():
            try:
                revoke_grant(decrypt_text(revocation.refresh_token_encrypted))
            except GoogleUnavailable as error:
                logger.warning("PendingRevocation %s failed: %s", revocation.id, error.detail)
                continue
        revocation.delete()

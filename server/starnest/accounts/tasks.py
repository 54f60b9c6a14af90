"""The email tasks generate their secrets themselves, so that none passes through the broker."""

from collections.abc import Iterator
from contextlib import contextmanager

from celery import shared_task
from celery.exceptions import OperationalError

from starnest.accounts.emails import send_invitation_email, send_magic_link_email
from starnest.accounts.models import Invitation, MagicLink
from starnest.accounts.services.invitations import issue_invitation_code
from starnest.accounts.services.magic_links import create_magic_link
from starnest.core.clock import get_current_time
from starnest.core.errors import ServiceUnavailable


@contextmanager
def report_broker_outage() -> Iterator[None]:
    """Answer 503 when an email cannot be queued, so that nobody waits for it."""
    try:
        yield
    except OperationalError as error:
        raise ServiceUnavailable("The job queue is unavailable.") from error


# SMTP errors are OSErrors. The retries span at most 21 minutes; a later link would be useless.
@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=8)
def deliver_magic_link(email: str, purpose: str) -> None:
    link_token, code = create_magic_link(email=email, purpose=purpose)
    send_magic_link_email(email=email, purpose=purpose, link_token=link_token, code=code)


# Celery caps the delay at 10 minutes, so the retries span at most 9 hours.
@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=60)
def deliver_invitation(invitation_id: str) -> None:
    invitation = Invitation.objects.filter(id=invitation_id).first()
    if invitation is not None:
        code = issue_invitation_code(invitation=invitation)
        send_invitation_email(invitation=invitation, code=code)


@shared_task
def purge_expired_credentials() -> None:
    now = get_current_time()
    MagicLink.objects.filter(expires_at__lte=now).delete()
    Invitation.objects.filter(expires_at__lte=now).delete()

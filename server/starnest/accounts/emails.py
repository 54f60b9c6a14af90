from datetime import timedelta
from typing import Any

from django.conf import settings
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.urls import reverse

from starnest.accounts.limits import INVITATION_LIFETIME, MAGIC_LINK_LIFETIME
from starnest.accounts.models import Invitation, MagicLinkPurpose

MAGIC_LINK_WORDING: dict[str, dict[str, str]] = {
    MagicLinkPurpose.SIGN_IN: {"subject": "Sign in to Starnest", "action": "Sign in"},
    MagicLinkPurpose.RESET_PASSWORD: {
        "subject": "Reset your Starnest password",
        "action": "Choose a new password",
    },
}


def build_invitation_url(code: str) -> str:
    return _build_page_url("invitation_page", code)


def send_magic_link_email(*, email: str, purpose: str, link_token: str, code: str) -> None:
    context = {
        **MAGIC_LINK_WORDING[purpose],
        "url": _build_page_url("magic_link_page", link_token),
        "code": code,
        "lifetime_minutes": MAGIC_LINK_LIFETIME // timedelta(minutes=1),
    }
    _send_email("magic_link", context, recipient=email)


def send_invitation_email(*, invitation: Invitation, code: str) -> None:
    context = {
        "subject": "You’re invited to join your family on Starnest",
        "household_name": invitation.household.name,
        "inviter_email": invitation.invited_by.email,
        "url": build_invitation_url(code),
        "code": code,
        "lifetime_days": INVITATION_LIFETIME.days,
    }
    _send_email("invitation", context, recipient=invitation.email)


def _build_page_url(view_name: str, secret: str) -> str:
    # Browsers do not send the fragment, so `secret` stays out of access logs.
    return f"{settings.PUBLIC_URL.rstrip('/')}{reverse(view_name, fragment=secret)}"


def _send_email(template_name: str, context: dict[str, Any], *, recipient: str) -> None:
    send_mail(
        subject=context["subject"],
        message=render_to_string(f"accounts/emails/{template_name}.txt", context),
        html_message=render_to_string(f"accounts/emails/{template_name}.html", context),
        from_email=None,
        recipient_list=[recipient],
    )

"""Google's OAuth 2.0 web-server flow with PKCE."""

import logging
from http import HTTPStatus

import requests
from django.conf import settings
from google.oauth2.credentials import Credentials
from google_auth_oauthlib.flow import Flow
from oauthlib.oauth2 import InvalidGrantError, OAuth2Error

from starnest.calendars.errors import GoogleConsentInvalid, GoogleScopeMissing, GoogleUnavailable

logger = logging.getLogger(__name__)

SCOPES = [
    "https://www.googleapis.com/auth/calendar.calendarlist.readonly",
    "https://www.googleapis.com/auth/calendar.events.readonly",
]


def is_google_configured() -> bool:
    return bool(settings.GOOGLE_CLIENT_ID and settings.GOOGLE_CLIENT_SECRET)


def _build_flow(*, code_verifier: str, redirect_uri: str) -> Flow:
    client_config = {
        "client_id": settings.GOOGLE_CLIENT_ID,
        "client_secret": settings.GOOGLE_CLIENT_SECRET,
        "auth_uri": settings.GOOGLE_AUTH_URL,
        "token_uri": settings.GOOGLE_TOKEN_URL,
    }
    return Flow.from_client_config(
        {"web": client_config},
        scopes=SCOPES,
        code_verifier=code_verifier,
        redirect_uri=redirect_uri,
    )


def build_consent_url(
    *, state: str, code_verifier: str, redirect_uri: str, login_hint: str | None
) -> str:
    flow = _build_flow(code_verifier=code_verifier, redirect_uri=redirect_uri)
    # Without prompt=consent, a repeated authorization returns no refresh token.
    url, _ = flow.authorization_url(
        state=state, prompt="consent select_account", login_hint=login_hint
    )
    return str(url)


def build_credentials(*, refresh_token: str | None, access_token: str | None = None) -> Credentials:
    return Credentials(
        access_token,
        refresh_token=refresh_token,
        token_uri=settings.GOOGLE_TOKEN_URL,
        client_id=settings.GOOGLE_CLIENT_ID,
        client_secret=settings.GOOGLE_CLIENT_SECRET,
    )


def exchange_code(*, code: str, code_verifier: str, redirect_uri: str) -> Credentials:
    """Return credentials with every scope in SCOPES. Their `refresh_token` may be None."""
    flow = _build_flow(code_verifier=code_verifier, redirect_uri=redirect_uri)
    try:
        token = flow.fetch_token(code=code, timeout=settings.GOOGLE_TIMEOUT_SECONDS)
    except Warning as scope_change:
        # oauthlib raises the built-in Warning when the granted scopes differ from SCOPES.
        token = scope_change.token  # type: ignore[attr-defined]
        if not set(SCOPES) <= set(token.scopes):
            raise GoogleScopeMissing from scope_change
    except InvalidGrantError as error:
        raise GoogleConsentInvalid("Google refused the authorization code.") from error
    except (OAuth2Error, requests.RequestException) as error:
        logger.exception("The Google code exchange failed.")
        raise GoogleUnavailable(f"The code exchange failed: {type(error).__name__}.") from error
    return build_credentials(
        refresh_token=token.get("refresh_token"), access_token=token["access_token"]
    )


def revoke_grant(refresh_token: str) -> None:
    """End every token of the Google account. A token that is already invalid counts as revoked."""
    try:
        response = requests.post(
            settings.GOOGLE_REVOKE_URL,
            data={"token": refresh_token},
            timeout=settings.GOOGLE_TIMEOUT_SECONDS,
        )
    except requests.RequestException as error:
        raise GoogleUnavailable(f"The revocation failed: {type(error).__name__}.") from error
    if response.status_code not in (HTTPStatus.OK, HTTPStatus.BAD_REQUEST):
        raise GoogleUnavailable(f"The revocation endpoint answered {response.status_code}.")

import os
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from typing import Any
from unittest import mock
from wsgiref.types import StartResponse

from django.conf import settings
from django.core.handlers.wsgi import WSGIRequest
from django.test import override_settings
from django.urls import path, resolve

from dev.fakes.google import calendar_api, oauth
from dev.loopback import serve_on_loopback

urlpatterns = [
    path("token", oauth.handle_token),
    path("revoke", oauth.handle_revocation),
    path("calendar/v3/users/me/calendarList", calendar_api.handle_list),
    path("calendar/v3/calendars/<str:calendar_id>/events", calendar_api.handle_list),
]


def _handle_request(environ: dict[str, Any], start_response: StartResponse) -> Iterable[bytes]:
    request = WSGIRequest(environ)
    route = resolve(request.path, urlconf=__name__)
    response = route.func(request, **route.kwargs)
    start_response(f"{response.status_code} {response.reason_phrase}", list(response.items()))
    return [response.content]


@contextmanager
def run_google_fake() -> Iterator[None]:
    """Serve the Google fake on loopback, and point the real client code at it."""
    with (
        serve_on_loopback(_handle_request) as base_url,
        mock.patch.dict(os.environ, OAUTHLIB_INSECURE_TRANSPORT="1"),
        override_settings(
            GOOGLE_CLIENT_ID=oauth.CLIENT_ID,
            GOOGLE_CLIENT_SECRET=oauth.CLIENT_SECRET,
            # The dev server hosts the consent page, because a phone cannot reach our loopback.
            GOOGLE_AUTH_URL=f"{settings.PUBLIC_URL}/dev/google/consent",
            GOOGLE_TOKEN_URL=f"{base_url}/token",
            GOOGLE_REVOKE_URL=f"{base_url}/revoke",
            GOOGLE_CALENDAR_API_URL=f"{base_url}/calendar/v3/",
        ),
    ):
        yield

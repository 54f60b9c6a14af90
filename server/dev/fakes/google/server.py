import os
import threading
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from socketserver import ThreadingMixIn
from typing import Any
from unittest import mock
from wsgiref.simple_server import WSGIRequestHandler, WSGIServer, make_server
from wsgiref.types import StartResponse, WSGIApplication

from django.conf import settings
from django.core.handlers.wsgi import WSGIRequest
from django.test import override_settings
from django.urls import path, resolve

from dev.fakes.google import calendar_api, oauth

urlpatterns = [
    path("token", oauth.handle_token),
    path("revoke", oauth.handle_revocation),
    path("calendar/v3/users/me/calendarList", calendar_api.handle_list),
    path("calendar/v3/calendars/<str:calendar_id>/events", calendar_api.handle_list),
]


class ThreadingWsgiServer(ThreadingMixIn, WSGIServer):
    daemon_threads = True


class SilentRequestHandler(WSGIRequestHandler):
    def log_message(self, format: str, *args: Any) -> None:
        """Write no access log."""


@contextmanager
def serve_on_loopback(application: WSGIApplication) -> Iterator[str]:
    """Serve `application` on a free loopback port, and yield its base URL."""
    server = make_server("127.0.0.1", 0, application, ThreadingWsgiServer, SilentRequestHandler)
    with server:
        threading.Thread(target=server.serve_forever, args=[0.05], daemon=True).start()
        try:
            yield f"http://127.0.0.1:{server.server_port}"
        finally:
            server.shutdown()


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

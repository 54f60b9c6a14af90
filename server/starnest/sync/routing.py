from collections.abc import Iterable
from contextlib import closing
from typing import Any

from asgiref.wsgi import WsgiToAsgi
from django.core.wsgi import get_wsgi_application

SYNC_PATH = "/sync"


class SyncRouter:
    """Serves GET /sync through Django's WSGI handler, with the same middleware and view.

    The ASGI handler changes threads six times for a request, which is a fifth of a poll's cost.
    Other routes keep it, because they receive a body or stream their answer.
    """

    def __init__(self, application: Any) -> None:
        self.application = application
        self.wsgi_handler = get_wsgi_application()
        self.sync_application = WsgiToAsgi(self.read_response)  # type: ignore[no-untyped-call]

    async def __call__(self, scope: dict[str, Any], receive: Any, send: Any) -> None:
        if scope["method"] == "GET" and scope["path"] == SYNC_PATH:
            await self.sync_application(scope, receive_empty_body, send)
        else:
            await self.application(scope, receive, send)

    def read_response(self, environ: Any, start_response: Any) -> Iterable[bytes]:
        # Closing the response releases the database connection, and WsgiToAsgi does not close it.
        with closing(self.wsgi_handler(environ, start_response)) as response:
            return [chunk for chunk in response if chunk]


async def receive_empty_body() -> dict[str, Any]:
    """Replaces `receive`, whose disconnect message would make WsgiToAsgi raise."""
    return {"type": "http.request"}

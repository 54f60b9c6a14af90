import threading
from collections.abc import Iterator
from contextlib import contextmanager
from socketserver import ThreadingMixIn
from typing import Any
from wsgiref.simple_server import WSGIRequestHandler, WSGIServer, make_server
from wsgiref.types import WSGIApplication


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

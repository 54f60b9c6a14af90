import logging
import re
import time
import uuid
from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

from starnest.core.clock import format_server_time
from starnest.core.logs import request_id

logger = logging.getLogger("starnest.request")

REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{8,64}")

Handler = Callable[[HttpRequest], HttpResponse]


def add_server_time(get_response: Handler) -> Handler:
    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response["X-Server-Time"] = format_server_time()
        response.setdefault("Cache-Control", "no-store")
        return response

    return handle_request


def log_request(get_response: Handler) -> Handler:
    """Log each request under the proxy's X-Request-Id, or a new one, and return that id."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        received_id = request.META.get("HTTP_X_REQUEST_ID", "")
        current_id = received_id if REQUEST_ID_PATTERN.fullmatch(received_id) else uuid.uuid4().hex
        # Not reset afterwards: Django logs a 5xx answer after the middleware has returned.
        request_id.set(current_id)
        started_at = time.perf_counter()
        response = get_response(request)
        fields = {
            "method": request.method,
            # The pattern, because the path and the query string can hold secrets.
            "route": request.resolver_match and f"/{request.resolver_match.route}",
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - started_at) * 1000, 1),
        }
        logger.info("request", extra={"fields": fields})
        response["X-Request-Id"] = current_id
        return response

    return handle_request

from typing import Any

import orjson
from django.conf import settings

from starnest.core.clock import format_server_time
from starnest.core.errors import PayloadTooLarge


class BodyLimitMiddleware:
    """Refuses an oversized body while it arrives: Django spools all of it before any view runs."""

    def __init__(self, application: Any) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Any, send: Any) -> None:
        limit_bytes = settings.UPLOAD_BODY_LIMITS_BYTES.get(
            scope["path"], settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        )
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > limit_bytes:
                raise PayloadTooLarge(f"The request body exceeds the limit of {limit_bytes} bytes.")

        async def receive_within_limit() -> Any:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        try:
            check_size(int(dict(scope["headers"]).get(b"content-length", 0)))
            await self.application(scope, receive_within_limit, send)
        except PayloadTooLarge as error:
            headers = [
                (b"content-type", b"application/json"),
                (b"x-server-time", format_server_time().encode()),
            ]
            await send({"type": "http.response.start", "status": 413, "headers": headers})
            await send({"type": "http.response.body", "body": orjson.dumps(error.get_body())})

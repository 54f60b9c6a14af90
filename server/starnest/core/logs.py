import logging
import re
from contextvars import ContextVar
from datetime import UTC, datetime

import orjson
from celery import current_task

from starnest.core.errors import escape_surrogates

request_id: ContextVar[str | None] = ContextVar("request_id", default=None)

# Exception messages quote addresses, and a feed's address or a query string is a credential.
# urllib3 prints the path alone, after "url: ".
ADDRESS_PATTERN = re.compile(r"(\b[a-z][a-z0-9+]{1,15}://|\burl: )[^\s'\"]+")


def redact_addresses(text: str) -> str:
    return ADDRESS_PATTERN.sub(r"\1[redacted]", escape_surrogates(text))


class JsonFormatter(logging.Formatter):
    """One JSON object a line. `extra={"fields": {...}}` adds keys to it."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC),
            "level": record.levelname,
            "logger": record.name,
            "message": redact_addresses(record.getMessage()),
            **getattr(record, "fields", {}),
        }
        if request_id.get():
            entry["request_id"] = request_id.get()
        if current_task:
            entry["task"] = current_task.name
            entry["task_id"] = current_task.request.id
        if record.exc_info:
            entry["exception"] = redact_addresses(self.formatException(record.exc_info))
        return orjson.dumps(entry).decode()

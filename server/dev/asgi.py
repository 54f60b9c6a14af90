"""The production application, plus the Google fake and the periodic tasks."""

import asyncio
import os
from typing import Any

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")

from config.asgi import application as production_application
from dev.fakes.google import run_google_fake
from dev.jobs import run_schedule


async def run_lifespan(receive: Any, send: Any) -> None:
    await receive()
    with run_google_fake():
        schedule_task = asyncio.create_task(run_schedule())
        await send({"type": "lifespan.startup.complete"})
        await receive()
        schedule_task.cancel()
    await send({"type": "lifespan.shutdown.complete"})


async def application(scope: Any, receive: Any, send: Any) -> None:
    if scope["type"] == "lifespan":
        await run_lifespan(receive, send)
    else:
        await production_application(scope, receive, send)

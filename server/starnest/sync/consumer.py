"""The /ws socket. It carries version numbers only; clients fetch the data from /sync."""

import asyncio
import logging
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Any, TypeVar
from uuid import UUID

import orjson
from asgiref.sync import sync_to_async
from channels.consumer import get_handler_name
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import OperationalError, connection
from redis import RedisError

from starnest.accounts.authentication import AccountTokenAuthentication
from starnest.core.errors import NotAuthenticated
from starnest.devices.authentication import TvTokenAuthentication
from starnest.households.errors import HouseholdRequired
from starnest.sync.push import REVOKED_MESSAGE, get_group_name
from starnest.sync.selectors import read_version

logger = logging.getLogger(__name__)

SOCKET_PATH = "/ws"
AUTHENTICATION_TIMEOUT_SECONDS = 10
# The channel layer silently drops a group member after 24 hours.
GROUP_RENEWAL_INTERVAL_SECONDS = 3600

CLOSE_TRY_AGAIN_LATER = 1013
CLOSE_MALFORMED_MESSAGE = 4400
CLOSE_NOT_AUTHENTICATED = 4401
CLOSE_HOUSEHOLD_REQUIRED = 4403
CLOSE_AUTHENTICATION_TIMEOUT = 4408


ResultT = TypeVar("ResultT")

# Few enough threads that a storm of reconnects leaves most of the connection pool to requests.
query_executor = ThreadPoolExecutor(max_workers=3)
# When a proxy drops every socket at once, each would otherwise take its own Redis connection.
group_discard_semaphore = asyncio.Semaphore(10)


async def run_query(query: Callable[..., ResultT], *arguments: object) -> ResultT:
    def run_and_release() -> ResultT:
        try:
            return query(*arguments)
        finally:
            connection.close()

    return await sync_to_async(run_and_release, thread_sensitive=False, executor=query_executor)()


def authenticate_device(token: object) -> tuple[UUID, UUID]:
    """Return the device id and the household id of `token`."""
    if not isinstance(token, str):
        raise NotAuthenticated
    tv_credentials = TvTokenAuthentication().authenticate_credentials(token)
    caller, device = tv_credentials or AccountTokenAuthentication().authenticate_credentials(token)
    if caller.household_id is None:
        raise HouseholdRequired
    return device.id, caller.household_id


class VersionConsumer(AsyncWebsocketConsumer):
    group_name: str | None = None
    group_joined_at = 0.0
    is_closed = False
    timeout_task: asyncio.Task[None] | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except (RedisError, OperationalError) as error:
            # Pushes may have been lost, so the client has to reconnect and sync.
            logger.warning("Closing a socket: %r", error)
            await self.close_once(CLOSE_TRY_AGAIN_LATER)
        finally:
            self.cancel_timeout()

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base class first closes old connections on one thread that all sockets share, which
        # costs more than a heartbeat itself. run_query leaves none to close.
        await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        if self.scope["path"] != SOCKET_PATH:
            await self.close()
            return
        await self.accept()
        self.timeout_task = asyncio.create_task(self.close_after_timeout())

    async def disconnect(self, code: int) -> None:
        self.is_closed = True
        if self.group_name:
            async with group_discard_semaphore:
                await self.channel_layer.group_discard(self.group_name, self.channel_name)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        try:
            message = orjson.loads(text_data or "")
        except orjson.JSONDecodeError:
            message = None
        if not isinstance(message, dict):
            await self.close_once(CLOSE_MALFORMED_MESSAGE)
        elif self.group_name is None:
            await self.subscribe(message.get("token"))
        elif message.get("type") == "ping":
            await self.send_message({"type": "pong"})
            if time.monotonic() - self.group_joined_at >= GROUP_RENEWAL_INTERVAL_SECONDS:
                await self.join_group(self.group_name)

    async def subscribe(self, token: object) -> None:
        self.cancel_timeout()
        try:
            device_id, household_id = await run_query(authenticate_device, token)
        except NotAuthenticated:
            await self.close_once(CLOSE_NOT_AUTHENTICATED)
        except HouseholdRequired:
            await self.close_once(CLOSE_HOUSEHOLD_REQUIRED)
        else:
            await self.join_group(get_group_name(device_id))
            # Read after joining, so that no write falls between this version and the first push.
            await self.send_message({"version": await run_query(read_version, household_id)})

    async def forward_push(self, event: dict[str, Any]) -> None:
        if event["message"] == REVOKED_MESSAGE:
            await self.close_once(CLOSE_NOT_AUTHENTICATED)
        else:
            await self.send_message(event["message"])

    async def join_group(self, group_name: str) -> None:
        await self.channel_layer.group_add(group_name, self.channel_name)
        self.group_name = group_name
        self.group_joined_at = time.monotonic()

    async def send_message(self, message: dict[str, Any]) -> None:
        if not self.is_closed:
            await self.send(orjson.dumps(message).decode())

    async def close_once(self, code: int) -> None:
        if not self.is_closed:
            self.is_closed = True
            await self.close(code)

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close_once(CLOSE_AUTHENTICATION_TIMEOUT)

    def cancel_timeout(self) -> None:
        if self.timeout_task:
            self.timeout_task.cancel()
            self.timeout_task = None

import asyncio
import logging
from collections.abc import Mapping
from typing import Any, Protocol
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.conf import settings
from django.utils.module_loading import import_string

logger = logging.getLogger(__name__)

PUSH_TIMEOUT_SECONDS = 0.5
# Each concurrent push takes its own Redis connection.
MAX_CONCURRENT_PUSHES = 16

Message = dict[str, Any]
REVOKED_MESSAGE: Message = {"revoked": True}


class Push(Protocol):
    async def send(self, device_id: UUID, message: Message) -> None:
        """Deliver `{"version": n}` or REVOKED_MESSAGE to a TV, or to a phone by its token's id."""


def get_group_name(device_id: UUID) -> str:
    return f"device.{device_id.hex}"


class ChannelLayerPush:
    async def send(self, device_id: UUID, message: Message) -> None:
        channel_layer = get_channel_layer()
        assert channel_layer is not None
        event = {"type": "forward_push", "message": message}
        await channel_layer.group_send(get_group_name(device_id), event)


def push_messages(messages: Mapping[UUID, Message]) -> None:
    """Send each device its message. Devices also poll, so a failure is only logged."""
    if not messages:
        return
    try:
        async_to_sync(_send_in_batches)(import_string(settings.PUSH)(), list(messages.items()))
    except Exception as error:
        logger.warning("Push to %d devices failed: %r", len(messages), error)


async def _send_in_batches(push: Push, messages: list[tuple[UUID, Message]]) -> None:
    for start in range(0, len(messages), MAX_CONCURRENT_PUSHES):
        async with asyncio.timeout(PUSH_TIMEOUT_SECONDS), asyncio.TaskGroup() as sends:
            for device_id, message in messages[start : start + MAX_CONCURRENT_PUSHES]:
                sends.create_task(push.send(device_id, message))

from uuid import UUID

from starnest.sync.push import ChannelLayerPush, Message


class FakePush(ChannelLayerPush):
    """Reaches the sockets of this process through the in-memory layer, or drops the push."""

    is_available = True

    async def send(self, device_id: UUID, message: Message) -> None:
        if FakePush.is_available:
            await super().send(device_id, message)

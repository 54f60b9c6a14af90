import asyncio
from unittest.mock import AsyncMock

import pytest
from asgiref.sync import sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator
from django.db import connections
from redis import RedisError

from config.asgi import application
from dev.fakes.push import FakePush
from starnest.sync import consumer, push
from tests.factories import AccountFactory, create_client

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


@pytest.fixture(autouse=True)
async def close_thread_connection():
    yield
    await sync_to_async(connections.close_all)()


@pytest.fixture
async def open_socket():
    sockets = []

    async def open_one(first_message=None):
        socket = WebsocketCommunicator(application, "/ws")
        sockets.append(socket)
        await socket.connect(TIMEOUT_SECONDS)
        if first_message is not None:
            await socket.send_json_to(first_message)
        return socket

    yield open_one
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)
    await get_channel_layer().flush()


@pytest.fixture
def subscribe(open_socket):
    async def subscribe_client(client):
        socket = await open_socket({"token": client.token})
        await receive_message(socket)
        return socket

    return subscribe_client


@pytest.fixture
def new_account_client(db):
    return create_client(AccountFactory(household=None))


async def receive_message(socket):
    return await socket.receive_json_from(TIMEOUT_SECONDS)


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


async def rename_household(client):
    return await sync_to_async(client.patch)("/household", {"name": "Renamed"})


async def test_the_version_arrives_at_once(open_socket, tv_client):
    socket = await open_socket({"token": tv_client.token})

    assert await receive_message(socket) == {"version": 1}


async def test_a_write_reaches_tvs_and_phones(subscribe, owner_client, co_parent_client, tv_client):
    sockets = [await subscribe(tv_client), await subscribe(co_parent_client)]

    await rename_household(owner_client)

    assert [await receive_message(socket) for socket in sockets] == [{"version": 2}] * 2


async def test_a_write_does_not_reach_another_household(subscribe, tv_client, outsider_client):
    socket = await subscribe(tv_client)

    await rename_household(outsider_client)

    assert await socket.receive_nothing()


async def test_a_ping_gets_a_pong(subscribe, tv_client):
    socket = await subscribe(tv_client)

    await socket.send_json_to({"type": "ping"})

    assert await receive_message(socket) == {"type": "pong"}


async def test_a_ping_renews_an_old_group_membership(
    subscribe, owner_client, tv_client, monkeypatch
):
    socket = await subscribe(tv_client)
    get_channel_layer().groups.clear()
    monkeypatch.setattr(consumer, "GROUP_RENEWAL_INTERVAL_SECONDS", 0)
    await socket.send_json_to({"type": "ping"})
    await receive_message(socket)

    await rename_household(owner_client)

    assert await receive_message(socket) == {"version": 2}


@pytest.mark.parametrize(
    "message", [{"token": "unknown"}, {"token": "tv_x"}, {"token": 7}, {"type": "ping"}]
)
async def test_a_first_message_without_a_valid_token_closes_the_socket(open_socket, message):
    assert await receive_close_code(await open_socket(message)) == 4401


async def test_a_message_that_is_not_json_closes_the_socket(open_socket):
    socket = await open_socket()

    await socket.send_to(bytes_data=b"\xff")

    assert await receive_close_code(socket) == 4400


async def test_an_account_without_a_household_is_refused(open_socket, new_account_client):
    assert await receive_close_code(await open_socket({"token": new_account_client.token})) == 4403


async def test_another_path_is_refused():
    socket = WebsocketCommunicator(application, "/sync")

    is_accepted, _ = await socket.connect(TIMEOUT_SECONDS)
    await socket.disconnect(timeout=TIMEOUT_SECONDS)

    assert not is_accepted


async def test_a_silent_socket_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(consumer, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert await receive_close_code(await open_socket()) == 4408


async def test_a_redis_outage_tells_the_client_to_reconnect(open_socket, tv_client, monkeypatch):
    monkeypatch.setattr(get_channel_layer(), "group_add", AsyncMock(side_effect=RedisError))

    assert await receive_close_code(await open_socket({"token": tv_client.token})) == 1013


async def test_removing_a_tv_closes_its_socket(subscribe, owner_client, tv_client, tv):
    socket = await subscribe(tv_client)

    await sync_to_async(owner_client.delete)(f"/tv/devices/{tv.id}")

    assert await receive_close_code(socket) == 4401


async def test_signing_out_closes_the_socket(subscribe, owner_client):
    socket = await subscribe(owner_client)

    await sync_to_async(owner_client.post)("/auth/logout")

    assert await receive_close_code(socket) == 4401


async def test_deleting_the_household_closes_the_sockets_of_its_tvs(
    subscribe, tv_client, household
):
    socket = await subscribe(tv_client)

    await household.adelete()

    assert await receive_close_code(socket) == 4401


async def test_a_failed_push_does_not_fail_the_write(owner_client, monkeypatch):
    monkeypatch.setattr(FakePush, "send", AsyncMock(side_effect=RedisError))

    assert (await rename_household(owner_client)).status_code == 200


async def test_a_hanging_push_does_not_block_the_write(owner_client, monkeypatch):
    monkeypatch.setattr(push, "PUSH_TIMEOUT_SECONDS", 0.01)
    monkeypatch.setattr(FakePush, "send", lambda *arguments: asyncio.Event().wait())

    assert (await rename_household(owner_client)).status_code == 200

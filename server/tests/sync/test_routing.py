from unittest.mock import AsyncMock

import orjson
import pytest
from django.core.signals import request_finished

from config.asgi import application

pytestmark = pytest.mark.django_db(transaction=True)


async def request_sync(token, query=""):
    scope = {
        "type": "http",
        "http_version": "1.1",
        "method": "GET",
        "path": "/sync",
        "query_string": query.encode(),
        "headers": [(b"host", b"testserver"), (b"authorization", f"Bearer {token}".encode())],
    }
    send = AsyncMock()
    await application(scope, AsyncMock(), send)
    start, *chunks = (call.args[0] for call in send.await_args_list)
    return {**start, "body": b"".join(chunk.get("body", b"") for chunk in chunks)}


async def test_a_tv_gets_its_household(tv_client, household):
    response = await request_sync(tv_client.token)

    assert orjson.loads(response["body"])["household"]["id"] == str(household.id)


async def test_an_unchanged_version_is_answered_with_the_server_time(tv_client, household):
    response = await request_sync(tv_client.token, f"since={household.version}")

    assert (response["status"], b"x-server-time" in dict(response["headers"])) == (204, True)


async def test_an_unknown_token_is_refused():
    assert (await request_sync("tv_unknown"))["status"] == 401


async def test_the_signal_that_releases_the_connection_is_sent(tv_client):
    senders = []

    def handle_signal(sender, **kwargs):
        senders.append(sender)

    request_finished.connect(handle_signal)

    await request_sync(tv_client.token)

    request_finished.disconnect(handle_signal)
    assert len(senders) == 1

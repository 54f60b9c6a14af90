import json

from asgiref.testing import ApplicationCommunicator

from starnest.core.body_limit import BodyLimitMiddleware

MEBIBYTE = 1024 * 1024


async def read_whole_body(scope, receive, send):
    while (await receive()).get("more_body"):
        pass
    await send({"type": "http.response.start", "status": 200})


async def start_request(path, *, chunk_sizes=(), content_length=None):
    headers = [(b"content-length", str(content_length).encode())] if content_length else []
    scope = {"type": "http", "path": path, "headers": headers}
    request = ApplicationCommunicator(BodyLimitMiddleware(read_whole_body), scope)
    for index, size in enumerate(chunk_sizes, start=1):
        has_more = index < len(chunk_sizes)
        await request.send_input(
            {"type": "http.request", "body": bytes(size), "more_body": has_more}
        )
    return request


async def test_a_declared_length_over_the_limit_is_refused_before_the_body_arrives():
    request = await start_request("/members", content_length=MEBIBYTE + 1)

    assert (await request.receive_output())["status"] == 413
    assert json.loads((await request.receive_output())["body"]) == {
        "code": "payload_too_large",
        "detail": "The request body exceeds the limit of 1048576 bytes.",
    }


async def test_a_chunked_body_is_refused_once_it_passes_the_limit():
    request = await start_request("/members", chunk_sizes=[MEBIBYTE, 1])

    assert (await request.receive_output())["status"] == 413


async def test_a_body_at_the_limit_is_accepted():
    request = await start_request("/members", chunk_sizes=[MEBIBYTE - 1, 1])

    assert (await request.receive_output())["status"] == 200


async def test_a_photo_has_a_higher_limit():
    request = await start_request("/photos", chunk_sizes=[15 * MEBIBYTE])

    assert (await request.receive_output())["status"] == 200

import json
import logging

import pytest

from starnest.core.logs import JsonFormatter


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO, "starnest")
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


def test_a_request_is_logged_by_its_route_under_the_id_of_its_answer(
    owner_client, member, read_log
):
    response = owner_client.patch(f"/members/{member.id}", {"name": "Mia"})

    [entry] = read_log()
    assert (entry["method"], entry["route"], entry["status"]) == (
        "PATCH",
        "/members/<uuid:id>",
        200,
    )
    assert entry["request_id"] == response["X-Request-Id"]


def test_the_log_holds_no_token_query_or_body(owner_client, read_log):
    owner_client.post("/tv/pair?state=private-state", {"code": "K7M4QX", "name": "TV"})

    log_text = json.dumps(read_log())
    assert "/tv/pair" in log_text
    assert not any(secret in log_text for secret in [owner_client.token, "private-state", "K7M4QX"])


def test_the_request_id_of_the_proxy_is_kept(anonymous_client):
    response = anonymous_client.get("/health", HTTP_X_REQUEST_ID="proxy-request-1")

    assert response["X-Request-Id"] == "proxy-request-1"


def test_a_malformed_request_id_is_replaced(anonymous_client):
    response = anonymous_client.get("/health", HTTP_X_REQUEST_ID='"}, {"forged": "')

    assert response["X-Request-Id"].isalnum()


@pytest.mark.parametrize(
    "message",
    [
        "GET https://calendar.example/private-key.ics failed",
        "Max retries with url: /private-key.ics",
    ],
)
def test_addresses_in_an_exception_are_redacted(read_log, message):
    logging.getLogger("starnest").error("Sync failed", exc_info=ValueError(message))

    [entry] = read_log()
    assert "[redacted]" in entry["exception"]
    assert "private-key" not in entry["exception"]

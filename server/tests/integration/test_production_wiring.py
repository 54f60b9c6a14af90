"""Two web processes, the workers and beat, on their own PostgreSQL and Redis."""

import json
import subprocess
from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from bench.client import send_request
from bench.processes import SERVER_DIRECTORY
from bench.stack import PROVIDER_URL, run_stack

TIMEOUT_SECONDS = 20
# Beat first runs a task one interval after it starts.
BEAT_TIMEOUT_SECONDS = 90


@pytest.fixture(scope="module")
def stack():
    with run_stack() as running_stack:
        yield running_stack


@pytest.fixture(scope="module")
def unused_households(stack):
    return stack.seed_households("routines", "--count=5")


@pytest.fixture
def household(unused_households):
    return unused_households.pop()


@contextmanager
def subscribe_tv(url, household):
    with connect(url.replace("http", "ws", 1) + "/ws", proxy=None) as socket:
        socket.send(json.dumps({"token": household["tv_tokens"][0]}))
        socket.recv(TIMEOUT_SECONDS)
        yield socket


def send_as_parent(url, household, method, path, body=None):
    return send_request(url, method, path, body, token=household["parent_token"])


def run_deploy_check(environment):
    command = ["python", "manage.py", "check", "--deploy", "--fail-level=WARNING"]
    return subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True
    )


@pytest.fixture
def production_environment(stack):
    environment = {**stack.environment, "WEATHER_API_URL": PROVIDER_URL}
    del environment["DJANGO_SETTINGS_MODULE"], environment["REQUIRE_HTTPS"]
    return environment


def test_the_deploy_check_is_clean(production_environment):
    result = run_deploy_check(production_environment)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    "name", ["SECRET_KEY", "HASH_KEY", "ENCRYPTION_KEYS", "DATABASE_URL", "REDIS_URL"]
)
def test_the_server_refuses_to_start_without_a_secret(production_environment, name):
    result = run_deploy_check({**production_environment, name: ""})

    assert result.returncode != 0
    assert f"Set {name}" in result.stderr


def test_health_reports_redis(stack):
    assert send_request(stack.urls[0], "GET", "/health").body == {"database": "ok", "redis": "ok"}


def test_the_dev_routes_are_absent(stack):
    assert send_request(stack.urls[0], "POST", "/dev/clock", {"now": None}).status == 404


def test_an_oversized_body_is_refused_before_authentication(stack):
    answer = send_request(stack.urls[0], "POST", "/members", bytes(2 * 1024 * 1024))

    assert answer.body["code"] == "payload_too_large"


def test_a_write_through_one_process_reaches_a_tv_on_the_other(stack, household):
    with subscribe_tv(stack.urls[1], household) as socket:
        send_as_parent(stack.urls[0], household, "PATCH", "/household", {"name": "Renamed"})

        assert json.loads(socket.recv(TIMEOUT_SECONDS)) == {"version": household["version"] + 1}


def test_removing_a_tv_through_one_process_closes_its_socket_on_the_other(stack, household):
    device = send_request(stack.urls[0], "GET", "/tv/device", token=household["tv_tokens"][0]).body
    with subscribe_tv(stack.urls[1], household) as socket:
        send_as_parent(stack.urls[0], household, "DELETE", f"/tv/devices/{device['id']}")

        with pytest.raises(ConnectionClosed, match="4401"):
            socket.recv(TIMEOUT_SECONDS)


def test_the_pairing_lockout_holds_across_processes(stack, household):
    body = {"code": "000000", "name": "TV"}

    statuses = [
        send_as_parent(url, household, "POST", "/tv/pair", body).status for url in stack.urls * 3
    ]

    assert statuses == [422] * 5 + [429]


def test_the_day_close_that_beat_schedules_reaches_a_tv(stack, household):
    with subscribe_tv(stack.urls[1], household) as socket:
        stack.run_query("DELETE FROM routines_dayrecord")
        stack.run_query(
            "UPDATE households_household SET last_closed_date = last_closed_date - 1,"
            " next_close_at = next_close_at - interval '1 day' WHERE id = %s",
            household["id"],
        )

        assert json.loads(socket.recv(BEAT_TIMEOUT_SECONDS)) == {
            "version": household["version"] + 1
        }


def test_the_log_is_json_without_tokens(stack, household):
    send_as_parent(stack.urls[0], household, "GET", "/cities?query=private-place")

    log_text = stack.webs[0].read_log()

    entries = [json.loads(line) for line in log_text.splitlines()]
    assert any(entry.get("route") == "/cities" and entry["request_id"] for entry in entries)
    assert household["parent_token"] not in log_text
    assert "private-place" not in log_text

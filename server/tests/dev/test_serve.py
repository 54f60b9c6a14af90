import os
import socket
import sys

import pytest

from bench.client import send_request
from bench.processes import SERVER_DIRECTORY, Service
from dev.demo.household import DEMO_EMAIL, DEMO_PASSWORD


@pytest.fixture
def memory_server_url(tmp_path):
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    url = f"http://127.0.0.1:{port}"
    environment = {**os.environ, "HOST": "127.0.0.1", "PORT": str(port)}
    server = Service(
        [sys.executable, "-m", "dev.serve", "--memory"],
        tmp_path / "server.log",
        lambda: send_request(url, "GET", "/health").status == 200,
        {"cwd": SERVER_DIRECTORY, "env": environment},
    )
    try:
        server.start()
        yield url
    finally:
        server.stop()


def test_the_memory_server_serves_the_demo_household(memory_server_url):
    credentials = {"email": DEMO_EMAIL, "password": DEMO_PASSWORD}
    token = send_request(memory_server_url, "POST", "/auth/login", credentials).body["token"]

    snapshot = send_request(memory_server_url, "GET", "/sync", token=token).body

    assert [member["name"] for member in snapshot["members"]] == ["Mira", "Theo", "Juno", "Sam"]
    assert all(snapshot[name] for name in ["routines", "events", "weather", "photo_count"])

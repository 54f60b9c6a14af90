import pytest

from dev.clock import set_dev_time


@pytest.fixture
def dev_clock(settings):
    settings.CLOCK = "dev.clock.get_dev_time"
    yield
    set_dev_time(None)


@pytest.mark.usefixtures("dev_clock")
def test_the_clock_route_moves_the_server_time(anonymous_client):
    anonymous_client.post("/dev/clock", {"now": "2030-06-01T12:00:00+02:00"})

    assert anonymous_client.get("/health")["X-Server-Time"].startswith("2030-06-01T10:0")


def test_moving_the_clock_makes_every_client_sync(tv_client, household, anonymous_client):
    anonymous_client.post("/dev/clock", {"now": None})

    assert tv_client.get("/sync", {"since": household.version}).status_code == 200


def test_running_the_jobs_closes_ended_dates(anonymous_client, household, clock):
    clock.advance(days=1)

    anonymous_client.post("/dev/jobs/run")

    household.refresh_from_db()
    assert household.last_closed_date.isoformat() == "2027-01-11"

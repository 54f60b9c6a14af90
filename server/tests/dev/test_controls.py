import pytest

from dev.clock import set_dev_time
from tests.subscriptions.helpers import get_state, submit_purchase


@pytest.fixture
def dev_clock(settings):
    settings.CLOCK = "dev.clock.get_dev_time"
    yield
    set_dev_time(None)


@pytest.mark.usefixtures("dev_clock")
def test_the_clock_route_moves_the_server_time(anonymous_client):
    anonymous_client.post("/dev/clock", {"now": "2030-06-01T12:00:00+02:00"})

    assert anonymous_client.get("/health")["X-Server-Time"].startswith("2030-06-01T10:0")


@pytest.mark.usefixtures("dev_clock")
def test_moving_the_clock_past_a_trial_ends_it(owner_client):
    owner_client.post("/dev/clock", {"now": "2030-06-01T12:00Z"})
    submit_purchase(owner_client, "fake.trial.first")

    owner_client.post("/dev/clock", {"now": "2030-06-15T13:00Z"})

    assert get_state(owner_client) == "expired"


def test_moving_the_clock_makes_every_client_sync(tv_client, household, anonymous_client):
    anonymous_client.post("/dev/clock", {"now": None})

    assert tv_client.get("/sync", {"since": household.version}).status_code == 200


def test_running_the_jobs_closes_ended_dates(anonymous_client, household, clock):
    clock.advance(days=1)

    anonymous_client.post("/dev/jobs/run")

    household.refresh_from_db()
    assert household.last_closed_date.isoformat() == "2027-01-11"

from datetime import date
from uuid import uuid4

import pytest

from starnest.households.models import Household
from tests.concurrency import run_concurrently
from tests.factories import AccountFactory, create_client

LEEDS = {
    "name": "Our family",
    "timezone": "Europe/London",
    "lat": 53.8,
    "lon": -1.55,
    "place_label": "Leeds",
}


@pytest.fixture
def new_client(db):
    return create_client(AccountFactory(household=None, is_owner=False))


def test_the_creator_becomes_the_owner(new_client):
    household = new_client.post("/household", LEEDS).json()

    account = new_client.get("/account").json()
    assert (account["household_id"], account["is_owner"]) == (household["id"], True)


def test_a_new_household_has_the_default_tv_settings(new_client):
    household = new_client.post("/household", LEEDS).json()

    assert (household["idle_minutes"], household["slide_seconds"]) == (5, 10)


def test_a_repeated_create_returns_the_stored_household(new_client):
    body = {**LEEDS, "id": str(uuid4())}
    first_answer = new_client.post("/household", body).json()

    assert new_client.post("/household", {**body, "name": ""}).json() == first_answer


def test_a_second_household_is_refused(owner_client):
    response = owner_client.post("/household", LEEDS)

    assert (response.status_code, response.json()["code"]) == (409, "household_exists")


@pytest.mark.django_db(transaction=True)
def test_parallel_creates_leave_one_household():
    account = AccountFactory(household=None)
    clients = [create_client(account) for _ in range(4)]

    run_concurrently(
        *[lambda client=client: client.post("/household", LEEDS) for client in clients]
    )

    assert Household.objects.count() == 1


@pytest.mark.parametrize("path", ["/household", "/members", "/sync", "/tv/devices"])
def test_household_routes_need_a_household(new_client, path):
    response = new_client.get(path)

    assert (response.status_code, response.json()["code"]) == (403, "household_required")


def test_a_co_parent_changes_one_setting_and_keeps_the_others(co_parent_client):
    before = co_parent_client.get("/household").json()

    co_parent_client.patch("/household", {"night_starts_at": "21:30"})

    assert co_parent_client.get("/household").json() == {**before, "night_starts_at": "21:30:00"}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("name", " "),
        ("timezone", "Mars/Olympus"),
        ("timezone", "../etc/passwd"),
        ("lat", 90.1),
        ("lat", "NaN"),
        ("lon", -181),
        ("units", "kelvin"),
        ("clock_format", 13),
        ("idle_minutes", 0),
        ("idle_minutes", 31),
        ("slide_seconds", 4),
        ("slide_seconds", 61),
        ("night_ends_at", "25:00"),
    ],
)
def test_an_invalid_setting_is_named(owner_client, name, value):
    response = owner_client.patch("/household", {name: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [name])


def test_an_older_zone_name_from_a_phone_is_accepted(owner_client):
    assert owner_client.patch("/household", {"timezone": "Asia/Calcutta"}).status_code == 200


def test_a_client_cannot_set_the_version(owner_client, household):
    owner_client.patch("/household", {"version": 99, "photos_version": 99})

    household.refresh_from_db()
    assert (household.version, household.photos_version) == (2, 0)


def test_moving_east_marks_the_dates_that_were_cut_short(owner_client, household):
    owner_client.patch("/household", {"timezone": "Pacific/Auckland"})

    household.refresh_from_db()
    assert household.shortened_first_date == date(2027, 1, 11)
    assert household.shortened_last_date == date(2027, 1, 12)


def test_moving_west_postpones_the_end_of_the_day(owner_client, household):
    owner_client.patch("/household", {"timezone": "America/Los_Angeles"})

    household.refresh_from_db()
    assert household.next_close_at.isoformat() == "2027-01-12T08:00:00+00:00"
    assert household.shortened_first_date is None

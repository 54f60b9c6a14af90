import pytest
import requests
import schemathesis
from django.db import connection
from django.test.utils import CaptureQueriesContext

from bench.operations import get_openapi_document
from bench.sizes import USUAL
from starnest.routines import snapshot as routines_snapshot
from starnest.subscriptions.models import Subscription
from starnest.weather.services import refresh_weather
from tests.concurrency import run_concurrently
from tests.populated_household import PopulatedHousehold


def get_snapshot(client, since=None):
    return client.get("/sync", {} if since is None else {"since": since}).json()


def complete_task(populated):
    ids = populated.examples.ids
    body = {
        "task_id": ids["tasks"],
        "member_id": ids["members"],
        "local_date": populated.examples.values["local_date"],
    }
    return populated.tv_client.post("/tv/completions", body).json()["version"]


def count_sync_queries(client, **query):
    with CaptureQueriesContext(connection) as queries:
        client.get("/sync", query)
    return len(queries)


def test_an_unchanged_household_is_a_204_from_one_query(tv_client, household):
    assert tv_client.get("/sync", {"since": household.version}).status_code == 204
    assert count_sync_queries(tv_client, since=household.version) == 1


def test_a_completion_alone_gives_a_partial_answer_equal_to_the_full_one(populated):
    version = complete_task(populated)

    answer = get_snapshot(populated.tv_client, since=version - 1)

    full = get_snapshot(populated.tv_client)
    assert answer == {
        "partial": True,
        "version": version,
        "members": full["members"],
        "completions": full["completions"],
    }


def test_an_edit_before_the_completion_gives_the_full_snapshot(populated):
    since = get_snapshot(populated.tv_client)["version"]
    populated.owner_client.patch("/household", {"name": "Renamed"})
    complete_task(populated)

    assert get_snapshot(populated.tv_client, since)["household"]["name"] == "Renamed"


def test_a_version_from_before_a_database_restore_gives_the_full_snapshot(tv_client, household):
    snapshot = get_snapshot(tv_client, since=household.version + 100)

    assert (snapshot["partial"], snapshot["version"]) == (False, household.version)


@pytest.mark.parametrize("since", ["-1", "1.5", "latest"])
def test_an_invalid_since_is_named(tv_client, since):
    assert list(get_snapshot(tv_client, since)["fields"]) == ["since"]


def test_the_first_sync_after_midnight_closes_the_date(tv_client, household, member, clock):
    clock.advance(days=1)

    snapshot = get_snapshot(tv_client, since=household.version)

    assert snapshot["members"][0]["recent_days"][-1]["local_date"] == "2027-01-11"


def test_a_tv_loses_its_data_when_access_ends_even_at_the_current_version(
    tv_client, household, clock
):
    Subscription.objects.update(expires_at=clock.now)

    response = tv_client.get("/sync", {"since": household.version})

    assert (response.status_code, response.json()["code"]) == (403, "subscription_inactive")


def test_a_phone_without_access_gets_only_what_settings_needs(owner_client, household, clock):
    Subscription.objects.update(expires_at=clock.now)

    snapshot = get_snapshot(owner_client, since=household.version)

    assert set(snapshot) == {
        "version",
        "partial",
        "utc_offsets",
        "household",
        "subscription",
        "members",
    }
    assert snapshot["subscription"]["state"] == "expired"


def test_a_tv_receives_no_email_address(populated):
    assert b"@" not in populated.tv_client.get("/sync").content


def test_the_query_count_does_not_grow_with_the_household(populated, closed_url):
    larger = PopulatedHousehold(closed_url, USUAL)

    assert count_sync_queries(larger.tv_client) == count_sync_queries(populated.tv_client)


def test_the_snapshot_matches_the_openapi_document(populated):
    refresh_weather(household_ids=[populated.household.id])
    document = get_openapi_document()
    operation = schemathesis.openapi.from_dict(document)["/sync"]["GET"]

    response = populated.tv_client.get("/sync")

    assert set(response.json()) == set(document["components"]["schemas"]["Snapshot"]["properties"])
    operation.validate_response(
        schemathesis.Response(
            200,
            {"content-type": ["application/json"]},
            response.content,
            requests.Request("GET", "http://testserver/sync").prepare(),
            0,
            False,
        )
    )


@pytest.mark.django_db(transaction=True)
def test_a_write_during_the_read_is_left_out_entirely(populated, monkeypatch):
    expected_snapshot = get_snapshot(populated.tv_client)
    get_member_counters = routines_snapshot.get_member_counters

    def write_then_read(**arguments):
        run_concurrently(lambda: complete_task(populated))
        return get_member_counters(**arguments)

    monkeypatch.setattr(routines_snapshot, "get_member_counters", write_then_read)

    assert get_snapshot(populated.tv_client) == expected_snapshot


def test_a_write_after_authentication_is_included(populated, monkeypatch):
    def rename_after_authentication(*, household, now):
        populated.owner_client.patch("/household", {"name": "Renamed"})
        return household

    monkeypatch.setattr("starnest.sync.views.apply_elapsed_time", rename_after_authentication)

    assert get_snapshot(populated.tv_client)["household"]["name"] == "Renamed"

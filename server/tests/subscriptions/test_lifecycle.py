import pytest
from appstoreserverlibrary.models.Status import Status

from starnest.subscriptions.tasks import refresh_due_subscriptions
from starnest.weather.tasks import refresh_stale_weather
from tests.subscriptions.helpers import IGNORE_PYJWT_DEPRECATION, get_state, submit_purchase

pytestmark = IGNORE_PYJWT_DEPRECATION


@pytest.fixture
def purchase_token(owner_client, app_store, household):
    """The token of a verified purchase that renews in 30 days."""
    app_store.transaction["appAccountToken"] = str(household.id)
    token = app_store.sign_transaction()
    submit_purchase(owner_client, token)
    return token


@pytest.fixture
def run_task_after(clock):
    def run_task(**duration):
        clock.advance(**duration)
        refresh_due_subscriptions()

    return run_task


def test_purchase_gives_the_tv_access(tv_client, purchase_token):
    assert tv_client.get("/sync").json()["subscription"]["state"] == "active"


def test_co_parent_sees_who_pays(owner, co_parent_client, purchase_token):
    subscription = co_parent_client.get("/subscription").json()

    assert (subscription["payer_email"], subscription["is_payer"]) == (owner.email, False)


def test_payer_who_left_is_not_named(owner, co_parent_client, purchase_token):
    owner.household = None
    owner.save()

    assert co_parent_client.get("/subscription").json()["payer_email"] is None


def test_repeated_submission_does_not_bump_the_version(owner_client, purchase_token):
    version = owner_client.get("/sync").json()["version"]

    submit_purchase(owner_client, purchase_token)

    assert owner_client.get("/sync", {"since": version}).status_code == 204


def test_token_that_names_another_household_is_refused(outsider_client, purchase_token):
    assert submit_purchase(outsider_client, purchase_token).json()["code"] == "purchase_in_use"


def test_token_without_a_household_belongs_to_the_first(owner_client, outsider_client, app_store):
    token = app_store.sign_transaction()
    submit_purchase(owner_client, token)

    assert submit_purchase(outsider_client, token).json()["code"] == "purchase_in_use"


def test_purchase_of_a_deleted_household_can_be_restored(
    household, outsider_client, purchase_token
):
    household.delete()

    assert submit_purchase(outsider_client, purchase_token).json()["is_payer"] is True


def test_resubscribing_for_another_household_moves_the_purchase(
    owner_client, outsider, outsider_client, app_store, purchase_token
):
    app_store.transaction["appAccountToken"] = str(outsider.household_id)

    submit_purchase(outsider_client, app_store.sign_transaction())

    assert (get_state(owner_client), get_state(outsider_client)) == ("expired", "active")


def test_purchase_is_checked_once_a_day_between_renewals(app_store, purchase_token, run_task_after):
    app_store.request_count = 0

    for _ in range(4):
        run_task_after(hours=12)

    assert app_store.request_count == 2


def test_refund_ends_access_at_the_next_check(tv_client, app_store, purchase_token, run_task_after):
    app_store.status = Status.REVOKED

    run_task_after(days=1)

    assert tv_client.get("/sync").json()["code"] == "subscription_inactive"


def test_access_continues_across_a_late_renewal(
    owner_client, app_store, purchase_token, run_task_after, clock
):
    run_task_after(days=30, minutes=-5)
    clock.advance(minutes=20)
    assert get_state(owner_client) == "active"

    app_store.set_expiry(days=30)
    refresh_due_subscriptions()

    assert owner_client.get("/subscription").json()["expires_at"][:10] == "2027-03-12"


def test_cancelled_subscription_ends_with_its_period(
    owner_client, app_store, purchase_token, run_task_after, clock
):
    app_store.renewal["autoRenewStatus"] = 0
    run_task_after(days=30, minutes=-5)
    assert get_state(owner_client) == "active"

    clock.advance(minutes=5)

    assert get_state(owner_client) == "expired"


def test_store_outage_keeps_access_for_72_hours(
    owner_client, app_store, purchase_token, run_task_after
):
    app_store.is_available = False
    run_task_after(days=30, minutes=-5)

    run_task_after(hours=72)
    assert get_state(owner_client) == "active"
    run_task_after(minutes=5)
    assert get_state(owner_client) == "expired"


def test_job_outage_keeps_access_for_72_hours(tv_client, purchase_token, clock):
    clock.advance(days=33, minutes=-1)
    assert tv_client.get("/sync").json()["subscription"]["state"] == "active"

    clock.advance(minutes=1)

    assert tv_client.get("/sync").json()["code"] == "subscription_inactive"


def test_job_outage_does_not_extend_a_cancelled_subscription(
    owner_client, app_store, purchase_token, run_task_after, clock
):
    app_store.renewal["autoRenewStatus"] = 0
    run_task_after(days=1)

    clock.advance(days=29)

    assert get_state(owner_client) == "expired"


def test_failed_renewal_ends_access_at_the_first_check_after_a_job_outage(
    owner_client, app_store, purchase_token, run_task_after
):
    app_store.status = Status.BILLING_RETRY

    run_task_after(days=31)

    subscription = owner_client.get("/subscription").json()
    assert (subscription["state"], subscription["expires_at"][:10]) == ("expired", "2027-02-10")


def test_unpaid_grace_period_ends_on_time(owner_client, run_task_after, clock):
    submit_purchase(owner_client, "fake.grace.first")
    run_task_after(days=16, minutes=-5)
    assert get_state(owner_client) == "grace"

    clock.advance(minutes=5)

    assert get_state(owner_client) == "expired"


def test_job_outage_does_not_excuse_dates(owner_client, member, purchase_token, clock):
    clock.advance(days=32)
    owner_client.get("/sync")

    history = owner_client.get(f"/members/{member.id}/history").json()
    assert {day["excused"] for day in history} == {False}


def test_weather_is_refreshed_while_a_renewal_is_unconfirmed(tv_client, purchase_token, clock):
    clock.advance(days=31)

    refresh_stale_weather()

    assert tv_client.get("/sync").json()["weather"] is not None


def test_recovered_payment_restores_access(owner_client, app_store, purchase_token, run_task_after):
    app_store.status = Status.BILLING_RETRY
    run_task_after(days=31)
    assert get_state(owner_client) == "expired"

    app_store.status = Status.ACTIVE
    app_store.set_expiry(days=30)
    run_task_after(hours=1)

    assert get_state(owner_client) == "active"


def test_ended_purchase_does_not_replace_a_running_one(owner_client):
    submit_purchase(owner_client, "fake.trial.first")

    assert submit_purchase(owner_client, "fake.expired.second").json()["state"] == "trial"


def test_dev_store_remembers_a_state_set_through_the_dev_route(owner_client):
    submit_purchase(owner_client, "fake.trial.first")
    owner_client.post("/dev/subscription", {"state": "grace"})

    assert submit_purchase(owner_client, "fake.trial.first").json()["state"] == "grace"


def test_state_set_through_the_dev_route_ends_with_its_period(owner_client, clock):
    submit_purchase(owner_client, "fake.active.first")
    owner_client.post("/dev/subscription", {"state": "trial"})

    clock.advance(days=14)

    assert get_state(owner_client) == "expired"


def test_purchase_attempts_are_rate_limited(owner_client):
    statuses = [submit_purchase(owner_client, "wrong").status_code for _ in range(21)]

    assert statuses[-2:] == [422, 429]

from datetime import timedelta

import pytest
from appstoreserverlibrary.models.Status import Status

from tests.subscriptions.certificates import SigningChain
from tests.subscriptions.fake_app_store import to_milliseconds
from tests.subscriptions.helpers import IGNORE_PYJWT_DEPRECATION, get_state, submit_purchase

pytestmark = IGNORE_PYJWT_DEPRECATION


@pytest.mark.parametrize(
    ("status", "transaction", "expected_state"),
    [
        (Status.ACTIVE, {}, "active"),
        (Status.ACTIVE, {"offerDiscountType": "FREE_TRIAL"}, "trial"),
        (Status.ACTIVE, {"environment": "Sandbox"}, "active"),
        (Status.EXPIRED, {}, "expired"),
        (Status.BILLING_RETRY, {}, "expired"),
    ],
)
def test_status_maps_to_a_state(owner_client, app_store, status, transaction, expected_state):
    app_store.status = status
    app_store.transaction.update(transaction)

    assert (
        submit_purchase(owner_client, app_store.sign_transaction()).json()["state"]
        == expected_state
    )


def test_grace_lasts_until_the_grace_period_ends(owner_client, app_store, clock):
    app_store.status = Status.BILLING_GRACE_PERIOD
    app_store.set_expiry(days=-1)
    app_store.renewal["gracePeriodExpiresDate"] = to_milliseconds(clock.now + timedelta(days=15))

    subscription = submit_purchase(owner_client, app_store.sign_transaction()).json()

    assert (subscription["state"], subscription["expires_at"][:10]) == ("grace", "2027-01-26")


def test_token_signed_before_a_refund_gives_no_access(owner_client, app_store, clock):
    purchase_token = app_store.sign_transaction()
    app_store.status = Status.REVOKED
    app_store.transaction["revocationDate"] = to_milliseconds(clock.now)

    submit_purchase(owner_client, purchase_token)

    assert owner_client.get("/routines").status_code == 403


@pytest.mark.parametrize(
    "build_token",
    [
        pytest.param(lambda store: "not a signed transaction", id="malformed"),
        pytest.param(lambda store: store.sign_transaction(chain=SigningChain()), id="other root"),
        pytest.param(lambda store: store.sign_transaction(key=store.api_key), id="other key"),
    ],
)
def test_forged_token_is_refused_without_asking_the_store(owner_client, app_store, build_token):
    response = submit_purchase(owner_client, build_token(app_store))

    assert response.json()["code"] == "invalid_purchase"
    assert (get_state(owner_client), app_store.request_count) == ("none", 0)


@pytest.mark.parametrize(
    "transaction",
    [
        {"bundleId": "com.example.other"},
        {"productId": "other_product"},
        {"environment": "Xcode"},
        {"originalTransactionId": "999"},
    ],
    ids=str,
)
def test_transaction_for_something_else_is_refused(owner_client, app_store, transaction):
    app_store.transaction.update(transaction)

    response = submit_purchase(owner_client, app_store.sign_transaction())

    assert (response.json()["code"], get_state(owner_client)) == ("invalid_purchase", "none")


def test_outage_is_reported_as_store_unavailable(owner_client, app_store):
    app_store.is_available = False

    response = submit_purchase(owner_client, app_store.sign_transaction())

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")


def test_store_without_credentials_is_unavailable(owner_client, app_store, settings):
    settings.APPLE_PRIVATE_KEY_PATH = ""

    assert submit_purchase(owner_client, app_store.sign_transaction()).status_code == 503

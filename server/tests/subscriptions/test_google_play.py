import pytest

from starnest.subscriptions.tasks import refresh_due_subscriptions
from tests.subscriptions.helpers import get_state, submit_purchase


@pytest.mark.parametrize(
    ("purchase", "expected_state"),
    [
        ({"state": "ACTIVE"}, "active"),
        ({"state": "ACTIVE", "line_item": {"offerPhase": {"freeTrial": {}}}}, "trial"),
        ({"state": "CANCELED", "line_item": {"autoRenewingPlan": {}}}, "active"),
        ({"state": "CANCELED", "line_item": {"autoRenewingPlan": {}}, "days": -1}, "expired"),
        ({"state": "IN_GRACE_PERIOD"}, "grace"),
        ({"state": "ON_HOLD"}, "expired"),
        ({"state": "EXPIRED"}, "expired"),
    ],
)
def test_play_state_maps_to_a_state(owner_client, google_play, purchase, expected_state):
    google_play.add_purchase("token", **purchase)

    assert submit_purchase(owner_client, "token", "google").json()["state"] == expected_state


@pytest.mark.parametrize(
    ("purchase_token", "expected_code"),
    [
        ("unknown/../token?", "invalid_purchase"),
        ("other-product", "invalid_purchase"),
        ("pending", "purchase_pending"),
    ],
)
def test_unpaid_token_gives_no_access(owner_client, google_play, purchase_token, expected_code):
    google_play.add_purchase("other-product", line_item={"productId": "other_product"})
    google_play.add_purchase("pending", state="PENDING")

    response = submit_purchase(owner_client, purchase_token, "google")

    assert (response.json()["code"], get_state(owner_client)) == (expected_code, "none")


def test_answer_that_is_no_purchase_counts_as_an_outage(owner_client, google_play):
    google_play.purchases["token"] = "<html>Maintenance</html>"

    assert submit_purchase(owner_client, "token", "google").json()["code"] == "store_unavailable"


def test_verified_purchase_is_acknowledged(owner_client, google_play):
    google_play.add_purchase("token")

    submit_purchase(owner_client, "token", "google")

    assert google_play.is_acknowledged("token")


def test_failed_acknowledgement_is_repeated_by_the_periodic_task(owner_client, google_play):
    google_play.add_purchase("token")
    google_play.can_acknowledge = False
    assert submit_purchase(owner_client, "token", "google").json()["state"] == "active"

    google_play.can_acknowledge = True
    refresh_due_subscriptions()

    assert google_play.is_acknowledged("token")


def test_purchase_for_another_household_is_refused_unacknowledged(
    owner_client, outsider, google_play
):
    identifiers = {"obfuscatedExternalAccountId": str(outsider.household_id)}
    google_play.add_purchase("token", externalAccountIdentifiers=identifiers)

    assert submit_purchase(owner_client, "token", "google").json()["code"] == "purchase_in_use"
    assert not google_play.is_acknowledged("token")


def test_replaced_token_no_longer_gives_access(owner_client, google_play):
    google_play.add_purchase("yearly", days=365)
    google_play.add_purchase("monthly", linkedPurchaseToken="yearly")
    submit_purchase(owner_client, "yearly", "google")

    subscription = submit_purchase(owner_client, "monthly", "google").json()

    assert subscription["expires_at"][:10] == "2027-02-10"


def test_outage_is_logged_without_the_purchase_token(owner_client, google_play, caplog):
    google_play.add_purchase("secret-token")
    submit_purchase(owner_client, "secret-token", "google")
    google_play.is_available = False

    refresh_due_subscriptions()

    assert "status 503" in caplog.text
    assert "secret-token" not in caplog.text

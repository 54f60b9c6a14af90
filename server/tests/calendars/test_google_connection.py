import pytest

from dev.fakes.google.state import Failure
from starnest.calendars.google.oauth import SCOPES
from starnest.calendars.models import GoogleAccount, GoogleAuthorization, PendingRevocation
from starnest.calendars.services.grants import delete_google_grants
from starnest.calendars.tasks import sync_due_calendars
from starnest.core.crypto import decrypt_text
from starnest.households.locking import lock_household
from tests.calendars.builders import (
    GOOGLE_EMAIL,
    build_google_calendar,
    build_google_event,
    connect_google,
    get_events,
    get_query,
    obtain_completion,
    pick_all_calendars,
    submit_consent,
)

pytestmark = pytest.mark.usefixtures("google")

SECOND_EMAIL = "robin@example.com"


def build_shared_calendar(index=0, **fields):
    return build_google_calendar(calendar_id=f"shared#{index}@group.example.com", **fields)


def disconnect_first_account(client):
    account = client.get("/calendars/google").json()["accounts"][0]
    return client.delete(f"/calendars/google/accounts/{account['id']}")


def test_consent_asks_for_offline_read_only_access_with_pkce(owner_client):
    query = get_query(owner_client.post("/calendars/google/connect").json()["consent_url"])

    assert query["scope"].split() == SCOPES
    assert (query["access_type"], query["code_challenge_method"]) == ("offline", "S256")


def test_reconnect_preselects_the_account(owner_client):
    body = {"google_account_id": connect_google(owner_client).json()["id"]}

    consent_url = owner_client.post("/calendars/google/connect", body).json()["consent_url"]

    assert get_query(consent_url)["login_hint"] == GOOGLE_EMAIL


def test_google_is_not_offered_without_credentials(owner_client, settings):
    settings.GOOGLE_CLIENT_ID = ""

    assert owner_client.get("/calendars/google").json()["is_available"] is False
    assert owner_client.post("/calendars/google/connect").json()["code"] == "google_unavailable"


@pytest.mark.parametrize("return_url", ["https://example.com/", "starnest://a\r\nb", "starnest"])
def test_return_url_outside_the_app_is_refused(owner_client, return_url):
    response = owner_client.post("/calendars/google/connect", {"return_url": return_url})

    assert "return_url" in response.json()["fields"]


def test_connecting_lists_every_page_of_calendars_unpicked(owner_client, google):
    google.calendars_by_email[GOOGLE_EMAIL] += [
        build_shared_calendar(index, summaryOverride=f"Club {index}") for index in range(4)
    ]

    connect_google(owner_client)

    links = owner_client.get("/calendars").json()
    assert {link["name"] for link in links} == {GOOGLE_EMAIL, *(f"Club {n}" for n in range(4))}
    assert not any(link["enabled"] for link in links)


def test_refresh_token_is_stored_encrypted(owner_client, google):
    connect_google(owner_client)

    ciphertext = GoogleAccount.objects.get().refresh_token_encrypted
    assert google.find_token_email(ciphertext) is None
    assert google.find_token_email(decrypt_text(ciphertext)) == GOOGLE_EMAIL


def test_callback_alone_links_nothing(owner_client, anonymous_client):
    location = anonymous_client.get(submit_consent(owner_client))["Location"]

    assert location.startswith("starnest://calendars?completion_code=")
    assert not GoogleAccount.objects.exists()


def test_state_works_once(owner_client, anonymous_client):
    callback_url = submit_consent(owner_client)
    anonymous_client.get(callback_url)

    assert anonymous_client.get(callback_url).status_code == 400


def test_state_expires(owner_client, anonymous_client, clock):
    callback_url = submit_consent(owner_client)
    clock.advance(minutes=16)

    assert anonymous_client.get(callback_url).status_code == 400


def test_abandoned_authorization_is_purged(owner_client, clock):
    submit_consent(owner_client)
    clock.advance(minutes=16)

    sync_due_calendars()

    assert not GoogleAuthorization.objects.exists()


def test_declined_consent_returns_to_the_app_without_a_code(owner_client, anonymous_client):
    callback_url = submit_consent(owner_client, decision="deny")

    assert anonymous_client.get(callback_url)["Location"] == "starnest://calendars"


def test_completion_code_works_once(owner_client):
    body = obtain_completion(owner_client)
    owner_client.post("/calendars/google/complete", body)

    response = owner_client.post("/calendars/google/complete", body)

    assert response.json()["code"] == "google_consent_invalid"


def test_only_the_account_that_started_can_complete(owner_client, outsider_client):
    response = outsider_client.post("/calendars/google/complete", obtain_completion(owner_client))

    assert response.json()["code"] == "google_consent_invalid"


def test_unticked_scope_is_reported(owner_client):
    assert connect_google(owner_client, scope=SCOPES[:1]).json()["code"] == "google_scope_missing"


def test_additional_scope_is_accepted(owner_client):
    assert connect_google(owner_client, scope=[*SCOPES, "openid"]).status_code == 200


@pytest.mark.parametrize("failure", [Failure.TOKEN_BAD_GATEWAY, Failure.UNAVAILABLE])
def test_outage_while_connecting_is_reported(owner_client, google, failure):
    google.failure = failure

    assert connect_google(owner_client).json()["code"] == "google_unavailable"


def test_reconnect_without_a_refresh_token_keeps_the_stored_one(owner_client, google):
    connect_google(owner_client)
    ciphertext = GoogleAccount.objects.get().refresh_token_encrypted
    body = obtain_completion(owner_client)
    [consent] = google.consents_by_code.values()
    consent.has_refresh_token = False

    assert owner_client.post("/calendars/google/complete", body).status_code == 200
    assert GoogleAccount.objects.get().refresh_token_encrypted == ciphertext


def test_sync_offers_a_calendar_added_since_connecting(owner_client, google):
    connect_google(owner_client)
    google.calendars_by_email[GOOGLE_EMAIL].append(build_shared_calendar(summary="Choir"))

    assert "Choir" in [link["name"] for link in owner_client.post("/calendars/sync").json()]


def test_picking_past_the_limit_is_refused(owner_client, google, monkeypatch):
    monkeypatch.setattr("starnest.calendars.services.links.MAX_CALENDARS", 2)
    google.calendars_by_email[GOOGLE_EMAIL] += map(build_shared_calendar, range(2))
    connect_google(owner_client)

    assert [link["enabled"] for link in pick_all_calendars(owner_client)] == [True, True, False]


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_calendar_of_another_household_is_not_found(owner_client, outsider_client, method):
    connect_google(owner_client)
    [link] = owner_client.get("/calendars").json()

    assert getattr(outsider_client, method)(f"/calendars/{link['id']}", {}).status_code == 404


def test_disconnecting_removes_the_events_and_revokes_the_grant(owner_client, google, link_google):
    link_google(build_google_event("Swim"))

    assert disconnect_first_account(owner_client).status_code == 204
    assert get_events(owner_client) == []
    assert google.revoked_emails == {GOOGLE_EMAIL}


def test_grant_is_revoked_only_with_its_last_calendar(owner_client, google, link_google):
    link_google(other_calendars=[build_shared_calendar()])
    first_link, second_link = owner_client.get("/calendars").json()

    owner_client.delete(f"/calendars/{first_link['id']}")
    assert google.revoked_emails == set()

    owner_client.delete(f"/calendars/{second_link['id']}")
    assert google.revoked_emails == {GOOGLE_EMAIL}


def test_grant_that_another_household_uses_is_not_revoked(owner_client, outsider_client, google):
    connect_google(owner_client)
    connect_google(outsider_client)

    disconnect_first_account(owner_client)

    assert google.revoked_emails == set()
    assert not PendingRevocation.objects.exists()


def test_failed_revocation_is_retried(owner_client, google, clock):
    connect_google(owner_client)
    google.failure = Failure.REVOKE_UNAVAILABLE
    disconnect_first_account(owner_client)
    google.failure = None
    clock.advance(minutes=15)

    sync_due_calendars()

    assert google.revoked_emails == {GOOGLE_EMAIL}


def test_failing_revocation_is_dropped_after_thirty_days(owner_client, google, clock):
    connect_google(owner_client)
    google.failure = Failure.REVOKE_UNAVAILABLE
    disconnect_first_account(owner_client)
    clock.advance(days=31)

    sync_due_calendars()

    assert not PendingRevocation.objects.exists()


def test_ending_one_parents_grants_keeps_the_other_parents(
    owner_client, co_parent_client, co_parent, household, google
):
    google.calendars_by_email[SECOND_EMAIL] = [build_google_calendar(calendar_id=SECOND_EMAIL)]
    connect_google(owner_client)
    connect_google(co_parent_client, SECOND_EMAIL)

    with lock_household(household.id):
        delete_google_grants(household=household, account=co_parent)

    assert GoogleAccount.objects.get().email == GOOGLE_EMAIL
    assert google.revoked_emails == {SECOND_EMAIL}

from uuid import uuid4

import pytest
from django.core import mail

from starnest.accounts.models import Invitation
from starnest.accounts.tasks import purge_expired_credentials
from tests.accounts.mail import get_emailed_code, get_emailed_url
from tests.factories import AccountFactory

EMAIL = "alex@example.com"


def invite(client, **fields):
    return client.post("/invitations", fields)


def preview(client, code):
    return client.post("/invitations/preview", {"code": code})


def test_shared_link_names_the_household_and_the_inviter(owner, owner_client, anonymous_client):
    invitation = invite(owner_client).json()

    assert invitation["url"].endswith(f"/links/join#{invitation['code']}")
    assert preview(anonymous_client, invitation["code"].lower()).json() == {
        "household_id": str(owner.household_id),
        "household_name": "The Parks",
        "inviter_email": owner.email,
    }


def test_emailed_invitation_carries_a_working_code(co_parent_client, anonymous_client):
    response = invite(co_parent_client, email=EMAIL)

    assert (response.json()["code"], mail.outbox[0].to) == (None, [EMAIL])
    assert preview(anonymous_client, get_emailed_code()).status_code == 200


def test_landing_page_links_to_the_app_and_the_store(owner_client, client, settings):
    settings.APP_STORE_LISTING_URL = "https://apps.example/starnest"
    invite(owner_client, email=EMAIL)

    page = client.get(get_emailed_url()).text

    assert 'href="starnest://join"' in page
    assert 'href="https://apps.example/starnest"' in page


def test_household_name_stays_text_in_the_email(owner_client):
    owner_client.patch("/household", {"name": "<b>Tom & Jo</b>"})

    invite(owner_client, email=EMAIL)

    assert "Join “<b>Tom & Jo</b>” on" in mail.outbox[0].body
    assert "&lt;b&gt;Tom &amp; Jo&lt;/b&gt;" in mail.outbox[0].alternatives[0].content


def test_list_shows_no_code(owner_client):
    invitation_id = invite(owner_client, email=EMAIL).json()["id"]

    assert owner_client.get("/invitations").json() == [
        {"id": invitation_id, "email": EMAIL, "expires_at": "2027-01-18T08:00:00-05:00"}
    ]


def test_repeated_request_sends_one_email(owner_client):
    fields = {"id": str(uuid4()), "email": EMAIL}

    statuses = [invite(owner_client, **fields).status_code for _ in range(2)]

    assert statuses == [201, 201]
    assert len(mail.outbox) == Invitation.objects.count() == 1


def test_inviting_an_address_again_replaces_its_invitation(owner_client, anonymous_client):
    invite(owner_client, email=EMAIL)
    earlier_code = get_emailed_code()

    invite(owner_client, email=EMAIL)

    assert preview(anonymous_client, earlier_code).status_code == 422
    assert Invitation.objects.count() == 1


def test_existing_parent_cannot_be_invited(owner_client, co_parent):
    assert list(invite(owner_client, email=co_parent.email).json()["fields"]) == ["email"]


def test_pending_invitations_count_toward_the_parent_limit(household, owner_client):
    AccountFactory.create_batch(4, household=household, is_owner=False)

    assert invite(owner_client).status_code == 201
    assert invite(owner_client).json()["code"] == "limit_exceeded"


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(167, 200), (168, 422)])
def test_invitation_lasts_seven_days(owner_client, clock, elapsed_hours, expected_status):
    code = invite(owner_client).json()["code"]
    clock.advance(hours=elapsed_hours)

    assert preview(owner_client, code).status_code == expected_status


def test_withdrawn_invitation_stops_working(owner_client):
    invitation = invite(owner_client).json()

    owner_client.delete(f"/invitations/{invitation['id']}")

    assert preview(owner_client, invitation["code"]).json()["code"] == "invalid_invitation"


def test_another_households_invitation_is_not_found(owner_client, outsider_client):
    invitation_id = invite(owner_client).json()["id"]

    assert outsider_client.delete(f"/invitations/{invitation_id}").status_code == 404
    assert invite(outsider_client, id=invitation_id).status_code == 404


def test_lookups_are_rate_limited(anonymous_client):
    statuses = [preview(anonymous_client, "00000-00000").status_code for _ in range(21)]

    assert statuses == [422] * 20 + [429]


def test_purge_deletes_only_expired_invitations(owner_client, clock):
    invite(owner_client)
    clock.advance(days=7)
    invite(owner_client, email=EMAIL)

    purge_expired_credentials()

    assert Invitation.objects.get().email == EMAIL

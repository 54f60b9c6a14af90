from concurrent.futures import ThreadPoolExecutor

import pytest
from django.core import mail
from django.db import connection
from rest_framework.test import APIClient

from starnest.accounts.models import Account, MagicLink
from starnest.accounts.tasks import purge_expired_credentials
from tests.accounts.mail import (
    get_emailed_code,
    get_emailed_link_token,
    get_emailed_url,
    sign_in_by_link,
)
from tests.factories import PASSWORD, create_token_client

EMAIL = "sam@example.com"
pytestmark = pytest.mark.django_db


def request_link(email=EMAIL):
    return APIClient().post("/auth/magic", {"email": email})


def use_link(link_token=None):
    body = {"link_token": link_token or get_emailed_link_token()}
    return APIClient().post("/auth/magic/token", body)


def use_code(code, email=EMAIL):
    return APIClient().post("/auth/magic/code", {"email": email, "code": code})


def post_in_parallel(send_request, request_count):
    def get_status(_):
        try:
            return send_request().status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(request_count) as executor:
        return sorted(executor.map(get_status, range(request_count)))


def test_known_and_unknown_addresses_get_the_same_answer(owner):
    known, unknown = request_link(owner.email), request_link(EMAIL)

    assert (
        (known.status_code, known.content) == (unknown.status_code, unknown.content) == (202, b"")
    )
    assert [message.to for message in mail.outbox] == [[owner.email], [EMAIL]]


def test_account_is_created_when_the_link_is_used():
    request_link()
    assert not Account.objects.exists()

    session = use_link().json()

    account = create_token_client(session["token"]).get("/account").json()
    assert (account["email"], account["has_password"]) == (EMAIL, False)
    assert not session["is_password_revoked"]


def test_html_part_holds_the_link_and_the_code():
    request_link()

    html = mail.outbox[0].alternatives[0].content

    assert f'href="{get_emailed_url()}"' in html
    assert get_emailed_code() in html


def test_link_and_code_are_stored_hashed():
    request_link()

    stored_row = str(MagicLink.objects.values().get())

    assert get_emailed_link_token() not in stored_row
    assert get_emailed_code() not in stored_row


def test_link_works_once_and_ends_its_code():
    request_link()
    use_link()

    assert use_link().json()["code"] == "invalid_sign_in_code"
    assert use_code(get_emailed_code()).status_code == 401


@pytest.mark.django_db(transaction=True)
def test_link_works_once_under_parallel_requests():
    request_link()

    assert post_in_parallel(use_link, 4) == [200, 401, 401, 401]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(899, 200), (900, 401)])
def test_link_lasts_15_minutes(clock, elapsed_seconds, expected_status):
    request_link()
    clock.advance(seconds=elapsed_seconds)

    assert use_link().status_code == expected_status


def test_earlier_link_works_and_ends_the_later_one():
    request_link()
    earlier_token = get_emailed_link_token()
    request_link()

    assert use_link(earlier_token).status_code == 200
    assert use_link().status_code == 401


def test_opening_the_landing_page_does_not_consume_the_link(client):
    request_link()

    page = client.get(get_emailed_url())

    assert 'href="starnest://magic-link"' in page.text
    assert use_link().status_code == 200


def test_code_ignores_case_spaces_and_hyphens():
    request_link()
    code = get_emailed_code().lower()

    assert use_code(f" {code[:3]}-{code[3:]}", "SAM@example.com").status_code == 200


def test_code_works_only_with_its_address():
    request_link()

    assert use_code(get_emailed_code(), "other@example.com").status_code == 401


def test_five_wrong_codes_lock_entry_for_ten_minutes(clock):
    request_link()
    for _ in range(5):
        use_code("000000")

    assert use_code(get_emailed_code())["Retry-After"] == "600"
    clock.advance(minutes=10)
    assert use_code(get_emailed_code()).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_code_lockout_holds_under_parallel_requests():
    assert post_in_parallel(lambda: use_code("000000"), 8) == [401] * 5 + [429] * 3


def test_emails_are_rate_limited_per_recipient():
    statuses = [request_link().status_code for _ in range(6)]

    assert statuses == [202] * 5 + [429]
    assert len(mail.outbox) == 5


def test_purge_deletes_only_expired_links(clock):
    request_link("old@example.com")
    clock.advance(minutes=15)
    request_link()

    purge_expired_credentials()

    assert MagicLink.objects.get().email == EMAIL


class TestFirstLink:
    def test_ends_the_other_tokens(self, owner, owner_client):
        sign_in_by_link(APIClient(), owner.email)

        assert owner_client.get("/account").status_code == 401

    def test_ends_the_old_password(self, owner):
        session = sign_in_by_link(APIClient(), owner.email)

        response = APIClient().post("/auth/login", {"email": owner.email, "password": PASSWORD})

        assert session["is_password_revoked"]
        assert response.status_code == 401

    def test_withdraws_the_accounts_invitations(self, owner, owner_client):
        code = owner_client.post("/invitations", {}).json()["code"]

        sign_in_by_link(APIClient(), owner.email)

        assert APIClient().post("/invitations/preview", {"code": code}).status_code == 422

    def test_requires_a_review_until_it_is_completed(self, owner):
        client = create_token_client(sign_in_by_link(APIClient(), owner.email)["token"])

        assert client.get("/account").json()["needs_review"]
        client.post("/account/review")
        assert not client.get("/account").json()["needs_review"]

    def test_later_links_end_nothing(self, owner):
        first_phone = create_token_client(sign_in_by_link(APIClient(), owner.email)["token"])

        session = sign_in_by_link(APIClient(), owner.email)

        assert not session["is_password_revoked"]
        assert first_phone.get("/account").status_code == 200

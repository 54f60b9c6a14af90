import pytest
from django.contrib.auth import authenticate

from starnest.accounts.models import Account, AccountToken
from tests.accounts.mail import sign_in_by_link
from tests.factories import PASSWORD, create_client, create_token_client

NEW_PASSWORD = "purple otter sandwich"


def sign_up(client, email="sam@example.com", password=PASSWORD):
    return client.post("/auth/signup", {"email": email, "password": password})


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/login", {"email": email, "password": password})


def change_password(client, **fields):
    return client.put("/account/password", {"new_password": NEW_PASSWORD, **fields})


def test_sign_up_returns_a_token_for_the_new_account(anonymous_client):
    session = sign_up(anonymous_client).json()

    account = create_token_client(session["token"]).get("/account").json()

    assert account == session["account"]
    assert (account["email"], account["household_id"]) == ("sam@example.com", None)


def test_token_is_stored_hashed(anonymous_client):
    token = sign_up(anonymous_client).json()["token"]

    assert token not in str(AccountToken.objects.values().get())


def test_email_is_trimmed_and_compared_without_case(anonymous_client):
    sign_up(anonymous_client, " Sam@Example.com ")

    assert sign_in(anonymous_client, "SAM@example.COM").status_code == 200
    assert sign_up(anonymous_client, "sam@example.com").json()["code"] == "email_taken"


@pytest.mark.parametrize(
    ("field", "value", "message"),
    [
        ("email", "sam", "Enter a valid email."),
        ("email", "sam@example.com\nBcc: other@example.com", "Enter a valid email."),
        ("email", "", "Fill this in."),
        ("password", "short", "Use at least 8 characters."),
        ("password", "x" * 129, "Use at most 128 characters."),
        ("password", "password123", "That password is too easy to guess."),
    ],
)
def test_sign_up_names_the_invalid_field(anonymous_client, field, value, message):
    response = sign_up(anonymous_client, **{field: value})

    assert response.json()["fields"] == {field: [message]}
    assert not Account.objects.exists()


def test_sign_up_is_rate_limited_per_address(anonymous_client):
    statuses = [sign_up(anonymous_client, f"{n}@example.com").status_code for n in range(21)]

    assert statuses == [201] * 20 + [429]


def test_wrong_password_and_unknown_email_get_the_same_answer(anonymous_client, owner):
    wrong_password = sign_in(anonymous_client, owner.email, "not the password")
    unknown_email = sign_in(anonymous_client, "nobody@example.com")

    assert wrong_password.status_code == 401
    assert wrong_password.json() == unknown_email.json()


def test_ten_wrong_passwords_lock_the_email_for_ten_minutes(anonymous_client, owner, clock):
    for _ in range(10):
        sign_in(anonymous_client, owner.email, "not the password")

    assert sign_in(anonymous_client, owner.email).json()["code"] == "locked_out"
    clock.advance(minutes=10)
    assert sign_in(anonymous_client, owner.email).status_code == 200


def test_password_revoked_during_sign_in_gives_no_token(anonymous_client, owner, monkeypatch):
    def authenticate_then_revoke(**credentials):
        account = authenticate(**credentials)
        Account.objects.update(password="!")
        return account

    monkeypatch.setattr(
        "starnest.accounts.services.passwords.authenticate", authenticate_then_revoke
    )

    assert sign_in(anonymous_client, owner.email).status_code == 401


def test_sign_out_ends_only_its_own_token(owner, owner_client):
    other_phone = create_client(owner)

    owner_client.post("/auth/logout")

    assert owner_client.get("/account").status_code == 401
    assert other_phone.get("/account").status_code == 200


def test_changed_password_replaces_the_old_one(anonymous_client, owner, owner_client):
    change_password(owner_client, current_password=PASSWORD)

    assert sign_in(anonymous_client, owner.email).status_code == 401
    assert sign_in(anonymous_client, owner.email, NEW_PASSWORD).status_code == 200


def test_changing_the_password_signs_out_only_the_other_phones(owner, owner_client):
    other_phone = create_client(owner)

    change_password(owner_client, current_password=PASSWORD)

    assert owner_client.get("/account").status_code == 200
    assert other_phone.get("/account").status_code == 401


@pytest.mark.parametrize("fields", [{}, {"current_password": "not the password"}])
def test_changing_the_password_requires_the_current_one(owner_client, fields):
    response = change_password(owner_client, **fields)

    assert list(response.json()["fields"]) == ["current_password"]


def test_five_wrong_current_passwords_lock_the_change(owner_client):
    for _ in range(5):
        change_password(owner_client, current_password="not the password")

    assert change_password(owner_client, current_password=PASSWORD).status_code == 429


def test_account_without_a_password_sets_one(anonymous_client):
    session = sign_in_by_link(anonymous_client, "sam@example.com")

    change_password(create_token_client(session["token"]))

    assert sign_in(anonymous_client, "sam@example.com", NEW_PASSWORD).status_code == 200


class TestForgottenPassword:
    @pytest.fixture
    def sign_in_for(self, anonymous_client, owner, clock):
        Account.objects.update(email_verified_at=clock.now)
        return lambda purpose: create_token_client(
            sign_in_by_link(anonymous_client, owner.email, purpose=purpose)["token"]
        )

    def test_reset_link_replaces_the_password_once(self, sign_in_for):
        client = sign_in_for("reset_password")

        assert change_password(client).status_code == 204
        assert change_password(client).status_code == 422

    def test_reset_expires_after_15_minutes(self, sign_in_for, clock):
        client = sign_in_for("reset_password")
        clock.advance(minutes=15)

        assert change_password(client).status_code == 422

    def test_sign_in_link_does_not_allow_a_reset(self, sign_in_for):
        assert change_password(sign_in_for("sign_in")).status_code == 422

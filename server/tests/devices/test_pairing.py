from unittest.mock import patch

import pytest

from starnest.devices.models import TvDevice
from starnest.devices.services import MAX_TVS
from starnest.devices.views import REGISTRATION_LIMIT
from tests.concurrency import run_concurrently
from tests.factories import TvDeviceFactory, create_client, create_token_client

WRONG_CODE = "000000"


@pytest.fixture
def registration(anonymous_client):
    return anonymous_client.post("/tv/devices").json()


@pytest.fixture
def code(registration):
    return registration["pairing_code"]


@pytest.fixture
def new_tv_client(registration):
    return create_token_client(registration["device_token"])


def pair(client, code):
    return client.post("/tv/pair", {"code": code, "name": "Kitchen"})


def enter_wrong_codes(client, count):
    for _ in range(count):
        pair(client, WRONG_CODE)


def test_a_code_has_six_unambiguous_characters(code):
    assert len(code) == 6
    assert not set(code) & set("0O1IL")


def test_neither_code_nor_token_is_stored(registration, code):
    stored_row = str(TvDevice.objects.values().get())

    assert code not in stored_row
    assert registration["device_token"] not in stored_row


def test_a_code_in_use_is_not_issued_again(anonymous_client, code):
    with patch("starnest.devices.services.generate_code", side_effect=[code, "ABCDEF"]):
        assert anonymous_client.post("/tv/devices").json()["pairing_code"] == "ABCDEF"


def test_an_unpaired_tv_gets_no_snapshot(new_tv_client):
    assert new_tv_client.get("/tv/device").json()["status"] == "unpaired"
    assert new_tv_client.get("/sync").status_code == 403


def test_a_paired_tv_reads_the_household_with_its_first_token(owner_client, new_tv_client, code):
    pair(owner_client, code)

    assert new_tv_client.get("/tv/device").json()["status"] == "paired"
    assert new_tv_client.get("/sync").json()["household"]["name"] == "The Parks"


def test_entry_ignores_case_spaces_and_hyphens(owner_client, code):
    assert pair(owner_client, f" {code[:3]} - {code[3:]} ".lower()).status_code == 200


def test_a_code_works_once(owner_client, outsider_client, code):
    pair(owner_client, code)

    assert pair(outsider_client, code).json()["code"] == "invalid_pairing_code"


def test_a_code_expires_after_ten_minutes(owner_client, code, clock):
    clock.advance(minutes=10)

    assert pair(owner_client, code).json()["code"] == "invalid_pairing_code"


def test_a_renewed_code_replaces_the_old_one(owner_client, new_tv_client, code):
    new_code = new_tv_client.post("/tv/device/code").json()["pairing_code"]

    assert [pair(owner_client, entry).status_code for entry in (code, new_code)] == [422, 200]


def test_a_paired_tv_gets_no_new_code(tv_client):
    assert tv_client.post("/tv/device/code").status_code == 409


def test_the_fifth_attempt_can_still_pair(owner_client, code):
    enter_wrong_codes(owner_client, 4)

    assert pair(owner_client, code).status_code == 200


def test_the_fifth_wrong_code_blocks_even_the_right_one_for_ten_minutes(owner_client, code, clock):
    enter_wrong_codes(owner_client, 4)
    clock.advance(minutes=5)
    enter_wrong_codes(owner_client, 1)

    response = pair(owner_client, code)

    assert (response.json()["code"], response["Retry-After"]) == ("locked_out", "600")


def test_the_lockout_ends_after_ten_minutes(owner_client, new_tv_client, clock):
    enter_wrong_codes(owner_client, 5)
    clock.advance(minutes=10)
    new_code = new_tv_client.post("/tv/device/code").json()["pairing_code"]

    assert pair(owner_client, new_code).status_code == 200


def test_the_lockout_spares_the_co_parent(owner_client, co_parent_client, code):
    enter_wrong_codes(owner_client, 5)

    assert pair(co_parent_client, code).status_code == 200


def test_a_success_neither_counts_nor_erases_wrong_attempts(owner_client, code):
    enter_wrong_codes(owner_client, 4)
    pair(owner_client, code)

    assert [pair(owner_client, WRONG_CODE).status_code for _ in range(2)] == [422, 429]


@pytest.mark.django_db(transaction=True)
def test_the_lockout_holds_under_parallel_requests(owner):
    clients = [create_client(owner) for _ in range(9)]

    responses = run_concurrently(
        *[lambda client=client: pair(client, WRONG_CODE) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [422] * 5 + [429] * 4


@pytest.mark.django_db(transaction=True)
def test_two_households_cannot_claim_one_code(owner_client, outsider_client, code):
    responses = run_concurrently(
        lambda: pair(owner_client, code), lambda: pair(outsider_client, code)
    )

    assert sorted(response.status_code for response in responses) == [200, 422]


def test_the_tv_limit_is_named(owner_client, household, code):
    TvDeviceFactory.create_batch(MAX_TVS, household=household)

    assert pair(owner_client, code).json()["detail"] == "The limit of 10 TVs is reached."


def test_registration_is_rate_limited(anonymous_client):
    for _ in range(REGISTRATION_LIMIT.max_attempts):
        anonymous_client.post("/tv/devices")

    assert anonymous_client.post("/tv/devices").json()["code"] == "rate_limited"


def test_a_tv_that_still_sends_a_revoked_token_can_register(db):
    assert create_token_client("tv_revoked").post("/tv/devices").status_code == 201

import json
from uuid import uuid4

import pytest
from django.db import IntegrityError

from starnest.households.models import MAX_MEMBERS
from tests.concurrency import run_concurrently
from tests.factories import MemberFactory, create_client

MIRA = {"name": "Mira", "color": "#FF8A65", "avatar": "🦊", "role": "child"}


def list_names(client):
    return [member["name"] for member in client.get("/members").json()]


def post_member(client, **fields):
    # json.dumps escapes lone surrogates, which the test client's encoder cannot send.
    return client.post("/members", json.dumps({**MIRA, **fields}), content_type="application/json")


def test_a_new_member_starts_at_zero_whatever_the_client_sends(owner_client):
    member = post_member(owner_client, star_balance=99, current_streak=9).json()

    assert (member["star_balance"], member["current_streak"], member["best_streak"]) == (0, 0, 0)


def test_a_new_member_goes_last(owner_client, member):
    post_member(owner_client, name="Abe")

    assert list_names(owner_client) == ["Mira", "Abe"]


def test_a_repeated_create_adds_one_member(owner_client):
    member_id = str(uuid4())
    post_member(owner_client, id=member_id)

    response = post_member(owner_client, id=member_id, name="")

    assert (response.status_code, list_names(owner_client)) == (201, ["Mira"])


@pytest.mark.parametrize(
    "name",
    [
        "<img src=x onerror=alert(1)>",
        "'); DROP TABLE x;--",
        "{{7*7}} %s",
        "ليلى\u200f",
        "👩‍👩‍👧" * 6,
    ],
)
def test_a_name_stays_text(owner_client, name):
    post_member(owner_client, name=name)

    assert owner_client.get("/sync").json()["members"][0]["name"] == name


@pytest.mark.parametrize("avatar", ["👨‍👩‍👧‍👦", "👍🏽", "🇳🇿", "⭐️", "1️⃣"])
def test_an_avatar_may_have_several_code_points(owner_client, avatar):
    assert post_member(owner_client, avatar=avatar).json()["avatar"] == avatar


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("name", ""),
        ("name", "x" * 31),
        ("name", "Mi\x00ra"),
        ("name", "Mi\ud83dra"),
        ("name", 7),
        ("color", "red"),
        ("avatar", "M"),
        ("avatar", "🦊🦊"),
        ("role", "pet"),
        ("id", "1"),
    ],
    ids=ascii,
)
def test_an_invalid_field_is_named_and_nothing_is_stored(owner_client, name, value):
    response = post_member(owner_client, **{name: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [name])
    assert list_names(owner_client) == []


def test_the_member_limit_is_named(owner_client, household):
    MemberFactory.create_batch(MAX_MEMBERS, household=household)

    assert post_member(owner_client).json() == {
        "code": "limit_exceeded",
        "detail": "The limit of 20 members is reached.",
    }


@pytest.mark.django_db(transaction=True)
def test_the_member_limit_holds_under_parallel_requests(owner, household):
    MemberFactory.create_batch(MAX_MEMBERS - 1, household=household)
    clients = [create_client(owner) for _ in range(4)]

    run_concurrently(*[lambda client=client: post_member(client) for client in clients])

    assert household.members.count() == MAX_MEMBERS


def test_an_edit_keeps_the_other_fields(owner_client, member):
    edited = owner_client.patch(f"/members/{member.id}", {"name": "Mia"}).json()

    assert (edited["name"], edited["avatar"]) == ("Mia", member.avatar)


def test_a_deleted_member_is_not_listed(owner_client, member):
    owner_client.delete(f"/members/{member.id}")

    assert list_names(owner_client) == []


def test_members_left_out_of_a_new_order_go_last(owner_client, household):
    first, _, third = (MemberFactory(household=household, name=name) for name in "ABC")

    owner_client.put("/members/order", {"member_ids": [third.id, first.id]})

    assert list_names(owner_client) == ["C", "A", "B"]


def test_an_order_with_a_repeated_member_is_refused(owner_client, member):
    response = owner_client.put("/members/order", {"member_ids": [member.id, member.id]})

    assert list(response.json()["fields"]) == ["member_ids"]


def test_the_database_refuses_a_negative_balance(household):
    with pytest.raises(IntegrityError):
        MemberFactory(household=household, star_balance=-1)

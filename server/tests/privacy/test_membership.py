import pytest

from starnest.households.models import Household
from tests.factories import AccountFactory, create_client
from tests.privacy.builders import create_google_account


@pytest.fixture
def code(owner_client):
    return owner_client.post("/invitations", {}).json()["code"]


def create_newcomer_client():
    return create_client(AccountFactory(household=None, is_owner=False))


def accept(client, code, **fields):
    return client.post("/invitations/accept", {"code": code, **fields})


def test_newcomer_joins_as_a_co_parent(household, code):
    client = create_newcomer_client()

    account = accept(client, code).json()

    assert (account["household_id"], account["is_owner"]) == (str(household.id), False)
    assert client.get("/sync").json()["household"]["name"] == "The Parks"


def test_joining_bumps_the_version(owner_client, code):
    version = owner_client.get("/sync").json()["version"]

    accept(create_newcomer_client(), code)

    assert owner_client.get("/sync").json()["version"] > version


def test_invitation_works_once(code):
    accept(create_newcomer_client(), code)

    assert accept(create_newcomer_client(), code).json()["code"] == "invalid_invitation"


def test_joining_by_a_link_ends_the_emailed_invitation(owner_client, code):
    newcomer = AccountFactory(household=None, is_owner=False)
    assert owner_client.post("/invitations", {"email": newcomer.email}).status_code == 201

    accept(create_client(newcomer), code)

    assert owner_client.get("/invitations").json() == []


def test_existing_parent_does_not_use_up_the_invitation(owner_client, code):
    assert accept(owner_client, code).json()["code"] == "already_in_household"
    assert accept(create_newcomer_client(), code).status_code == 200


def test_seventh_parent_is_refused(household, code):
    AccountFactory.create_batch(5, household=household, is_owner=False)

    assert accept(create_newcomer_client(), code).json()["code"] == "limit_exceeded"


def test_sole_owner_has_to_confirm_the_deletion_of_their_household(outsider_client, code):
    response = accept(outsider_client, code)

    assert response.json()["code"] == "household_deletion_unconfirmed"
    assert Household.objects.count() == 2


def test_sole_owner_joins_and_their_household_is_deleted(household, outsider_client, code):
    account = accept(outsider_client, code, confirm_household_deletion=True).json()

    assert (account["household_id"], account["is_owner"]) == (str(household.id), False)
    assert list(Household.objects.all()) == [household]


def test_co_parent_moves_and_their_household_stays(outsider, outsider_client, code):
    client = create_client(AccountFactory(household=outsider.household, is_owner=False))

    assert accept(client, code).status_code == 200
    assert len(outsider_client.get("/parents").json()) == 1


def test_joining_signs_out_the_other_phones(outsider, outsider_client, code):
    other_phone = create_client(outsider)

    accept(outsider_client, code, confirm_household_deletion=True)

    assert other_phone.get("/account").status_code == 401
    assert outsider_client.get("/account").status_code == 200


def test_removed_parent_is_signed_out_and_has_no_household(
    owner_client, co_parent, co_parent_client
):
    owner_client.delete(f"/parents/{co_parent.id}")

    assert co_parent_client.get("/sync").status_code == 401
    assert create_client(co_parent).get("/sync").json()["code"] == "household_required"


def test_removal_ends_only_that_parents_invitations_and_grants(
    household, owner, owner_client, co_parent, co_parent_client, code
):
    create_google_account(owner)
    create_google_account(co_parent)
    co_parent_client.post("/invitations", {})

    owner_client.delete(f"/parents/{co_parent.id}")

    assert household.invitations.get().invited_by == owner
    assert household.google_accounts.get().connected_by == owner


def test_co_parent_cannot_remove_another_parent(owner, co_parent_client):
    assert co_parent_client.delete(f"/parents/{owner.id}").status_code == 403


def test_co_parent_can_leave(owner, co_parent, co_parent_client):
    co_parent_client.delete(f"/parents/{co_parent.id}")

    assert list(owner.household.accounts.all()) == [owner]


def test_sole_owner_cannot_leave(owner, owner_client):
    assert owner_client.delete(f"/parents/{owner.id}").status_code == 403


def test_another_households_parent_is_not_found(co_parent, outsider_client):
    assert outsider_client.delete(f"/parents/{co_parent.id}").status_code == 404

import pytest
from django.core.files.storage import FileSystemStorage

from starnest.accounts.models import Account
from starnest.households.models import Household
from starnest.privacy.tasks import delete_household_files, purge_orphaned_data
from tests.factories import AccountFactory, create_client
from tests.privacy.builders import create_google_account, create_photo
from tests.privacy.tables import UNOWNED_MODELS, read_all_rows


@pytest.fixture
def delete_account(django_capture_on_commit_callbacks):
    def send_request(account):
        with django_capture_on_commit_callbacks(execute=True):
            assert create_client(account).delete("/account").status_code == 204

    return send_request


def list_paths(directory):
    return sorted(directory.glob("households/**/*"))


def test_fixture_fills_every_table(owner, fill_household):
    fill_household(owner)

    empty_models = {model for model, rows in read_all_rows().items() if not rows}

    assert empty_models == UNOWNED_MODELS


def test_sole_owner_leaves_every_table_and_the_storage_as_before_sign_up(
    outsider, fill_household, delete_account, disk_storage
):
    fill_household(outsider)
    expected_rows, expected_paths = read_all_rows(), list_paths(disk_storage)
    owner = AccountFactory()
    fill_household(owner)

    delete_account(owner)

    assert read_all_rows() == expected_rows
    assert list_paths(disk_storage) == expected_paths


def test_every_google_grant_of_the_household_is_revoked(
    owner, co_parent, delete_account, revoked_grants
):
    create_google_account(owner)
    create_google_account(co_parent)

    delete_account(owner)

    assert set(revoked_grants) == {f"refresh token of {a.email}" for a in (owner, co_parent)}


def test_paired_tv_loses_access(owner, tv_client, delete_account):
    delete_account(owner)

    assert tv_client.get("/sync").json()["code"] == "not_authenticated"


def test_co_parent_is_signed_out_and_keeps_the_account(
    owner, co_parent, co_parent_client, delete_account
):
    delete_account(owner)

    assert co_parent_client.get("/account").status_code == 401
    assert list(Account.objects.values_list("id", "household")) == [(co_parent.id, None)]


def test_household_survives_after_a_handover(owner, owner_client, co_parent, delete_account):
    owner_client.post(f"/parents/{co_parent.id}/ownership")

    delete_account(owner)

    assert list(Household.objects.get().accounts.all()) == [co_parent]


def test_co_parent_takes_only_their_own_data(
    household, owner, co_parent, fill_household, delete_account, revoked_grants
):
    create_google_account(owner)
    fill_household(co_parent)

    delete_account(co_parent)

    assert co_parent.email not in str(read_all_rows())
    assert revoked_grants == [f"refresh token of {co_parent.email}"]
    assert (household.members.count(), household.photos.count()) == (1, 1)


def test_account_without_a_household_is_deleted(db, delete_account):
    delete_account(AccountFactory(household=None, is_owner=False))

    assert not Account.objects.exists()


def test_storage_failure_is_retried(household, disk_storage, monkeypatch):
    create_photo(household)
    failures = [OSError()]
    delete_file = FileSystemStorage.delete

    def fail_once(storage, name):
        if failures:
            raise failures.pop()
        delete_file(storage, name)

    monkeypatch.setattr(FileSystemStorage, "delete", fail_once)

    delete_household_files.apply([str(household.id)], throw=False)

    assert (failures, list_paths(disk_storage)) == ([], [])


def test_daily_purge_finishes_a_deletion_whose_tasks_were_lost(
    owner, owner_client, outsider, fill_household, disk_storage, revoked_grants
):
    create_photo(outsider.household)
    expected_paths = list_paths(disk_storage)
    fill_household(owner)
    # The test's transaction never commits, so the request queues nothing.
    owner_client.delete("/account")

    purge_orphaned_data()

    assert list_paths(disk_storage) == expected_paths
    assert revoked_grants == [f"refresh token of {owner.email}"]


def test_daily_purge_keeps_the_files_of_a_household_that_the_database_lacks(
    household, disk_storage
):
    create_photo(household)
    expected_paths = list_paths(disk_storage)
    Household.objects.all().delete()

    purge_orphaned_data()

    assert list_paths(disk_storage) == expected_paths

from contextlib import suppress
from uuid import UUID

from celery import shared_task
from django.core.files.storage import default_storage

from starnest.calendars.tasks import revoke_pending_grants
from starnest.households.models import Household
from starnest.photos import storage
from starnest.photos.services import purge_orphaned_files
from starnest.privacy.models import PendingFileDeletion


@shared_task(autoretry_for=storage.STORAGE_ERRORS, retry_backoff=30, max_retries=8)
def delete_household_files(household_id: str) -> None:
    for key in storage.list_file_keys(UUID(household_id)):
        default_storage.delete(key)
    # On disk this removes the empty directory. An object store has none.
    default_storage.delete(storage.get_household_directory(UUID(household_id)))
    PendingFileDeletion.objects.filter(household_id=household_id).delete()


@shared_task(autoretry_for=storage.STORAGE_ERRORS, retry_backoff=30, max_retries=3)
def purge_household_files(household_id: str) -> None:
    if Household.objects.filter(id=household_id).exists():
        purge_orphaned_files(household_id=UUID(household_id))


@shared_task
def purge_orphaned_data() -> None:
    """Delete the files and Google grants that a lost or failed task left behind."""
    revoke_pending_grants.delay()
    for deletion in PendingFileDeletion.objects.all():
        delete_household_files.delay(str(deletion.household_id))
    for household_id in _list_stored_household_ids():
        purge_household_files.delay(str(household_id))


def _list_stored_household_ids() -> list[UUID]:
    try:
        directory_names, _ = default_storage.listdir(storage.HOUSEHOLDS_DIRECTORY)
    except FileNotFoundError:
        return []
    household_ids = []
    for directory_name in directory_names:
        # The server did not create a directory whose name is not a UUID.
        with suppress(ValueError):
            household_ids.append(UUID(directory_name))
    return household_ids

from datetime import timedelta
from uuid import UUID, uuid4

from django.core.files.storage import default_storage

from starnest.accounts.models import Account
from starnest.core.clock import get_current_time
from starnest.core.database import release_connection
from starnest.core.errors import ApiError, NotFound
from starnest.core.jobs import queue_task_on_commit
from starnest.core.validation import find_created_row
from starnest.households.locking import Change, lock_household, record_change
from starnest.households.models import Household
from starnest.photos import storage
from starnest.photos.errors import PhotoLimitReached
from starnest.photos.images import process_image
from starnest.photos.models import MAX_PHOTOS, Photo

# A younger file without a row may belong to an upload that is still in progress.
MIN_ORPHAN_AGE = timedelta(hours=1)


def create_photo(
    *,
    household: Household,
    uploaded_by: Account | None,
    content: bytes,
    photo_id: UUID | None = None,
) -> Photo:
    """Store the image in `content`, or return the photo that already has `photo_id`."""
    _check_photo_limit(household)
    release_connection()
    image = process_image(content)
    photo = Photo(
        id=photo_id or uuid4(),
        household=household,
        object_key=storage.generate_object_key(household.id),
        width=image.width,
        height=image.height,
        uploaded_by=uploaded_by,
    )

    try:
        storage.save_photo_files(photo.object_key, image)
        stored_photo = _insert_photo(photo)
    # After a database error the row may have committed, so those files are left to the daily purge.
    except ApiError:
        _schedule_file_deletion([photo.object_key])
        raise
    if stored_photo is not photo:
        _schedule_file_deletion([photo.object_key])
    return stored_photo


def _insert_photo(photo: Photo) -> Photo:
    with lock_household(photo.household_id, change=Change.NONE) as household:
        if existing_photo := find_created_row(household.photos.all(), photo.id):
            return existing_photo
        _check_photo_limit(household)
        photo.save(force_insert=True)
        _record_photos_change(household)
    return photo


def delete_photos(*, household: Household, photo_ids: list[UUID]) -> None:
    """Delete the household's photos among `photo_ids`. Raises NotFound if there is none."""
    with lock_household(household.id, change=Change.NONE) as locked_household:
        photos = locked_household.photos.filter(id__in=photo_ids)
        object_keys = list(photos.values_list("object_key", flat=True))
        if not object_keys:
            raise NotFound
        photos.delete()
        _record_photos_change(locked_household)
    _schedule_file_deletion(object_keys)


def purge_orphaned_files(*, household_id: UUID) -> None:
    """Delete the files that a crashed upload or a failed deletion left without a row."""
    object_keys = Photo.objects.filter(household_id=household_id).values_list(
        "object_key", flat=True
    )
    referenced_keys = {
        key for object_key in object_keys for key in storage.get_file_keys(object_key)
    }
    cutoff = get_current_time() - MIN_ORPHAN_AGE
    for key in storage.list_file_keys(household_id):
        if key not in referenced_keys and default_storage.get_modified_time(key) < cutoff:
            default_storage.delete(key)


def _check_photo_limit(household: Household) -> None:
    if household.photos.count() >= MAX_PHOTOS:
        raise PhotoLimitReached(f"The limit of {MAX_PHOTOS} photos is reached.")


def _record_photos_change(household: Household) -> None:
    record_change(household)
    household.photos_version += 1
    household.save(update_fields=["photos_version"])


def _schedule_file_deletion(object_keys: list[str]) -> None:
    queue_task_on_commit("starnest.photos.tasks.delete_photo_files", object_keys)

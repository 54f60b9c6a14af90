from celery import shared_task
from django.core.files.storage import default_storage

from starnest.photos.storage import STORAGE_ERRORS, get_file_keys


@shared_task(autoretry_for=STORAGE_ERRORS, retry_backoff=10)
def delete_photo_files(object_keys: list[str]) -> None:
    for object_key in object_keys:
        for key in get_file_keys(object_key):
            default_storage.delete(key)

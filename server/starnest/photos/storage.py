"""The layout of photo files in the default storage: one flat directory for each household."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID, uuid4

from botocore.exceptions import BotoCoreError, ClientError
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from starnest.core.errors import NotFound, ServiceUnavailable
from starnest.photos.images import ProcessedImage

logger = logging.getLogger(__name__)

HOUSEHOLDS_DIRECTORY = "households"
STORAGE_ERRORS = (OSError, BotoCoreError, ClientError)


def get_household_directory(household_id: UUID) -> str:
    return f"{HOUSEHOLDS_DIRECTORY}/{household_id}"


def generate_object_key(household_id: UUID) -> str:
    """Return a key that is unique to one request, so that concurrent retries share no file."""
    return f"{get_household_directory(household_id)}/{uuid4().hex}.jpg"


def get_thumbnail_key(object_key: str) -> str:
    return f"{object_key.removesuffix('.jpg')}-thumbnail.jpg"


def get_file_keys(object_key: str) -> list[str]:
    return [object_key, get_thumbnail_key(object_key)]


@contextmanager
def _translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except STORAGE_ERRORS as error:
        logger.exception("The file storage failed.")
        raise ServiceUnavailable("The file storage is unavailable.") from error


def save_photo_files(object_key: str, image: ProcessedImage) -> None:
    with _translate_storage_errors():
        default_storage.save(object_key, ContentFile(image.jpeg))
        default_storage.save(get_thumbnail_key(object_key), ContentFile(image.thumbnail_jpeg))


def read_file(key: str) -> bytes:
    with _translate_storage_errors():
        try:
            with default_storage.open(key) as file:
                content: bytes = file.read()
        except FileNotFoundError as error:
            raise NotFound("The photo's file does not exist.") from error
    return content


def list_file_keys(household_id: UUID) -> list[str]:
    directory = get_household_directory(household_id)
    try:
        _, file_names = default_storage.listdir(directory)
    except FileNotFoundError:
        return []
    return [f"{directory}/{file_name}" for file_name in file_names]

import runpy
from unittest import mock
from uuid import uuid4

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from moto.server import ThreadedMotoServer

from starnest.photos.services import purge_orphaned_files
from starnest.photos.storage import generate_object_key, list_file_keys
from tests.photos.helpers import download_image, upload_photo


@pytest.fixture(scope="module")
def s3_url():
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    yield "http://{}:{}".format(*server.get_host_and_port())
    server.stop()


@pytest.fixture(autouse=True, params=["disk", "s3"])
def production_storage(request, settings, monkeypatch, tmp_path):
    """Configure each backend from the environment, through the production settings module."""
    environment = {"MEDIA_ROOT": str(tmp_path), "S3_BUCKET": ""}
    if request.param == "s3":
        environment = {
            "S3_BUCKET": f"photos-{uuid4().hex}",
            "S3_ENDPOINT_URL": request.getfixturevalue("s3_url"),
            "S3_REGION": "us-east-1",
            "AWS_ACCESS_KEY_ID": "test",
            "AWS_SECRET_ACCESS_KEY": "test",
        }
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
    settings.STORAGES = runpy.run_module("config.settings.storage")["STORAGES"]
    if request.param == "s3":
        default_storage.bucket.create()


def test_photo_is_stored_served_and_deleted(
    owner_client, household, django_capture_on_commit_callbacks
):
    photo_id = upload_photo(owner_client).json()["id"]
    assert download_image(owner_client, photo_id).size == (400, 300)

    with django_capture_on_commit_callbacks(execute=True):
        owner_client.delete(f"/photos/{photo_id}")

    assert list_file_keys(household.id) == []


def test_missing_file_is_not_found(owner_client, household):
    photo_id = upload_photo(owner_client).json()["id"]
    default_storage.delete(household.photos.get().object_key)

    assert owner_client.get(f"/photos/{photo_id}/file").status_code == 404


def test_failed_write_leaves_nothing(owner_client, household, django_capture_on_commit_callbacks):
    save_file = default_storage.save

    def save_all_but_thumbnail(key, content):
        if "thumbnail" in key:
            raise OSError("No space left on device")
        return save_file(key, content)

    with (
        mock.patch.object(default_storage, "save", save_all_but_thumbnail),
        django_capture_on_commit_callbacks(execute=True),
    ):
        response = upload_photo(owner_client)

    assert response.status_code == 503
    assert not household.photos.exists()
    assert list_file_keys(household.id) == []


@pytest.mark.parametrize(("age_minutes", "is_kept"), [(59, True), (61, False)])
def test_purge_deletes_only_old_files_without_a_row(
    owner_client, household, clock, age_minutes, is_kept
):
    upload_photo(owner_client)
    photo_keys = set(list_file_keys(household.id))
    orphan_key = default_storage.save(generate_object_key(household.id), ContentFile(b"orphan"))
    clock.set(default_storage.get_modified_time(orphan_key))
    clock.advance(minutes=age_minutes)

    purge_orphaned_files(household_id=household.id)

    assert set(list_file_keys(household.id)) == photo_keys | ({orphan_key} if is_kept else set())

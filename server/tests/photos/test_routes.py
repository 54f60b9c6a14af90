from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from uuid import uuid4

import pytest
from django.db import OperationalError, connection

from starnest.households.locking import lock_household
from starnest.photos.models import MAX_PHOTOS
from starnest.photos.storage import list_file_keys
from starnest.subscriptions.models import Subscription
from tests.factories import create_token_client
from tests.photos.helpers import create_image_bytes, download_image, insert_photo_rows, upload_photo


@pytest.fixture
def photo_id(owner_client):
    return upload_photo(owner_client).json()["id"]


def list_photo_ids(client):
    return [photo["id"] for photo in client.get("/photos").json()]


def upload_in_parallel(client, photo_ids):
    def upload(photo_id):
        try:
            return upload_photo(create_token_client(client.token), id=photo_id).status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(len(photo_ids)) as executor:
        return sorted(executor.map(upload, photo_ids))


def test_list_is_newest_first(owner_client, tv_client, photo_id, clock):
    clock.advance(seconds=1)

    newer_id = upload_photo(owner_client).json()["id"]

    assert list_photo_ids(tv_client) == [newer_id, photo_id]


def test_upload_and_deletion_each_change_the_snapshot(owner_client, tv_client):
    photo_id = upload_photo(owner_client).json()["id"]
    first = tv_client.get("/sync").json()
    owner_client.delete(f"/photos/{photo_id}")
    second = tv_client.get("/sync", {"since": first["version"]}).json()

    assert (first["photos_version"], first["photo_count"]) == (1, 1)
    assert (second["photos_version"], second["photo_count"]) == (2, 0)


def test_retry_at_the_limit_returns_the_stored_photo(owner_client, household, photo_id):
    insert_photo_rows(household, MAX_PHOTOS - 1)

    response = upload_photo(owner_client, id=photo_id)

    assert (response.status_code, response.json()["id"]) == (201, photo_id)
    assert household.photos.count() == MAX_PHOTOS


def test_upload_over_the_limit_is_refused(owner_client, household):
    insert_photo_rows(household, MAX_PHOTOS)

    response = upload_photo(owner_client)

    assert (response.status_code, response.json()["code"]) == (422, "photo_limit_reached")


@pytest.mark.django_db(transaction=True)
def test_limit_holds_under_parallel_uploads(owner_client, household):
    insert_photo_rows(household, MAX_PHOTOS - 2)

    statuses = upload_in_parallel(owner_client, [uuid4() for _ in range(5)])

    assert statuses == [201, 201, 422, 422, 422]
    assert len(list_file_keys(household.id)) == 4


@pytest.mark.django_db(transaction=True)
def test_parallel_retries_store_one_photo(owner_client, household):
    statuses = upload_in_parallel(owner_client, [uuid4()] * 4)

    assert statuses == [201] * 4
    assert household.photos.count() == 1
    assert len(list_file_keys(household.id)) == 2


def test_retry_after_an_unacknowledged_commit_returns_a_photo_with_its_file(
    owner_client, monkeypatch, django_capture_on_commit_callbacks
):
    @contextmanager
    def lock_and_lose_connection(*args, **kwargs):
        with lock_household(*args, **kwargs) as household:
            yield household
        raise OperationalError("server closed the connection unexpectedly")

    monkeypatch.setattr("starnest.photos.services.lock_household", lock_and_lose_connection)
    photo_id = str(uuid4())
    with django_capture_on_commit_callbacks(execute=True):
        assert upload_photo(owner_client, id=photo_id).status_code == 503

    assert upload_photo(owner_client, id=photo_id).status_code == 201
    assert owner_client.get(f"/photos/{photo_id}/file").status_code == 200


def test_upload_without_a_file_names_the_field(owner_client):
    response = owner_client.post("/photos", {"id": uuid4()}, format="multipart")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["file"])


def test_thumbnail_is_480_px(owner_client):
    photo_id = upload_photo(owner_client, create_image_bytes((1920, 1080))).json()["id"]

    assert download_image(owner_client, photo_id, "thumbnail").size == (480, 270)


@pytest.mark.parametrize("variant", ["file", "thumbnail"])
def test_file_is_cached_privately(tv_client, photo_id, variant):
    response = tv_client.get(f"/photos/{photo_id}/{variant}", HTTP_ACCEPT="image/*")

    assert response["Content-Type"] == "image/jpeg"
    assert response["Cache-Control"] == "private, max-age=31536000, immutable"
    assert "Authorization" in response["Vary"]


@pytest.mark.parametrize("variant", ["file", "thumbnail"])
def test_file_needs_a_token_of_the_household(anonymous_client, outsider_client, photo_id, variant):
    assert anonymous_client.get(f"/photos/{photo_id}/{variant}").status_code == 401
    assert outsider_client.get(f"/photos/{photo_id}/{variant}").status_code == 404


def test_outsider_cannot_list_delete_or_replace_a_photo(outsider_client, owner_client, photo_id):
    assert list_photo_ids(outsider_client) == []
    assert outsider_client.delete(f"/photos/{photo_id}").status_code == 404
    assert (
        outsider_client.post("/photos/batch-delete", {"photo_ids": [photo_id]}).status_code == 404
    )
    assert upload_photo(outsider_client, id=photo_id).status_code == 404
    assert list_photo_ids(owner_client) == [photo_id]


def test_tv_cannot_upload_or_delete(tv_client, photo_id):
    assert upload_photo(tv_client).status_code == 403
    assert tv_client.delete(f"/photos/{photo_id}").status_code == 403


def test_expired_subscription_blocks_photos(tv_client, photo_id):
    Subscription.objects.update(state="expired")

    assert tv_client.get("/photos").json()["code"] == "subscription_inactive"
    assert tv_client.get(f"/photos/{photo_id}/file").json()["code"] == "subscription_inactive"


def test_batch_deletion_skips_a_photo_that_is_already_deleted(owner_client, photo_id):
    kept_id = upload_photo(owner_client).json()["id"]

    response = owner_client.post("/photos/batch-delete", {"photo_ids": [photo_id, uuid4()]})

    assert response.status_code == 204
    assert list_photo_ids(owner_client) == [kept_id]


def test_photo_outlives_the_account_that_uploaded_it(co_parent, co_parent_client, owner_client):
    photo_id = upload_photo(co_parent_client).json()["id"]

    co_parent.delete()

    assert list_photo_ids(owner_client) == [photo_id]

import io
import json
import os
import tracemalloc
from zipfile import ZipFile

from asgiref.sync import async_to_sync
from django.core.files.storage import default_storage

from starnest.accounts.models import Account, AccountToken, MagicLink
from starnest.calendars.models import GoogleAuthorization
from starnest.privacy.export import EXPORTED_TABLES
from starnest.weather.models import WeatherCache
from tests.factories import AccountFactory, MemberFactory, create_client
from tests.privacy.builders import create_photo
from tests.privacy.tables import UNOWNED_MODELS, list_models, list_stored_secrets


@async_to_sync
async def copy_body(response, file):
    async for chunk in response.streaming_content:
        file.write(chunk)


def download_archive(client):
    file = io.BytesIO()
    copy_body(client.get("/account/export"), file)
    return ZipFile(file)


def download_data(client):
    return json.loads(download_archive(client).read("data.json"))


def test_only_credentials_and_the_weather_cache_are_left_out():
    exported_models = {Account} | {model for _, model, _ in EXPORTED_TABLES}

    omitted_models = set(list_models()) - exported_models - UNOWNED_MODELS

    assert omitted_models == {AccountToken, MagicLink, GoogleAuthorization, WeatherCache}


def test_every_table_holds_this_households_rows_only(owner, outsider, owner_client, fill_household):
    fill_household(owner)
    fill_household(outsider)

    row_counts = {name: len(rows) for name, rows in download_data(owner_client).items()}

    assert row_counts == {**dict.fromkeys(row_counts, 1), "calendars": 2}


def test_text_survives_unchanged(household, owner_client):
    MemberFactory(household=household, name='美月 "], \\ <b>')

    assert download_data(owner_client)["members"][0]["name"] == '美月 "], \\ <b>'


def test_no_secret_is_exported(owner, owner_client, fill_household):
    fill_household(owner)

    text = download_archive(owner_client).read("data.json").decode()

    assert [secret for secret in list_stored_secrets() if secret in text] == []


def test_photos_are_named_by_their_ids(household, owner_client):
    photo = create_photo(household, b"photo bytes")

    assert download_archive(owner_client).read(f"photos/{photo.id}.jpg") == b"photo bytes"


def test_photo_without_a_file_is_skipped(household, owner_client):
    default_storage.delete(create_photo(household).object_key)

    assert download_archive(owner_client).namelist() == ["data.json"]


def test_account_without_a_household_exports_itself(db):
    account, _ = AccountFactory.create_batch(2, household=None, is_owner=False)

    data = download_data(create_client(account))

    assert list(data) == ["parents"]
    assert [parent["email"] for parent in data["parents"]] == [account.email]


def test_500_photos_are_streamed_in_a_fraction_of_their_size(household, owner_client, tmp_path):
    object_key = create_photo(household, os.urandom(40_000)).object_key
    for _ in range(499):
        household.photos.create(object_key=object_key, width=4, height=3)
    response = owner_client.get("/account/export")

    with (tmp_path / "export.zip").open("w+b") as file:
        tracemalloc.start()
        copy_body(response, file)
        _, peak_bytes = tracemalloc.get_traced_memory()
        tracemalloc.stop()

        assert len(ZipFile(file).namelist()) == 501
    assert peak_bytes < 500 * 40_000 / 5

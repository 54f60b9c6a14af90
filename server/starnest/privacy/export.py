"""Builds the archive of "Download my data" in constant memory."""

import io
import re
from collections.abc import AsyncIterator, Iterator
from functools import partial
from tempfile import TemporaryFile
from typing import IO, Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

import orjson
from asgiref.sync import sync_to_async
from django.db.models import Model, QuerySet

from starnest.accounts.models import Account, Invitation
from starnest.calendars.models import CalendarLink, Event, GoogleAccount, ImportedEvent
from starnest.core.database import release_connection
from starnest.core.errors import NotFound
from starnest.devices.models import TvDevice
from starnest.households.models import Household, Member
from starnest.photos.models import Photo
from starnest.photos.storage import read_file
from starnest.rewards.models import Goal, Reward
from starnest.routines.models import (
    Completion,
    DayRecord,
    ExcusedPeriod,
    LedgerEntry,
    Routine,
    Task,
)
from starnest.subscriptions.models import Purchase, Subscription

CHUNK_SIZE_BYTES = 256 * 1024
SECRET_COLUMN_PATTERN = re.compile("hash|encrypted|password|token|secret")
ACCOUNT_COLUMNS = ["id", "email", "is_owner", "created_at"]

# The key in data.json, the model, and its lookup to the household's id.
EXPORTED_TABLES: list[tuple[str, type[Model], str]] = [
    ("households", Household, "id"),
    ("invitations", Invitation, "household"),
    ("subscriptions", Subscription, "household"),
    ("purchases", Purchase, "household"),
    ("tvs", TvDevice, "household"),
    ("members", Member, "household"),
    ("routines", Routine, "member__household"),
    ("tasks", Task, "member__household"),
    ("completions", Completion, "member__household"),
    ("star_ledger", LedgerEntry, "member__household"),
    ("day_records", DayRecord, "member__household"),
    ("excused_periods", ExcusedPeriod, "household"),
    ("excused_members", ExcusedPeriod.members.through, "member__household"),
    ("rewards", Reward, "household"),
    ("goals", Goal, "member__household"),
    ("google_accounts", GoogleAccount, "household"),
    ("calendars", CalendarLink, "household"),
    ("events", Event, "household"),
    ("imported_events", ImportedEvent, "household"),
    ("photos", Photo, "household"),
]


async def stream_export(*, account: Account) -> AsyncIterator[bytes]:
    """Yield a ZIP file. Under ASGI, Django would read a synchronous iterator whole."""
    chunks = _generate_archive(account)
    read_chunk = sync_to_async(lambda: next(chunks, None))
    while (chunk := await read_chunk()) is not None:
        yield chunk


class _ChunkBuffer(io.RawIOBase):
    """An unseekable file, which makes ZipFile write strictly forward."""

    def __init__(self) -> None:
        self._content = bytearray()

    def write(self, data: Any) -> int:
        self._content += data
        return len(data)

    def drain(self) -> bytes:
        content = bytes(self._content)
        self._content.clear()
        return content


def _generate_archive(account: Account) -> Iterator[bytes]:
    buffer = _ChunkBuffer()
    # Some unzip tools refuse uncompressed entries whose size follows their data.
    with ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        with TemporaryFile() as json_file:
            _write_json(json_file, _select_tables(account))
            photo_keys = _get_photo_keys(account.household_id)
            # Every query is done, so a slow download holds no database connection.
            release_connection()
            json_file.seek(0)
            with archive.open("data.json", "w") as entry:
                for chunk in iter(partial(json_file.read, CHUNK_SIZE_BYTES), b""):
                    entry.write(chunk)
                    yield buffer.drain()
        for photo_id, object_key in photo_keys.items():
            try:
                archive.writestr(f"photos/{photo_id}.jpg", read_file(object_key))
            except NotFound:
                continue  # A parent deleted the photo during the download.
            yield buffer.drain()
    yield buffer.drain()


def _select_tables(account: Account) -> dict[str, QuerySet[Any, Any]]:
    if account.household_id is None:
        return {"parents": Account.objects.filter(id=account.id).values(*ACCOUNT_COLUMNS)}
    parents = Account.objects.filter(household_id=account.household_id)
    tables: dict[str, QuerySet[Any, Any]] = {"parents": parents.values(*ACCOUNT_COLUMNS)}
    for name, model, lookup in EXPORTED_TABLES:
        rows = model._default_manager.filter(**{lookup: account.household_id})
        tables[name] = rows.values(*_list_public_columns(model))
    return tables


def _list_public_columns(model: type[Model]) -> list[str]:
    columns = (field.attname for field in model._meta.fields)
    return [column for column in columns if not SECRET_COLUMN_PATTERN.search(column)]


def _get_photo_keys(household_id: UUID | None) -> dict[UUID, str]:
    if household_id is None:
        return {}
    return dict(Photo.objects.filter(household_id=household_id).values_list("id", "object_key"))


def _write_json(file: IO[bytes], tables: dict[str, QuerySet[Any, Any]]) -> None:
    """Write `tables` as one object of arrays, a row at a time: years of completions are large."""
    for table_index, (name, rows) in enumerate(tables.items()):
        file.write((b",\n" if table_index else b"{\n") + orjson.dumps(name) + b": [")
        for row_index, row in enumerate(rows.iterator()):
            file.write((b",\n  " if row_index else b"\n  ") + orjson.dumps(row))
        file.write(b"\n]")
    file.write(b"\n}\n")

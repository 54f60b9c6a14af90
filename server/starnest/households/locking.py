"""The lock that serializes every write to a household and announces its new version."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from enum import Enum, auto
from uuid import UUID

from django.db import transaction

from starnest.core.clock import get_current_time
from starnest.core.database import update_locked_rows
from starnest.core.errors import NotFound
from starnest.households.models import Household
from starnest.households.signals import household_changed, household_locked


class Change(Enum):
    NONE = auto()
    # Only completions and member counters changed, so a partial snapshot is enough.
    PARTIAL = auto()
    FULL = auto()


def record_change(household: Household, change: Change = Change.FULL) -> None:
    """Bump the version of a locked `household`. The lock stores and announces it."""
    if change is not Change.NONE:
        household.version += 1
    if change is Change.FULL:
        household.full_snapshot_version = household.version


@contextmanager
def lock_household(household_id: UUID, *, change: Change = Change.FULL) -> Iterator[Household]:
    """Yield the locked household, with its new version, inside a transaction.

    A block that may change nothing passes Change.NONE and calls record_change when it does.
    Do no network call or image work inside it, and do not nest it.
    """
    with lock_households([household_id], change=change) as households:
        if not households:
            raise NotFound("The household does not exist.")
        yield households[0]


@contextmanager
def lock_households(
    household_ids: Iterable[UUID], *, change: Change = Change.NONE, skip_locked: bool = False
) -> Iterator[list[Household]]:
    """Like lock_household, for those of `household_ids` that exist and could be locked."""
    with transaction.atomic():
        households = list(
            Household.objects.select_for_update(skip_locked=skip_locked, no_key=True)
            .filter(id__in=household_ids)
            .order_by("id")  # One lock order for all callers prevents deadlocks.
        )
        stored_versions = {household.id: household.version for household in households}
        household_locked.send(sender=Household, households=households, now=get_current_time())
        for household in households:
            record_change(household, change)
        yield households
        _publish_versions(
            [
                household
                for household in households
                # Deleting a household clears its pk.
                if household.pk and household.version != stored_versions[household.pk]
            ]
        )


def _publish_versions(households: list[Household]) -> None:
    if not households:
        return
    update_locked_rows(households, ["version", "full_snapshot_version"])
    versions = {household.id: household.version for household in households}
    transaction.on_commit(
        lambda: household_changed.send_robust(sender=Household, versions=versions)
    )

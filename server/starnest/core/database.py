from collections.abc import Iterator, Sequence
from contextlib import contextmanager

from django.db import connection, transaction
from django.db.models import Model


def release_connection() -> None:
    """Return the connection to the pool before slow work. The next query takes a new one."""
    if not connection.in_atomic_block:
        connection.close()


@contextmanager
def read_consistently() -> Iterator[None]:
    """Make every query of the block see the same commits, without taking a lock."""
    # An enclosing transaction has already fixed its isolation level. SQLite is serializable.
    can_set_isolation = connection.vendor == "postgresql" and not connection.in_atomic_block
    with transaction.atomic(savepoint=False):
        if can_set_isolation:
            with connection.cursor() as cursor:
                cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY")
        yield


def update_locked_rows(rows: Sequence[Model], field_names: list[str]) -> None:
    """Store `field_names` of `rows`, which a lock keeps from being deleted, in one statement.

    An upsert takes a fifth of the time of bulk_update, which builds a CASE for each value.
    """
    if len(rows) == 1:
        rows[0].save(update_fields=field_names)
    elif rows:
        type(rows[0])._base_manager.bulk_create(
            rows, update_conflicts=True, unique_fields=["pk"], update_fields=field_names
        )

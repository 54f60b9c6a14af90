from collections.abc import Iterator
from contextlib import contextmanager

from django.db import connection, transaction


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

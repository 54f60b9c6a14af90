from django.db import connection


def release_connection() -> None:
    """Return the connection to the pool before slow work. The next query takes a new one."""
    if not connection.in_atomic_block:
        connection.close()

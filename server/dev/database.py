from typing import Any

import psycopg
from django.db import connection
from psycopg import sql


def create_database(*, should_reset: bool) -> None:
    """Create the configured PostgreSQL database if it is missing, or recreate it."""
    parameters: dict[str, Any] = connection.get_connection_params()
    name = parameters["dbname"]
    if not should_reset and can_connect(parameters):
        return
    with psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True) as maintenance:
        identifier = sql.Identifier(name)
        if should_reset:
            maintenance.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier)
            )
        maintenance.execute(
            sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'").format(identifier)
        )


def can_connect(parameters: dict[str, Any]) -> bool:
    try:
        psycopg.connect(**parameters).close()
    except psycopg.OperationalError:
        return False
    return True

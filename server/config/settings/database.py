from typing import Any

from config.settings.environment import env

# Requests fail this soon while PostgreSQL is down, and succeed as soon as it is back.
DATABASE_TIMEOUT_SECONDS = 3


def build_database_settings(url: str) -> dict[str, Any]:
    database: dict[str, Any] = env.db_url_config(url)
    options = {"connect_timeout": DATABASE_TIMEOUT_SECONDS, **database.get("OPTIONS", {})}
    pool_size = env.int("DATABASE_POOL_SIZE", default=10)
    if pool_size:
        options["pool"] = {
            "min_size": min(2, pool_size),
            "max_size": pool_size,
            "timeout": DATABASE_TIMEOUT_SECONDS,
            "reconnect_timeout": DATABASE_TIMEOUT_SECONDS,
        }
    return {**database, "OPTIONS": options, "CONN_HEALTH_CHECKS": True}

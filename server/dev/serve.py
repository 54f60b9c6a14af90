"""Creates the database, migrates, seeds the demo household and serves the dev application."""

import argparse
import os
import sqlite3
import sys
from contextlib import ExitStack, closing

import django
import psycopg
import uvicorn
from django.conf import settings
from django.core.management import call_command
from django.db import connection

from config.settings.environment import env
from dev.database import create_database


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    mode = parser.add_mutually_exclusive_group()
    mode.add_argument("--memory", action="store_true", help="keep all data in memory")
    mode.add_argument("--reload", action="store_true", help="restart when a source file changes")
    parser.add_argument("--reset", action="store_true", help="recreate the database")
    parser.add_argument("--no-demo", action="store_true", help="leave out the demo household")
    return parser.parse_args()


def prepare_postgresql(*, should_reset: bool) -> None:
    try:
        create_database(should_reset=should_reset)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Start PostgreSQL, set DATABASE_URL, or run `npm run dev:memory`: {reason}")


def seed_demo() -> None:
    # Imports models, so Django has to be set up first.
    from dev.demo.household import DEMO_EMAIL, DEMO_PASSWORD, seed_demo_household

    seed_demo_household()
    print(f"Test login: {DEMO_EMAIL} / {DEMO_PASSWORD}", flush=True)


def main() -> None:
    arguments = parse_arguments()
    os.environ["DJANGO_SETTINGS_MODULE"] = (
        "dev.settings.memory" if arguments.memory else "dev.settings"
    )
    django.setup()

    with ExitStack() as stack:
        if arguments.memory:
            # An in-memory database lives only as long as one of its connections.
            stack.enter_context(
                closing(sqlite3.connect(connection.settings_dict["NAME"], uri=True))
            )
        else:
            prepare_postgresql(should_reset=arguments.reset)
        call_command("migrate", verbosity=0, skip_checks=True)
        if not arguments.no_demo:
            seed_demo()
        connection.close()

        print(f"Server: {settings.PUBLIC_URL}", flush=True)
        uvicorn.run(
            "dev.asgi:application",
            # Phones and TVs on the same network connect to it.
            host=env.str("HOST", default="0.0.0.0"),
            port=env.int("PORT", default=8000),
            reload=arguments.reload,
            log_level="warning",
            proxy_headers=False,
            ws_max_size=4096,
            timeout_graceful_shutdown=2,
        )


if __name__ == "__main__":
    main()

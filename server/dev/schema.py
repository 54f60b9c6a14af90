from typing import Any


def exclude_dev_routes(endpoints: list[tuple[Any, ...]]) -> list[tuple[Any, ...]]:
    return [endpoint for endpoint in endpoints if not endpoint[0].startswith("/dev/")]

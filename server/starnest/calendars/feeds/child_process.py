"""The protocol of a feed child process: JSON arguments on stdin, the result on stdout."""

import json
import sys
from collections.abc import Callable
from enum import IntEnum

MAX_MEMORY_BYTES = 512 * 1024 * 1024


class FeedFailure(IntEnum):
    """The exit status of a child process that refused a feed."""

    NOT_CALENDAR = 10
    PRIVATE_ADDRESS = 11
    UNREACHABLE = 12
    TOO_LARGE = 13
    TOO_COMPLEX = 14


class FeedRefusedError(Exception):
    def __init__(self, failure: FeedFailure, detail: str) -> None:
        super().__init__(detail)
        self.failure = failure


def run_child_process(function: Callable[..., bytes]) -> None:
    """Call `function` with the keyword arguments on stdin's first line, and write its result."""
    if sys.platform == "linux":
        import resource

        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    try:
        sys.stdout.buffer.write(function(**json.loads(sys.stdin.buffer.readline())))
    except FeedRefusedError as error:
        sys.stderr.write(f"{error}\n")
        sys.exit(error.failure)

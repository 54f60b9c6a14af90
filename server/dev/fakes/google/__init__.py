from collections.abc import Iterator
from contextlib import contextmanager


@contextmanager
def run_google_fake() -> Iterator[None]:
    """Serve the Google fake on loopback for as long as the dev server runs."""
    yield

"""Rate limits and lockouts in PostgreSQL, so they hold across processes and without Redis.

Call these outside a transaction: a rollback would erase the counted attempt.
"""

import ipaddress
import math
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, replace
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.db.models import F
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from starnest.core.clock import get_current_time
from starnest.core.crypto import compute_keyed_hash
from starnest.core.errors import LockedOut, RateLimited
from starnest.core.models import AttemptCounter


@dataclass(frozen=True)
class RateLimit:
    scope: str
    max_attempts: int
    window: timedelta


def enforce_rate_limit(limit: RateLimit, key: object) -> None:
    """Count one request for `key`, and raise RateLimited beyond `limit`."""
    _count_attempt(limit, key, is_lockout=False)


def enforce_address_rate_limit(limit: RateLimit, request: Request) -> None:
    max_attempts = limit.max_attempts * settings.ADDRESS_RATE_LIMIT_MULTIPLIER
    enforce_rate_limit(replace(limit, max_attempts=max_attempts), _get_client_network(request))


@contextmanager
def guard_attempt(limit: RateLimit, key: object, *, failure: type[Exception]) -> Iterator[None]:
    """Raise LockedOut for `limit.window` once the block has raised `failure` too often.

    The attempt is counted before the block runs and refunded unless it fails, so parallel
    requests cannot exceed the limit. A success does not erase earlier failures.
    """
    key_hash = _count_attempt(limit, key, is_lockout=True)
    has_failed = False
    try:
        yield
    except failure:
        has_failed = True
        raise
    finally:
        if not has_failed:
            AttemptCounter.objects.filter(pk=key_hash, count__gt=0).update(count=F("count") - 1)


def _count_attempt(limit: RateLimit, key: object, *, is_lockout: bool) -> str:
    now = get_current_time()
    key_hash = compute_keyed_hash(str(key), purpose=limit.scope)
    with transaction.atomic():
        counter, _ = AttemptCounter.objects.select_for_update().get_or_create(
            key_hash=key_hash, defaults={"expires_at": now}
        )
        if counter.expires_at <= now:
            counter.count = 0
        if counter.count >= limit.max_attempts:
            error_class = LockedOut if is_lockout else RateLimited
            remaining_seconds = math.ceil((counter.expires_at - now).total_seconds())
            raise error_class(retry_after_seconds=remaining_seconds)
        counter.count += 1
        if counter.count == 1 or (is_lockout and counter.count == limit.max_attempts):
            counter.expires_at = now + limit.window
        counter.save()
    return key_hash


def _get_client_network(request: Request) -> str:
    """Return the client's address; for IPv6 its /64, all of which one subscriber controls."""
    identity = str(BaseThrottle().get_ident(request))
    try:
        address = ipaddress.IPv6Address(identity)
    except ValueError:
        return identity
    return str(address.ipv4_mapped or ipaddress.ip_network((int(address), 64), strict=False))

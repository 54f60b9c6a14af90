from datetime import timedelta

import pytest
from rest_framework.request import Request

from starnest.core.errors import RateLimited
from starnest.core.models import AttemptCounter
from starnest.core.rate_limits import RateLimit, enforce_address_rate_limit, enforce_rate_limit
from starnest.core.tasks import purge_expired_counters

pytestmark = pytest.mark.django_db

LIMIT = RateLimit("test", max_attempts=1, window=timedelta(minutes=10))


@pytest.fixture
def count_request(rf):
    return lambda **headers: enforce_address_rate_limit(LIMIT, Request(rf.post("/", **headers)))


def test_a_refusal_says_when_the_window_ends(clock):
    enforce_rate_limit(LIMIT, "sam")
    clock.advance(minutes=4)

    with pytest.raises(RateLimited) as refusal:
        enforce_rate_limit(LIMIT, "sam")

    assert refusal.value.get_headers() == {"Retry-After": "360"}


def test_the_count_restarts_after_the_window(clock):
    enforce_rate_limit(LIMIT, "sam")
    clock.advance(minutes=10)

    enforce_rate_limit(LIMIT, "sam")

    assert AttemptCounter.objects.get().count == 1


def test_a_forwarded_header_does_not_reset_the_address_limit(count_request):
    count_request(HTTP_X_FORWARDED_FOR="192.0.2.1")

    with pytest.raises(RateLimited):
        count_request(HTTP_X_FORWARDED_FOR="192.0.2.2")


def test_addresses_of_one_ipv6_network_share_a_limit(count_request):
    count_request(REMOTE_ADDR="2001:db8::1")

    with pytest.raises(RateLimited):
        count_request(REMOTE_ADDR="2001:db8::2")


def test_different_addresses_are_counted_separately(count_request):
    count_request(REMOTE_ADDR="192.0.2.1")
    count_request(REMOTE_ADDR="192.0.2.2")

    assert AttemptCounter.objects.count() == 2


def test_only_expired_counters_are_purged(clock):
    enforce_rate_limit(LIMIT, "expired")
    clock.advance(minutes=11)
    enforce_rate_limit(LIMIT, "current")

    purge_expired_counters()

    assert AttemptCounter.objects.get().expires_at > clock.now

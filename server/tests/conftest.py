import socket

import pytest
from rest_framework.test import APIClient

from tests.clock import START_TIME, frozen_clock
from tests.factories import (
    AccountFactory,
    HouseholdFactory,
    MemberFactory,
    TvDeviceFactory,
    create_client,
)
from tests.populated_household import PopulatedHousehold


@pytest.fixture(autouse=True)
def clock():
    frozen_clock.set(START_TIME)
    return frozen_clock


@pytest.fixture
def household(db):
    return HouseholdFactory()


@pytest.fixture
def member(household):
    return MemberFactory(household=household)


@pytest.fixture
def owner(household):
    return AccountFactory(household=household)


@pytest.fixture
def co_parent(household):
    return AccountFactory(household=household, is_owner=False)


@pytest.fixture
def outsider(db):
    """The owner of another household."""
    return AccountFactory(household__name="The Neighbours")


@pytest.fixture
def tv(household):
    return TvDeviceFactory(household=household)


@pytest.fixture
def owner_client(owner):
    return create_client(owner)


@pytest.fixture
def co_parent_client(co_parent):
    return create_client(co_parent)


@pytest.fixture
def outsider_client(outsider):
    return create_client(outsider)


@pytest.fixture
def tv_client(tv):
    return create_client(tv)


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def closed_url():
    """The address of a loopback port that is reserved and refuses connections."""
    with socket.socket() as reserved:
        reserved.bind(("127.0.0.1", 0))
        yield f"http://127.0.0.1:{reserved.getsockname()[1]}/"


@pytest.fixture
def populated(db, closed_url, settings):
    # The household has a Google grant, and a request can sync or revoke it.
    settings.GOOGLE_TOKEN_URL = settings.GOOGLE_REVOKE_URL = closed_url
    settings.GOOGLE_CLIENT_ID = settings.GOOGLE_CLIENT_SECRET = "test"
    settings.GOOGLE_AUTH_URL = "https://consent.invalid/"
    settings.GOOGLE_RETRY_COUNT = 0
    settings.GOOGLE_CALENDAR_API_URL = closed_url
    return PopulatedHousehold(closed_url)
